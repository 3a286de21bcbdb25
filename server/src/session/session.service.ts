import { hash, randomBytes } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { days } from "@nestjs/throttler";
import type { SessionDto } from "./session.dto.js";
import { InvalidSessionException } from "./session.exceptions.js";
import { type Session, SessionRepository } from "./session.repository.js";

const SESSION_LIFETIME_MS = days(90);

@Injectable()
export class SessionService {
	constructor(private readonly sessions: SessionRepository) {}

	async create(accountId: string): Promise<SessionDto> {
		const issued = issueToken();
		await this.sessions.insert({ accountId, tokenHash: hashToken(issued.token) }, issued.expiresAt);
		return issued;
	}

	async authenticate(token: string | undefined): Promise<Session> {
		const session = token && (await this.sessions.findUnexpired(hashToken(token), new Date()));
		if (!session) {
			throw new InvalidSessionException();
		}
		return session;
	}

	async refresh(session: Session): Promise<SessionDto> {
		const { token, expiresAt } = issueToken();
		if (!(await this.sessions.replaceToken(session.tokenHash, hashToken(token), expiresAt))) {
			throw new InvalidSessionException();
		}
		return { token, expiresAt };
	}

	revoke(session: Session): Promise<void> {
		return this.sessions.delete(session.tokenHash);
	}
}

function issueToken(): SessionDto {
	return {
		token: randomBytes(32).toString("base64url"),
		expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
	};
}

function hashToken(token: string): Buffer {
	return hash("sha256", token, "buffer");
}
