import { textEncode } from "@borewit/text-codec";
import type { EditableTags } from "../models/track";

const TAG_LENGTH = 128;
const TEXT_FIELDS = [
	{ name: "title", offset: 3, length: 30 },
	{ name: "artist", offset: 33, length: 30 },
	{ name: "album", offset: 63, length: 30 },
	{ name: "year", offset: 93, length: 4 },
] as const;
const TRACK_NUMBER_OFFSET = 126;
const GENRE_OFFSET = 127;
const NO_GENRE = 255;

/**
 * Applies `changes` in place to the ID3v1 tag that ends `bytes`. music-metadata leaves that tag
 * alone, so a cleared value would come back from it. A value that ID3v1 cannot hold is cleared.
 */
export function updateId3v1(bytes: Uint8Array, changes: Partial<EditableTags>): void {
	const tag = bytes.subarray(-TAG_LENGTH);
	for (const { name, offset, length } of TEXT_FIELDS) {
		if (changes[name] !== undefined) {
			const text = String(changes[name] ?? "").slice(0, length);
			tag.fill(0, offset, offset + length);
			tag.set(textEncode(/^[ -ÿ]*$/.test(text) ? text : "", "latin1"), offset);
		}
	}
	// Without the zero before it, the track number's byte belongs to the comment.
	if (changes.trackNumber !== undefined && tag[TRACK_NUMBER_OFFSET - 1] === 0) {
		const trackNumber = changes.trackNumber ?? 0;
		tag[TRACK_NUMBER_OFFSET] = trackNumber <= 0xff ? trackNumber : 0;
	}
	if (changes.genre !== undefined) {
		tag[GENRE_OFFSET] = NO_GENRE;
	}
}
