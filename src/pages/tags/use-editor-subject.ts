import type { UseQueryResult } from "@tanstack/react-query";
import { readSourceValues } from "~/core/enrichment/read-source-values";
import type { Album, Track } from "~/core/models/track";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export interface EditorSubject {
	track: Track;
	album: Album | null;
	sourceCoverRef: string | null;
}

/** Reads once, so that a rescan never replaces what the user is typing. */
export function useEditorSubject(trackId: number): UseQueryResult<EditorSubject | null> {
	const { library, database } = useServices();
	const readSubject = async (): Promise<EditorSubject | null> => {
		const track = await library.getTrack(trackId);
		if (!track) {
			return null;
		}
		return {
			track,
			album: track.albumKey === null ? null : await library.getAlbum(track.albumKey),
			sourceCoverRef: (await readSourceValues(database, trackId))?.coverRef ?? null,
		};
	};
	return useDataQuery([], ["tagEditorSubject", trackId], readSubject, { gcTime: 0 });
}
