import { createSortKey, parseSearchWords } from "../library/search-text";
import {
	type CollectionNodeType,
	createAlbumItem,
	createArtistItem,
	createPlaylistItem,
	createStationItem,
	createTrackItem,
} from "./browse-items";
import { isOffline, type RemoteDependencies } from "./dependencies";
import type { BrowseItem, MediaKind } from "./protocol";
import { createSongNode } from "./track-collections";

export interface Candidate {
	kind: MediaKind;
	item: BrowseItem;
	artist: string | null;
}

/** Adds playlists and stations to the library's search. Each kind has at most `limit` results. */
export async function findCandidates(
	dependencies: RemoteDependencies,
	query: string,
	{ limit, nodeType }: { limit: number; nodeType: CollectionNodeType },
): Promise<Candidate[]> {
	const { search, playlists, radio, labels } = dependencies;
	const words = parseSearchWords(query);
	if (words.length === 0) {
		return [];
	}
	const [results, matchingPlaylists, favoriteStations] = await Promise.all([
		search.search(query, { isOfflineOnly: isOffline(dependencies), limit }),
		playlists.findPlaylists(words),
		radio.listFavorites(),
	]);
	const stationsById = new Map(
		[...favoriteStations, ...radio.listCurated()].map((station) => [station.id, station]),
	);
	const matchingStations = [...stationsById.values()].filter(({ name }) => {
		const nameKey = createSortKey(name);
		return words.every((word) => nameKey.includes(word));
	});
	const createCandidate = (
		kind: MediaKind,
		item: BrowseItem,
		artist: string | null = null,
	): Candidate => ({ kind, item, artist });

	return [
		...matchingPlaylists
			.slice(0, limit)
			.map((playlist) =>
				createCandidate("playlist", createPlaylistItem(playlist, nodeType, labels)),
			),
		...results.artists.map((artist) =>
			createCandidate("artist", createArtistItem(artist, nodeType, labels)),
		),
		...results.tracks.map((track) =>
			createCandidate("song", createTrackItem(track, createSongNode(track), labels), track.artist),
		),
		...results.albums.map((album) =>
			createCandidate("album", createAlbumItem(album, nodeType, labels), album.albumArtist),
		),
		...matchingStations
			.slice(0, limit)
			.map((station) => createCandidate("station", createStationItem(station))),
	];
}
