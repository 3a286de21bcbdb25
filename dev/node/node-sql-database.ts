import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { Database } from "node-sqlite3-wasm";
import type { SqlDatabase, SqlRunResult, SqlValue } from "~/core/platform/sql-database";

/** Each call yields to the event loop, as it does on a phone, where SQLite has its own thread. */
export class NodeSqlDatabase implements SqlDatabase {
	private readonly connection: Database;

	constructor(filePath: string) {
		this.connection = new Database(filePath);
		// This build has no shared memory, so WAL, which the phone uses, needs an exclusive lock.
		this.connection.exec(
			"PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF",
		);
	}

	async executeScript(sql: string): Promise<void> {
		await yieldToEventLoop();
		this.connection.exec(sql);
	}

	async run(sql: string, parameters: SqlValue[]): Promise<SqlRunResult> {
		await yieldToEventLoop();
		const result = this.connection.run(sql, parameters);
		return { changeCount: result.changes };
	}

	async queryAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
		await yieldToEventLoop();
		return this.connection.all(sql, parameters) as Row[];
	}

	/** Rolls back an open transaction, as SQLite does after a kill. */
	close(): void {
		if (this.connection.isOpen) {
			this.connection.close();
		}
	}
}
