import type { Transaction } from "../database/database";
import { createSortKey } from "../library/search-text";
import { appendToGroup } from "./append-to-group";
import type { BackupPlaylist } from "./backup-document";
import { LIBRARY_TRACK_SQL, type LibraryTrack, selectMatches } from "./match-tracks";
import { mergeTrackLists } from "./merge-track-lists";

interface MergedItem extends LibraryTrack {
	/** Absent for an item that the restore adds. */
	itemId?: number;
}

/** The name and sort mode of the more recently changed side win. */
async function upsertPlaylists(
	transaction: Transaction,
	playlists: readonly BackupPlaylist[],
): Promise<void> {
	const rows = playlists.map(({ id, name, sortMode, createdAt, updatedAt }) => [
		id,
		name,
		createSortKey(name),
		sortMode,
		createdAt,
		updatedAt,
	]);
	await transaction.run(
		`INSERT INTO playlists (id, name, name_key, sort_mode, created_at, updated_at)
		SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
		FROM json_each(?) WHERE TRUE
		ON CONFLICT DO UPDATE SET name = excluded.name, name_key = excluded.name_key,
			sort_mode = excluded.sort_mode, updated_at = excluded.updated_at
		WHERE excluded.updated_at > updated_at`,
		[JSON.stringify(rows)],
	);
}

async function readItemsByPlaylist(transaction: Transaction): Promise<Map<string, MergedItem[]>> {
	const items = await transaction.queryAll<MergedItem & { playlistId: string }>(
		`SELECT playlist_id AS playlistId, playlist_items.id AS itemId, ${LIBRARY_TRACK_SQL}
		FROM playlist_items CROSS JOIN tracks ON tracks.id = track_id ORDER BY playlist_id, position`,
	);
	const itemsByPlaylist = new Map<string, MergedItem[]>();
	for (const item of items) {
		appendToGroup(itemsByPlaylist, item.playlistId, item);
	}
	return itemsByPlaylist;
}

export async function restorePlaylists(
	transaction: Transaction,
	playlists: readonly BackupPlaylist[],
	matches: ReadonlyMap<number, LibraryTrack>,
): Promise<void> {
	await upsertPlaylists(transaction, playlists);
	const itemsByPlaylist = await readItemsByPlaylist(transaction);
	const rows = playlists.flatMap((playlist) => {
		const existing = itemsByPlaylist.get(playlist.id) ?? [];
		const restored = selectMatches(playlist.trackIndexes, matches);
		const merged = mergeTrackLists<MergedItem>(restored, existing);
		return merged.length === existing.length
			? []
			: merged.map((item, position) => [item.itemId ?? null, playlist.id, item.trackId, position]);
	});
	await transaction.run(
		`INSERT INTO playlist_items (id, playlist_id, track_id, position)
		SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE TRUE
		ON CONFLICT DO UPDATE SET position = excluded.position`,
		[JSON.stringify(rows)],
	);
}
