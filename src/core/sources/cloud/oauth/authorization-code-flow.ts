import type { AxiosResponse } from "axios";
import { z } from "zod";
import { SourceError } from "../../source-error";
import { SourceHttp } from "../../source-http";
import type { CloudCredential } from "./cloud-credential";
import { type Endpoint, getEndpointUrl, type OAuthContext, type OAuthFlow } from "./oauth-flow";
import { createPkcePair } from "./pkce";
import { getRequiredParameter, requestAuthorization } from "./request-authorization";

export interface AuthorizationCodeOptions {
	authorizationEndpoint: Endpoint;
	tokenEndpoint: Endpoint;
	apiHostname: string;
	/** The scope and the provider's own parameters for the consent page. */
	authorizationParameters: Record<string, string>;
	supportsPkce: boolean;
}

const tokenResponseSchema = z.object({
	access_token: z.string().min(1),
	refresh_token: z.string().nullish(),
	expires_in: z.number(),
});

const tokenErrorSchema = z.object({ error: z.string() });

function classifyTokenResponse(response: AxiosResponse): SourceError | null {
	const errorCode = tokenErrorSchema.safeParse(response.data).data?.error;
	if (response.status !== 400 || errorCode === undefined) {
		return null;
	}
	const message = `The token endpoint answered with "${errorCode}".`;
	return errorCode === "temporarily_unavailable"
		? new SourceError("unreachable", message, { isTransient: true })
		: new SourceError("unauthorized", message);
}

export class AuthorizationCodeFlow implements OAuthFlow {
	constructor(private readonly options: AuthorizationCodeOptions) {}

	async authorize(context: OAuthContext): Promise<CloudCredential | null> {
		const { authorizationEndpoint, authorizationParameters, supportsPkce } = this.options;
		const pkce = supportsPkce ? createPkcePair(context.platform.randomSource) : null;
		const response = await requestAuthorization(context, authorizationEndpoint, {
			...authorizationParameters,
			...(pkce && { code_challenge: pkce.challenge, code_challenge_method: "S256" }),
			response_type: "code",
		});
		if (response === null) {
			return null;
		}
		return this.requestCredential(context, {
			...(pkce && { code_verifier: pkce.verifier }),
			grant_type: "authorization_code",
			code: getRequiredParameter(response, "code"),
			redirect_uri: context.client.redirectUri,
		});
	}

	async refresh(
		context: OAuthContext,
		{ refreshToken }: CloudCredential,
	): Promise<CloudCredential> {
		if (refreshToken === null) {
			throw new SourceError("unauthorized", "The credential has no refresh token.");
		}
		const credential = await this.requestCredential(context, {
			grant_type: "refresh_token",
			refresh_token: refreshToken,
		});
		// A provider that does not rotate refresh tokens leaves them out of the response.
		return { ...credential, refreshToken: credential.refreshToken ?? refreshToken };
	}

	private async requestCredential(
		{ platform, client }: OAuthContext,
		grant: Record<string, string>,
	): Promise<CloudCredential> {
		const form = new URLSearchParams({ ...grant, client_id: client.clientId });
		if (client.clientSecret) {
			form.set("client_secret", client.clientSecret);
		}
		const tokens = await new SourceHttp(platform, classifyTokenResponse).requestJson(
			{
				method: "POST",
				url: getEndpointUrl(platform, this.options.tokenEndpoint),
				headers: { "Content-Type": "application/x-www-form-urlencoded" },
				data: form.toString(),
			},
			tokenResponseSchema,
		);
		return {
			accessToken: tokens.access_token,
			refreshToken: tokens.refresh_token ?? null,
			expiresAt: platform.clock.now() + tokens.expires_in * 1000,
			apiHostname: this.options.apiHostname,
		};
	}
}
