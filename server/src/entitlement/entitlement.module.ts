import { Module } from "@nestjs/common";
import { AccountModule } from "../account/account.module.js";
import { SessionModule } from "../session/session.module.js";
import { EntitlementController } from "./entitlement.controller.js";
import { EntitlementRepository } from "./entitlement.repository.js";
import { EntitlementService } from "./entitlement.service.js";

@Module({
	imports: [AccountModule, SessionModule],
	controllers: [EntitlementController],
	providers: [EntitlementRepository, EntitlementService],
	exports: [EntitlementService],
})
export class EntitlementModule {}
