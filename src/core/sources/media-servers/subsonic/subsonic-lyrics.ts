import { z } from "zod";
import { parseLyrics } from "~/core/lyrics/parse-lyrics";
import type { LyricLine } from "~/core/models/lyrics";
import type { SubsonicApi } from "./subsonic-api";

const structuredLyricsSchema = z.object({
	synced: z.boolean(),
	offset: z.number().default(0),
	line: z.array(z.object({ start: z.number().nullish(), value: z.string() })).default([]),
});
const lyricsListSchema = z.object({
	lyricsList: z.object({ structuredLyrics: z.array(structuredLyricsSchema).nullish() }).optional(),
});
const legacyLyricsSchema = z.object({
	lyrics: z.object({ value: z.string().optional() }).optional(),
});

/** The id is a JSON array: [songId], or [artist, title] without the "songLyrics" extension. */
export function createLyricsId(
	song: { id: string; artist: string | null; title: string | null },
	hasSongLyrics: boolean,
): string | null {
	if (hasSongLyrics) {
		return JSON.stringify([song.id]);
	}
	return song.artist && song.title ? JSON.stringify([song.artist, song.title]) : null;
}

async function fetchStructuredLyrics(api: SubsonicApi, id: string): Promise<LyricLine[]> {
	const { lyricsList } = await api.requestJson("getLyricsBySongId", { id }, lyricsListSchema);
	const versions = lyricsList?.structuredLyrics ?? [];
	const lyrics = versions.find((version) => version.synced) ?? versions[0];
	if (!lyrics) {
		return [];
	}
	return lyrics.line.map(({ start, value }) => ({
		timeMs: lyrics.synced ? Math.max((start ?? 0) - lyrics.offset, 0) : null,
		text: value,
	}));
}

export async function fetchSubsonicLyrics(
	api: SubsonicApi,
	lyricsId: string,
): Promise<LyricLine[]> {
	const key: [string] | [string, string] = JSON.parse(lyricsId);
	if (key.length === 1) {
		return fetchStructuredLyrics(api, key[0]);
	}
	const [artist, title] = key;
	const { lyrics } = await api.requestJson("getLyrics", { artist, title }, legacyLyricsSchema);
	return parseLyrics(lyrics?.value ?? "");
}
