import type { UseQueryResult } from "@tanstack/react-query";
import type { Lyrics } from "~/core/models/lyrics";
import type { Track } from "~/core/models/track";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export function useLyrics(track: Track): UseQueryResult<Lyrics | null> {
	const { lyrics } = useServices();
	// A rescan changes the file's lyrics and a connection makes the source's available, without an
	// event on the topic, so each mount reads again.
	return useDataQuery(["lyrics"], ["lyrics", track.id], () => lyrics.getLyrics(track), {
		staleTime: 0,
	});
}
