import { formatOrder } from "../database/query-helpers";
import type { Sort, SortField } from "../models/sort";
import type { DownloadState } from "../models/track";
import type { SqlValue } from "../platform/sql-database";

export type TrackList =
	| { kind: "songs" | "favorites"; sort: Sort; isOfflineOnly: boolean }
	| { kind: "album"; albumKey: string }
	| { kind: "artist"; artistKey: string }
	| { kind: "mostPlayed" | "recentlyPlayed" | "downloads" };

export interface TrackListSql {
	from: string;
	order: string;
	parameters: SqlValue[];
}

/** Each order matches an index of the tracks table. */
export const TRACK_SORT_COLUMNS: Record<SortField, string[]> = {
	title: ["title_key", "tracks.id"],
	artist: ["artist_key", "album_title_key", "disc_number", "track_number", "tracks.id"],
	dateAdded: ["added_at", "tracks.id"],
	playCount: ["play_count", "tracks.id"],
	year: ["year", "tracks.id"],
};

const ALBUM_ORDER = "ifnull(disc_number, 1), track_number NULLS LAST, path, id";

/** The condition for the "Downloaded" filter, on tracks, albums and artists. */
export function formatOfflineFilter(isOfflineOnly: boolean): string {
	return isOfflineOnly ? "is_offline = 1" : "TRUE";
}

/** The first condition looks redundant, but SQLite needs it to choose the partial index. */
export function formatDownloadFilter(state: Exclude<DownloadState, "none">): string {
	return `download_state != 'none' AND download_state = '${state}'`;
}

export function buildTrackListSql(list: TrackList): TrackListSql {
	switch (list.kind) {
		case "songs":
		case "favorites": {
			const table =
				list.kind === "songs"
					? "tracks WHERE"
					: "tracks INDEXED BY favorite_tracks WHERE is_favorite = 1 AND";
			return {
				from: `${table} is_listed = 1 AND ${formatOfflineFilter(list.isOfflineOnly)}`,
				order: formatOrder(TRACK_SORT_COLUMNS[list.sort.field], list.sort.isDescending),
				parameters: [],
			};
		}
		case "album":
			return {
				from: "tracks WHERE album_key = ? AND is_listed",
				order: ALBUM_ORDER,
				parameters: [list.albumKey],
			};
		case "artist":
			return {
				from: `tracks WHERE is_listed AND id IN (
					SELECT id FROM tracks WHERE artist_key = ?1 AND is_listed = 1
					UNION ALL
					SELECT id FROM tracks WHERE album_key IN (SELECT key FROM albums WHERE artist_key = ?1))`,
				order: `album_title_key, ${ALBUM_ORDER}`,
				parameters: [list.artistKey],
			};
		case "mostPlayed":
			return {
				from: "tracks WHERE is_listed = 1 AND play_count > 0",
				order: "play_count DESC, id DESC",
				parameters: [],
			};
		case "recentlyPlayed":
			return {
				from: "tracks WHERE last_played_at IS NOT NULL AND is_listed",
				order: "last_played_at DESC",
				parameters: [],
			};
		case "downloads":
			return {
				from: `tracks WHERE ${formatDownloadFilter("done")}`,
				order: "title_key, id",
				parameters: [],
			};
	}
}
