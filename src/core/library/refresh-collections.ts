import type { Transaction } from "../database/database";
import { createSortKey } from "./search-text";
import { KEY_SEPARATOR, VARIOUS_ARTISTS } from "./tag-columns";

function selectStaleKeys(kind: "group" | "album" | "artist"): string {
	return `(SELECT key FROM stale_keys WHERE kind = '${kind}' AND key != '')`;
}

function extractArtistKey(albumKeyColumn: string): string {
	return `substr(${albumKeyColumn}, 1, instr(${albumKeyColumn}, '${KEY_SEPARATOR}') - 1)`;
}

/**
 * "Artist" and "Artist feat. Guest" have a common artist. Without one, the directory stays in the
 * album key, so that unrelated compilations of the same name remain separate.
 */
const CREDIT_GROUPS_SQL = `
WITH groups AS (
	SELECT group_key, album_title_key, min(artist) AS artist,
		min(nullif(artist_key, '')) AS first_key, max(artist_key) AS last_key
	FROM tracks WHERE group_key IN ${selectStaleKeys("group")} AND is_listed GROUP BY group_key
), classified AS (
	SELECT *, substr(last_key, 1, length(first_key) + 3)
		IN (first_key, first_key || ' fe', first_key || ' ft') AS has_common_artist
	FROM groups
), credits AS (
	SELECT group_key,
		iif(has_common_artist OR first_key IS NULL, artist, '${VARIOUS_ARTISTS}') AS credit,
		CASE
			WHEN has_common_artist THEN first_key || '${KEY_SEPARATOR}' || album_title_key
			WHEN first_key IS NULL THEN '${KEY_SEPARATOR}' || group_key
			ELSE '${createSortKey(VARIOUS_ARTISTS)}${KEY_SEPARATOR}' || group_key
		END AS key
	FROM classified
)
UPDATE tracks SET album_key = credits.key, album_credit = credits.credit FROM credits
WHERE tracks.group_key = credits.group_key
	AND (tracks.album_key, tracks.album_credit) IS NOT (credits.key, credits.credit)`;

/** min(cover_ref) prefers an "embedded:" reference to a "source:" one. */
const COVER_SQL = "coalesce(max(custom_cover_ref), min(cover_ref))";

const REBUILD_ALBUMS_SQL = `
DELETE FROM albums WHERE key IN ${selectStaleKeys("album")};
INSERT INTO albums (key, title, album_artist, title_key, artist_key, search_key, year, cover_ref,
	track_count, duration_ms, play_count, added_at, is_offline)
SELECT album_key, min(album), min(album_credit), album_title_key, ${extractArtistKey("album_key")},
	album_title_key || ' ' || ${extractArtistKey("album_key")}, max(year), ${COVER_SQL},
	count(*), sum(duration_ms), sum(play_count), max(added_at), max(is_offline)
FROM tracks WHERE album_key IN ${selectStaleKeys("album")} AND is_listed GROUP BY album_key`;

/** The last statement adds the album artists who are the artist of no track. */
const REBUILD_ARTISTS_SQL = `
INSERT OR IGNORE INTO stale_keys
SELECT 'artist', ${extractArtistKey("key")} FROM stale_keys WHERE kind = 'album';
DELETE FROM artists WHERE key IN ${selectStaleKeys("artist")};
INSERT INTO artists (key, name, cover_ref, track_count, is_offline)
SELECT artist_key, min(artist), ${COVER_SQL}, count(*), max(is_offline)
FROM tracks WHERE artist_key IN ${selectStaleKeys("artist")} AND is_listed = 1 GROUP BY artist_key;
INSERT OR IGNORE INTO artists (key, name, cover_ref, track_count, is_offline)
SELECT artist_key, min(album_artist), min(cover_ref), sum(track_count), max(is_offline)
FROM albums WHERE artist_key IN ${selectStaleKeys("artist")} GROUP BY artist_key`;

/** Rebuilds the albums and artists whose tracks changed in this transaction. */
export function refreshCollections(transaction: Transaction): Promise<void> {
	return transaction.executeScript(
		`${CREDIT_GROUPS_SQL}; ${REBUILD_ALBUMS_SQL}; ${REBUILD_ARTISTS_SQL}; DELETE FROM stale_keys`,
	);
}
