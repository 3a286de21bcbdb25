import { minutes } from "@nestjs/throttler";
import type { Test } from "supertest";
import { afterEach, describe, expect, it, vi } from "vitest";
import { LocalSmtpServer } from "../../dev/local-smtp-server.js";
import { countStatuses } from "../../test/http-helpers.js";
import { createEmail, requestCode, signIn } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();
afterEach(() => vi.useRealTimers());

function verifyCode(email: string, code: unknown): Test {
	return server.http.post("/auth/verify-code").send({ email, code });
}

function createIncorrectCode(code: string): string {
	return String((Number(code) + 1) % 1_000_000).padStart(6, "0");
}

describe("POST /auth/request-code", () => {
	it("replies identically for an existing and an unknown account", async () => {
		const user = await signIn(server);
		for (const email of [user.email, createEmail()]) {
			await server.http.post("/auth/request-code").send({ email }).expect(204, "");
		}
	});

	it.each([
		"not an address",
		"a@example.test, b@example.test",
		"a@example.test\r\nBcc: b@example.test",
		'"a,b"@example.test',
		"a\ud800@example.test",
		42,
		["a@example.test"],
		undefined,
	])("rejects the email %j", async (email) => {
		const response = await server.http.post("/auth/request-code").send({ email }).expect(400);
		expect(response.body.message).toBe("email must be an email address");
	});

	it("invalidates the previous code", async () => {
		const email = createEmail();
		const firstCode = await requestCode(server, email);
		const secondCode = await requestCode(server, email);
		await verifyCode(email, firstCode).expect(401);
		await verifyCode(email, secondCode).expect(200);
	});

	it("stores the code only as a hash", async () => {
		const email = createEmail();
		const code = await requestCode(server, email);
		const row = await server.database.queryOne<{ code_hash: Buffer }>(
			"SELECT code_hash FROM sign_in_codes WHERE email = $1",
			[email],
		);
		expect(row.code_hash).toHaveLength(32);
		expect(row.code_hash.includes(code)).toBe(false);
	});

	it("gives 503 when the SMTP server is down", async () => {
		const smtp = new LocalSmtpServer();
		const instance = await server.startInstance({ SMTP_URL: await smtp.start() });
		await smtp.stop();
		const response = await instance.http.post("/auth/request-code").send({ email: createEmail() });
		expect(response.body).toMatchObject({ statusCode: 503, code: "MAIL_UNAVAILABLE" });
	});
});

describe("POST /auth/verify-code", () => {
	it("ignores letter case and surrounding spaces in the email", async () => {
		const code = await requestCode(server, "  Ada.O'Neil+music@Example.TEST ");
		const response = await verifyCode("ada.o'neil+MUSIC@example.test\n", code).expect(200);
		expect(response.body).toEqual({ token: expect.any(String), expiresAt: expect.any(String) });
	});

	it("accepts a code once, even when it is sent concurrently", async () => {
		const email = createEmail();
		const code = await requestCode(server, email);
		expect(await countStatuses(5, () => verifyCode(email, code))).toEqual({ 200: 1, 401: 4 });
	});

	it("rejects a code that was sent to another address", async () => {
		const email = createEmail();
		await requestCode(server, email);
		await verifyCode(email, await requestCode(server, createEmail())).expect(401);
	});

	it("gives the same error for an incorrect code and an unknown address", async () => {
		const { email } = await signIn(server);
		const code = createIncorrectCode(await requestCode(server, email));
		const incorrect = await verifyCode(email, code).expect(401);
		const unknown = await verifyCode(createEmail(), code).expect(401);
		expect(unknown.body).toEqual(incorrect.body);
	});

	it.each([
		[4, 200],
		[5, 401],
		[40, 401],
	])("answers the correct code after %i concurrent guesses with %i", async (count, status) => {
		const email = createEmail();
		const code = await requestCode(server, email);
		const statuses = await countStatuses(count, () => verifyCode(email, createIncorrectCode(code)));
		expect(statuses).toEqual({ 401: count });
		await verifyCode(email, code).expect(status);
	});

	it("gives a new code five new attempts", async () => {
		const email = createEmail();
		const code = await requestCode(server, email);
		await countStatuses(5, () => verifyCode(email, createIncorrectCode(code)));
		await verifyCode(email, await requestCode(server, email)).expect(200);
	});

	it.each([
		[minutes(10) - 1, 200],
		[minutes(10), 401],
	])("answers a code that is %i ms old with %i", async (ageMs, status) => {
		const email = createEmail();
		vi.setSystemTime(Date.now());
		const code = await requestCode(server, email);
		vi.setSystemTime(Date.now() + ageMs);
		await verifyCode(email, code).expect(status);
	});

	it.each(["12345", "1234567", "12345a", 123456, null])("rejects the code %j", async (code) => {
		await verifyCode(createEmail(), code).expect(400);
	});
});
