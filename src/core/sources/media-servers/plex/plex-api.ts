import { type ZodType, z } from "zod";
import type { Platform } from "~/core/platform";
import { SourceError } from "../../source-error";
import { SourceHttp } from "../../source-http";
import { itemListSchema } from "../listing-items";
import { iterateOffsetPages } from "../offset-pager";
import { buildUrl, CLIENT_NAME, type QueryParameters } from "../server-requests";

const PAGE_SIZE = 500;

export const plexCredentialSchema = z.object({
	clientId: z.string(),
	/** The token for this server, not the token of the plex.tv account. */
	accessToken: z.string(),
});

export type PlexCredential = z.infer<typeof plexCredentialSchema>;

const pageSchema = z.object({
	MediaContainer: z.object({
		totalSize: z.number().optional(),
		Directory: itemListSchema,
		Metadata: itemListSchema,
	}),
});

export function createPlexHeaders(
	platform: Pick<Platform, "configuration">,
	clientId: string,
): Record<string, string> {
	return {
		"X-Plex-Client-Identifier": clientId,
		"X-Plex-Product": CLIENT_NAME,
		"X-Plex-Version": platform.configuration.appVersion,
		// The transcoder refuses a platform for which the server has no profile.
		"X-Plex-Platform": "Generic",
	};
}

/** The HTTP API of one Plex Media Server. */
export class PlexApi {
	readonly headers: Record<string, string>;
	private readonly http: SourceHttp;

	constructor(
		platform: Pick<Platform, "httpClient" | "clock" | "configuration">,
		private readonly baseUrl: string,
		private readonly credential: PlexCredential,
	) {
		this.headers = createPlexHeaders(platform, credential.clientId);
		this.http = new SourceHttp(platform);
	}

	/** `path` can come from a response. Without its leading slash, it could name another host. */
	buildUrl(path: string, parameters: QueryParameters = {}): string {
		if (!path.startsWith("/")) {
			throw new SourceError("invalidResponse", "The server sent a key that is not a path.");
		}
		// As a header, the token would follow a redirect to another origin.
		const token = { "X-Plex-Token": this.credential.accessToken };
		return buildUrl(this.baseUrl + path, { ...parameters, ...token });
	}

	async getJson<Body>(
		path: string,
		parameters: QueryParameters,
		schema: ZodType<Body>,
		signal?: AbortSignal,
	): Promise<Body> {
		const headers = { ...this.headers, Accept: "application/json" };
		return this.http.requestJson({ url: this.buildUrl(path, parameters), headers, signal }, schema);
	}

	async getBytes(path: string, parameters: QueryParameters): Promise<Uint8Array> {
		return this.http.requestBytes({ url: this.buildUrl(path, parameters), headers: this.headers });
	}

	iterateItems(
		path: string,
		filter: QueryParameters,
		signal?: AbortSignal,
	): AsyncGenerator<unknown[]> {
		return iterateOffsetPages({
			pageSize: PAGE_SIZE,
			idKey: "key",
			signal,
			fetchPage: async (offset, limit, pageSignal) => {
				const range = { "X-Plex-Container-Start": offset, "X-Plex-Container-Size": limit };
				const body = await this.getJson(path, { ...filter, ...range }, pageSchema, pageSignal);
				const { Directory, Metadata, totalSize } = body.MediaContainer;
				const items = [...Directory, ...Metadata];
				// An endpoint that ignores the range sends everything at once, without totalSize.
				const isWholeListing = offset === 0 && items.length !== limit;
				return { items, totalCount: totalSize ?? (isWholeListing ? items.length : undefined) };
			},
		});
	}
}
