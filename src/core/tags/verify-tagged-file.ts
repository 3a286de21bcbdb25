import type { IAudioMetadata, ICommonTagsResult } from "music-metadata";
import type { EditableTags } from "../models/track";
import { areBytesEqual } from "./bytes";
import { interpretCover, interpretEditableTags } from "./interpret-tags";
import { TAG_NAMES, type TagName } from "./tag-names";

/** The fields of music-metadata that may differ after each tag is changed. */
const AFFECTED_FIELDS: Record<TagName, (keyof ICommonTagsResult)[]> = {
	title: ["title"],
	artist: ["artist", "artists"],
	album: ["album"],
	albumArtist: ["albumArtist", "albumArtists"],
	genre: ["genres"],
	year: ["year", "date", "recordingDate"],
	trackNumber: ["trackNumber", "trackTotal"],
};
const STREAM_FIELDS = [
	"codec",
	"sampleRate",
	"numberOfChannels",
	"numberOfSamples",
	"duration",
] as const;

/** Throws unless `updated` has `changes` and `cover`, and otherwise has all that `original` has. */
export function verifyTaggedFile(
	original: IAudioMetadata,
	updated: IAudioMetadata,
	changes: Partial<EditableTags>,
	cover: Uint8Array | undefined,
): void {
	const changedNames = TAG_NAMES.filter((name) => changes[name] !== undefined);
	const affectedFields = changedNames.flatMap((name) => AFFECTED_FIELDS[name]);
	const keptFields = (Object.keys(original.common) as (keyof ICommonTagsResult)[]).filter(
		(field) => field !== "picture" && !affectedFields.includes(field),
	);
	const updatedTags = interpretEditableTags(updated.common);
	const mismatches = [
		...changedNames.filter((name) => updatedTags[name] !== changes[name]),
		...STREAM_FIELDS.filter((field) => updated.format[field] !== original.format[field]),
		...keptFields.filter(
			(field) => JSON.stringify(updated.common[field]) !== JSON.stringify(original.common[field]),
		),
		...(hasExpectedPictures(original.common, updated.common, cover) ? [] : ["picture"]),
	];
	if (mismatches.length > 0) {
		throw new Error(`The rewritten file has unexpected values for ${mismatches.join(", ")}.`);
	}
}

function hasExpectedPictures(
	original: ICommonTagsResult,
	updated: ICommonTagsResult,
	cover: Uint8Array | undefined,
): boolean {
	const replacedCover = cover && interpretCover(original);
	const hasKeptPictures = (original.picture ?? []).every(
		({ data }) =>
			data === replacedCover ||
			updated.picture?.some((picture) => areBytesEqual(picture.data, data)),
	);
	return (
		hasKeptPictures && (!cover || areBytesEqual(interpretCover(updated) ?? new Uint8Array(), cover))
	);
}
