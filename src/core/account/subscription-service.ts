import { z } from "zod";
import type { Platform } from "../platform";
import type { Billing, Entitlement } from "../platform/billing";
import { sleep } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import { createStoredValue } from "../utilities/stored-value";
import type { AccountService } from "./account-service";

const VERIFICATION_TIMEOUT_MS = 10_000;

const entitlementSchema = z.object({
	active: z.boolean(),
	expiresAt: z.number().nullable(),
	restoreExpiresAt: z.number().nullish(),
});

interface SubscriptionDependencies {
	platform: Pick<Platform, "createBilling" | "keyValueStore" | "clock">;
	account: AccountService;
}

/** Returns when restoring ends for an expired subscription, and null for any other. */
export function getRestoreDeadline(entitlement: Entitlement | null): number | null {
	return entitlement?.active === false ? (entitlement.restoreExpiresAt ?? null) : null;
}

export class SubscriptionService {
	/** The last known entitlement, or null before the account's first verification. */
	readonly entitlement: ObservableValue<Entitlement | null>;
	readonly hasVerificationFailed = new ObservableValue(false);
	private readonly billing: Billing;

	constructor(private readonly dependencies: SubscriptionDependencies) {
		const { platform, account } = dependencies;
		this.billing = platform.createBilling(account);
		this.entitlement = createStoredValue(
			platform.keyValueStore,
			"entitlement",
			entitlementSchema.nullable(),
			null,
		);
		account.email.subscribe(() => {
			this.entitlement.set(null);
			this.hasVerificationFailed.set(false);
		});
	}

	get canPurchase(): boolean {
		return this.billing.canPurchase;
	}

	/** Never rejects: returns the last known entitlement when Billing fails or is slow. */
	async verify(): Promise<Entitlement | null> {
		const { platform, account } = this.dependencies;
		const email = account.email.get();
		const timeout = new AbortController();
		const entitlement = await Promise.race([
			this.billing.getEntitlement().catch(() => null),
			sleep(platform.clock, VERIFICATION_TIMEOUT_MS, timeout.signal),
		]);
		timeout.abort();
		if (account.email.get() === email) {
			this.entitlement.set(entitlement ?? this.entitlement.get());
			this.hasVerificationFailed.set(!entitlement);
		}
		return this.entitlement.get();
	}

	async purchase(): Promise<Entitlement> {
		return this.saveEntitlement(await this.billing.purchase());
	}

	async restorePurchase(): Promise<Entitlement> {
		return this.saveEntitlement(await this.billing.restore());
	}

	private saveEntitlement(entitlement: Entitlement): Entitlement {
		this.entitlement.set(entitlement);
		this.hasVerificationFailed.set(false);
		return entitlement;
	}
}
