import { randomUUID } from "node:crypto";
import { days } from "@nestjs/throttler";
import { AccountRepository } from "../src/account/account.repository.js";
import { EntitlementService } from "../src/entitlement/entitlement.service.js";
import { SessionService } from "../src/session/session.service.js";
import type { TestServer } from "./test-server.js";

export interface TestUser {
	email: string;
	token: string;
	headers: { Authorization: string };
}

function createTestUser(email: string, token: string): TestUser {
	return { email, token, headers: { Authorization: `Bearer ${token}` } };
}

export function createEmail(): string {
	return `${randomUUID()}@example.test`;
}

/** Requests a code and returns it as read from the delivered mail. */
export async function requestCode(server: TestServer, email: string): Promise<string> {
	await server.http.post("/auth/request-code").send({ email }).expect(204);
	const code = server.smtp.getLastMail(email)?.code;
	if (!code) {
		throw new Error(`No code was delivered to ${email}`);
	}
	return code;
}

export async function signIn(server: TestServer, email = createEmail()): Promise<TestUser> {
	const code = await requestCode(server, email);
	const { body } = await server.http.post("/auth/verify-code").send({ email, code }).expect(200);
	return createTestUser(email, body.token);
}

/** Issues the session without a code, whose two scrypt hashes cost more than most tests. */
export async function signInSubscriber(
	{ app }: TestServer,
	expiresAt = new Date(Date.now() + days(1)),
): Promise<TestUser> {
	const email = createEmail();
	await app.get(EntitlementService).grantEntitlement(email, expiresAt);
	const accountId = await app.get(AccountRepository).findOrCreateId(email);
	const { token } = await app.get(SessionService).create(accountId);
	return createTestUser(email, token);
}
