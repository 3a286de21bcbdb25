import { days } from "@nestjs/throttler";
import { afterEach, describe, expect, it, vi } from "vitest";
import { createBackupDocument, getBackup, putBackup } from "../../test/backup-fixtures.js";
import { runEntry } from "../../test/processes.js";
import { signIn, signInSubscriber } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();
afterEach(() => vi.useRealTimers());

const EXPIRED_ERROR = {
	statusCode: 403,
	code: "SUBSCRIPTION_EXPIRED",
	message: "subscription expired",
};

describe("without a subscription", () => {
	it("reports an inactive entitlement", async () => {
		const user = await signIn(server);
		const response = await server.http.get("/entitlement").set(user.headers);
		expect(response.body).toEqual({ active: false, expiresAt: null, restoreExpiresAt: null });
	});

	it("refuses a backup", async () => {
		const response = await putBackup(server, await signIn(server), createBackupDocument());
		expect(response.body).toMatchObject({ statusCode: 403, code: "SUBSCRIPTION_REQUIRED" });
	});
});

describe("at the expiry boundaries", () => {
	const expiryMs = Date.now() + days(1);

	it("accepts backups until the subscription expires", async () => {
		const user = await signInSubscriber(server, new Date(expiryMs));
		vi.setSystemTime(expiryMs - 1);
		await putBackup(server, user, createBackupDocument()).expect(200);
		vi.setSystemTime(expiryMs);
		await putBackup(server, user, createBackupDocument("Late"), 1).expect(403, EXPIRED_ERROR);
		await getBackup(server, user).expect(200, createBackupDocument());
	});

	it.each(["/backup", "/backup/meta"])("serves GET %s for 30 more days", async (path) => {
		const user = await signInSubscriber(server, new Date(expiryMs));
		await putBackup(server, user, createBackupDocument()).expect(200);
		vi.setSystemTime(expiryMs + days(30) - 1);
		await server.http.get(path).set(user.headers).expect(200);
		vi.setSystemTime(expiryMs + days(30));
		await server.http.get(path).set(user.headers).expect(403, EXPIRED_ERROR);
	});
});

describe("entitlement:grant", () => {
	function runGrant(...commandArguments: string[]): ReturnType<typeof runEntry> {
		const { DATABASE_URL } = server.environment;
		const entry = "dist/entitlement/grant-entitlement.command.js";
		return runEntry(entry, { DATABASE_URL }, ...commandArguments);
	}

	it("subscribes an address that has not signed in yet", async () => {
		expect(await runGrant("New@Example.test", "2099-01-01")).toMatchObject({ exitCode: 0 });
		const user = await signIn(server, "new@example.test");
		await server.http.get("/entitlement").set(user.headers).expect(200, {
			active: true,
			expiresAt: "2099-01-01T00:00:00.000Z",
			restoreExpiresAt: "2099-01-31T00:00:00.000Z",
		});
	});

	it.each([
		[["a@example.test"], "Usage:"],
		[["nobody", "2099-01-01"], "EMAIL must be"],
		[["a@example.test", "2099-02-30"], "DATE must be"],
	])("rejects the arguments %j", async (commandArguments, message) => {
		expect(await runGrant(...commandArguments)).toMatchObject({
			exitCode: 1,
			stderr: expect.stringContaining(message),
		});
	});
});
