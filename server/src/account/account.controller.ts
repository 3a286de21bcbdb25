import { Controller, Delete, HttpCode, HttpStatus } from "@nestjs/common";
import { ApiNoContentResponse, ApiOperation } from "@nestjs/swagger";
import { Authenticated, CurrentSession } from "../session/session.decorators.js";
import type { Session } from "../session/session.repository.js";
import { AccountRepository } from "./account.repository.js";

@Controller("account")
@Authenticated()
export class AccountController {
	constructor(private readonly accounts: AccountRepository) {}

	@Delete()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiOperation({ summary: "Delete the account with its sessions, entitlement and backup" })
	@ApiNoContentResponse()
	deleteAccount(@CurrentSession() session: Session): Promise<void> {
		return this.accounts.delete(session.accountId);
	}
}
