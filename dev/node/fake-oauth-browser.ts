import type { OAuthBrowser } from "~/core/platform/device";
import { FakeNetworkMonitor } from "../fakes/fake-device";
import { createNodeHttpClient } from "./create-node-http-client";

/** Answers a fake provider's consent page over HTTP, as a user would in a browser. */
export class FakeOAuthBrowser implements OAuthBrowser {
	/** The button that the user presses, or "close" for leaving the browser. */
	decision: "allow" | "deny" | "close" = "allow";
	readonly authorizationUrls: string[] = [];
	private readonly httpClient = createNodeHttpClient(new FakeNetworkMonitor());

	async authorize(authorizationUrl: string, redirectUri: string): Promise<string | null> {
		this.authorizationUrls.push(authorizationUrl);
		const page = await this.httpClient.get(authorizationUrl, { validateStatus: null });
		if (page.status !== 200) {
			throw new Error(`The consent page answered with HTTP status ${page.status}: ${page.data}`);
		}
		if (this.decision === "close") {
			return null;
		}
		const response = await this.httpClient.post(authorizationUrl, `decision=${this.decision}`, {
			maxRedirects: 0,
			validateStatus: null,
		});
		const location = String(response.headers.location);
		if (!location.startsWith(redirectUri)) {
			throw new Error(`The consent page did not redirect to redirectUri=${redirectUri}.`);
		}
		return location;
	}
}
