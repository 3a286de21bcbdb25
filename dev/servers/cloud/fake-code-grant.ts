import { createHash, randomUUID } from "node:crypto";
import express, { type Request, type Response, type Router } from "express";
import { DEV_CLIENT_ID } from "../../fakes/create-dev-configuration";
import { type AuthorizationQuery, createConsentRouter } from "./consent-page";
import type { FakeCloudAccount } from "./fake-cloud-account";

type TokenForm = Record<string, string | undefined>;

export interface CodeGrantOptions {
	authorizationPath: string;
	tokenPath: string;
	/** The scopes that the API calls need. A request with fewer or other ones is rejected. */
	scopes: string[];
	/** A client without a secret must use PKCE, and must not send a secret. */
	clientSecret?: string;
	/** "rotating" issues a new refresh token on each refresh; "singleUse" also voids the old one. */
	refreshTokenPolicy: "constant" | "rotating" | "singleUse";
	accessTokenLifetimeSeconds: number;
	/** Whether the request asks for a refresh token, where that is optional. */
	isOfflineAccess?(query: AuthorizationQuery): boolean;
}

/** The consent page and the token endpoint of an OAuth authorization code grant. */
export class FakeCodeGrant {
	readonly consentRouter: Router;
	readonly tokenRouter = express.Router();
	private readonly queriesByCode = new Map<string, AuthorizationQuery>();

	constructor(
		private readonly account: FakeCloudAccount,
		private readonly options: CodeGrantOptions,
	) {
		this.consentRouter = createConsentRouter(account, {
			path: options.authorizationPath,
			responseType: "code",
			findInvalidParameter: (query) => this.findInvalidParameter(query),
			createGrant: (query) => {
				const code = randomUUID();
				this.queriesByCode.set(code, query);
				return { code };
			},
		});
		this.tokenRouter.post(options.tokenPath, express.urlencoded(), (request, response) =>
			this.handleTokenRequest(request, response),
		);
	}

	private findInvalidParameter(query: AuthorizationQuery): string | null {
		if (query.scope?.split(" ").sort().join() !== [...this.options.scopes].sort().join()) {
			return "scope";
		}
		const hasChallenge = query.code_challenge && query.code_challenge_method === "S256";
		return this.options.clientSecret || hasChallenge ? null : "code_challenge";
	}

	private handleTokenRequest(request: Request, response: Response): void {
		const form: TokenForm = request.body ?? {};
		if (form.client_id !== DEV_CLIENT_ID || form.client_secret !== this.options.clientSecret) {
			response.status(400).json({ error: "invalid_client" });
		} else if (form.grant_type === "authorization_code") {
			this.exchangeCode(form, response);
		} else if (form.grant_type === "refresh_token") {
			this.exchangeRefreshToken(form, response);
		} else {
			response.status(400).json({ error: "unsupported_grant_type" });
		}
	}

	private exchangeCode(form: TokenForm, response: Response): void {
		const query = this.queriesByCode.get(form.code ?? "");
		this.queriesByCode.delete(form.code ?? "");
		const challenge =
			form.code_verifier && createHash("sha256").update(form.code_verifier).digest("base64url");
		if (!query || query.redirect_uri !== form.redirect_uri || query.code_challenge !== challenge) {
			response.status(400).json({ error: "invalid_grant", error_description: "Invalid code." });
			return;
		}
		this.sendTokens(response, this.options.isOfflineAccess?.(query) ?? true);
	}

	private exchangeRefreshToken(form: TokenForm, response: Response): void {
		const policy = this.options.refreshTokenPolicy;
		if (!this.account.redeemRefreshToken(form.refresh_token ?? "", policy === "singleUse")) {
			response.status(400).json({ error: "invalid_grant", error_description: "Invalid token." });
			return;
		}
		this.sendTokens(response, policy !== "constant");
	}

	private sendTokens(response: Response, hasRefreshToken: boolean): void {
		response.json({
			access_token: this.account.issueAccessToken(),
			token_type: "bearer",
			expires_in: this.options.accessTokenLifetimeSeconds,
			refresh_token: hasRefreshToken ? this.account.issueRefreshToken() : undefined,
		});
	}
}
