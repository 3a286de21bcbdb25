import type { Router } from "express";
import type { FakeLibrary } from "./fake-library";

/** The account that every fake provider accepts until a test changes its `login`. */
export const TEST_LOGIN = { username: "demo", password: "tunebrook" };

export interface FakeProviderOptions {
	library: FakeLibrary;
	login: { username: string; password: string };
	/** The origin of the fake providers' server, for links in responses. */
	origin: string;
}

export interface FakeProvider {
	/**
	 * Routers by first path segment: a provider's real hostname, such as "api.dropboxapi.com", or
	 * the subpath of a media server, such as "jellyfin".
	 */
	routers: Record<string, Router>;
	/** Expires the access tokens and content links issued so far. Refresh tokens stay valid. */
	expireTokens(): void;
	/** Invalidates every credential issued so far, so that the user must sign in again. */
	revokeAccess(): void;
}
