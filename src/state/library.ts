import { atom } from "jotai";
import type { Services } from "~/core/create-services";
import type { TrackList } from "~/core/library/track-lists";
import type { Track } from "~/core/models/track";
import type { PagedSource } from "./paged-list";

/** The "Downloaded" filter of the Library and Search. */
export const isOfflineOnlyAtom = atom(false);

export function createTrackSource({ library }: Services, list: TrackList): PagedSource<Track> {
	return {
		topics: ["tracks"],
		key: ["trackList", list],
		countItems: () => library.countTracks(list),
		listItems: (page) => library.listTracks(list, page),
	};
}
