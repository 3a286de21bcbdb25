import { queryIds } from "../database/query-helpers";
import { TITLE_SORT } from "../models/sort";
import type { Track } from "../models/track";
import type { QueueContext } from "../playback/queue";
import { isOffline, type RemoteServices } from "./dependencies";
import type { NodeOfType, TrackCollection } from "./media-node";

const RECENTLY_PLAYED_RANGE = { offset: 0, limit: 50 };

async function listAllTrackIds(
	{ library, playlists }: RemoteServices,
	collection: TrackCollection,
): Promise<number[]> {
	switch (collection.kind) {
		case "songs":
		case "favorites":
			return library.listTrackIds({
				kind: collection.kind,
				sort: TITLE_SORT,
				isOfflineOnly: false,
			});
		case "downloads":
			return library.listTrackIds({ kind: "downloads" });
		case "recentlyPlayed":
			return library.listTrackIds({ kind: "recentlyPlayed" }, RECENTLY_PLAYED_RANGE);
		case "album":
			return library.listTrackIds({ kind: "album", albumKey: collection.key });
		case "artist":
			return library.listTrackIds({ kind: "artist", artistKey: collection.key });
		case "playlist":
			return playlists.listTrackIds(collection.key);
		case "song":
			return (await library.getTracks([collection.trackId])).map((track) => track.id);
	}
}

/** Without a network it omits the tracks that cannot play. */
export async function listCollectionTrackIds(
	services: RemoteServices,
	collection: TrackCollection,
): Promise<number[]> {
	const trackIds = await listAllTrackIds(services, collection);
	if (!isOffline(services)) {
		return trackIds;
	}
	return queryIds(
		services.database,
		`SELECT tracks.id FROM json_each(?) AS entries CROSS JOIN tracks ON tracks.id = entries.value
		WHERE is_offline = 1 ORDER BY entries.key`,
		[JSON.stringify(trackIds)],
	);
}

export async function getQueueContext(
	{ library, playlists }: RemoteServices,
	collection: TrackCollection,
): Promise<QueueContext> {
	switch (collection.kind) {
		case "album":
			return { kind: "album", name: (await library.getAlbum(collection.key))?.title };
		case "artist":
			return { kind: "artist", name: (await library.getArtist(collection.key))?.name };
		case "playlist":
			return { kind: "playlist", name: (await playlists.getPlaylist(collection.key))?.name };
		case "song":
			return { kind: "search" };
		default:
			return { kind: collection.kind };
	}
}

/** A song that was found by name continues with the rest of its album. */
export function createSongNode({ id, albumKey }: Track): NodeOfType<"tracks"> {
	const collection: TrackCollection =
		albumKey === null ? { kind: "song", trackId: id } : { kind: "album", key: albumKey };
	return { type: "tracks", collection, startTrackId: id };
}
