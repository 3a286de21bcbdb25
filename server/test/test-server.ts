import { randomUUID } from "node:crypto";
import type { Type } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import supertest from "supertest";
import {
	dropDatabase,
	LOCAL_DATABASE_URL,
	prepareDatabase,
	replaceDatabaseName,
} from "../dev/local-database.js";
import { LocalSmtpServer } from "../dev/local-smtp-server.js";
import { RELAXED_RATE_LIMITS } from "../dev/relaxed-rate-limits.js";
import { AppModule } from "../src/app.module.js";
import type { Environment } from "../src/configuration/environment.js";
import { createApp } from "../src/create-app.js";
import { DatabaseService } from "../src/database/database.service.js";

export interface TestInstance {
	app: NestExpressApplication;
	url: string;
	http: ReturnType<typeof supertest>;
}

export interface TestServer extends TestInstance {
	database: DatabaseService;
	smtp: LocalSmtpServer;
	environment: Environment & { DATABASE_URL: string };
	/** Starts another instance on the same database and SMTP server. */
	startInstance(overrides?: Environment): Promise<TestInstance>;
	/** Stops every instance and drops the database. */
	close(): Promise<void>;
}

export function createTestDatabaseUrl(): string {
	const databaseName = `tunebrook_test_${randomUUID().replaceAll("-", "")}`;
	return replaceDatabaseName(LOCAL_DATABASE_URL, databaseName);
}

/** Starts the application on a free port, with a fresh migrated database and an SMTP server. */
export async function startTestServer(
	overrides: Environment = {},
	appModule: Type = AppModule,
): Promise<TestServer> {
	const DATABASE_URL = createTestDatabaseUrl();
	await prepareDatabase(DATABASE_URL);
	const smtp = new LocalSmtpServer();
	const SMTP_URL = await smtp.start();
	const environment = { ...RELAXED_RATE_LIMITS, SMTP_URL, ...overrides, DATABASE_URL };
	const apps: NestExpressApplication[] = [];

	async function startInstance(instanceOverrides: Environment = {}): Promise<TestInstance> {
		const app = await createApp(
			appModule,
			{ ...environment, ...instanceOverrides },
			{ logger: ["error"], forceCloseConnections: true },
		);
		apps.push(app);
		await app.listen(0, "127.0.0.1");
		const url = await app.getUrl();
		return { app, url, http: supertest(url) };
	}

	async function close(): Promise<void> {
		await Promise.all(apps.map((app) => app.close()));
		await smtp.stop();
		await dropDatabase(DATABASE_URL);
	}

	const instance = await startInstance();
	const database = instance.app.get(DatabaseService);
	return { ...instance, database, smtp, environment, startInstance, close };
}
