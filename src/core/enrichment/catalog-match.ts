import { toByteArray } from "base64-js";
import type { ApiClient, ApiSchemas } from "../api/api-client";
import type { CoverService } from "../covers/cover-service";
import type { Track } from "../models/track";

/** A recording of the server's catalog, with its cover and lyrics. */
export type CatalogMatch = Omit<ApiSchemas["LookupMatchDto"], "score">;
export type LookupResult = ApiSchemas["LookupResultDto"];
export type LookupQuery = Pick<Track, "title" | "artist" | "album" | "durationMs">;

/** A response holds up to three covers. */
const LOOKUP_TIMEOUT_MS = 30_000;

/** Rejects with ApiError or CancelledError. */
export async function lookUpRecording(
	api: Pick<ApiClient, "send">,
	{ title, artist, album, durationMs }: LookupQuery,
	signal: AbortSignal,
): Promise<LookupResult> {
	const response = await api.send<LookupResult>({
		method: "GET",
		url: "/lookup",
		params: { title, artist, album, durationMs: Math.round(durationMs) },
		timeout: LOOKUP_TIMEOUT_MS,
		signal,
	});
	return response.data;
}

/** Returns a custom cover reference, or null when `match` has no cover. */
export async function storeMatchCover(
	covers: Pick<CoverService, "createCustomCover">,
	match: CatalogMatch,
): Promise<string | null> {
	return match.cover && covers.createCustomCover(toByteArray(match.cover.base64));
}
