import type { ServerProvider } from "~/core/models/source";
import type { SourceConnection } from "../source-client";
import type { ServerLogin, SignInPlatform } from "./server-login";
import { rethrowAsSignInError } from "./sign-in-error";
import { signInToSubsonic } from "./subsonic/subsonic-sign-in";

/** Rejects with SignInError, or with CancelledError once `login.signal` aborts. */
export async function signInToServer(
	provider: ServerProvider,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<SourceConnection> {
	const trimmedLogin = { ...login, username: login.username.trim() };
	const account = await signInToSubsonic(4533, trimmedLogin, platform).catch(rethrowAsSignInError);
	return { provider, ...account };
}
