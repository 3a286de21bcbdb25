import type { Album, Artist, Track } from "../models/track";
import type { Playlist } from "../playlists/playlist";
import type { Station } from "../radio/station";
import { formatCoverArtworkId, formatStationArtworkId } from "./artwork";
import { formatMediaId, isBrowsableNode, type MediaNode } from "./media-node";
import type { BrowseItem } from "./protocol";
import type { RemoteLabels } from "./remote-labels";

/** "trackList" opens a collection, and "tracks" plays it. */
export type CollectionNodeType = "trackList" | "tracks";

export function createItem(
	node: MediaNode,
	title: string,
	details: Partial<Pick<BrowseItem, "subtitle" | "artworkId" | "icon">> = {},
): BrowseItem {
	const { subtitle = null, artworkId = null, icon = null } = details;
	const isPlayable = !isBrowsableNode(node);
	return { mediaId: formatMediaId(node), title, subtitle, isPlayable, artworkId, icon };
}

export function createTrackItem(track: Track, node: MediaNode, labels: RemoteLabels): BrowseItem {
	return createItem(node, track.title, {
		subtitle: track.artist ?? labels.unknownArtist,
		artworkId: formatCoverArtworkId(track.coverRef),
	});
}

export function createAlbumItem(
	album: Album,
	type: CollectionNodeType,
	labels: RemoteLabels,
): BrowseItem {
	return createItem({ type, collection: { kind: "album", key: album.key } }, album.title, {
		subtitle: album.albumArtist ?? labels.unknownArtist,
		artworkId: formatCoverArtworkId(album.coverRef),
	});
}

export function createArtistItem(
	artist: Artist,
	type: CollectionNodeType,
	labels: RemoteLabels,
): BrowseItem {
	return createItem({ type, collection: { kind: "artist", key: artist.key } }, artist.name, {
		subtitle: labels.formatSongCount(artist.trackCount),
		artworkId: formatCoverArtworkId(artist.coverRef),
	});
}

export function createPlaylistItem(
	playlist: Playlist,
	type: CollectionNodeType,
	labels: RemoteLabels,
): BrowseItem {
	return createItem({ type, collection: { kind: "playlist", key: playlist.id } }, playlist.name, {
		subtitle: labels.formatSongCount(playlist.trackCount),
		artworkId: formatCoverArtworkId(playlist.coverRefs[0] ?? null),
	});
}

export function createStationItem(station: Station): BrowseItem {
	return createItem({ type: "station", stationId: station.id }, station.name, {
		artworkId: formatStationArtworkId(station.id),
	});
}
