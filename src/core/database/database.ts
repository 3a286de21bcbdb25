import pLimit from "p-limit";
import type { SqlDatabase, SqlRunResult, SqlValue } from "../platform/sql-database";

export interface SqlExecutor {
	run(sql: string, parameters?: SqlValue[]): Promise<SqlRunResult>;
	queryAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
	queryFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export class Transaction implements SqlExecutor {
	constructor(private readonly connection: SqlDatabase) {}

	executeScript(sql: string): Promise<void> {
		return this.connection.executeScript(sql);
	}

	run(sql: string, parameters: SqlValue[] = []): Promise<SqlRunResult> {
		return this.connection.run(sql, parameters);
	}

	queryAll<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
		return this.connection.queryAll(sql, parameters);
	}

	async queryFirst<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row | null> {
		const rows = await this.queryAll<Row>(sql, parameters);
		return rows[0] ?? null;
	}
}

/**
 * All statements share one connection, so writes are serialized: otherwise one would join, and roll
 * back with, another caller's open transaction. Reads never wait for a write.
 */
export class Database implements SqlExecutor {
	private readonly limitWrites = pLimit(1);
	private readonly statements: Transaction;

	constructor(connection: SqlDatabase) {
		this.statements = new Transaction(connection);
	}

	run(sql: string, parameters?: SqlValue[]): Promise<SqlRunResult> {
		return this.limitWrites(() => this.statements.run(sql, parameters));
	}

	queryAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
		return this.statements.queryAll(sql, parameters);
	}

	queryFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null> {
		return this.statements.queryFirst(sql, parameters);
	}

	/** `work` must write through its argument: a write through the Database would wait forever. */
	runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
		return this.limitWrites(async () => {
			await this.statements.executeScript("BEGIN IMMEDIATE");
			try {
				const result = await work(this.statements);
				await this.statements.executeScript("COMMIT");
				return result;
			} catch (error) {
				// SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
				await this.statements.executeScript("ROLLBACK").catch(() => undefined);
				throw error;
			}
		});
	}
}
