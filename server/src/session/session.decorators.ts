import { applyDecorators, createParamDecorator, UseGuards } from "@nestjs/common";
import { ApiBearerAuth } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { type AuthenticatedRequest, SessionGuard } from "./session.guard.js";

/** Requires a bearer token. The controller's module imports `SessionModule`. */
export function Authenticated(): MethodDecorator & ClassDecorator {
	return applyDecorators(
		UseGuards(SessionGuard),
		ApiBearerAuth(),
		ApiErrors({ 401: "The bearer token is missing, invalid or expired." }),
	);
}

export const CurrentSession = createParamDecorator(
	(_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);
