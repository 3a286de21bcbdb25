import { z } from "zod";
import { createUuid } from "~/core/utilities/identifiers";
import { hasSourceErrorCode, SourceError } from "../../source-error";
import { type ResponseClassifier, SourceHttp } from "../../source-http";
import { idSchema, parseValidItems } from "../listing-items";
import { locateServer } from "../locate-server";
import type { ServerAccount, ServerLogin, SignInPlatform } from "../server-login";
import { SignInError } from "../sign-in-error";
import { createPlexHeaders, type PlexCredential } from "./plex-api";

const VERIFICATION_REQUIRED_CODE = 1029;
const REPEATED_FAILURES_CODE = 1031;

const SERVER_PROBE = {
	defaultPort: 32400,
	getUrl: (baseUrl: string): string => `${baseUrl}/identity`,
	schema: z.object({ MediaContainer: z.object({ machineIdentifier: z.string() }) }),
};

const userSchema = z.object({ id: idSchema, authToken: z.string() });
const resourceSchema = z.object({
	clientIdentifier: z.string(),
	name: z.string(),
	accessToken: z.string(),
});

class PlexLoginError extends SourceError {
	constructor(readonly plexCode: unknown) {
		super("unauthorized", `plex.tv refused the login with error code ${plexCode}.`);
	}
}

const classifyPlexTvResponse: ResponseClassifier = ({ status, data }) =>
	status === 401 ? new PlexLoginError(data?.errors?.[0]?.code) : null;

function convertPlexTvError(error: unknown, login: ServerLogin): unknown {
	if (error instanceof PlexLoginError && error.plexCode === REPEATED_FAILURES_CODE) {
		return new SignInError("rateLimited");
	}
	if (error instanceof PlexLoginError && error.plexCode === VERIFICATION_REQUIRED_CODE) {
		return new SignInError(login.twoFactorCode ? "wrongTwoFactorCode" : "twoFactorRequired");
	}
	return hasSourceErrorCode(error, "unreachable") ? new SignInError("plexTvUnreachable") : error;
}

async function fetchPlexAccount(
	clientId: string,
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<{ userId: string; resources: z.infer<typeof resourceSchema>[] }> {
	const http = new SourceHttp(platform, classifyPlexTvResponse);
	const apiUrl = `${platform.configuration.getProviderBaseUrl("plex.tv")}/api/v2`;
	const { username, password, twoFactorCode, signal } = login;
	const headers = { ...createPlexHeaders(platform, clientId), Accept: "application/json" };
	const user = await http.requestJson(
		{
			method: "POST",
			url: `${apiUrl}/users/signin`,
			headers: { ...headers, "Content-Type": "application/x-www-form-urlencoded" },
			data: {
				login: username,
				password,
				rememberMe: true,
				verificationCode: twoFactorCode?.replace(/\s/g, "") || undefined,
			},
			signal,
		},
		userSchema,
	);
	const resources = await http.requestJson(
		{ url: `${apiUrl}/resources`, headers: { ...headers, "X-Plex-Token": user.authToken }, signal },
		z.array(z.unknown()),
	);
	return { userId: user.id, resources: parseValidItems(resources, resourceSchema) };
}

/** The password goes only to plex.tv, which issues the token for the server at the address. */
export async function signInToPlex(
	login: ServerLogin,
	platform: SignInPlatform,
): Promise<ServerAccount> {
	const { baseUrl, identity } = await locateServer(SERVER_PROBE, login, platform);
	const { machineIdentifier } = identity.MediaContainer;
	const clientId = createUuid();
	const account = await fetchPlexAccount(clientId, login, platform).catch((error: unknown) => {
		throw convertPlexTvError(error, login);
	});
	const server = account.resources.find((entry) => entry.clientIdentifier === machineIdentifier);
	if (!server) {
		throw new SignInError("accessDenied");
	}
	const credential: PlexCredential = { clientId, accessToken: server.accessToken };
	return {
		accountId: `${account.userId}@${machineIdentifier}`,
		displayName: server.name,
		baseUrl,
		username: login.username,
		credential: JSON.stringify(credential),
	};
}
