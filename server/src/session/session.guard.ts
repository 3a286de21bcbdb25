import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import type { Request } from "express";
import type { Session } from "./session.repository.js";
import { SessionService } from "./session.service.js";

export type AuthenticatedRequest = Request & { session: Session };

@Injectable()
export class SessionGuard implements CanActivate {
	constructor(private readonly sessions: SessionService) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
		const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
		request.session = await this.sessions.authenticate(token);
		return true;
	}
}
