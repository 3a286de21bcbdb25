import type { Platform } from "../platform";
import { throwIfCancelled } from "../utilities/async";
import { parseHttpUrl } from "../utilities/http-url";
import { getExtension } from "../utilities/paths";
import { isHlsPlaylist, parseStationPlaylist } from "./parse-station-playlist";

const PLAYLIST_EXTENSIONS = ["m3u", "pls"];
const MAX_PLAYLIST_BYTES = 32 * 1024;
const MAX_PLAYLIST_DEPTH = 2;
/** The entries of a playlist are mirrors of one stream, so a few are enough. */
const MAX_MIRROR_COUNT = 3;
const PLAYLIST_TIMEOUT_MS = 10_000;

type PlaylistResponse = { kind: "playlist"; text: string } | { kind: "stream" | "failed" };

type HttpPlatform = Pick<Platform, "httpClient" | "clock">;

/** Some servers answer a playlist's address with the endless stream, which axios would buffer. */
async function fetchPlaylist(
	{ httpClient, clock }: HttpPlatform,
	url: string,
	signal: AbortSignal,
): Promise<PlaylistResponse> {
	throwIfCancelled(signal);
	const request = new AbortController();
	const abortRequest = (): void => request.abort();
	signal.addEventListener("abort", abortRequest);
	// On iOS the timeout of axios covers only idle time, so a slow stream would outlast it.
	const cancelTimer = clock.setTimer(abortRequest, PLAYLIST_TIMEOUT_MS);
	let isTooLarge = false;
	try {
		const { data } = await httpClient.get<ArrayBuffer>(url, {
			// With "text", iOS reports no progress for bytes that it cannot decode.
			responseType: "arraybuffer",
			signal: request.signal,
			// The XMLHttpRequest adapter ignores maxContentLength.
			onDownloadProgress: ({ loaded }) => {
				if (loaded > MAX_PLAYLIST_BYTES) {
					isTooLarge = true;
					abortRequest();
				}
			},
		});
		const text = new TextDecoder().decode(data);
		return isTooLarge || isHlsPlaylist(text) ? { kind: "stream" } : { kind: "playlist", text };
	} catch {
		throwIfCancelled(signal);
		return { kind: isTooLarge ? "stream" : "failed" };
	} finally {
		cancelTimer();
		signal.removeEventListener("abort", abortRequest);
	}
}

/**
 * Returns the addresses that a player can open for `stationUrl`, best first, or none when its
 * playlist is empty or cannot be read. It rejects only with CancelledError.
 */
export async function resolveStreamUrls(
	platform: HttpPlatform,
	stationUrl: string,
	signal: AbortSignal,
	depth = 0,
): Promise<string[]> {
	const url = parseHttpUrl(stationUrl);
	if (url === null) {
		return [];
	}
	if (!PLAYLIST_EXTENSIONS.includes(getExtension(url.pathname))) {
		return [url.href];
	}
	if (depth === MAX_PLAYLIST_DEPTH) {
		return [];
	}
	const response = await fetchPlaylist(platform, url.href, signal);
	if (response.kind !== "playlist") {
		return response.kind === "stream" ? [url.href] : [];
	}
	const streamUrls = await Promise.all(
		parseStationPlaylist(response.text, url.href)
			.slice(0, MAX_MIRROR_COUNT)
			.map((entryUrl) => resolveStreamUrls(platform, entryUrl, signal, depth + 1)),
	);
	return streamUrls.flat().slice(0, MAX_MIRROR_COUNT);
}
