import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { Album, Track } from "~/core/models/track";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

interface AlbumWithTracks {
	album: Album;
	tracks: Track[];
}

/** Reads the album that the route names. After a tag edit changes its key, it follows the first track. */
export function useRouteAlbum(): UseQueryResult<AlbumWithTracks | null> {
	const { albumKey = "" } = useLocalSearchParams<{ albumKey?: string }>();
	const { library } = useServices();

	async function findRenamedAlbum(): Promise<Album | null> {
		const trackId = query.data?.tracks[0]?.id;
		const track = trackId === undefined ? null : await library.getTrack(trackId);
		return track?.albumKey ? library.getAlbum(track.albumKey) : null;
	}

	async function readAlbum(): Promise<AlbumWithTracks | null> {
		const album = (await library.getAlbum(albumKey)) ?? (await findRenamedAlbum());
		return (
			album && { album, tracks: await library.listTracks({ kind: "album", albumKey: album.key }) }
		);
	}

	const query = useDataQuery(["tracks"], ["albumPage", albumKey], readAlbum);
	return query;
}
