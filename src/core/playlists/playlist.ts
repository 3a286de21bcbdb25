import { z } from "zod";
import { SORT_FIELDS } from "../models/sort";
import type { Track } from "../models/track";

export const MAX_PLAYLIST_NAME_LENGTH = 100;

/** Counts code points, so that an emoji is one character. */
export const playlistNameSchema = z
	.string()
	.trim()
	.min(1)
	.refine((name) => [...name].length <= MAX_PLAYLIST_NAME_LENGTH);

/** "custom" is the order that the user arranged. */
export const PLAYLIST_SORT_MODES = ["custom", ...SORT_FIELDS] as const;

export type PlaylistSortMode = (typeof PLAYLIST_SORT_MODES)[number];

export interface Playlist {
	id: string;
	name: string;
	sortMode: PlaylistSortMode;
	createdAt: number;
	updatedAt: number;
	trackCount: number;
	durationMs: number;
	/** Up to four different covers, from the first tracks. */
	coverRefs: string[];
}

export interface PlaylistItem {
	/** Tells apart two entries of one track. */
	id: number;
	position: number;
	track: Track;
}
