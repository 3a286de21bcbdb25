import { LyricsContentType, TimestampFormat } from "music-metadata";
import { expect, it } from "vitest";
import { readLyrics } from "./read-lyrics.js";

const TAG = {
	contentType: LyricsContentType.lyrics,
	timeStampFormat: TimestampFormat.milliseconds,
};

it("joins the words of a SYLT frame into LRC lines", async () => {
	const syncText = [
		{ timestamp: 1000, text: "Low" },
		{ timestamp: 1500, text: " tide" },
		{ timestamp: 119_999, text: "\nHigh" },
	];
	expect(await readLyrics(null, [{ ...TAG, syncText }])).toEqual({
		kind: "synced",
		text: "[00:01.00]Low tide\n[01:59.99]High",
	});
});

it("rejects lyrics above the size limit", async () => {
	const tag = { ...TAG, syncText: [], text: "a".repeat(300_000) };
	await expect(readLyrics(null, [tag])).rejects.toThrow("300000 bytes");
});
