// app.config.ts loads this module in Node without path aliases, so it has no run-time imports.
import type { CloudProvider } from "../../models/source";

const APP_ID = "app.tunebrook.player";
const APP_SCHEME = "tunebrook";

/** Returns the URI to register with the provider. The app must declare its scheme. */
export function getRedirectUri(provider: CloudProvider, clientId: string): string {
	switch (provider) {
		case "googleDrive":
			// Google requires the app id as the scheme, and rejects an authority component.
			return `${APP_ID}:/oauth2redirect`;
		case "dropbox":
		case "oneDrive":
			return `${APP_SCHEME}://oauth/redirect`;
		// Box and pCloud document no custom scheme apart from those of their own mobile clients.
		case "box":
			return `boxsdk-${clientId}://boxsdkoauth2redirect`;
		case "pCloud":
			return `pcloud-oauth://${APP_ID}`;
	}
}

export function getRedirectScheme(provider: CloudProvider, clientId: string): string {
	const redirectUri = getRedirectUri(provider, clientId);
	return redirectUri.slice(0, redirectUri.indexOf(":"));
}
