import { randomInt, randomUUID } from "node:crypto";
import express, { Router } from "express";
import { type FakeSessions, getParameter } from "./fake-media-browser-sessions";

const CODE_LIFETIME_MS = 10 * 60_000;

interface PendingRequest {
	Code: string;
	Secret: string;
	Authenticated: boolean;
	DateAdded: Date;
}

function renderApprovalPage(message: string): string {
	return `<!doctype html><html lang="en"><title>Quick Connect</title>
<h1>Quick Connect</h1><p role="status">${message}</p>
<form method="post"><label>Code <input name="code" autofocus></label> <button>Approve</button></form>`;
}

/** Jellyfin's Quick Connect endpoints, and a page at "/quick-connect" to approve a code by hand. */
export class FakeQuickConnect {
	isEnabled = true;
	readonly router = Router();
	private requests: PendingRequest[] = [];

	constructor(sessions: FakeSessions) {
		const { router } = this;
		router.get("/QuickConnect/Enabled", (_request, response) => response.json(this.isEnabled));
		router.use("/QuickConnect", (_request, response, next) =>
			this.isEnabled ? next() : response.status(401).json("Quick connect is disabled"),
		);
		router.post("/QuickConnect/Initiate", sessions.requireClient, (_request, response) => {
			const Code = String(randomInt(100_000, 1_000_000));
			const pending = { Code, Secret: randomUUID(), Authenticated: false, DateAdded: new Date() };
			this.requests.push(pending);
			response.json(pending);
		});
		router.get("/QuickConnect/Connect", (request, response) => {
			const pending = this.findRequest("Secret", getParameter(request, "secret"));
			response.status(pending ? 200 : 404).json(pending ?? "Unknown secret");
		});
		router.post("/QuickConnect/Authorize", sessions.requireToken, (request, response) => {
			const isApproved = this.approveCode(getParameter(request, "code"));
			response.status(isApproved ? 200 : 404).json(isApproved);
		});
		router.post("/Users/AuthenticateWithQuickConnect", (request, response) =>
			this.findRequest("Secret", request.body?.Secret)?.Authenticated
				? response.json(sessions.createSession())
				: response.sendStatus(404),
		);
		router.get("/quick-connect", (_request, response) =>
			response.send(renderApprovalPage("Enter the code that the app shows.")),
		);
		router.post("/quick-connect", express.urlencoded(), (request, response) => {
			const isApproved = this.approveCode(request.body?.code?.trim());
			response.send(renderApprovalPage(isApproved ? "Approved." : "Unknown or expired code."));
		});
	}

	/** Returns false for an unknown or expired code. */
	approveCode(code: string | undefined): boolean {
		const pending = this.findRequest("Code", code);
		if (pending) {
			pending.Authenticated = true;
		}
		return pending !== undefined;
	}

	expireCodes(): void {
		this.requests = [];
	}

	private findRequest(key: "Code" | "Secret", value: unknown): PendingRequest | undefined {
		return this.requests.find(
			(pending) =>
				pending[key] === value && Date.now() - pending.DateAdded.getTime() < CODE_LIFETIME_MS,
		);
	}
}
