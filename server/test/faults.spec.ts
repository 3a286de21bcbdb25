import { once } from "node:events";
import supertest from "supertest";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { createBackupDocument, getBackup, putBackup } from "./backup-fixtures.js";
import { startUpload } from "./http-helpers.js";
import { runEntry, type ServerProcess, startServerProcess } from "./processes.js";
import { signIn, signInSubscriber, type TestUser } from "./sign-in.js";
import { startDatabaseProxy } from "./tcp-proxy.js";
import type { TestServer } from "./test-server.js";
import { useTestServer } from "./use-test-server.js";

const server = useTestServer();
const original = createBackupDocument("Original");
const replacement = createBackupDocument("Replacement", 2000);
const WAIT_OPTIONS = { timeout: 60_000 };
let user: TestUser;

beforeEach(async () => {
	user = await signInSubscriber(server);
	await putBackup(server, user, original).expect(200);
});

/** Starts the production entry point on the suite's database, in a process that can be killed. */
async function startProcess(): Promise<ServerProcess & TestServer> {
	const serverProcess = await startServerProcess("dist/main.js", server.environment);
	onTestFinished(() => serverProcess.stop("SIGKILL"));
	return { ...server, ...serverProcess, http: supertest(serverProcess.url) };
}

/** Runs `injectFault` while the PUT that `sendPut` starts is waiting inside its SQL statement. */
async function interruptWrite<T>(
	sendPut: () => PromiseLike<T>,
	injectFault: (backendPid: number) => Promise<unknown>,
): Promise<PromiseSettledResult<T>> {
	const { outcome } = await server.database.runTransaction(async (transaction) => {
		await transaction.query("SELECT 1 FROM backups FOR UPDATE");
		const outcome = Promise.allSettled([sendPut()]);
		const { pid } = await vi.waitFor(
			() =>
				server.database.queryOne<{ pid: number }>(
					`SELECT pid FROM pg_stat_activity
					WHERE datname = current_database() AND wait_event_type = 'Lock'`,
				),
			WAIT_OPTIONS,
		);
		await injectFault(pid);
		return { outcome };
	});
	return (await outcome)[0];
}

describe("database outage", () => {
	it("gives 503 and recovers without a restart", async () => {
		const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
		onTestFinished(() => proxy.stop());
		const instance = await server.startInstance({ DATABASE_URL: proxy.url });
		await getBackup(instance, user).expect(200);

		await proxy.stop();
		await instance.http.get("/health").expect(503);
		await instance.http.get("/radio/search?q=jazz").expect(503);
		const response = await getBackup(instance, user);
		expect(response.body).toMatchObject({ statusCode: 503, code: "DATABASE_UNAVAILABLE" });

		await proxy.restart();
		await instance.http.get("/health").expect(200);
		await getBackup(instance, user).expect(200, original);
	});

	it("keeps the previous backup when the connection is terminated during the write", async () => {
		const outcome = await interruptWrite(
			() => putBackup(server, user, replacement, 1),
			(pid) => server.database.query("SELECT pg_terminate_backend($1, 30000)", [pid]),
		);
		expect(outcome).toMatchObject({ value: { status: 503 } });
		await getBackup(server, user).expect(200, original);
	});
});

describe("server process", () => {
	it("keeps the previous backup when killed during the upload", async () => {
		const serverProcess = await startProcess();
		const body = Buffer.from(JSON.stringify(replacement));
		const upload = startUpload(`${serverProcess.url}/backup`, {
			...user.headers,
			"If-Match": '"1"',
			"Content-Length": body.length,
			Expect: "100-continue",
		});
		await once(upload, "continue");
		await new Promise((resolve) => upload.write(body.subarray(0, -1), resolve));
		await serverProcess.stop("SIGKILL");
		await getBackup(server, user).expect(200, original);
	});

	it("keeps the previous backup when killed during the write", async () => {
		const serverProcess = await startProcess();
		const outcome = await interruptWrite(
			() => putBackup(serverProcess, user, replacement, 1),
			() => serverProcess.stop("SIGKILL"),
		);
		expect(outcome.status).toBe("rejected");
		// Waits for the interrupted statement, which still holds or awaits the row lock.
		await server.database.runTransaction((transaction) => transaction.query("LOCK backups"));
		await getBackup(server, user).expect(200, original);
	});

	it("finishes a running PUT after SIGTERM, and then exits", async () => {
		const serverProcess = await startProcess();
		const exited = once(serverProcess.child, "exit");
		const outcome = await interruptWrite(
			() => putBackup(serverProcess, user, replacement, 1),
			async () => {
				serverProcess.child.kill("SIGTERM");
				await vi.waitFor(
					() => expect(serverProcess.http.get("/health")).rejects.toThrow("ECONNREFUSED"),
					WAIT_OPTIONS,
				);
			},
		);
		expect(outcome).toMatchObject({ value: { status: 200 } });
		await exited;
	});

	it("logs no code, token or backup content when a write fails", async () => {
		const serverProcess = await startProcess();
		const { token } = await signIn(serverProcess, user.email);
		await server.database.query("ALTER TABLE backups ADD CONSTRAINT fail CHECK (false) NOT VALID");
		onTestFinished(async () => {
			await server.database.query("ALTER TABLE backups DROP CONSTRAINT fail");
		});

		await putBackup(serverProcess, user, replacement, 1).expect(500);
		await serverProcess.stop();

		const output = serverProcess.getOutput();
		expect(output).toContain("PUT /backup");
		const code = server.smtp.getLastMail(user.email)?.code;
		for (const secret of [code, token, user.token, "formatVersion"]) {
			expect(output).not.toContain(secret);
		}
	});

	it.each([
		["DATABASE_URL", undefined],
		["SMTP_URL", undefined],
		["PORT", "http"],
	])("exits with one line when %s is %s", async (name, value) => {
		const result = await runEntry("dist/main.js", { ...server.environment, [name]: value });
		expect(result.exitCode).toBe(1);
		expect(result.stderr).toMatch(new RegExp(`^Invalid configuration: ${name} .*\n$`));
	});
});
