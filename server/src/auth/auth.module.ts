import { Module } from "@nestjs/common";
import { AccountModule } from "../account/account.module.js";
import { MailModule } from "../mail/mail.module.js";
import { SessionModule } from "../session/session.module.js";
import { AuthController } from "./auth.controller.js";
import { AuthService } from "./auth.service.js";
import { SignInCodeRepository } from "./sign-in-code.repository.js";

@Module({
	imports: [AccountModule, MailModule, SessionModule],
	controllers: [AuthController],
	providers: [AuthService, SignInCodeRepository],
})
export class AuthModule {}
