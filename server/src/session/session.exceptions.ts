import { UnauthorizedException } from "@nestjs/common";

export class InvalidSessionException extends UnauthorizedException {
	constructor() {
		super("Bearer token is missing, invalid or expired");
	}
}
