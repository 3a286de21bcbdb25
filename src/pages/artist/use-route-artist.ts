import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { Album, Artist } from "~/core/models/track";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

interface ArtistWithAlbums {
	artist: Artist;
	albums: Album[];
	firstTrackId: number | undefined;
}

/** Reads the artist that the route names. After a tag edit changes its key, it follows the first track. */
export function useRouteArtist(): UseQueryResult<ArtistWithAlbums | null> {
	const { artistKey = "" } = useLocalSearchParams<{ artistKey?: string }>();
	const { library } = useServices();

	async function findRenamedArtist(): Promise<Artist | null> {
		const trackId = query.data?.firstTrackId;
		const track = trackId === undefined ? null : await library.getTrack(trackId);
		return track?.artistKey ? library.getArtist(track.artistKey) : null;
	}

	async function readArtist(): Promise<ArtistWithAlbums | null> {
		const artist = (await library.getArtist(artistKey)) ?? (await findRenamedArtist());
		if (!artist) {
			return null;
		}
		const list = { kind: "artist", artistKey: artist.key } as const;
		const [firstTrackId] = await library.listTrackIds(list, { offset: 0, limit: 1 });
		return { artist, albums: await library.listArtistAlbums(artist.key), firstTrackId };
	}

	const query = useDataQuery(["tracks"], ["artistPage", artistKey], readArtist);
	return query;
}
