import type { AxiosInstance } from "axios";
import type { AudioEngine } from "~/core/platform/audio-engine";

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"];

function isLoopbackUrl(url: string): boolean {
	return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

/** Makes `engine` play the fake radio at `fakeRadioUrl` in place of every real station. */
export function redirectStationStreams(engine: AudioEngine, fakeRadioUrl: string): AudioEngine {
	return {
		createPlayer(source, listener) {
			const url =
				source.isLive && !isLoopbackUrl(source.url)
					? `${fakeRadioUrl}/streams/${encodeURIComponent(source.url)}`
					: source.url;
			return engine.createPlayer({ ...source, url }, listener);
		},
	};
}

/** Makes `httpClient` read the fake radio's playlist in place of a real station's. */
export function redirectStationPlaylists(httpClient: AxiosInstance, fakeRadioUrl: string): void {
	httpClient.interceptors.request.use((request) => {
		const url = httpClient.getUri(request);
		const format = /^https?:[^?#]+\.(m3u|pls)(?:[?#]|$)/i.exec(url)?.[1]?.toLowerCase();
		return format && !isLoopbackUrl(url)
			? { ...request, url: `${fakeRadioUrl}/playlists/${new URL(url).hostname}.${format}` }
			: request;
	});
}
