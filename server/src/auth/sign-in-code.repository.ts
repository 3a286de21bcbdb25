import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";

export interface HashedCode {
	salt: Buffer;
	codeHash: Buffer;
}

@Injectable()
export class SignInCodeRepository {
	constructor(private readonly database: DatabaseService) {}

	/** Replaces any earlier code for `email`. */
	async save(email: string, { salt, codeHash }: HashedCode, expiresAt: Date): Promise<void> {
		await this.database.query(
			`INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
			[email, salt, codeHash, expiresAt],
		);
	}

	/** Counts the attempt before it is checked, so concurrent guesses cannot exceed the limit. */
	async consumeAttempt(
		email: string,
		attemptLimit: number,
		now: Date,
	): Promise<HashedCode | undefined> {
		const [code] = await this.database.query<HashedCode>(
			`UPDATE sign_in_codes SET attempt_count = attempt_count + 1
			WHERE email = $1 AND attempt_count < $2 AND expires_at > $3
			RETURNING salt, code_hash AS "codeHash"`,
			[email, attemptLimit, now],
		);
		return code;
	}

	/** Returns false when a concurrent request has already used or replaced the code. */
	async delete(email: string, codeHash: Buffer): Promise<boolean> {
		const rows = await this.database.query(
			"DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING 1",
			[email, codeHash],
		);
		return rows.length > 0;
	}
}
