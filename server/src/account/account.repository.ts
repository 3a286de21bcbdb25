import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";

@Injectable()
export class AccountRepository {
	constructor(private readonly database: DatabaseService) {}

	/** Returns the id of the account for `email`, creating the account if needed. */
	async findOrCreateId(email: string): Promise<string> {
		const account = await this.database.queryOne<{ id: string }>(
			`INSERT INTO accounts (email) VALUES ($1)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id`,
			[email],
		);
		return account.id;
	}

	/** Sessions, the entitlement and the backup follow through their foreign keys. */
	async delete(accountId: string): Promise<void> {
		await this.database.query(
			`WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
			DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`,
			[accountId],
		);
	}
}
