import type { Transaction } from "../../database/database";
import { formatFileAssignments } from "./track-store";

const DURATION_TOLERANCE_MS = 2000;

/** The source's own tags, because the user may have edited the others. */
const SOURCE_TAGS_SQL = `json_array(
	source_tags ->> 'title', source_tags ->> 'artist', source_tags ->> 'album',
	iif(source_tags ->> 'title' IS NULL, size_bytes, NULL))`;

/**
 * Pairs missing tracks with tracks added since the last complete scan. Tracks that share a value
 * of `identitySql` pair up in disc and track order.
 */
function formatPairingSql(identitySql: string, pairCondition: string): string {
	const selectCandidates = (condition: string): string => `
		SELECT id, duration_ms, ${identitySql} AS identity, row_number() OVER (
			PARTITION BY ${identitySql} ORDER BY disc_number, source_tags ->> 'trackNumber', id) AS rank
		FROM tracks WHERE source_id = ?1 AND ${condition}`;
	return `
	WITH missing AS MATERIALIZED (${selectCandidates("missing_since IS NOT NULL")}),
	added AS MATERIALIZED (${selectCandidates(
		"missing_since IS NULL AND id > (SELECT last_scanned_track_id FROM sources WHERE id = ?1)",
	)})
	INSERT INTO temp.moved_tracks
	SELECT missing.id, tracks.* FROM missing JOIN added USING (identity, rank)
	JOIN tracks ON tracks.id = added.id WHERE ${pairCondition}`;
}

const PAIRING_PHASES = [
	formatPairingSql("path", "TRUE"),
	formatPairingSql(
		SOURCE_TAGS_SQL,
		`abs(missing.duration_ms - added.duration_ms) <= ${DURATION_TOLERANCE_MS}`,
	),
];

/** The old row survives with the user's data, and takes what the user did to the new row too. */
const MERGE_SQL = `
UPDATE playlist_items SET track_id = old_id FROM temp.moved_tracks AS moved WHERE track_id = moved.id;
UPDATE play_events SET track_id = old_id FROM temp.moved_tracks AS moved WHERE track_id = moved.id;
DELETE FROM lyrics WHERE origin = 'file' AND lyrics_id IS NULL
	AND track_id IN (SELECT old_id FROM temp.moved_tracks);
UPDATE OR IGNORE lyrics SET track_id = old_id FROM temp.moved_tracks AS moved WHERE track_id = moved.id;
DELETE FROM tracks WHERE id IN (SELECT id FROM temp.moved_tracks);
UPDATE tracks SET ${formatFileAssignments("moved")},
	is_favorite = max(tracks.is_favorite, moved.is_favorite),
	play_count = tracks.play_count + moved.play_count,
	last_played_at = coalesce(moved.last_played_at, tracks.last_played_at),
	custom_cover_ref = coalesce(moved.custom_cover_ref, tracks.custom_cover_ref)
FROM temp.moved_tracks AS moved WHERE tracks.id = moved.old_id;
-- A running transfer ends with its row, so the old row is queued at the same position.
UPDATE tracks SET
	download_state = iif(moved.download_state = 'downloading', 'queued', moved.download_state),
	local_path = moved.local_path, download_position = moved.download_position,
	download_size_bytes = moved.download_size_bytes,
	download_failure_cause = moved.download_failure_cause
FROM temp.moved_tracks AS moved WHERE tracks.id = moved.old_id AND moved.download_state != 'none'
	AND tracks.download_state IN ('none', 'failed');
DELETE FROM temp.moved_tracks`;

/**
 * Servers change ids, and users move files. Matches by path, then by tags and duration, and
 * returns the surviving id for the id of each deleted duplicate.
 */
export async function mergeMovedTracks(
	transaction: Transaction,
	sourceId: string,
): Promise<Map<number, number>> {
	const survivingIds = new Map<number, number>();
	const missingTrack = await transaction.queryFirst(
		"SELECT id FROM tracks WHERE source_id = ? AND missing_since IS NOT NULL LIMIT 1",
		[sourceId],
	);
	if (!missingTrack) {
		return survivingIds;
	}
	await transaction.executeScript(
		`CREATE TEMP TABLE moved_tracks AS SELECT id AS old_id, * FROM tracks WHERE FALSE;
		CREATE INDEX temp.moved_tracks_by_id ON moved_tracks (id)`,
	);
	for (const pairingSql of PAIRING_PHASES) {
		await transaction.run(pairingSql, [sourceId]);
		const pairs = await transaction.queryAll<{ id: number; oldId: number }>(
			"SELECT id, old_id AS oldId FROM temp.moved_tracks",
		);
		for (const { id, oldId } of pairs) {
			survivingIds.set(id, oldId);
		}
		await transaction.executeScript(MERGE_SQL);
	}
	await transaction.executeScript("DROP TABLE temp.moved_tracks");
	return survivingIds;
}
