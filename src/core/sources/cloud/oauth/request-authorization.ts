import { bytesToHex } from "@noble/hashes/utils";
import { SourceError } from "../../source-error";
import { type Endpoint, getEndpointUrl, type OAuthContext } from "./oauth-flow";

const STATE_BYTE_COUNT = 16;

/** The code grant answers in the query, and the implicit grant in the fragment. */
function parseRedirectParameters(redirectUrl: string): URLSearchParams {
	const { search, hash } = new URL(redirectUrl);
	return new URLSearchParams(`${search.slice(1)}&${hash.slice(1)}`);
}

/** Shows the consent page. Returns the redirect's parameters, or null without consent. */
export async function requestAuthorization(
	{ platform, client }: OAuthContext,
	endpoint: Endpoint,
	parameters: Record<string, string>,
): Promise<URLSearchParams | null> {
	const state = bytesToHex(platform.randomSource.getRandomBytes(STATE_BYTE_COUNT));
	const query = new URLSearchParams({
		...parameters,
		client_id: client.clientId,
		redirect_uri: client.redirectUri,
		state,
	});
	const redirectUrl = await platform.oauthBrowser.authorize(
		`${getEndpointUrl(platform, endpoint)}?${query}`,
		client.redirectUri,
	);
	if (redirectUrl === null) {
		return null;
	}
	const response = parseRedirectParameters(redirectUrl);
	const errorCode = response.get("error");
	// A denial grants nothing, so it is accepted even where the provider omits `state` from it.
	if (errorCode === "access_denied") {
		return null;
	}
	if (response.get("state") !== state) {
		throw new SourceError("invalidResponse", "The redirect's state differs from the request's.");
	}
	if (errorCode !== null) {
		throw new SourceError("invalidResponse", `The authorization failed with "${errorCode}".`);
	}
	return response;
}

export function getRequiredParameter(parameters: URLSearchParams, name: string): string {
	const value = parameters.get(name);
	if (!value) {
		throw new SourceError("invalidResponse", `The redirect has no "${name}" parameter.`);
	}
	return value;
}
