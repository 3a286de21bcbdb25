import type { Transaction } from "../database/database";
import { queryCount } from "../database/query-helpers";
import { createSortKey } from "../library/search-text";
import type { BackupTrack } from "./backup-document";

const DURATION_TOLERANCE_MS = 2000;

/**
 * Equal for copies of one song. Without an artist and an album the title is often only a file
 * name such as "track01", so the duration counts too.
 */
export function formatSongKeySql(table: string): string {
	return `json_array(${table}.title_key, ${table}.artist_key, ${table}.album_title_key,
		iif(${table}.artist_key || ${table}.album_title_key = '', round(${table}.duration_ms / 1000.0), 0))`;
}

export interface LibraryTrack {
	trackId: number;
	/** Null for a track that is missing from its source. */
	songKey: string | null;
}

/** The columns of a LibraryTrack. */
export const LIBRARY_TRACK_SQL = `tracks.id AS trackId,
	iif(tracks.is_listed, ${formatSongKeySql("tracks")}, NULL) AS songKey`;

const CREATE_ENTRIES_SQL = `
CREATE TEMP TABLE backup_entries (
	entry_index INTEGER PRIMARY KEY,
	source_id TEXT, remote_id TEXT, title_key TEXT, artist_key TEXT, album_title_key TEXT,
	duration_ms INTEGER, song_key TEXT, track_id INTEGER
)`;

function formatIdMatchSql(condition: string): string {
	return `
	UPDATE backup_entries AS entry SET track_id = (
		SELECT id FROM tracks
		WHERE tracks.source_id = entry.source_id AND tracks.remote_id = entry.remote_id AND ${condition})
	WHERE track_id IS NULL`;
}

/** A server that rebuilt its index can give an id to another song, so an id alone is no proof. */
const MATCH_BY_ID_SQL = formatIdMatchSql(`tracks.title_key = entry.title_key
	AND (abs(tracks.duration_ms - entry.duration_ms) <= ${DURATION_TOLERANCE_MS}
		OR ${formatSongKeySql("tracks")} = ${formatSongKeySql("entry")})`);

/** Reads the library once, so that common titles such as "Intro" cost nothing extra. */
const MATCH_BY_SONG_KEY_SQL = `
UPDATE backup_entries AS entry SET song_key = ${formatSongKeySql("entry")} WHERE track_id IS NULL;
CREATE INDEX temp.backup_entries_by_song ON backup_entries (song_key);
WITH candidates AS MATERIALIZED (
	SELECT entry_index, tracks.id, row_number() OVER (
		PARTITION BY entry_index ORDER BY abs(tracks.duration_ms - entry.duration_ms) / 1000,
			tracks.source_id != entry.source_id, tracks.id) AS rank
	FROM tracks CROSS JOIN backup_entries AS entry ON song_key = ${formatSongKeySql("tracks")}
	WHERE is_listed
)
INSERT INTO backup_entries (entry_index, track_id) SELECT entry_index, id FROM candidates WHERE rank = 1
ON CONFLICT DO UPDATE SET track_id = excluded.track_id`;

/** The tags were edited on one phone, but the id and the exact duration still agree. */
const MATCH_RETAGGED_SQL =
	formatIdMatchSql(`tracks.duration_ms = entry.duration_ms AND entry.duration_ms > 0
	AND tracks.id NOT IN (SELECT track_id FROM backup_entries WHERE track_id IS NOT NULL)`);

/** Returns the library's track for each index of `tracks` that has a match. */
export async function matchTracks(
	transaction: Transaction,
	tracks: readonly BackupTrack[],
): Promise<Map<number, LibraryTrack>> {
	const entries = tracks.map((track) => [
		track.sourceId,
		track.remoteId,
		createSortKey(track.title),
		createSortKey(track.artist),
		createSortKey(track.album),
		track.durationMs,
	]);
	await transaction.executeScript(CREATE_ENTRIES_SQL);
	await transaction.run(
		`INSERT INTO backup_entries
		SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, NULL, NULL
		FROM json_each(?)`,
		[JSON.stringify(entries)],
	);
	for (const matchSql of [MATCH_BY_ID_SQL, MATCH_BY_SONG_KEY_SQL, MATCH_RETAGGED_SQL]) {
		if ((await queryCount(transaction, "backup_entries WHERE track_id IS NULL")) > 0) {
			await transaction.executeScript(matchSql);
		}
	}
	const rows = await transaction.queryAll<LibraryTrack & { entryIndex: number }>(
		`SELECT entry_index AS entryIndex, ${LIBRARY_TRACK_SQL}
		FROM backup_entries CROSS JOIN tracks ON tracks.id = track_id`,
	);
	await transaction.executeScript("DROP TABLE temp.backup_entries");
	return new Map(rows.map((row) => [row.entryIndex, row]));
}

/** Keeps the order of `trackIndexes`, without those that have no match. */
export function selectMatches(
	trackIndexes: readonly number[],
	matches: ReadonlyMap<number, LibraryTrack>,
): LibraryTrack[] {
	return trackIndexes.flatMap((trackIndex) => matches.get(trackIndex) ?? []);
}
