import type { ApiClient } from "../api/api-client";

export interface Entitlement {
	active: boolean;
	/** Epoch milliseconds, or null for an account that never subscribed. */
	expiresAt: number | null;
	/** When the server stops serving the backup. Without it, the app displays no deadline. */
	restoreExpiresAt?: number | null;
}

/** The Cloud Backup subscription of the signed-in account. */
export interface Billing {
	/** When false, `purchase` rejects. */
	readonly canPurchase: boolean;
	getEntitlement(): Promise<Entitlement>;
	purchase(): Promise<Entitlement>;
	/** Recovers an earlier purchase. */
	restore(): Promise<Entitlement>;
}

/** Sends requests to the Tunebrook server with the account's token. */
export type AccountApi = Pick<ApiClient, "send">;

export type BillingFactory = (accountApi: AccountApi) => Billing;
