import { Module } from "@nestjs/common";
import { EntitlementModule } from "../entitlement/entitlement.module.js";
import { SessionModule } from "../session/session.module.js";
import { BackupController } from "./backup.controller.js";
import { BackupRepository } from "./backup.repository.js";
import { BackupService } from "./backup.service.js";

@Module({
	imports: [EntitlementModule, SessionModule],
	controllers: [BackupController],
	providers: [BackupRepository, BackupService],
})
export class BackupModule {}
