import express, { type Request, type Response, Router } from "express";
import type { FakeProviderOptions } from "../fake-provider";
import { hashMd5 } from "./fake-catalog";
import { FakeTokens } from "./fake-tokens";
import { getQueryText } from "./media-responses";

export const MACHINE_IDENTIFIER = hashMd5("plex");

/** Plex takes each of its "X-Plex-" values from a header or from the query. */
export function getPlexValue(request: Request, name: string): string | undefined {
	return request.get(name) ?? getQueryText(request, name);
}

/** Plex answers with XML unless the request asks for JSON. */
export function sendPlexBody(request: Request, response: Response, body: object): void {
	if (request.get("Accept") === "application/json") {
		response.json(body);
	} else {
		response.type("xml").send("<MediaContainer/>");
	}
}

function sendError(request: Request, response: Response, code: number, message: string): void {
	sendPlexBody(request, response, { errors: [{ code, message, status: response.statusCode }] });
}

/** The account service, which issues the tokens that the fake Plex server accepts. */
export class FakePlexTv {
	/** When set, a sign-in requires this code. */
	twoFactorCode: string | null = null;
	/** Whether the account may use the fake server. */
	isServerShared = true;
	readonly router = Router();
	readonly serverTokens = new FakeTokens("plex-server");
	private readonly accountTokens = new FakeTokens("plex-account");

	constructor(private readonly login: FakeProviderOptions["login"]) {
		this.router.use((request, response, next) =>
			getPlexValue(request, "X-Plex-Client-Identifier")
				? next()
				: sendError(request, response.status(400), 1000, "X-Plex-Client-Identifier is missing"),
		);
		this.router.post("/api/v2/users/signin", express.urlencoded(), (request, response) =>
			this.handleSignIn(request, response),
		);
		this.router.get("/api/v2/resources", (request, response) =>
			this.sendResources(request, response),
		);
	}

	revokeTokens(): void {
		this.accountTokens.revokeAll();
		this.serverTokens.revokeAll();
	}

	private handleSignIn(request: Request, response: Response): void {
		const { login: username, password, verificationCode } = request.body ?? {};
		if (username !== this.login.username || password !== this.login.password) {
			sendError(request, response.status(401), 1001, "User could not be authenticated");
		} else if (this.twoFactorCode !== null && verificationCode !== this.twoFactorCode) {
			sendError(request, response.status(401), 1029, "Please enter the verification code");
		} else {
			const authToken = this.accountTokens.issueToken();
			const id = Number.parseInt(hashMd5(username).slice(0, 6), 16);
			sendPlexBody(request, response.status(201), { id, username, authToken });
		}
	}

	private sendResources(request: Request, response: Response): void {
		if (!this.accountTokens.isTokenValid(getPlexValue(request, "X-Plex-Token"))) {
			sendError(request, response.status(401), 1001, "User could not be authenticated");
			return;
		}
		const accessToken = this.serverTokens.issueToken();
		const player = { name: "TV", provides: "player", clientIdentifier: "tv", accessToken: null };
		const server = {
			name: "Attic",
			provides: "server",
			clientIdentifier: MACHINE_IDENTIFIER,
			accessToken,
		};
		sendPlexBody(request, response, this.isServerShared ? [player, server] : [player]);
	}
}
