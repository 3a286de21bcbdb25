import express, { type Router } from "express";
import { DEV_CLIENT_ID } from "../../fakes/create-dev-configuration";
import type { FakeCloudAccount } from "./fake-cloud-account";

export type AuthorizationQuery = Record<string, string | undefined>;

export interface ConsentPageOptions {
	path: string;
	/** "token" answers in the redirect's fragment, and "code" in its query. */
	responseType: "code" | "token";
	/** Returns the name of a provider-specific parameter that is missing or wrong. */
	findInvalidParameter?(query: AuthorizationQuery): string | null;
	createGrant(query: AuthorizationQuery): Record<string, string>;
}

function escapeHtml(text: string): string {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage({ providerName, email }: FakeCloudAccount): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to ${providerName}</title>
<style>
	:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
	main { max-width: 22rem; margin: 12vh auto 0; padding: 0 1.5rem; }
	h1 { font-size: 1.5rem; line-height: 1.25; }
	form { display: flex; gap: 0.75rem; margin: 2rem 0; }
	button { flex: 1; min-height: 3rem; border: 1px solid GrayText; border-radius: 0.5rem;
		background: none; font: inherit; font-weight: 600; cursor: pointer; }
	button[value="allow"] { border: 0; background: #0b57d0; color: #fff; }
</style>
<main>
	<h1>Tunebrook would like to read your ${providerName} files</h1>
	<p>Signed in as <strong>${escapeHtml(email)}</strong></p>
	<form method="post">
		<button name="decision" value="deny">Deny</button>
		<button name="decision" value="allow">Allow</button>
	</form>
	<small>This page imitates ${providerName} for development. No real account is involved.</small>
</main>
</html>`;
}

function findInvalidParameter(
	query: AuthorizationQuery,
	options: ConsentPageOptions,
): string | null {
	if (query.client_id !== DEV_CLIENT_ID) {
		return "client_id";
	}
	if (query.response_type !== options.responseType) {
		return "response_type";
	}
	if (!URL.canParse(query.redirect_uri ?? "")) {
		return "redirect_uri";
	}
	return options.findInvalidParameter?.(query) ?? null;
}

export function createConsentRouter(
	account: FakeCloudAccount,
	options: ConsentPageOptions,
): Router {
	const router = express.Router();
	router
		.route(options.path)
		.all((request, response, next) => {
			const parameterName = findInvalidParameter(request.query as AuthorizationQuery, options);
			if (parameterName === null) {
				next();
			} else {
				response.status(400).type("text").send(`The parameter "${parameterName}" is invalid.`);
			}
		})
		.get((_request, response) => {
			response.send(renderPage(account));
		})
		.post(express.urlencoded(), (request, response) => {
			const query = request.query as AuthorizationQuery;
			const parameters = new URLSearchParams(
				request.body?.decision === "allow"
					? options.createGrant(query)
					: { error: "access_denied" },
			);
			if (query.state !== undefined) {
				parameters.set("state", query.state);
			}
			const separator = options.responseType === "token" ? "#" : "?";
			response.redirect(`${query.redirect_uri}${separator}${parameters}`);
		});
	return router;
}
