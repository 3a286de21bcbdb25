import type { UseQueryResult } from "@tanstack/react-query";
import type { Services } from "~/core/create-services";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export type CollectionParameters = { albumKey?: string; playlistId?: string };

export interface Collection {
	name: string;
	coverRef: string | null;
	fallbackCoverKey: string;
	/** Each track once, although a playlist can repeat it. */
	trackIds: readonly number[];
}

export function getCollectionKey({ albumKey, playlistId }: CollectionParameters): string {
	return albumKey === undefined ? `playlist:${playlistId}` : `album:${albumKey}`;
}

async function readAlbum({ library }: Services, albumKey: string): Promise<Collection | null> {
	const album = await library.getAlbum(albumKey);
	const trackIds = await library.listTrackIds({ kind: "album", albumKey });
	return (
		album && { name: album.title, coverRef: album.coverRef, fallbackCoverKey: albumKey, trackIds }
	);
}

async function readPlaylist(
	{ playlists }: Services,
	playlistId: string,
): Promise<Collection | null> {
	const playlist = await playlists.getPlaylist(playlistId);
	return (
		playlist && {
			name: playlist.name,
			coverRef: playlist.coverRefs[0] ?? null,
			fallbackCoverKey: playlistId,
			trackIds: [...new Set(await playlists.listTrackIds(playlistId))],
		}
	);
}

/** Reads once, because enrichment can rename the album and so change its key. */
export function useCollection(parameters: CollectionParameters): UseQueryResult<Collection | null> {
	const services = useServices();
	const { albumKey, playlistId = "" } = parameters;
	return useDataQuery(
		[],
		["enrichCollection", getCollectionKey(parameters)],
		() =>
			albumKey === undefined ? readPlaylist(services, playlistId) : readAlbum(services, albumKey),
		{ gcTime: 0 },
	);
}
