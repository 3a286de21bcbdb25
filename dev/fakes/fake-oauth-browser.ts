import type { OAuthBrowser } from "~/core/platform/device";

/** Answers a fake provider's consent page over HTTP, as a user would in a browser. */
export class FakeOAuthBrowser implements OAuthBrowser {
	/** The button that the user presses, or "close" for leaving the browser. */
	decision: "allow" | "deny" | "close" = "allow";
	readonly authorizationUrls: string[] = [];

	async authorize(authorizationUrl: string, redirectUri: string): Promise<string | null> {
		this.authorizationUrls.push(authorizationUrl);
		const page = await fetch(authorizationUrl);
		const pageText = await page.text();
		if (!page.ok) {
			throw new Error(`The consent page answered with HTTP status ${page.status}: ${pageText}`);
		}
		if (this.decision === "close") {
			return null;
		}
		const response = await fetch(authorizationUrl, {
			method: "POST",
			body: new URLSearchParams({ decision: this.decision }),
			redirect: "manual",
		});
		await response.body?.cancel();
		const location = response.headers.get("location");
		if (!location?.startsWith(redirectUri)) {
			throw new Error(`The consent page did not redirect to redirectUri=${redirectUri}.`);
		}
		return location;
	}
}
