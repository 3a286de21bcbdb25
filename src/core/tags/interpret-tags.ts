import {
	type IAudioMetadata,
	type ICommonTagsResult,
	type IFormat,
	lyricsToLrc,
	selectCover,
} from "music-metadata";
import { z } from "zod";
import { parseLyrics } from "../lyrics/parse-lyrics";
import type { LyricLine } from "../models/lyrics";
import type { EditableTags, SourceTags } from "../models/track";
import { MAX_COVER_BYTES } from "../sources/file-tree/interpret-directory";

const MAX_TEXT_LENGTH = 1000;
const VALUE_SEPARATOR = ";";
const LYRICS_TAG_ID =
	/^(?:USLT|ULT|©lyr|WM\/Lyrics(?:_Synchronised)?|(?:TXXX:)?(?:UNSYNCED|SYNCED)?LYRICS)$/i;
const LYRICS_VALUE_SCHEMA = z.union([
	z.string(),
	z.object({ text: z.string() }).transform(({ text }) => text),
]);

const CODEC_PATTERNS: [string, RegExp][] = [
	["mp3", /layer 3|mp3/i],
	["alac", /alac/i],
	["aac", /aac/i],
	["flac", /flac/i],
	["opus", /opus/i],
	["vorbis", /vorbis/i],
	["wma", /windows media|wma/i],
	["pcm", /pcm|not compressed/i],
];

export function interpretTags(metadata: IAudioMetadata, durationSeconds: number): SourceTags {
	const { common, format } = metadata;
	return {
		...interpretEditableTags(common),
		discNumber: parsePositiveInteger(common.discNumber),
		isCompilation: common.compilation === true,
		durationMs: parsePositiveInteger(Math.round(durationSeconds * 1000)) ?? 0,
		codec: interpretCodec(format),
	};
}

export function interpretEditableTags(
	common: ICommonTagsResult,
): Pick<SourceTags, keyof EditableTags> {
	return {
		title: cleanText(common.title),
		artist: interpretCredit(common.artist, common.artists),
		album: cleanText(common.album),
		albumArtist: interpretCredit(common.albumArtist, common.albumArtists),
		genre: joinValues(common.genres),
		year: parsePositiveInteger(common.year),
		trackNumber: parsePositiveInteger(common.trackNumber),
	};
}

/** Prefers synced lyrics when the file holds several. */
export function interpretLyrics({ common, native }: IAudioMetadata): LyricLine[] {
	// The text as stored comes first, because music-metadata's own LRC parser drops the offset tag.
	const storedTexts = Object.values(native)
		.flat()
		.filter(({ id }) => LYRICS_TAG_ID.test(id))
		.map(({ value }) => LYRICS_VALUE_SCHEMA.safeParse(value).data);
	const parsedTexts = (common.lyrics ?? []).map((entry) => lyricsToLrc(entry) ?? entry.text);
	const candidates = [...storedTexts, ...parsedTexts]
		.map((text) => parseLyrics(text ?? ""))
		.filter((lines) => lines.length > 0);
	return candidates.find((lines) => lines[0]?.timeMs !== null) ?? candidates[0] ?? [];
}

/** Returns the front cover, else the first picture. One above MAX_COVER_BYTES counts as absent. */
export function interpretCover(common: ICommonTagsResult): Uint8Array | null {
	const pictures = common.picture?.filter(
		({ data }) => data.length > 0 && data.length <= MAX_COVER_BYTES,
	);
	return selectCover(pictures)?.data ?? null;
}

export function cleanText(text: string | null | undefined): string | null {
	return text?.slice(0, MAX_TEXT_LENGTH).replaceAll("\0", " ").trim().normalize("NFC") || null;
}

/** A repeated artist tag gives only one of the `names` as `credit`, unlike a credit such as "A & B". */
function interpretCredit(credit: string | undefined, names: string[] | undefined): string | null {
	return credit === undefined || names?.includes(credit) ? joinValues(names) : cleanText(credit);
}

function joinValues(values: string[] | undefined): string | null {
	const distinctValues = new Set(values?.map(cleanText).filter((value) => value !== null));
	return cleanText([...distinctValues].join(VALUE_SEPARATOR));
}

function parsePositiveInteger(value: number | undefined): number | null {
	return value !== undefined && Number.isSafeInteger(value) && value > 0 ? value : null;
}

function interpretCodec({ codec }: IFormat): string | null {
	const knownCodec = CODEC_PATTERNS.find(([, pattern]) => pattern.test(codec ?? ""));
	return knownCodec?.[0] ?? cleanText(codec)?.toLowerCase() ?? null;
}
