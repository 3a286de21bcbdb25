import { textDecode } from "@borewit/text-codec";
import type { LyricLine } from "../models/lyrics";

/** In characters. It also holds after a line is repeated for each of its timestamps. */
export const MAX_LYRICS_LENGTH = 100_000;

const MAX_BYTES_PER_CHARACTER = 4;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const TIMESTAMP = /\[(\d{1,3}):(\d{1,2})(?:[.:,](\d{1,3}))?\]/g;
const LEADING_TIMESTAMPS = new RegExp(`^(?:${TIMESTAMP.source}\\s*)+`);
const WORD_TIMESTAMP = /[<[]\d{1,3}:\d{1,2}(?:[.:,]\d{1,3})?[>\]]/g;
const OFFSET_TAG = /\[offset:\s*([+-]?\d{1,9})\s*\]/i;
/** Other bracketed text, such as "[Chorus: Ana]", belongs to the lyrics. */
const HEADER_TAG = /^\[(?:al|ar|au|by|id|la|length|lr|offset|re|ti|tool|ve|#):.*\]$/i;

interface SyncedLine extends LyricLine {
	timeMs: number;
}

/** Parses LRC or plain text. Text above MAX_LYRICS_LENGTH gives no lines. */
export function parseLyrics(text: string): LyricLine[] {
	return parseLyricsWithinLimit(text) ?? [];
}

/** Parses a file in UTF-8, or in UTF-16 as Windows saves it. */
export function parseLyricsFile(bytes: Uint8Array): LyricLine[] {
	if (bytes.length > MAX_LYRICS_LENGTH * MAX_BYTES_PER_CHARACTER) {
		return [];
	}
	const hasUtf16ByteOrderMark = bytes[0] === 0xff && bytes[1] === 0xfe;
	return parseLyrics(textDecode(bytes, hasUtf16ByteOrderMark ? "utf-16le" : "utf-8"));
}

/**
 * Returns null above MAX_LYRICS_LENGTH. The lines are either all synced and in time order, or all
 * plain. A synced line without text marks a pause; an empty plain line separates verses.
 */
export function parseLyricsWithinLimit(text: string): LyricLine[] | null {
	if (text.length > MAX_LYRICS_LENGTH) {
		return null;
	}
	const rows = splitRows(text);
	const offsetMs = Number(OFFSET_TAG.exec(text)?.[1] ?? 0);
	const syncedLines = rows.flatMap((row) => parseSyncedRow(row, offsetMs));
	const lines =
		syncedLines.length > 0
			? syncedLines.sort((first, second) => first.timeMs - second.timeMs)
			: parsePlainRows(rows);
	const textLength = lines.reduce((sum, line) => sum + line.text.length, 0);
	if (textLength > MAX_LYRICS_LENGTH) {
		return null;
	}
	return textLength === 0 ? [] : lines;
}

/** Returns the first row of words that parsing drops because only other rows have a timestamp. */
export function findUntimedRow(text: string): string | undefined {
	const rows = splitRows(text);
	const hasTimestamp = (row: string): boolean => LEADING_TIMESTAMPS.test(row);
	return rows.some(hasTimestamp)
		? rows.find((row) => row !== "" && !hasTimestamp(row) && !HEADER_TAG.test(row))
		: undefined;
}

function splitRows(text: string): string[] {
	return text
		.normalize("NFC")
		.split(LINE_BREAK)
		.map((row) => row.replaceAll("\0", "").trim());
}

function parseSyncedRow(row: string, offsetMs: number): SyncedLine[] {
	const timestamps = LEADING_TIMESTAMPS.exec(row)?.[0];
	if (timestamps === undefined) {
		return [];
	}
	const text = row.slice(timestamps.length).replace(WORD_TIMESTAMP, "").replace(/\s+/g, " ").trim();
	return [...timestamps.matchAll(TIMESTAMP)].map(([, minutes, seconds, fraction = ""]) => {
		const timeMs =
			(Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, "0"));
		// A positive offset shows the lyrics sooner.
		return { timeMs: Math.max(timeMs - offsetMs, 0), text };
	});
}

function parsePlainRows(rows: string[]): LyricLine[] {
	return rows
		.filter((row) => !HEADER_TAG.test(row))
		.join("\n")
		.trim()
		.replace(/\n{3,}/g, "\n\n")
		.split("\n")
		.map((text) => ({ timeMs: null, text }));
}
