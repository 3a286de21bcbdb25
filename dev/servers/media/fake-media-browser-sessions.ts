import type { Request, RequestHandler } from "express";
import type { FakeProviderOptions } from "../fake-provider";
import { hashMd5 } from "./fake-catalog";
import { FakeTokens } from "./fake-tokens";

const CLIENT_FIELDS = ["Client", "Device", "DeviceId", "Version"];

/** Jellyfin and Emby compare parameter names without regard to case. */
export function getParameter(request: Request, name: string): string | undefined {
	const entry = Object.entries(request.query).find(
		([key]) => key.toLowerCase() === name.toLowerCase(),
	);
	return typeof entry?.[1] === "string" ? entry[1] : undefined;
}

/** The tokens of a fake Jellyfin or Emby. Each accepts only its own way of sending one. */
export class FakeSessions {
	private readonly tokens: FakeTokens;

	constructor(
		private readonly provider: "jellyfin" | "emby",
		private readonly login: FakeProviderOptions["login"],
	) {
		this.tokens = new FakeTokens(provider);
	}

	get userId(): string {
		return hashMd5(`${this.provider} user ${this.login.username}`);
	}

	isLoginValid(username: unknown, password: unknown): boolean {
		return username === this.login.username && password === this.login.password;
	}

	createSession(): object {
		return {
			AccessToken: this.tokens.issueToken(),
			User: { Id: this.userId, Name: this.login.username },
		};
	}

	revokeAll(): void {
		this.tokens.revokeAll();
	}

	readonly requireClient: RequestHandler = (request, response, next) => {
		const fields = this.parseAuthorization(request);
		if (CLIENT_FIELDS.every((name) => fields[name])) {
			next();
		} else {
			response.status(400).type("text").send("Error processing request.");
		}
	};

	readonly requireToken: RequestHandler = (request, response, next) => {
		const token =
			this.provider === "jellyfin"
				? (this.parseAuthorization(request).Token ?? getParameter(request, "ApiKey"))
				: (request.get("X-Emby-Token") ?? getParameter(request, "api_key"));
		if (this.tokens.isTokenValid(token)) {
			next();
		} else {
			response.sendStatus(401);
		}
	};

	private parseAuthorization(request: Request): Record<string, string | undefined> {
		const header = request.get("Authorization") ?? "";
		const scheme = this.provider === "jellyfin" ? "MediaBrowser " : "Emby ";
		const matches = header.startsWith(scheme) ? [...header.matchAll(/(\w+)="([^"]*)"/g)] : [];
		return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
	}
}
