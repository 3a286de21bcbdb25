import {
	type IAudioMetadata,
	type IPicture,
	parseBuffer,
	type TagPatch,
	updateBuffer,
} from "music-metadata";
import type { AudioFormat } from "../models/audio-format";
import type { EditableTags } from "../models/track";
import { cleanText, interpretCover } from "./interpret-tags";
import { createMemoryFile } from "./memory-file";
import { BASE_PARSE_OPTIONS } from "./parse-audio-file";
import { readTags } from "./read-tags";
import { TAG_NAMES } from "./tag-names";
import { TagWriteError } from "./tag-write-error";
import { updateId3v1 } from "./update-id3v1";
import { upgradeId3v2 } from "./upgrade-id3v2";
import { verifyTaggedFile } from "./verify-tagged-file";

/** music-metadata cannot write AIFF. */
export function isWritableFormat(format: AudioFormat): boolean {
	return format !== "aiff";
}

/**
 * Returns a verified copy of the file with `tags` and, if given, the JPEG `cover`. The audio and
 * all other tags are kept; where they cannot be, it rejects with "unsupportedFile".
 */
export async function buildTaggedFile(
	bytes: Uint8Array,
	format: AudioFormat,
	tags: EditableTags,
	cover?: Uint8Array,
): Promise<Uint8Array> {
	try {
		const source = await upgradeId3v2(bytes);
		const original = await parseCompletely(source, format);
		const { tagTypes } = original.format;
		const changes = await findChanges(source, format, tags);
		// A new ID3v2 tag hides the ID3v1 tag from most players, so it needs the unchanged values too.
		const writtenTags = tagTypes.every((type) => type === "ID3v1")
			? { ...tags, ...changes }
			: changes;
		const patch = { ...createPatch(writtenTags), picture: cover && replaceCover(original, cover) };
		const updated = await updateBuffer(source, patch, {
			id3Version: tagTypes.includes("ID3v2.3") ? 3 : 4,
		});
		if (tagTypes.includes("ID3v1")) {
			updateId3v1(updated, changes);
		}
		verifyTaggedFile(original, await parseCompletely(updated, format), changes, cover);
		return updated;
	} catch (error) {
		throw new TagWriteError("unsupportedFile", `The ${format} file cannot be tagged: ${error}`);
	}
}

function parseCompletely(bytes: Uint8Array, format: AudioFormat): Promise<IAudioMetadata> {
	return parseBuffer(bytes, { path: `audio.${format}` }, { ...BASE_PARSE_OPTIONS, duration: true });
}

/** An unchanged tag is not rewritten, which keeps a full date or a list of artists as it is. */
async function findChanges(
	bytes: Uint8Array,
	format: AudioFormat,
	tags: EditableTags,
): Promise<Partial<EditableTags>> {
	const current = await readTags(createMemoryFile(bytes), format);
	const entries = TAG_NAMES.map((name) => {
		const value = tags[name];
		return [name, typeof value === "string" ? cleanText(value) : value] as const;
	});
	return Object.fromEntries(entries.filter(([name, value]) => value !== current.tags[name]));
}

/** In a patch, undefined keeps a field and null removes it. */
function createPatch(tags: Partial<EditableTags>): TagPatch {
	const { title, artist, album, albumArtist, genre, year, trackNumber } = tags;
	const wrapInList = (value: string | null | undefined): string[] | null | undefined =>
		typeof value === "string" ? [value] : value;
	return {
		title,
		album,
		year,
		trackNumber,
		artist,
		artists: wrapInList(artist),
		albumArtist,
		albumArtists: wrapInList(albumArtist),
		genres: wrapInList(genre),
	};
}

function replaceCover({ common }: IAudioMetadata, cover: Uint8Array): IPicture[] {
	const replacedCover = interpretCover(common);
	const otherPictures = (common.picture ?? []).filter(({ data }) => data !== replacedCover);
	return [{ format: "image/jpeg", type: "Cover (front)", data: cover }, ...otherPictures];
}
