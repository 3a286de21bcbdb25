import { z } from "zod";
import { editableTagsSchema } from "../library/editable-tags-schema";
import type { Track } from "../models/track";

/** Number() alone would accept "1e3" and "0x10". */
const integerTextSchema = z
	.string()
	.trim()
	.regex(/^\d*$/)
	.transform((text) => (text === "" ? null : Number(text)));

const { shape } = editableTagsSchema;

/** The editor's fields hold text. The rules come from editableTagsSchema. */
export const tagFormSchema = editableTagsSchema.extend({
	year: integerTextSchema.pipe(shape.year),
	trackNumber: integerTextSchema.pipe(shape.trackNumber),
	/** Null is the source's cover. */
	customCoverRef: z.string().nullable(),
	isCoverForAlbum: z.boolean(),
	/** The lyrics of an applied match. */
	onlineLyricsText: z.string().nullable(),
});

export type TagFormValues = z.input<typeof tagFormSchema>;
export type TagEdit = z.output<typeof tagFormSchema>;

export function createTagFormValues(track: Track): TagFormValues {
	return {
		title: track.title,
		artist: track.artist ?? "",
		album: track.album ?? "",
		albumArtist: track.albumArtist ?? "",
		genre: track.genre ?? "",
		year: String(track.year ?? ""),
		trackNumber: String(track.trackNumber ?? ""),
		customCoverRef: getCustomCoverRef(track),
		isCoverForAlbum: false,
		onlineLyricsText: null,
	};
}

export function getCustomCoverRef(track: Track): string | null {
	return track.hasCustomCover ? track.coverRef : null;
}
