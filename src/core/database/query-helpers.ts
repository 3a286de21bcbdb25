import type { SqlValue } from "../platform/sql-database";
import type { SqlExecutor } from "./database";

/** Reads the `id` column as one JSON array, which is much faster than one object per row. */
export async function queryIds(
	executor: SqlExecutor,
	selectSql: string,
	parameters: SqlValue[] = [],
): Promise<number[]> {
	const row = await executor.queryFirst<{ ids: string }>(
		`SELECT json_group_array(id) AS ids FROM (${selectSql})`,
		parameters,
	);
	return JSON.parse(row?.ids ?? "[]");
}

/** `fromSql` is a table name with its joins and conditions. */
export async function queryCount(
	executor: SqlExecutor,
	fromSql: string,
	parameters: SqlValue[] = [],
): Promise<number> {
	const row = await executor.queryFirst<{ rowCount: number }>(
		`SELECT count(*) AS rowCount FROM ${fromSql}`,
		parameters,
	);
	return row?.rowCount ?? 0;
}

export function formatOrder(columns: readonly string[], isDescending: boolean): string {
	return columns.map((column) => (isDescending ? `${column} DESC` : column)).join(", ");
}
