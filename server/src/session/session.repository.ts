import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";

export interface Session {
	tokenHash: Buffer;
	accountId: string;
}

@Injectable()
export class SessionRepository {
	constructor(private readonly database: DatabaseService) {}

	async insert(session: Session, expiresAt: Date): Promise<void> {
		await this.database.query(
			"INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)",
			[session.tokenHash, session.accountId, expiresAt],
		);
	}

	async findUnexpired(tokenHash: Buffer, now: Date): Promise<Session | undefined> {
		const [session] = await this.database.query<Session>(
			`SELECT token_hash AS "tokenHash", account_id AS "accountId"
			FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
			[tokenHash, now],
		);
		return session;
	}

	/** Returns false when a concurrent request has already replaced or deleted the token. */
	async replaceToken(tokenHash: Buffer, newTokenHash: Buffer, expiresAt: Date): Promise<boolean> {
		const rows = await this.database.query(
			"UPDATE sessions SET token_hash = $2, expires_at = $3 WHERE token_hash = $1 RETURNING 1",
			[tokenHash, newTokenHash, expiresAt],
		);
		return rows.length > 0;
	}

	async delete(tokenHash: Buffer): Promise<void> {
		await this.database.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
	}
}
