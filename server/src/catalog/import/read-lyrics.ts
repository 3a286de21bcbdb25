import { readFile, stat } from "node:fs/promises";
import { type ILyricsTag, TimestampFormat } from "music-metadata";
import type { LyricsDto } from "../catalog.dto.js";

const MAX_LYRICS_BYTES = 256 * 1024;
const LRC_TIMESTAMP = /^\s*\[\d+:\d{1,2}(?:[.:]\d+)?\]/m;
const LEADING_LINE_BREAK = /^[\r\n]/;

/** Reads the .lrc file at `lyricsPath`, else the embedded lyrics, preferring synced ones. */
export async function readLyrics(
	lyricsPath: string | null,
	tags: ILyricsTag[],
): Promise<LyricsDto | null> {
	const texts = [lyricsPath ? await readTextFile(lyricsPath) : "", ...tags.map(formatLyricsTag)];
	const candidates = texts
		.map((text) => text.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim())
		.filter((text) => text !== "");
	const synced = candidates.find((text) => LRC_TIMESTAMP.test(text));
	const text = synced ?? candidates[0];
	if (!text) {
		return null;
	}
	checkSize(Buffer.byteLength(text));
	return { kind: synced ? "synced" : "plain", text };
}

async function readTextFile(path: string): Promise<string> {
	checkSize((await stat(path)).size);
	const bytes = await readFile(path);
	const byteOrderMark = bytes.toString("hex", 0, 2);
	const encoding = { fffe: "utf-16le", feff: "utf-16be" }[byteOrderMark] ?? "utf-8";
	try {
		return new TextDecoder(encoding, { fatal: true }).decode(bytes);
	} catch {
		throw new Error("The .lrc file is not UTF-8 or UTF-16; convert it and import again");
	}
}

function checkSize(byteCount: number): void {
	if (byteCount > MAX_LYRICS_BYTES) {
		throw new Error(`The lyrics have ${byteCount} bytes; the limit is ${MAX_LYRICS_BYTES}`);
	}
}

function formatLyricsTag(tag: ILyricsTag): string {
	if (tag.syncText.length === 0) {
		return tag.text ?? "";
	}
	const hasTimes = tag.timeStampFormat === TimestampFormat.milliseconds;
	// When the entries are words, a leading line break marks the first word of each line.
	const hasWordEntries = tag.syncText.some(({ text }) => LEADING_LINE_BREAK.test(text));
	return tag.syncText
		.map(({ timestamp = 0, text }, index) => {
			const startsLine = !hasWordEntries || index === 0 || LEADING_LINE_BREAK.test(text);
			const prefix = hasTimes ? formatTimestamp(timestamp) : "";
			return startsLine ? `\n${prefix}${text.trimStart()}` : text;
		})
		.join("");
}

function formatTimestamp(timeMs: number): string {
	const minutes = String(Math.floor(timeMs / 60_000)).padStart(2, "0");
	const seconds = (Math.floor((timeMs % 60_000) / 10) / 100).toFixed(2).padStart(5, "0");
	return `[${minutes}:${seconds}]`;
}
