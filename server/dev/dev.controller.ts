import { Body, Controller, Get, NotFoundException, Put, Query } from "@nestjs/common";
import { IsDateString, ValidateIf } from "class-validator";
import { RequestCodeDto } from "../src/auth/auth.dto.js";
import { DatabaseService } from "../src/database/database.service.js";
import type { EntitlementDto } from "../src/entitlement/entitlement.dto.js";
import { EntitlementRepository } from "../src/entitlement/entitlement.repository.js";
import { EntitlementService } from "../src/entitlement/entitlement.service.js";
import { Authenticated, CurrentSession } from "../src/session/session.decorators.js";
import type { Session } from "../src/session/session.repository.js";
import { LocalSmtpServer, type ReceivedMail } from "./local-smtp-server.js";

class SetEntitlementDto {
	@ValidateIf((_body, value) => value !== null)
	@IsDateString()
	expiresAt!: string | null;
}

@Controller("dev")
export class DevController {
	constructor(
		private readonly smtp: LocalSmtpServer,
		private readonly database: DatabaseService,
		private readonly entitlements: EntitlementService,
	) {}

	@Get("mail")
	getLastMail(@Query() { email }: RequestCodeDto): ReceivedMail {
		const mail = this.smtp.getLastMail(email);
		if (!mail) {
			throw new NotFoundException(`No mail has been received for ${email}`);
		}
		return mail;
	}

	/** Called by the app's fake Billing. A null `expiresAt` removes the subscription. */
	@Put("entitlement")
	@Authenticated()
	async setEntitlement(
		@CurrentSession() { accountId }: Session,
		@Body() { expiresAt }: SetEntitlementDto,
	): Promise<EntitlementDto> {
		if (expiresAt === null) {
			await this.database.query("DELETE FROM entitlements WHERE account_id = $1", [accountId]);
		} else {
			await new EntitlementRepository(this.database).saveExpiry(accountId, new Date(expiresAt));
		}
		return this.entitlements.getEntitlement(accountId);
	}
}
