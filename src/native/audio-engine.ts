import { type TimedMetadata, type VideoConfig, VideoPlayer } from "react-native-video";
import type {
	AudioEngine,
	AudioPlayer,
	AudioPlayerListener,
	AudioSource,
	StreamMetadata,
} from "~/core/platform/audio-engine";

/** The library's default of 10 s suits video. Audio is small enough to bridge a tunnel. */
const TRACK_BUFFER_CONFIG: VideoConfig["bufferConfig"] = {
	minBufferMs: 120_000,
	maxBufferMs: 300_000,
	preferredForwardBufferDurationMs: 300_000,
};

function convertMetadata({ metadata }: TimedMetadata): StreamMetadata {
	// iOS prefixes an identifier with its key space, as in "id3/TIT2". Android does not for ID3.
	const findValue = (key: string): string | null =>
		metadata.find(({ identifier }) => identifier.split("/").pop() === key)?.value ?? null;
	return {
		icyTitle: findValue("StreamTitle"),
		icyUrl: findValue("StreamUrl"),
		id3Title: findValue("TIT2"),
		id3Artist: findValue("TPE1"),
	};
}

function forwardEvents(player: VideoPlayer, listener: AudioPlayerListener): void {
	player.addEventListener("onLoad", ({ duration }) =>
		listener({ type: "loaded", durationMs: Number.isFinite(duration) ? duration * 1000 : null }),
	);
	player.addEventListener("onProgress", ({ currentTime }) =>
		listener({ type: "progress", positionMs: currentTime * 1000 }),
	);
	player.addEventListener("onBuffer", (isBuffering) =>
		listener({ type: "bufferingChanged", isBuffering }),
	);
	player.addEventListener("onEnd", () => listener({ type: "ended" }));
	// "onError" covers only failed method calls. A playback error is a status.
	player.addEventListener("onStatusChange", (status) => {
		if (status === "error") {
			listener({ type: "failed" });
		}
	});
	player.addEventListener("onAudioFocusChange", (hasAudioFocus) =>
		listener({ type: hasAudioFocus ? "interruptionEnded" : "interrupted" }),
	);
	player.addEventListener("onAudioBecomingNoisy", () => listener({ type: "becameNoisy" }));
	player.addEventListener("onTimedMetadata", (metadata) =>
		listener({ type: "metadata", metadata: convertMetadata(metadata) }),
	);
}

export class NativeAudioEngine implements AudioEngine {
	createPlayer(source: AudioSource, listener: AudioPlayerListener): AudioPlayer {
		const player = new VideoPlayer({
			uri: source.url,
			headers: source.headers,
			bufferConfig: source.isLive ? undefined : TRACK_BUFFER_CONFIG,
			// Loading on creation swallows its errors on iOS, and can outrun the listeners.
			initializeOnCreation: false,
		});
		player.playInBackground = true;
		player.playWhenInactive = true;
		player.mixAudioMode = "doNotMix";
		forwardEvents(player, listener);
		player.preload().catch(() => listener({ type: "failed" }));
		return {
			play: () => player.play(),
			pause: () => player.pause(),
			// On Android, seekTo clamps to the duration, which is NaN while unknown.
			seek: (positionMs) => {
				player.currentTime = positionMs / 1000;
			},
			setVolume: (volume) => {
				player.volume = volume;
			},
			release: () => player.release(),
		};
	}
}
