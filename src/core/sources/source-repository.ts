import type { SqlExecutor } from "../database/database";
import {
	getSourceKind,
	LOCAL_SOURCE_ID,
	type ScanCounts,
	type ScanDirectory,
	type Source,
} from "../models/source";
import type { SourceConnection } from "./source-client";

type SourceRow = Omit<Source, "kind" | "scanCounts" | "hasScanError"> & ScanCounts;

export async function readSources(executor: SqlExecutor): Promise<Source[]> {
	const rows = await executor.queryAll<SourceRow>(
		`SELECT id, provider, display_name AS displayName, base_url AS baseUrl, username, status,
			last_scan_at AS lastScanAt, imported_count AS importedCount,
			unsupported_count AS unsupportedCount, unreadable_count AS unreadableCount
		FROM sources ORDER BY rowid`,
	);
	return rows.map(({ importedCount, unsupportedCount, unreadableCount, ...row }) => ({
		...row,
		kind: getSourceKind(row.provider),
		scanCounts: { importedCount, unsupportedCount, unreadableCount },
		hasScanError: false,
	}));
}

/** Also takes back the downloads that were kept when this source was removed. */
export async function upsertSource(
	executor: SqlExecutor,
	sourceId: string,
	connection: SourceConnection,
): Promise<void> {
	await executor.run(
		`INSERT INTO sources (id, provider, display_name, base_url, username) VALUES (?1, ?2, ?3, ?4, ?5)
		ON CONFLICT DO UPDATE SET base_url = ?4, username = ?5, status = 'connected'`,
		[
			sourceId,
			connection.provider,
			connection.displayName,
			connection.baseUrl,
			connection.username,
		],
	);
	await executor.run(
		`UPDATE OR IGNORE tracks SET source_id = ?1, remote_id = substr(remote_id, length(?1) + 2)
		WHERE source_id = ?2 AND substr(remote_id, 1, length(?1) + 1) = ?1 || '/'`,
		[sourceId, LOCAL_SOURCE_ID],
	);
}

/** A kept download is marked missing, so it stays listed only as long as its file exists. */
export async function transferDownloadsToPhone(
	executor: SqlExecutor,
	sourceId: string,
	now: number,
): Promise<void> {
	await executor.run(
		`UPDATE OR IGNORE tracks SET source_id = ?2, remote_id = ?1 || '/' || remote_id, missing_since = ?3
		WHERE source_id = ?1 AND download_state = 'done'`,
		[sourceId, LOCAL_SOURCE_ID, now],
	);
}

export async function readScanDirectories(
	executor: SqlExecutor,
	sourceId: string,
): Promise<ScanDirectory[]> {
	const rows = await executor.queryAll<Omit<ScanDirectory, "isIncluded"> & { isIncluded: number }>(
		`SELECT remote_id AS id, name, path, is_included AS isIncluded FROM scan_directories
		WHERE source_id = ? ORDER BY path`,
		[sourceId],
	);
	return rows.map((row) => ({ ...row, isIncluded: row.isIncluded === 1 }));
}

export async function replaceScanDirectories(
	executor: SqlExecutor,
	sourceId: string,
	directories: ScanDirectory[],
): Promise<void> {
	await executor.run("DELETE FROM scan_directories WHERE source_id = ?", [sourceId]);
	await executor.run(
		`INSERT OR REPLACE INTO scan_directories (source_id, remote_id, name, path, is_included)
		SELECT ?, value ->> 'id', value ->> 'name', value ->> 'path', value ->> 'isIncluded'
		FROM json_each(?)`,
		[sourceId, JSON.stringify(directories)],
	);
}
