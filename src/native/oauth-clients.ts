// app.config.ts loads this module in Node, so it imports no native module.
import { CLOUD_PROVIDERS, type CloudProvider } from "../core/models/source";
import type { Configuration } from "../core/platform/configuration";
import { getRedirectUri } from "../core/sources/cloud/redirect-uris";

/** Expo inlines a variable only where the source names it in full. */
export function createOAuthClients(
	operatingSystem: Configuration["operatingSystem"],
): Configuration["oauthClients"] {
	const boxClientSecret = process.env.EXPO_PUBLIC_BOX_CLIENT_SECRET;
	const clientIds: Record<CloudProvider, string | undefined> = {
		googleDrive:
			operatingSystem === "ios"
				? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
				: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
		dropbox: process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID,
		oneDrive: process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID,
		box: boxClientSecret ? process.env.EXPO_PUBLIC_BOX_CLIENT_ID : undefined,
		pCloud: process.env.EXPO_PUBLIC_PCLOUD_CLIENT_ID,
	};
	const clients: Configuration["oauthClients"] = {};
	for (const provider of CLOUD_PROVIDERS) {
		const clientId = clientIds[provider];
		if (clientId) {
			clients[provider] = {
				clientId,
				clientSecret: provider === "box" ? boxClientSecret : undefined,
				redirectUri: getRedirectUri(provider, clientId),
			};
		}
	}
	return clients;
}
