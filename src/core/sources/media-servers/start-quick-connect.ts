import { z } from "zod";
import { sleep } from "~/core/utilities/async";
import type { SourceConnection } from "../source-client";
import { hasSourceErrorCode } from "../source-error";
import type { MediaBrowserApi } from "./media-browser/media-browser-api";
import { authenticateUser, locateMediaBrowserServer } from "./media-browser/media-browser-sign-in";
import type { ServerLogin, SignInPlatform } from "./server-login";
import { rethrowAsSignInError, SignInError } from "./sign-in-error";

const POLL_INTERVAL_MS = 2000;
const CODE_LIFETIME_MS = 10 * 60_000;

const requestSchema = z.object({ Code: z.string(), Secret: z.string() });
const stateSchema = z.object({ Authenticated: z.boolean() });

export interface QuickConnectRequest {
	/** The user enters it in a Jellyfin app that is already signed in. */
	code: string;
	expiresAt: number;
	/** Polls until the code is approved. Rejects as startQuickConnect does. */
	waitForApproval(): Promise<SourceConnection>;
}

function rethrowQuickConnectError(error: unknown): never {
	if (hasSourceErrorCode(error, "unauthorized")) {
		throw new SignInError("quickConnectDisabled");
	}
	return rethrowAsSignInError(error);
}

async function fetchIsApproved(
	api: MediaBrowserApi,
	secret: string,
	signal?: AbortSignal,
): Promise<boolean> {
	try {
		const state = await api.getJson("/QuickConnect/Connect", { secret }, stateSchema, signal);
		return state.Authenticated;
	} catch (error) {
		// A poll can fail while the user is in another app to approve the code.
		if (hasSourceErrorCode(error, "unreachable")) {
			return false;
		}
		throw hasSourceErrorCode(error, "notFound") ? new SignInError("quickConnectExpired") : error;
	}
}

/** Asks a Jellyfin server for a code. Rejects with SignInError, or CancelledError on `signal`. */
export async function startQuickConnect(
	login: Pick<ServerLogin, "address" | "signal">,
	platform: SignInPlatform,
): Promise<QuickConnectRequest> {
	const { signal } = login;
	const { clock } = platform;
	const server = await locateMediaBrowserServer("jellyfin", login, platform);
	const { Code, Secret } = await server.api
		.postJson("/QuickConnect/Initiate", {}, requestSchema, signal)
		.catch(rethrowQuickConnectError);
	const expiresAt = clock.now() + CODE_LIFETIME_MS;

	async function pollForConnection(): Promise<SourceConnection> {
		while (!(await fetchIsApproved(server.api, Secret, signal))) {
			if (clock.now() >= expiresAt) {
				throw new SignInError("quickConnectExpired");
			}
			await sleep(clock, POLL_INTERVAL_MS, signal);
		}
		const path = "/Users/AuthenticateWithQuickConnect";
		return { provider: "jellyfin", ...(await authenticateUser(server, path, { Secret }, signal)) };
	}

	return {
		code: Code,
		expiresAt,
		waitForApproval: () => pollForConnection().catch(rethrowQuickConnectError),
	};
}
