import { afterEach, expect, it, vi } from "vitest";
import { countStatuses } from "../../test/http-helpers.js";
import { signIn } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();
afterEach(() => vi.useRealTimers());

it.each([
	["get", "/backup"],
	["put", "/backup"],
	["get", "/backup/meta"],
	["get", "/entitlement"],
	["post", "/auth/refresh"],
	["post", "/auth/sign-out"],
	["delete", "/account"],
] as const)("requires a valid token for %s %s", async (method, path) => {
	await server.http[method](path).expect(401);
	await server.http[method](path).auth("unknown", { type: "bearer" }).expect(401);
});

it("stores the token only as a SHA-256 hash", async () => {
	const { token } = await signIn(server);
	const rows = await server.database.query("SELECT 1 FROM sessions WHERE token_hash = sha256($1)", [
		Buffer.from(token),
	]);
	expect(rows).toHaveLength(1);
});

it("replaces the token on refresh", async () => {
	const user = await signIn(server);
	const { body } = await server.http.post("/auth/refresh").set(user.headers).expect(200);
	await server.http.get("/entitlement").auth(body.token, { type: "bearer" }).expect(200);
	await server.http.get("/entitlement").set(user.headers).expect(401);
});

it("issues one token for concurrent refreshes", async () => {
	const user = await signIn(server);
	const statuses = await countStatuses(8, () =>
		server.http.post("/auth/refresh").set(user.headers),
	);
	expect(statuses).toEqual({ 200: 1, 401: 7 });
});

it("signs out only the calling device", async () => {
	const phone = await signIn(server);
	const tablet = await signIn(server, phone.email);
	await server.http.post("/auth/sign-out").set(phone.headers).expect(204);
	await server.http.get("/entitlement").set(phone.headers).expect(401);
	await server.http.get("/entitlement").set(tablet.headers).expect(200);
});

it("rejects a token from its expiresAt onwards", async () => {
	const user = await signIn(server);
	const { body } = await server.http.post("/auth/refresh").set(user.headers);
	vi.setSystemTime(body.expiresAt);
	await server.http.get("/entitlement").auth(body.token, { type: "bearer" }).expect(401);
});
