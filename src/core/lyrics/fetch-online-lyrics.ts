import { type ApiClient, type ApiSchemas, hasApiErrorCode } from "../api/api-client";
import type { LyricsOrigin } from "../models/lyrics";
import type { Track } from "../models/track";
import type { LyricsService } from "./lyrics-service";

export interface OnlineLyricsDependencies {
	api: Pick<ApiClient, "send">;
	lyrics: Pick<LyricsService, "getLyrics" | "saveLyrics">;
}

/**
 * Stores the server's lyrics with origin "online". Returns the origin that now has priority, or
 * null when the server has no lyrics for `track`. Rejects with ApiError and then stores nothing.
 */
export async function fetchOnlineLyrics(
	{ api, lyrics }: OnlineLyricsDependencies,
	track: Track,
): Promise<LyricsOrigin | null> {
	const text = await requestLyricsText(api, track);
	if (text === null) {
		return null;
	}
	await lyrics.saveLyrics(track.id, "online", text);
	return (await lyrics.getLyrics(track))?.origin ?? null;
}

async function requestLyricsText(
	api: OnlineLyricsDependencies["api"],
	{ title, artist, album, durationMs }: Track,
): Promise<string | null> {
	try {
		const response = await api.send<ApiSchemas["LyricsDto"]>({
			method: "GET",
			url: "/lyrics",
			params: { title, artist, album, durationMs: Math.round(durationMs) },
		});
		return response.data.text;
	} catch (error) {
		if (hasApiErrorCode(error, "LYRICS_NOT_FOUND")) {
			return null;
		}
		throw error;
	}
}
