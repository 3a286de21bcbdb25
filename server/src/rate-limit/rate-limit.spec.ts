import type { Test } from "supertest";
import { beforeEach, expect, it } from "vitest";
import { countStatuses } from "../../test/http-helpers.js";
import { createEmail } from "../../test/sign-in.js";
import type { TestInstance } from "../../test/test-server.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer({
	CLIENT_SIGN_IN_RATE_LIMIT_PER_HOUR: "6",
	EMAIL_CODE_RATE_LIMIT_PER_HOUR: "2",
});
beforeEach(async () => {
	await server.database.query("TRUNCATE rate_limit_windows");
});

function postCodeRequest(instance: TestInstance, email = createEmail()): Test {
	return instance.http.post("/auth/request-code").send({ email });
}

it("holds the client limit across concurrent requests to two instances", async () => {
	const other = await server.startInstance();
	const statuses = await countStatuses(20, (index) => postCodeRequest(index % 2 ? server : other));
	expect(statuses).toEqual({ 204: 6, 429: 14 });
});

it("holds the email limit across instances and spellings of the address", async () => {
	const other = await server.startInstance();
	const email = createEmail();
	const statuses = await countStatuses(6, (index) =>
		index % 2 ? postCodeRequest(server, email) : postCodeRequest(other, email.toUpperCase()),
	);
	expect(statuses).toEqual({ 204: 2, 429: 4 });
});

it("limits code verification per client", async () => {
	const statuses = await countStatuses(8, () =>
		server.http.post("/auth/verify-code").send({ email: createEmail(), code: "000000" }),
	);
	expect(statuses).toEqual({ 401: 6, 429: 2 });
});

it.each([
	["client", 6, undefined],
	["email", 2, "limited@example.test"],
])("sends Retry-After at the %s limit", async (_name, limit, email) => {
	await countStatuses(limit, () => postCodeRequest(server, email));
	const response = await postCodeRequest(server, email).expect(429);
	expect(response.body.code).toBe("TOO_MANY_REQUESTS");
	expect(Number(response.headers["retry-after"])).toBeGreaterThan(3000);
});

it("starts a new window when the previous one has expired", async () => {
	await countStatuses(7, () => postCodeRequest(server));
	await server.database.query("UPDATE rate_limit_windows SET expires_at = now()");
	expect(await countStatuses(7, () => postCodeRequest(server))).toEqual({ 204: 6, 429: 1 });
});

it.each([
	["0", { 204: 6, 429: 2 }],
	["1", { 204: 8 }],
])("applies X-Forwarded-For according to TRUSTED_PROXY_COUNT=%s", async (count, expected) => {
	const instance = await server.startInstance({ TRUSTED_PROXY_COUNT: count });
	const statuses = await countStatuses(8, (index) =>
		postCodeRequest(instance).set("X-Forwarded-For", `203.0.113.${index}`),
	);
	expect(statuses).toEqual(expected);
});
