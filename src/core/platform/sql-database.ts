export type SqlValue = string | number | null;

export interface SqlRunResult {
	changeCount: number;
}

/** One SQLite connection. Parameters bind to `?` and `?N` placeholders by position. */
export interface SqlDatabase {
	executeScript(sql: string): Promise<void>;
	run(sql: string, parameters: SqlValue[]): Promise<SqlRunResult>;
	queryAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
