import { findCuratedStation } from "../radio/curated-stations";
import { isOffline, type RemoteServices } from "./dependencies";
import type { NodeOfType, PlayableNode } from "./media-node";
import { RemoteError } from "./remote-labels";
import { getQueueContext, listCollectionTrackIds } from "./track-collections";

/** The collection can have changed since the car listed it. */
function findStartIndex(trackIds: number[], node: NodeOfType<"tracks">): number | undefined {
	const { startTrackId, startIndex = -1 } = node;
	if (startTrackId === undefined) {
		return undefined;
	}
	return trackIds[startIndex] === startTrackId ? startIndex : trackIds.indexOf(startTrackId);
}

async function playTracks(services: RemoteServices, node: NodeOfType<"tracks">): Promise<void> {
	const trackIds = await listCollectionTrackIds(services, node.collection);
	const startIndex = findStartIndex(trackIds, node);
	if (startIndex === -1) {
		throw new RemoteError("unavailable");
	}
	if (trackIds.length === 0) {
		throw new RemoteError("nothingToPlay");
	}
	const context = await getQueueContext(services, node.collection);
	services.playback.playTracks(trackIds, { startIndex, isShuffled: node.isShuffled, context });
}

/** Next and previous step through the favorites, else through the station's category. */
async function playStation(services: RemoteServices, stationId: string): Promise<void> {
	const { radio } = services;
	if (isOffline(services)) {
		throw new RemoteError("radioOffline");
	}
	const favorites = await radio.listFavorites();
	const favorite = favorites.find(({ id }) => id === stationId);
	const station = favorite ?? findCuratedStation(stationId);
	if (!station) {
		throw new RemoteError("unavailable");
	}
	const { category } = station;
	radio.playStation(station, favorite ? favorites : radio.listCurated({ category }));
}

/** Rejects with RemoteError, and then leaves playback as it was. */
export async function playNode(services: RemoteServices, node: PlayableNode): Promise<void> {
	if (node.type === "station") {
		await playStation(services, node.stationId);
	} else if (node.type === "tracks") {
		await playTracks(services, node);
	} else if (services.playback.nowPlaying.get() === null) {
		await playTracks(services, { type: "tracks", collection: { kind: "songs" }, isShuffled: true });
	} else {
		services.playback.play();
	}
}
