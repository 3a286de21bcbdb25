import { z } from "zod";
import { createUuid } from "~/core/utilities/identifiers";
import { SourceError } from "../../source-error";
import type { ResponseClassifier } from "../../source-http";
import { locateServer } from "../locate-server";
import type { ServerAccount, ServerLogin, SignInPlatform } from "../server-login";
import { SignInError } from "../sign-in-error";
import {
	getApiBaseUrl,
	MediaBrowserApi,
	type MediaBrowserCredential,
	type MediaBrowserProvider,
} from "./media-browser-api";

const DEFAULT_PORT = 8096;

const serverInfoSchema = z.object({
	Id: z.string(),
	ServerName: z.string().nullish(),
	ProductName: z.string().nullish(),
});

const authenticationSchema = z.object({
	AccessToken: z.string(),
	User: z.object({ Id: z.string(), Name: z.string() }),
});

export interface MediaBrowserServer {
	api: MediaBrowserApi;
	info: z.infer<typeof serverInfoSchema>;
}

/** The account is disabled, has too many sessions, or may not connect from this network. */
class AccessDeniedError extends SourceError {}

const classifySignInResponse: ResponseClassifier = ({ status }) =>
	status === 403 ? new AccessDeniedError("unauthorized", "The sign-in is forbidden.") : null;

export async function locateMediaBrowserServer(
	provider: MediaBrowserProvider,
	login: Pick<ServerLogin, "address" | "signal">,
	platform: SignInPlatform,
): Promise<MediaBrowserServer> {
	const probe = {
		defaultPort: DEFAULT_PORT,
		getUrl: (baseUrl: string) => `${getApiBaseUrl(provider, baseUrl)}/System/Info/Public`,
		schema: serverInfoSchema,
	};
	const { baseUrl, identity: info } = await locateServer(probe, login, platform);
	if (/jellyfin/i.test(info.ProductName ?? "") !== (provider === "jellyfin")) {
		throw new SignInError("wrongServerType");
	}
	// A sign-in with a known device id would revoke the token that was issued to that id.
	const session = { provider, baseUrl, deviceId: createUuid() };
	return { api: new MediaBrowserApi(platform, session, classifySignInResponse), info };
}

/** Posts `proof`, a password or a Quick Connect secret, to `path` in exchange for a token. */
export async function authenticateUser(
	{ api, info }: MediaBrowserServer,
	path: string,
	proof: object,
	signal?: AbortSignal,
): Promise<ServerAccount> {
	const { AccessToken, User } = await api
		.postJson(path, proof, authenticationSchema, signal)
		.catch((error: unknown) => {
			throw error instanceof AccessDeniedError ? new SignInError("accessDenied") : error;
		});
	const { baseUrl, deviceId } = api.session;
	const credential: MediaBrowserCredential = {
		deviceId,
		userId: User.Id,
		accessToken: AccessToken,
	};
	return {
		accountId: `${User.Id}@${info.Id}`,
		displayName: info.ServerName || new URL(baseUrl).hostname,
		baseUrl,
		username: User.Name,
		credential: JSON.stringify(credential),
	};
}

export async function signInToMediaBrowser(
	provider: MediaBrowserProvider,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<ServerAccount> {
	const server = await locateMediaBrowserServer(provider, login, platform);
	const proof = { Username: login.username, Pw: login.password };
	return authenticateUser(server, "/Users/AuthenticateByName", proof, login.signal);
}
