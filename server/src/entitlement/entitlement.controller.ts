import { Controller, Get, Header } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { Authenticated, CurrentSession } from "../session/session.decorators.js";
import type { Session } from "../session/session.repository.js";
import { EntitlementDto } from "./entitlement.dto.js";
import { EntitlementService } from "./entitlement.service.js";

@Controller("entitlement")
@Authenticated()
export class EntitlementController {
	constructor(private readonly entitlements: EntitlementService) {}

	@Get()
	@Header("Cache-Control", "no-store")
	@ApiOperation({ summary: "Get the account's Cloud Backup subscription" })
	@ApiOkResponse({ type: EntitlementDto })
	getEntitlement(@CurrentSession() session: Session): Promise<EntitlementDto> {
		return this.entitlements.getEntitlement(session.accountId);
	}
}
