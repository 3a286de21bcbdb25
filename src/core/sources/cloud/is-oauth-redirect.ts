import { CLOUD_PROVIDERS } from "../../models/source";
import { getRedirectUri } from "./redirect-uris";

export function isOAuthRedirect(url: string): boolean {
	// Only Box has the client id in its redirect URI.
	const clientId = /^boxsdk-([^:]+):/.exec(url)?.[1] ?? "";
	return CLOUD_PROVIDERS.some((provider) => url.startsWith(getRedirectUri(provider, clientId)));
}
