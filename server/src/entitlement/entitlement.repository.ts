import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";

@Injectable()
export class EntitlementRepository {
	constructor(private readonly database: DatabaseService) {}

	async findExpiry(accountId: string): Promise<Date | null> {
		const [entitlement] = await this.database.query<{ expiresAt: Date }>(
			`SELECT expires_at AS "expiresAt" FROM entitlements WHERE account_id = $1`,
			[accountId],
		);
		return entitlement?.expiresAt ?? null;
	}

	async saveExpiry(accountId: string, expiresAt: Date): Promise<void> {
		await this.database.query(
			`INSERT INTO entitlements (account_id, expires_at) VALUES ($1, $2)
			ON CONFLICT (account_id) DO UPDATE SET expires_at = $2`,
			[accountId, expiresAt],
		);
	}
}
