import type { SqlDatabase } from "../platform/sql-database";
import { Database } from "./database";
import { LIBRARY_MIGRATION } from "./migrations/001-library";
import { LISTENING_MIGRATION } from "./migrations/002-listening";
import { DOWNLOADS_MIGRATION } from "./migrations/003-downloads";

/** Append only: `PRAGMA user_version` is the number of applied migrations. */
const MIGRATIONS = [LIBRARY_MIGRATION, LISTENING_MIGRATION, DOWNLOADS_MIGRATION];

export async function openDatabase(connection: SqlDatabase): Promise<Database> {
	await connection.executeScript("PRAGMA foreign_keys = ON");
	const database = new Database(connection);
	const row = await database.queryFirst<{ user_version: number }>("PRAGMA user_version");
	const storedVersion = row?.user_version ?? 0;
	if (storedVersion > MIGRATIONS.length) {
		throw new Error(
			`Database user_version ${storedVersion} is newer than supported version ${MIGRATIONS.length}.`,
		);
	}
	for (const [index, migration] of MIGRATIONS.entries()) {
		if (index >= storedVersion) {
			await database.runTransaction((transaction) =>
				transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
			);
		}
	}
	return database;
}
