import { z } from "zod";

export const MAX_TAG_LENGTH = 500;
export const YEAR_RANGE = { min: 1000, max: 2100 };
export const TRACK_NUMBER_RANGE = { min: 1, max: 999 };

const optionalTextSchema = z
	.string()
	.trim()
	.max(MAX_TAG_LENGTH)
	.nullable()
	.transform((text) => text || null);

export const editableTagsSchema = z.object({
	title: z.string().trim().min(1).max(MAX_TAG_LENGTH),
	artist: optionalTextSchema,
	album: optionalTextSchema,
	albumArtist: optionalTextSchema,
	genre: optionalTextSchema,
	year: z.int().min(YEAR_RANGE.min).max(YEAR_RANGE.max).nullable(),
	trackNumber: z.int().min(TRACK_NUMBER_RANGE.min).max(TRACK_NUMBER_RANGE.max).nullable(),
});
