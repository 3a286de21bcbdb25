import { randomInt, randomUUID } from "node:crypto";
import express, { type Request, type RequestHandler, type Response, Router } from "express";
import type { ApiSchemas } from "~/core/api/api-client";

const DAY_MS = 24 * 60 * 60_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RESTORE_GRACE_PERIOD_MS = 30 * DAY_MS;

export interface FakeAccount {
	/** The code in the last mail, until it is used. */
	code: string | null;
	tokens: Set<string>;
	subscriptionExpiresAt: number | null;
	backup: { text: string; meta: ApiSchemas["BackupMetaDto"] } | null;
}

type AccountHandler = (account: FakeAccount, request: Request, response: Response) => unknown;

function sendError(response: Response, statusCode: number, code: string): Response {
	const body: ApiSchemas["ErrorDto"] = { statusCode, code, message: code };
	return response.status(statusCode).json(body);
}

function readToken(request: Request): string {
	return request.headers.authorization?.replace("Bearer ", "") ?? "";
}

/** The server's account and backup routes, with one document in memory per account. */
export class FakeBackupApi {
	readonly router = Router();
	private readonly accounts = new Map<string, FakeAccount>();

	constructor(private readonly getNow: () => number = Date.now) {
		this.addAccountRoutes();
		this.addBackupRoutes();
	}

	/** Creates the account if needed. A test may change its fields. */
	getAccount(email: string): FakeAccount {
		const account = this.accounts.get(email) ?? {
			code: null,
			tokens: new Set(),
			subscriptionExpiresAt: null,
			backup: null,
		};
		this.accounts.set(email, account);
		return account;
	}

	/** Stores `text` as the next version, without validating it. */
	storeBackup(account: FakeAccount, text: string): void {
		const meta = {
			lastBackupAt: new Date(this.getNow()).toISOString(),
			version: (account.backup?.meta.version ?? 0) + 1,
			sizeBytes: Buffer.byteLength(text),
		};
		account.backup = { text, meta };
	}

	private addAccountRoutes(): void {
		const { router } = this;
		router.post("/auth/request-code", express.json(), (request, response) => {
			const { email }: ApiSchemas["RequestCodeDto"] = request.body;
			this.getAccount(email).code = String(randomInt(1_000_000)).padStart(6, "0");
			response.sendStatus(204);
		});
		router.post("/auth/verify-code", express.json(), (request, response) => {
			const { email, code }: ApiSchemas["VerifyCodeDto"] = request.body;
			const account = this.getAccount(email);
			if (account.code !== code) {
				return sendError(response, 401, "INVALID_CODE");
			}
			account.code = null;
			return response.json(this.createSession(account));
		});
		router.post(
			"/auth/refresh",
			this.authenticate((account, request, response) => {
				account.tokens.delete(readToken(request));
				response.json(this.createSession(account));
			}),
		);
		router.post(
			"/auth/sign-out",
			this.authenticate((account, request, response) => {
				account.tokens.delete(readToken(request));
				response.sendStatus(204);
			}),
		);
		router.delete(
			"/account",
			this.authenticate((account, _request, response) => {
				Object.assign(account, { tokens: new Set(), subscriptionExpiresAt: null, backup: null });
				response.sendStatus(204);
			}),
		);
		router.get(
			"/entitlement",
			this.authenticate((account, _request, response) =>
				response.json(this.getEntitlement(account)),
			),
		);
		router.put(
			"/dev/entitlement",
			express.json(),
			this.authenticate((account, { body }, response) => {
				account.subscriptionExpiresAt = body.expiresAt && Date.parse(body.expiresAt);
				response.json(this.getEntitlement(account));
			}),
		);
	}

	private addBackupRoutes(): void {
		this.router.put(
			"/backup",
			express.text({ type: "application/json", limit: "64mb" }),
			this.authenticate((account, request, response) => {
				const { active, expiresAt } = this.getEntitlement(account);
				if (!active) {
					const code = expiresAt ? "SUBSCRIPTION_EXPIRED" : "SUBSCRIPTION_REQUIRED";
					return sendError(response, 403, code);
				}
				if (request.headers["if-match"] === `"${account.backup?.meta.version ?? 0}"`) {
					this.storeBackup(account, request.body);
				} else if (account.backup?.text !== request.body) {
					return sendError(response, 412, "BACKUP_VERSION_CONFLICT");
				}
				return response.json(account.backup?.meta);
			}),
		);
		this.router.get(
			["/backup", "/backup/meta"],
			this.authenticate((account, request, response) => {
				const { restoreExpiresAt } = this.getEntitlement(account);
				if (restoreExpiresAt && Date.parse(restoreExpiresAt) <= this.getNow()) {
					return sendError(response, 403, "SUBSCRIPTION_EXPIRED");
				}
				if (!account.backup) {
					return sendError(response, 404, "BACKUP_NOT_FOUND");
				}
				const { text, meta } = account.backup;
				return request.path === "/backup" ? response.type("json").send(text) : response.json(meta);
			}),
		);
	}

	private authenticate(handle: AccountHandler): RequestHandler {
		return (request, response) => {
			const account = [...this.accounts.values()].find(({ tokens }) =>
				tokens.has(readToken(request)),
			);
			return account
				? handle(account, request, response)
				: sendError(response, 401, "UNAUTHORIZED");
		};
	}

	private createSession(account: FakeAccount): ApiSchemas["SessionDto"] {
		const token = randomUUID();
		account.tokens.add(token);
		return { token, expiresAt: new Date(this.getNow() + SESSION_LIFETIME_MS).toISOString() };
	}

	private getEntitlement({ subscriptionExpiresAt }: FakeAccount): ApiSchemas["EntitlementDto"] {
		if (subscriptionExpiresAt === null) {
			return { active: false, expiresAt: null, restoreExpiresAt: null };
		}
		return {
			active: subscriptionExpiresAt > this.getNow(),
			expiresAt: new Date(subscriptionExpiresAt).toISOString(),
			restoreExpiresAt: new Date(subscriptionExpiresAt + RESTORE_GRACE_PERIOD_MS).toISOString(),
		};
	}
}
