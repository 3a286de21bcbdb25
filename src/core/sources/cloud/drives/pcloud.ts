import type { AxiosResponse } from "axios";
import { z } from "zod";
import { createOriginalRequest } from "../../create-original-request";
import type { StreamRequest } from "../../source-client";
import { SourceError } from "../../source-error";
import type { ApiRequest, CloudApi } from "../cloud-api";
import type { CloudDrive } from "../cloud-drive";
import type { OAuthFlow } from "../oauth/oauth-flow";
import { getRequiredParameter, requestAuthorization } from "../oauth/request-authorization";

const AUTHORIZATION_ENDPOINT = { hostname: "my.pcloud.com", path: "/oauth2/authorize" };
const REGION_HOSTNAMES = ["api.pcloud.com", "eapi.pcloud.com"];
/** Sign-in required, sign-in failed, invalid token and revoked token. */
const UNAUTHORIZED_RESULTS = [1000, 2000, 2094, 2095];
/** Missing parent, access denied, missing directory and missing file. */
const NOT_FOUND_RESULTS = [2002, 2003, 2005, 2009];
const MIN_BITRATE_KBPS = 16;
const MAX_BITRATE_KBPS = 320;

const resultSchema = z.object({ result: z.number() });
const userSchema = z.object({ userid: z.number(), email: z.string() });
const contentLinkSchema = z.object({
	hosts: z.tuple([z.hostname()], z.string()),
	path: z.string().startsWith("/"),
});
const listingSchema = z.object({
	metadata: z.object({
		contents: z.array(
			z.object({
				// "d" or "f" and the 64-bit id, which the numeric fields would round.
				id: z.string().regex(/^[df]\d+$/),
				name: z.string(),
				isfolder: z.boolean(),
				size: z.number().default(0),
				modified: z.number(),
			}),
		),
	}),
});

/** pCloud reports every error inside HTTP 200. The thousands digit of `result` is its class. */
function classifyResponse(response: AxiosResponse): SourceError | null {
	const result = resultSchema.safeParse(response.data).data?.result ?? 0;
	if (result === 0) {
		return null;
	}
	const message = `pCloud answered with result ${result}.`;
	const errorClass = Math.floor(result / 1000);
	if (UNAUTHORIZED_RESULTS.includes(result)) {
		return new SourceError("unauthorized", message);
	}
	if (NOT_FOUND_RESULTS.includes(result)) {
		return new SourceError("notFound", message);
	}
	if (errorClass === 4) {
		return new SourceError("rateLimited", message);
	}
	return new SourceError("invalidResponse", message, { isTransient: errorClass === 5 });
}

/** pCloud's code grant needs a client secret, so its mobile clients use the implicit grant. */
const implicitFlow: OAuthFlow = {
	authorize: async (context) => {
		const parameters = { response_type: "token" };
		const response = await requestAuthorization(context, AUTHORIZATION_ENDPOINT, parameters);
		if (response === null) {
			return null;
		}
		const apiHostname = getRequiredParameter(response, "hostname");
		if (!REGION_HOSTNAMES.includes(apiHostname)) {
			throw new SourceError("invalidResponse", "The redirect's hostname is not a pCloud region.");
		}
		const accessToken = getRequiredParameter(response, "access_token");
		return { accessToken, refreshToken: null, expiresAt: null, apiHostname };
	},
	refresh: () =>
		Promise.reject(new SourceError("unauthorized", "pCloud refused the access token.")),
};

async function fetchLink(api: CloudApi, request: ApiRequest): Promise<string> {
	const { hosts, path } = await api.requestJson(request, contentLinkSchema);
	return api.getUrl({ hostname: hosts[0], path });
}

function fetchFileLink(api: CloudApi, fileId: string): Promise<string> {
	return fetchLink(api, { path: "/getfilelink", params: { fileid: fileId } });
}

async function resolveTranscodeRequest(
	api: CloudApi,
	fileId: string,
	bitrateKbps: number,
	startMs: number,
): Promise<StreamRequest> {
	const abitrate = Math.min(Math.max(bitrateKbps, MIN_BITRATE_KBPS), MAX_BITRATE_KBPS);
	const link = await fetchLink(api, {
		path: "/getaudiolink",
		params: { fileid: fileId, abitrate },
	});
	const startSeconds = Math.floor(startMs / 1000);
	const url = new URL(link);
	if (startSeconds > 0) {
		url.searchParams.set("start", String(startSeconds));
	}
	return { url: url.href, headers: {}, isTranscoded: true, startMs: startSeconds * 1000 };
}

export const pCloud: CloudDrive = {
	name: "pCloud",
	rootDirectoryId: "0",
	oauthFlow: implicitFlow,
	classifyResponse,
	fetchAccount: async (api) => {
		const user = await api.requestJson({ path: "/userinfo" }, userSchema);
		return { id: String(user.userid), email: user.email };
	},
	createDriver: (api) => ({
		canTranscode: true,
		listEntries: async (directoryId, signal) => {
			const params = { folderid: directoryId, timeformat: "timestamp" };
			const listing = await api.requestJson({ path: "/listfolder", params, signal }, listingSchema);
			return listing.metadata.contents.map((entry) => ({
				id: entry.id.slice(1),
				name: entry.name,
				isDirectory: entry.isfolder,
				sizeBytes: entry.size,
				modifiedAt: entry.modified * 1000,
			}));
		},
		resolveStreamRequest: async ({ remoteId }, { maxBitrateKbps, startMs = 0 } = {}) =>
			maxBitrateKbps === undefined
				? createOriginalRequest(await fetchFileLink(api, remoteId))
				: resolveTranscodeRequest(api, remoteId, maxBitrateKbps, startMs),
		readFile: async (fileId) => api.readLink(await fetchFileLink(api, fileId)),
	}),
};
