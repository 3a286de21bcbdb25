import { z } from "zod";
import { parseLyrics } from "~/core/lyrics/parse-lyrics";
import type { LyricLine } from "~/core/models/lyrics";
import type { PlexApi } from "./plex-api";

const LYRICS_STREAM_TYPE = 4;

const streamSchema = z.object({
	streamType: z.number(),
	key: z.string().optional(),
	format: z.string().optional(),
});
const mediaSchema = z.object({
	Part: z.array(z.object({ Stream: z.array(streamSchema).default([]) })).default([]),
});
const metadataSchema = z.object({
	MediaContainer: z.object({
		Metadata: z.array(z.object({ Media: z.array(mediaSchema).default([]) })).default([]),
	}),
});

const lineSchema = z.object({
	startOffset: z.number().optional(),
	Span: z.array(z.object({ text: z.string().default("") })).default([]),
});
/** The server sends either the lyrics file's text, or its lines as JSON. */
const lyricsSchema = z.union([
	z.string(),
	z.object({
		MediaContainer: z.object({
			Lyrics: z.array(z.object({ Line: z.array(lineSchema).default([]) })).default([]),
		}),
	}),
]);

export async function fetchPlexLyrics(api: PlexApi, ratingKey: string): Promise<LyricLine[]> {
	const metadata = await api.getJson(`/library/metadata/${ratingKey}`, {}, metadataSchema);
	const streams = metadata.MediaContainer.Metadata[0]?.Media[0]?.Part[0]?.Stream ?? [];
	const lyricsStreams = streams.filter((stream) => stream.streamType === LYRICS_STREAM_TYPE);
	const key = (lyricsStreams.find((stream) => stream.format === "lrc") ?? lyricsStreams[0])?.key;
	if (key === undefined) {
		return [];
	}
	const body = await api.getJson(key, {}, lyricsSchema);
	if (typeof body === "string") {
		return parseLyrics(body);
	}
	const lines = body.MediaContainer.Lyrics[0]?.Line ?? [];
	const isSynced = lines.some((line) => line.startOffset);
	let timeMs = 0;
	return lines.map((line) => {
		// A line between stanzas has no offset.
		timeMs = line.startOffset ?? timeMs;
		return { timeMs: isSynced ? timeMs : null, text: line.Span.map(({ text }) => text).join("") };
	});
}
