import type { AxiosResponse } from "axios";
import { type ZodType, z } from "zod";
import type { Platform } from "~/core/platform";
import { SourceError, type SourceErrorCode } from "../../source-error";
import { SourceHttp } from "../../source-http";
import { buildUrl, CLIENT_NAME, type QueryParameters } from "../server-requests";

/** A server refuses a version above its own, and Supysonic's is 1.10.2. Tokens need 1.13.0. */
const PASSWORD_API_VERSION = "1.10.2";
const TOKEN_API_VERSION = "1.13.0";
const DOCUMENT_TYPE_PATTERN = /json|xml|^text\//i;
const ERROR_CODE_PATTERN = /\bcode\W{1,4}(\d+)/;
const MAX_ERROR_BODY_BYTES = 2000;
const SOURCE_ERROR_CODES: Record<number, SourceErrorCode> = {
	40: "unauthorized",
	41: "unauthorized",
	42: "unauthorized",
	44: "unauthorized",
	70: "notFound",
};

export const subsonicCredentialSchema = z.object({
	/** The query parameters that authenticate a request: a salted token, or else the password. */
	authentication: z.union([
		z.object({ u: z.string(), t: z.string(), s: z.string() }),
		z.object({ u: z.string(), p: z.string() }),
	]),
	/** The server's OpenSubsonic extensions, kept so that resolving a stream needs no request. */
	extensions: z.array(z.string()),
});

export type SubsonicCredential = z.infer<typeof subsonicCredentialSchema>;
export type SubsonicAuthentication = SubsonicCredential["authentication"];

/** An error that the server reported in a response body, usually with HTTP status 200. */
export class SubsonicError extends SourceError {
	constructor(readonly subsonicCode: number) {
		super(
			SOURCE_ERROR_CODES[subsonicCode] ?? "invalidResponse",
			`The server answered with Subsonic error code ${subsonicCode}.`,
		);
	}
}

function classifyResponse(response: AxiosResponse): SourceError | null {
	if (response.status === 429 || response.status >= 500) {
		return null;
	}
	if (response.config.responseType !== "arraybuffer") {
		const envelope = response.data?.["subsonic-response"];
		return envelope?.status === "failed" ? new SubsonicError(Number(envelope.error?.code)) : null;
	}
	if (!DOCUMENT_TYPE_PATTERN.test(String(response.headers["content-type"]))) {
		return null;
	}
	// A binary endpoint reports an error as XML or as JSON, depending on the server.
	const bytes = new Uint8Array(response.data).subarray(0, MAX_ERROR_BODY_BYTES);
	const code = ERROR_CODE_PATTERN.exec(String.fromCharCode(...bytes))?.[1];
	if (code !== undefined) {
		return new SubsonicError(Number(code));
	}
	return response.status === 200
		? new SourceError("invalidResponse", "The server sent a document in place of binary content.")
		: null;
}

export function buildSubsonicUrl(
	baseUrl: string,
	method: string,
	parameters: QueryParameters,
): string {
	const v = "t" in parameters ? TOKEN_API_VERSION : PASSWORD_API_VERSION;
	return buildUrl(`${baseUrl}/rest/${method}.view`, {
		v,
		c: CLIENT_NAME,
		f: "json",
		...parameters,
	});
}

/** The Subsonic REST API of one server, for one user. */
export class SubsonicApi {
	private readonly http: SourceHttp;

	constructor(
		platform: Pick<Platform, "httpClient" | "clock">,
		private readonly baseUrl: string,
		readonly credential: SubsonicCredential,
	) {
		this.http = new SourceHttp(platform, classifyResponse);
	}

	buildUrl(method: string, parameters: QueryParameters): string {
		const { authentication } = this.credential;
		return buildSubsonicUrl(this.baseUrl, method, { ...authentication, ...parameters });
	}

	/** `schema` describes the content of the "subsonic-response" envelope. */
	async requestJson<Body>(
		method: string,
		parameters: QueryParameters,
		schema: ZodType<Body>,
		signal?: AbortSignal,
	): Promise<Body> {
		const response = await this.http.requestJson(
			{ url: this.buildUrl(method, parameters), signal },
			z.object({ "subsonic-response": schema }),
		);
		return response["subsonic-response"];
	}

	requestBytes(method: string, parameters: QueryParameters): Promise<Uint8Array> {
		return this.http.requestBytes({ url: this.buildUrl(method, parameters) });
	}
}
