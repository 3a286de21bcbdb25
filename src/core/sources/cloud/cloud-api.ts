import type { ZodType } from "zod";
import { hasSourceErrorCode, SourceError } from "../source-error";
import { type ResponseClassifier, SourceHttp, type SourceRequest } from "../source-http";
import type { CloudCredential } from "./oauth/cloud-credential";
import { type CloudPlatform, type Endpoint, getEndpointUrl } from "./oauth/oauth-flow";
import type { TokenSession } from "./oauth/token-session";

/** It has a path and no URL, so that the access token can go only to the provider's API host. */
export interface ApiRequest extends Pick<SourceRequest, "method" | "params" | "data" | "signal"> {
	path: string;
	headers?: Record<string, string>;
}

export interface AuthorizedRequest {
	url: string;
	headers: Record<string, string>;
}

/** Sends one account's requests to a cloud drive. */
export class CloudApi {
	private readonly http: SourceHttp;

	constructor(
		private readonly platform: CloudPlatform,
		private readonly session: TokenSession,
		classifyResponse?: ResponseClassifier,
	) {
		this.http = new SourceHttp(platform, classifyResponse);
	}

	requestJson<Body>(request: ApiRequest, schema: ZodType<Body>): Promise<Body> {
		return this.sendWithRenewal(request, (authorized) => this.http.requestJson(authorized, schema));
	}

	requestBytes(request: ApiRequest): Promise<Uint8Array> {
		return this.sendWithRenewal(request, (authorized) => this.http.requestBytes(authorized));
	}

	/** Reads a pre-authenticated link, which must not receive the access token. */
	async readLink(url: string): Promise<Uint8Array> {
		try {
			return await this.http.requestBytes({ url });
		} catch (error) {
			// The refusal of a link says nothing about the account's credential.
			if (hasSourceErrorCode(error, "unauthorized")) {
				throw new SourceError("invalidResponse", "The content link was refused.");
			}
			throw error;
		}
	}

	/** Returns a request that the player or the downloader sends. */
	async authorizeRequest(path: string, shouldRenewCredential: boolean): Promise<AuthorizedRequest> {
		const credential = await this.session.getCredential();
		return this.applyCredential(
			shouldRenewCredential ? await this.session.renew(credential) : credential,
			{ path },
		);
	}

	getUrl(endpoint: Endpoint): string {
		return getEndpointUrl(this.platform, endpoint);
	}

	private async sendWithRenewal<Body>(
		request: ApiRequest,
		sendRequest: (request: SourceRequest) => Promise<Body>,
	): Promise<Body> {
		const credential = await this.session.getCredential();
		try {
			return await sendRequest(this.applyCredential(credential, request));
		} catch (error) {
			if (!hasSourceErrorCode(error, "unauthorized")) {
				throw error;
			}
			return sendRequest(this.applyCredential(await this.session.renew(credential), request));
		}
	}

	private applyCredential(
		credential: CloudCredential,
		{ path, headers, ...request }: ApiRequest,
	): AuthorizedRequest {
		return {
			...request,
			url: this.getUrl({ hostname: credential.apiHostname, path }),
			headers: { ...headers, Authorization: `Bearer ${credential.accessToken}` },
		};
	}
}
