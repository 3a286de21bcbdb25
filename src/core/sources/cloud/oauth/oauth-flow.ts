import type { Platform } from "../../../platform";
import type { OAuthClient } from "../../../platform/configuration";
import type { CloudCredential } from "./cloud-credential";

export type CloudPlatform = Pick<
	Platform,
	"configuration" | "httpClient" | "clock" | "randomSource" | "oauthBrowser"
>;

export interface OAuthContext {
	platform: CloudPlatform;
	client: OAuthClient;
}

export interface Endpoint {
	hostname: string;
	path: string;
}

/** How one provider issues and renews credentials. */
export interface OAuthFlow {
	/** Returns null when the user closes the browser or denies access. */
	authorize(context: OAuthContext): Promise<CloudCredential | null>;
	/** Rejects with an "unauthorized" SourceError when the user must sign in again. */
	refresh(context: OAuthContext, credential: CloudCredential): Promise<CloudCredential>;
}

export function getEndpointUrl(platform: CloudPlatform, endpoint: Endpoint): string {
	return platform.configuration.getProviderBaseUrl(endpoint.hostname) + endpoint.path;
}
