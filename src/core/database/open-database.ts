import type { SqlDatabase } from "../platform/sql-database";
import { Database } from "./database";
import { LIBRARY_MIGRATION } from "./migrations/001-library";
import { LISTENING_MIGRATION } from "./migrations/002-listening";
import { DOWNLOADS_MIGRATION } from "./migrations/003-downloads";
import { RADIO_MIGRATION } from "./migrations/004-radio";

/** Append only: `PRAGMA user_version` is the number of applied migrations. */
const MIGRATIONS = [LIBRARY_MIGRATION, LISTENING_MIGRATION, DOWNLOADS_MIGRATION, RADIO_MIGRATION];

/** A 32 MB page cache holds the indexes that a scan updates and a search reads. */
const CONNECTION_SETTINGS_SQL =
	"PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000";

export async function openDatabase(connection: SqlDatabase): Promise<Database> {
	await connection.executeScript(CONNECTION_SETTINGS_SQL);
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
