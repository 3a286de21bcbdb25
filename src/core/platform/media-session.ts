import type { Unsubscribe } from "./device";

/** "buffering" means that playback starts or continues as soon as audio arrives. */
export type PlaybackStatus = "paused" | "buffering" | "playing";

export interface MediaSessionMetadata {
	title: string;
	artist: string | null;
	album: string | null;
	/** A local file or a public URL: the system loads it without headers. */
	artworkUri: string | null;
	/** Null for a live stream. */
	durationMs: number | null;
}

export type MediaSessionCommand =
	{ type: "play" | "pause" | "next" | "previous" } | { type: "seek"; positionMs: number };

/** The controls on the lock screen, in the notification and on headsets. Calls apply in order. */
export interface MediaSession {
	/** Shows the controls. It can reset the position, so `setPlaybackState` must follow. */
	setMetadata(metadata: MediaSessionMetadata): void;
	/** The system advances the position by itself while `status` is "playing". */
	setPlaybackState(status: PlaybackStatus, positionMs: number): void;
	/** Removes the controls. */
	clear(): void;
	subscribe(listener: (command: MediaSessionCommand) => void): Unsubscribe;
}
