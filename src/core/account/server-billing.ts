import type { ApiSchemas } from "../api/api-client";
import type { AccountApi, Billing, Entitlement } from "../platform/billing";

export class PurchaseUnavailableError extends Error {
	constructor() {
		super("Purchases are not available in this build, because it has no store billing.");
		this.name = "PurchaseUnavailableError";
	}
}

function parseTimestamp(text: string | null): number | null {
	return text === null ? null : Date.parse(text);
}

/** Reads the entitlement that the server's operator granted. */
export class ServerBilling implements Billing {
	readonly canPurchase = false;

	constructor(private readonly accountApi: AccountApi) {}

	async getEntitlement(): Promise<Entitlement> {
		const { data } = await this.accountApi.send<ApiSchemas["EntitlementDto"]>({
			url: "/entitlement",
		});
		return {
			active: data.active,
			expiresAt: parseTimestamp(data.expiresAt),
			restoreExpiresAt: parseTimestamp(data.restoreExpiresAt),
		};
	}

	purchase(): Promise<Entitlement> {
		return Promise.reject(new PurchaseUnavailableError());
	}

	restore(): Promise<Entitlement> {
		return this.getEntitlement();
	}
}
