export interface AudioSource {
	/** An http(s) URL, or a URI from FileSystem or MusicStorage. */
	url: string;
	headers: Record<string, string>;
	/** An endless stream, such as a radio station. */
	isLive: boolean;
}

/** What a stream says about its current content. A field that the event lacks is null. */
export interface StreamMetadata {
	/** The ICY StreamTitle, usually "Artist - Title". It can be empty. */
	icyTitle: string | null;
	/** The ICY StreamUrl, which some stations use for the cover. */
	icyUrl: string | null;
	id3Title: string | null;
	id3Artist: string | null;
}

export type AudioPlayerEvent =
	/** Can repeat after a stall or a seek. `durationMs` is null when the source states no length. */
	| { type: "loaded"; durationMs: number | null }
	/** Several times a second during playback, also in the background, but not during a stall. */
	| { type: "progress"; positionMs: number }
	| { type: "bufferingChanged"; isBuffering: boolean }
	/** Also sent when a source without a length closes early. */
	| { type: "ended" }
	/** Carries no HTTP status. The player is unusable afterwards. */
	| { type: "failed" }
	/** A call or another app took the audio output. iOS also sends it to a paused player. */
	| { type: "interrupted" }
	/** The system allows playback again. It never follows another app's music. */
	| { type: "interruptionEnded" }
	/** Headphones were unplugged. The player does not pause by itself. */
	| { type: "becameNoisy" }
	| { type: "metadata"; metadata: StreamMetadata };

export type AudioPlayerListener = (event: AudioPlayerEvent) => void;

/** Plays one source. */
export interface AudioPlayer {
	play(): void;
	pause(): void;
	/** Requires the "loaded" event, and a file or a source with a length and Range support. */
	seek(positionMs: number): void;
	/** `volume` is from 0 to 1. */
	setVolume(volume: number): void;
	/** Closes the connection. No method may be called afterwards. */
	release(): void;
}

export interface AudioEngine {
	/**
	 * Starts to load `source`, paused, so a second player preloads the next track. `listener` is
	 * never called synchronously.
	 */
	createPlayer(source: AudioSource, listener: AudioPlayerListener): AudioPlayer;
}
