import { ServerBilling } from "~/core/account/server-billing";
import type { ApiRequest } from "~/core/api/api-client";
import type { AccountApi, Billing, Entitlement } from "~/core/platform/billing";

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60_000;
/** Only the server's dev entry has this route, so the generated types lack it. */
const DEV_ENTITLEMENT_URL = "/dev/entitlement" as ApiRequest["url"];

/** A store in which each purchase succeeds. It informs the server, as a real store would. */
export class FakeBilling implements Billing {
	readonly canPurchase = true;
	private readonly serverBilling: ServerBilling;

	constructor(private readonly accountApi: AccountApi) {
		this.serverBilling = new ServerBilling(accountApi);
	}

	getEntitlement(): Promise<Entitlement> {
		return this.serverBilling.getEntitlement();
	}

	purchase(): Promise<Entitlement> {
		return this.setExpiry(Date.now() + SUBSCRIPTION_DURATION_MS);
	}

	restore(): Promise<Entitlement> {
		return this.serverBilling.restore();
	}

	/** A future time activates the subscription, a past one expires it, and null removes it. */
	async setExpiry(expiresAt: number | null): Promise<Entitlement> {
		await this.accountApi.send({
			method: "PUT",
			url: DEV_ENTITLEMENT_URL,
			data: { expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString() },
		});
		return this.getEntitlement();
	}
}
