import supertest from "supertest";
import { beforeAll, expect, it } from "vitest";
import { runEntry, type ServerProcess, startServerProcess } from "../test/processes.js";
import { startDatabaseProxy } from "../test/tcp-proxy.js";
import { createTestDatabaseUrl } from "../test/test-server.js";
import { dropDatabase } from "./local-database.js";

const DATABASE_URL = createTestDatabaseUrl();
let devServer: ServerProcess;
let http: ReturnType<typeof supertest>;

beforeAll(async () => {
	devServer = await startServerProcess("dev/main.ts", { DATABASE_URL });
	http = supertest(devServer.url);
	return async () => {
		await devServer.stop();
		await dropDatabase(DATABASE_URL);
	};
});

async function signInThroughMailRoute(email: string): Promise<Record<string, string>> {
	await http.post("/auth/request-code").send({ email }).expect(204);
	const { code } = (await http.get("/dev/mail").query({ email }).expect(200)).body;
	const { body } = await http.post("/auth/verify-code").send({ email, code }).expect(200);
	return { Authorization: `Bearer ${body.token}` };
}

it("has a subscribed test login", async () => {
	const headers = await signInThroughMailRoute("listener@tunebrook.test");
	expect((await http.get("/entitlement").set(headers)).body.active).toBe(true);
});

it("prints each sign-in code", async () => {
	await signInThroughMailRoute("reader@example.test");
	expect(devServer.getOutput()).toMatch(/code for reader@example.test: \d{6}/);
});

it("lets the fake Billing set and remove a subscription", async () => {
	const headers = await signInThroughMailRoute("buyer@example.test");
	for (const expiresAt of ["2099-01-01T00:00:00.000Z", null]) {
		const response = await http.put("/dev/entitlement").set(headers).send({ expiresAt });
		expect(response.body).toMatchObject({ active: expiresAt !== null, expiresAt });
	}
});

it.each([
	["http://localhost:8081", "http://localhost:8081"],
	["https://site.example", undefined],
])("answers the origin %s with the CORS origin %s", async (origin, expected) => {
	const { headers } = await http.get("/health").set("Origin", origin);
	expect(headers["access-control-allow-origin"]).toBe(expected);
});

it("prints one line that names DATABASE_URL when PostgreSQL is unreachable", async () => {
	const proxy = await startDatabaseProxy(DATABASE_URL);
	await proxy.stop();
	expect(await runEntry("dev/main.ts", { DATABASE_URL: proxy.url })).toEqual({
		exitCode: 1,
		stdout: "",
		stderr: expect.stringMatching(/^.*set DATABASE_URL.*\n$/),
	});
});
