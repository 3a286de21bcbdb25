import type { Services } from "~/core/create-services";
import type { TrackList } from "~/core/library/track-lists";
import type { QueueContext } from "~/core/playback/queue";
import type { Playlist } from "~/core/playlists/playlist";
import { runAction } from "./run-action";

/** Tracks that are played, queued or downloaded together. The ids are read only for such an action. */
export interface TrackCollection {
	context: QueueContext;
	listTrackIds(): Promise<number[]>;
}

export function createListCollection(
	{ library }: Services,
	list: TrackList,
	name?: string,
): TrackCollection {
	return { context: { kind: list.kind, name }, listTrackIds: () => library.listTrackIds(list) };
}

export function createPlaylistCollection(
	{ playlists }: Services,
	playlist: Playlist,
): TrackCollection {
	return {
		context: { kind: "playlist", name: playlist.name },
		listTrackIds: () => playlists.listTrackIds(playlist.id),
	};
}

export function playCollection(
	{ playback }: Services,
	{ context, listTrackIds }: TrackCollection,
	isShuffled = false,
): Promise<void> {
	return runAction(async () => playback.playTracks(await listTrackIds(), { context, isShuffled }));
}

/** A scan can move the track between the render of its row and the tap, so `rowIndex` is checked. */
export function playCollectionFrom(
	{ playback }: Services,
	{ context, listTrackIds }: TrackCollection,
	trackId: number,
	rowIndex: number,
): Promise<void> {
	return runAction(async () => {
		const trackIds = await listTrackIds();
		const startIndex = trackIds[rowIndex] === trackId ? rowIndex : trackIds.indexOf(trackId);
		playback.playTracks(startIndex < 0 ? [trackId] : trackIds, {
			context,
			startIndex: Math.max(startIndex, 0),
		});
	});
}
