import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDatabase } from "~/core/platform/sql-database";

export async function openSqlDatabase(directoryUri?: string): Promise<SqlDatabase> {
	const database = await openDatabaseAsync("library.db", {}, directoryUri);
	await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL");
	return {
		executeScript: (sql) => database.execAsync(sql),
		async run(sql, parameters) {
			const result = await database.runAsync(sql, parameters);
			return { changeCount: result.changes };
		},
		queryAll: (sql, parameters) => database.getAllAsync(sql, parameters),
	};
}
