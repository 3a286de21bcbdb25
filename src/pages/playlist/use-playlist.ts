import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { Playlist } from "~/core/playlists/playlist";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export const PLAYLIST_TOPICS = ["playlists", "tracks"] as const;

/** Reads the playlist that the route names. */
export function useRoutePlaylist(): UseQueryResult<Playlist | null> {
	const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
	const { playlists } = useServices();
	return useDataQuery(PLAYLIST_TOPICS, ["playlist", playlistId], () =>
		playlists.getPlaylist(playlistId),
	);
}
