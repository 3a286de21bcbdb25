import { CLOUD_PROVIDERS } from "~/core/models/source";
import type { Configuration, OAuthClient } from "~/core/platform/configuration";

export const DEV_CLIENT_ID = "tunebrook-dev-client";
export const DEV_CLIENT_SECRET = "tunebrook-dev-secret";

export interface DevAddresses {
	fakeProvidersUrl: string;
	apiUrl: string | null;
	redirectUri: string;
}

/** Sends each provider host to its own path on the fake providers' server. */
export function createDevConfiguration(addresses: DevAddresses): Configuration {
	const oauthClients = CLOUD_PROVIDERS.map((provider): [string, OAuthClient] => [
		provider,
		{
			clientId: DEV_CLIENT_ID,
			clientSecret: provider === "box" ? DEV_CLIENT_SECRET : undefined,
			redirectUri: addresses.redirectUri,
		},
	]);
	return {
		operatingSystem: "android",
		operatingSystemVersion: "36",
		appVersion: "1.0.0",
		apiUrl: addresses.apiUrl,
		oauthClients: Object.fromEntries(oauthClients),
		getProviderBaseUrl: (hostname) => `${addresses.fakeProvidersUrl}/${hostname}`,
	};
}
