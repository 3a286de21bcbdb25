import pg from "pg";
import { runMigrations } from "../src/database/run-migrations.js";

export const LOCAL_DATABASE_URL =
	process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/tunebrook";

export function replaceDatabaseName(databaseUrl: string, name: string): string {
	const url = new URL(databaseUrl);
	url.pathname = name;
	return url.href;
}

function getDatabaseName(databaseUrl: string): string {
	return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `sql` in the maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(
	databaseUrl: string,
	sql: string,
	values?: unknown[],
): Promise<unknown[]> {
	const client = new pg.Client({
		connectionString: replaceDatabaseName(databaseUrl, "postgres"),
		connectionTimeoutMillis: 10_000,
	});
	await client.connect().catch((cause: unknown) => {
		throw new Error(
			"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/tunebrook",
			{ cause },
		);
	});
	try {
		return (await client.query(sql, values)).rows;
	} finally {
		await client.end();
	}
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
	const name = getDatabaseName(databaseUrl);
	const existing = await runMaintenanceQuery(
		databaseUrl,
		"SELECT 1 FROM pg_database WHERE datname = $1",
		[name],
	);
	if (existing.length === 0) {
		// The cluster's default may be the C locale, which yields no trigrams for non-Latin text.
		await runMaintenanceQuery(
			databaseUrl,
			`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'`,
		);
	}
	await runMigrations(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
	const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
	await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
}
