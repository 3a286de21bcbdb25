import type { Track } from "../models/track";
import type { PlaybackStatus } from "../platform/media-session";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { PlaybackFailureCause } from "./playback-failure";

export type PlaybackModeKind = "queue" | "samples" | "radio";

export interface NowPlaying {
	mode: PlaybackModeKind;
	/** Null for a radio station. */
	track: Track | null;
	title: string;
	artist: string | null;
	album: string | null;
	/** For CoverService. */
	coverRef: string | null;
	/** An image that loads without headers, for content without a `coverRef`. */
	artworkUri: string | null;
	/** Null for a live stream, and 0 while unknown. */
	durationMs: number | null;
}

export interface PlaybackNotice {
	/** After "nothingPlayable" playback is paused. */
	code: "trackSkipped" | "nothingPlayable";
	track: Track;
	cause: PlaybackFailureCause;
}

/**
 * A producer of audio. PlaybackController sends its commands to the one active mode and publishes
 * that mode's state. A mode plays through AudioOutput.
 */
export interface PlaybackMode {
	readonly kind: PlaybackModeKind;
	readonly nowPlaying: ReadonlyValue<NowPlaying | null>;
	readonly status: ReadonlyValue<PlaybackStatus>;
	readonly positionMs: ReadonlyValue<number>;
	play(): void;
	pause(): void;
	next(): void;
	previous(): void;
	/** A live mode has none. */
	seek?(positionMs: number): void;
	/** Pauses and releases the mode's players. A later `play` continues with the same content. */
	deactivate(): void;
}

export function describeTrack(
	mode: PlaybackModeKind,
	track: Track,
	durationMs: number,
): NowPlaying {
	const { title, artist, album, coverRef } = track;
	return { mode, track, title, artist, album, coverRef, artworkUri: null, durationMs };
}
