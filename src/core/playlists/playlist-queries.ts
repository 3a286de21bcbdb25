import type { SqlExecutor } from "../database/database";
import { formatOrder } from "../database/query-helpers";
import { TRACK_SORT_COLUMNS } from "../library/track-lists";
import type { SortField } from "../models/sort";
import type { SqlValue } from "../platform/sql-database";
import type { Playlist, PlaylistSortMode } from "./playlist";

/** A missing track keeps its item and position, but is hidden until it returns. */
export const LISTED_ITEMS_SQL = `playlist_items CROSS JOIN tracks ON tracks.id = track_id
	WHERE playlist_id = ? AND is_listed`;

export const PLAYLIST_SORT_COLUMNS: Record<SortField, string[]> = {
	title: ["name_key", "createdAt"],
	artist: ["min(nullif(artist_key, ''))", "name_key"],
	dateAdded: ["createdAt", "playlists.rowid"],
	playCount: ["total(play_count)", "name_key"],
	year: ["max(year)", "name_key"],
};

export function formatItemOrder(sortMode: PlaylistSortMode): string {
	if (sortMode === "custom") {
		return "position";
	}
	if (sortMode === "dateAdded") {
		return "playlist_items.id DESC";
	}
	return `${formatOrder(TRACK_SORT_COLUMNS[sortMode], sortMode === "playCount")}, position`;
}

export async function queryPlaylists(
	executor: SqlExecutor,
	query: { condition: string; order: string; parameters: SqlValue[] },
): Promise<Playlist[]> {
	const rows = await executor.queryAll<Omit<Playlist, "coverRefs"> & { coverRefs: string }>(
		`SELECT playlists.id, name, sort_mode AS sortMode, created_at AS createdAt,
			updated_at AS updatedAt, count(tracks.id) AS trackCount, total(duration_ms) AS durationMs,
			(SELECT json_group_array(ref) FROM (
				SELECT DISTINCT coalesce(custom_cover_ref, cover_ref) AS ref
				FROM playlist_items CROSS JOIN tracks ON tracks.id = track_id
				WHERE playlist_id = playlists.id AND is_listed AND ref IS NOT NULL
				ORDER BY position LIMIT 4)) AS coverRefs
		FROM playlists
		LEFT JOIN playlist_items ON playlist_id = playlists.id
		LEFT JOIN tracks ON tracks.id = track_id AND is_listed
		WHERE ${query.condition} GROUP BY playlists.id ORDER BY ${query.order}`,
		query.parameters,
	);
	return rows.map((row) => ({ ...row, coverRefs: JSON.parse(row.coverRefs) }));
}

/** Ids of tracks that do not exist are ignored. */
export async function appendPlaylistItems(
	executor: SqlExecutor,
	playlistId: string,
	trackIds: readonly number[],
): Promise<void> {
	await executor.run(
		`INSERT INTO playlist_items (playlist_id, track_id, position)
		SELECT ?1, tracks.id,
			ids.key + (SELECT ifnull(max(position) + 1, 0) FROM playlist_items WHERE playlist_id = ?1)
		FROM json_each(?2) AS ids CROSS JOIN tracks ON tracks.id = ids.value`,
		[playlistId, JSON.stringify(trackIds)],
	);
}
