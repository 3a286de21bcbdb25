import type { ServerProvider } from "~/core/models/source";
import type { SourceConnection } from "../source-client";
import { signInToMediaBrowser } from "./media-browser/media-browser-sign-in";
import { signInToPlex } from "./plex/plex-sign-in";
import type { ServerAccount, ServerLogin, SignInPlatform } from "./server-login";
import { rethrowAsSignInError } from "./sign-in-error";
import { signInToSubsonic } from "./subsonic/subsonic-sign-in";

function signInToAccount(
	provider: ServerProvider,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<ServerAccount> {
	switch (provider) {
		case "subsonic":
		case "navidrome":
			return signInToSubsonic(provider, login, platform);
		case "jellyfin":
		case "emby":
			return signInToMediaBrowser(provider, login, platform);
		case "plex":
			return signInToPlex(login, platform);
	}
}

/** Rejects with SignInError, or with CancelledError once `login.signal` aborts. */
export async function signInToServer(
	provider: ServerProvider,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<SourceConnection> {
	const trimmedLogin = { ...login, username: login.username.trim() };
	const account = await signInToAccount(provider, trimmedLogin, platform).catch(
		rethrowAsSignInError,
	);
	return { provider, ...account };
}
