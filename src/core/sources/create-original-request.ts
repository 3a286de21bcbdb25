import type { StreamRequest } from "./source-client";

/** The request for a track's own file, as opposed to a transcode. */
export function createOriginalRequest(
	url: string,
	headers: Record<string, string> = {},
): StreamRequest {
	return { url, headers, isTranscoded: false, startMs: 0 };
}
