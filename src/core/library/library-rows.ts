import type { SqlExecutor } from "../database/database";
import { getSourceKind, type Provider } from "../models/source";
import type { Track } from "../models/track";

type BooleanField =
	"hasCustomCover" | "isAvailableOffline" | "isListed" | "isFavorite" | "hasEditedTags";

type TrackRow = Omit<Track, BooleanField | "sourceKind"> &
	Record<BooleanField, number> & { provider: Provider };

const SELECT_TRACKS_SQL = `
SELECT tracks.id, source_id AS sourceId, provider, remote_id AS remoteId, content_id AS contentId,
	tracks.path, format, codec, size_bytes AS sizeBytes, duration_ms AS durationMs, title, artist,
	album, album_artist AS albumArtist, genre, year, track_number AS trackNumber,
	disc_number AS discNumber, album_key AS albumKey, artist_key AS artistKey,
	coalesce(custom_cover_ref, cover_ref) AS coverRef, custom_cover_ref IS NOT NULL AS hasCustomCover,
	lyrics_id AS lyricsId, download_state AS downloadState, local_path AS localPath,
	is_offline AS isAvailableOffline, is_listed AS isListed, play_count AS playCount,
	last_played_at AS lastPlayedAt, is_favorite AS isFavorite, added_at AS addedAt,
	has_edited_tags AS hasEditedTags
FROM json_each(?) AS ids
CROSS JOIN tracks ON tracks.id = ids.value
JOIN sources ON sources.id = source_id
ORDER BY ids.key`;

export const ALBUM_COLUMNS = `key, title, album_artist AS albumArtist, artist_key AS artistKey, year,
	cover_ref AS coverRef, track_count AS trackCount, duration_ms AS durationMs`;

export const ARTIST_COLUMNS = "key, name, cover_ref AS coverRef, track_count AS trackCount";

function convertTrackRow({ provider, ...row }: TrackRow): Track {
	return {
		...row,
		sourceKind: getSourceKind(provider),
		hasCustomCover: row.hasCustomCover === 1,
		isAvailableOffline: row.isAvailableOffline === 1,
		isListed: row.isListed === 1,
		isFavorite: row.isFavorite === 1,
		hasEditedTags: row.hasEditedTags === 1,
	};
}

/** Returns the tracks in the order of `trackIds`, without those that do not exist. */
export async function readTracks(
	executor: SqlExecutor,
	trackIds: readonly number[],
): Promise<Track[]> {
	const rows = await executor.queryAll<TrackRow>(SELECT_TRACKS_SQL, [JSON.stringify(trackIds)]);
	return rows.map(convertTrackRow);
}

/** Replaces each row's `trackId` with its track. */
export async function attachTracks<Row extends { trackId: number }>(
	executor: SqlExecutor,
	rows: Row[],
): Promise<(Omit<Row, "trackId"> & { track: Track })[]> {
	const tracks = await readTracks(executor, [...new Set(rows.map((row) => row.trackId))]);
	const trackById = new Map(tracks.map((track) => [track.id, track]));
	return rows.flatMap(({ trackId, ...row }) => {
		const track = trackById.get(trackId);
		return track ? [{ ...row, track }] : [];
	});
}
