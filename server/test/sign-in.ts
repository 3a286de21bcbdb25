import { randomUUID } from "node:crypto";
import { days } from "@nestjs/throttler";
import { EntitlementService } from "../src/entitlement/entitlement.service.js";
import type { TestServer } from "./test-server.js";

export interface TestUser {
	email: string;
	token: string;
	headers: { Authorization: string };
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
	return { email, token: body.token, headers: { Authorization: `Bearer ${body.token}` } };
}

export async function signInSubscriber(
	server: TestServer,
	expiresAt = new Date(Date.now() + days(1)),
): Promise<TestUser> {
	const user = await signIn(server);
	await server.app.get(EntitlementService).grantEntitlement(user.email, expiresAt);
	return user;
}
