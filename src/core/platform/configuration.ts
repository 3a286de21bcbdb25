import type { CloudProvider } from "../models/source";

export interface OAuthClient {
	clientId: string;
	/** Only Box requires one. */
	clientSecret?: string;
	redirectUri: string;
}

export interface Configuration {
	operatingSystem: "android" | "ios";
	/** Such as "18.4" on iOS, or the API level on Android. */
	operatingSystemVersion: string;
	appVersion: string;
	/** The Tunebrook server, or null in a build without one. */
	apiUrl: string | null;
	/** A provider without a client is unavailable. */
	oauthClients: Partial<Record<CloudProvider, OAuthClient>>;
	/** Returns the base URL of a provider's own host, such as "api.dropboxapi.com". */
	getProviderBaseUrl(hostname: string): string;
}
