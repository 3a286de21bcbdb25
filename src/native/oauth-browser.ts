import { openAuthSessionAsync } from "expo-web-browser";
import type { OAuthBrowser } from "~/core/platform/device";

export const oauthBrowser: OAuthBrowser = {
	async authorize(authorizationUrl, redirectUri) {
		const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
		return result.type === "success" ? result.url : null;
	},
};
