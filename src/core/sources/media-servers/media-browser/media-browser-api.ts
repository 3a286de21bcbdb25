import { type ZodType, z } from "zod";
import type { Platform } from "~/core/platform";
import { SourceError } from "../../source-error";
import { type ResponseClassifier, SourceHttp } from "../../source-http";
import { buildUrl, CLIENT_NAME, type QueryParameters } from "../server-requests";

/** Jellyfin is a fork of Emby, which was named MediaBrowser. They share most of their API. */
export type MediaBrowserProvider = "jellyfin" | "emby";

export const TICKS_PER_MS = 10_000;

export const mediaBrowserCredentialSchema = z.object({
	deviceId: z.string(),
	userId: z.string(),
	accessToken: z.string(),
});

export type MediaBrowserCredential = z.infer<typeof mediaBrowserCredentialSchema>;

export interface MediaBrowserSession {
	provider: MediaBrowserProvider;
	baseUrl: string;
	deviceId: string;
	/** Absent during the sign-in. */
	accessToken?: string;
}

/** Jellyfin answers a request for the children of a deleted directory with 400. */
const classifyUnknownParent: ResponseClassifier = ({ status, config }) =>
	status === 400 && config.url?.includes("ParentId=")
		? new SourceError("notFound", "The server does not know the requested ParentId.")
		: null;

export function getApiBaseUrl(provider: MediaBrowserProvider, baseUrl: string): string {
	return provider === "emby" && !/\/emby$/i.test(new URL(baseUrl).pathname)
		? `${baseUrl}/emby`
		: baseUrl;
}

/** The HTTP API of one Jellyfin or Emby server. */
export class MediaBrowserApi {
	readonly headers: Record<string, string>;
	private readonly apiBaseUrl: string;
	private readonly http: SourceHttp;

	constructor(
		platform: Pick<Platform, "httpClient" | "clock" | "configuration">,
		readonly session: MediaBrowserSession,
		classifyResponse: ResponseClassifier = classifyUnknownParent,
	) {
		const { provider, baseUrl, deviceId, accessToken } = session;
		const { operatingSystem, appVersion } = platform.configuration;
		const fields = Object.entries({
			Client: CLIENT_NAME,
			Device: operatingSystem === "ios" ? "iPhone" : "Android",
			DeviceId: deviceId,
			Version: appVersion,
			...(provider === "jellyfin" && accessToken ? { Token: accessToken } : {}),
		}).map(([name, value]) => `${name}="${encodeURIComponent(value)}"`);
		this.headers = {
			Authorization: `${provider === "emby" ? "Emby" : "MediaBrowser"} ${fields.join(", ")}`,
		};
		this.apiBaseUrl = getApiBaseUrl(provider, baseUrl);
		this.http = new SourceHttp(platform, classifyResponse);
	}

	buildUrl(path: string, parameters: QueryParameters = {}): string {
		const { provider, accessToken } = this.session;
		// Unlike Authorization, Emby's own token header would follow a redirect to another origin.
		const api_key = provider === "emby" ? accessToken : undefined;
		return buildUrl(this.apiBaseUrl + path, { ...parameters, api_key });
	}

	getJson<Body>(
		path: string,
		parameters: QueryParameters,
		schema: ZodType<Body>,
		signal?: AbortSignal,
	): Promise<Body> {
		const request = { url: this.buildUrl(path, parameters), headers: this.headers, signal };
		return this.http.requestJson(request, schema);
	}

	postJson<Body>(
		path: string,
		data: object,
		schema: ZodType<Body>,
		signal?: AbortSignal,
	): Promise<Body> {
		const request = {
			method: "POST",
			url: this.buildUrl(path),
			headers: this.headers,
			data,
			signal,
		};
		return this.http.requestJson(request, schema);
	}

	getBytes(path: string, parameters: QueryParameters): Promise<Uint8Array> {
		return this.http.requestBytes({ url: this.buildUrl(path, parameters), headers: this.headers });
	}
}
