import { Module } from "@nestjs/common";
import { SessionModule } from "../session/session.module.js";
import { AccountController } from "./account.controller.js";
import { AccountRepository } from "./account.repository.js";

@Module({
	imports: [SessionModule],
	controllers: [AccountController],
	providers: [AccountRepository],
	exports: [AccountRepository],
})
export class AccountModule {}
