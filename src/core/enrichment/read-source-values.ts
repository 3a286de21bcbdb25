import type { SqlExecutor } from "../database/database";

/** What the source says about a track, whatever the user has changed since. */
export interface SourceValues {
	/** Null when the source has no title tag, so that the library shows the file name. */
	title: string | null;
	coverRef: string | null;
}

export function readSourceValues(
	database: SqlExecutor,
	trackId: number,
): Promise<SourceValues | null> {
	return database.queryFirst<SourceValues>(
		"SELECT source_tags ->> 'title' AS title, cover_ref AS coverRef FROM tracks WHERE id = ?",
		[trackId],
	);
}
