import { Injectable } from "@nestjs/common";
import { days } from "@nestjs/throttler";
import { AccountRepository } from "../account/account.repository.js";
import type { EntitlementDto } from "./entitlement.dto.js";
import {
	SubscriptionExpiredException,
	SubscriptionRequiredException,
} from "./entitlement.exceptions.js";
import { EntitlementRepository } from "./entitlement.repository.js";

const RESTORE_GRACE_PERIOD_MS = days(30);

@Injectable()
export class EntitlementService {
	constructor(
		private readonly entitlements: EntitlementRepository,
		private readonly accounts: AccountRepository,
	) {}

	async getEntitlement(accountId: string): Promise<EntitlementDto> {
		const expiresAt = await this.entitlements.findExpiry(accountId);
		return {
			active: expiresAt !== null && expiresAt > new Date(),
			expiresAt,
			restoreExpiresAt: expiresAt && new Date(expiresAt.getTime() + RESTORE_GRACE_PERIOD_MS),
		};
	}

	async assertCanBackUp(accountId: string): Promise<void> {
		const { active, expiresAt } = await this.getEntitlement(accountId);
		if (!active) {
			throw expiresAt ? new SubscriptionExpiredException() : new SubscriptionRequiredException();
		}
	}

	/** An account that never subscribed passes, because it has no backup to restore. */
	async assertCanRestore(accountId: string): Promise<void> {
		const { restoreExpiresAt } = await this.getEntitlement(accountId);
		if (restoreExpiresAt && restoreExpiresAt <= new Date()) {
			throw new SubscriptionExpiredException();
		}
	}

	/** Sets the expiry for `email`, whose owner need not have signed in yet. */
	async grantEntitlement(email: string, expiresAt: Date): Promise<void> {
		await this.entitlements.saveExpiry(await this.accounts.findOrCreateId(email), expiresAt);
	}
}
