import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RateLimit } from "../rate-limit/rate-limit.decorator.js";
import { Authenticated, CurrentSession } from "../session/session.decorators.js";
import { SessionDto } from "../session/session.dto.js";
import type { Session } from "../session/session.repository.js";
import { SessionService } from "../session/session.service.js";
import { RequestCodeDto, VerifyCodeDto } from "./auth.dto.js";
import { AuthService } from "./auth.service.js";

const BODY_ERRORS = { 400: "The body is invalid.", 413: "The body exceeds 2 KB." };

@Controller("auth")
export class AuthController {
	constructor(
		private readonly auth: AuthService,
		private readonly sessions: SessionService,
	) {}

	@Post("request-code")
	@HttpCode(HttpStatus.NO_CONTENT)
	@RateLimit("signIn")
	@ApiOperation({ summary: "Send a six-digit sign-in code, replacing any earlier one" })
	@ApiNoContentResponse()
	@ApiErrors(BODY_ERRORS)
	requestCode(@Body() { email }: RequestCodeDto): Promise<void> {
		return this.auth.requestCode(email);
	}

	@Post("verify-code")
	@HttpCode(HttpStatus.OK)
	@RateLimit("signIn")
	@ApiOperation({ summary: "Exchange a code for a session, creating the account if needed" })
	@ApiOkResponse({ type: SessionDto })
	@ApiErrors({ ...BODY_ERRORS, 401: "INVALID_CODE: incorrect, expired, used or out of attempts." })
	verifyCode(@Body() { email, code }: VerifyCodeDto): Promise<SessionDto> {
		return this.auth.verifyCode(email, code);
	}

	@Post("refresh")
	@HttpCode(HttpStatus.OK)
	@Authenticated()
	@ApiOperation({ summary: "Replace the bearer token with a new one" })
	@ApiOkResponse({ type: SessionDto })
	refreshSession(@CurrentSession() session: Session): Promise<SessionDto> {
		return this.sessions.refresh(session);
	}

	@Post("sign-out")
	@HttpCode(HttpStatus.NO_CONTENT)
	@Authenticated()
	@ApiOperation({ summary: "Revoke the bearer token" })
	@ApiNoContentResponse()
	signOut(@CurrentSession() session: Session): Promise<void> {
		return this.sessions.revoke(session);
	}
}
