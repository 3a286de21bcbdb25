import type { AudioPlayerEvent } from "../platform/audio-engine";
import type { AudioOutput, OutputPlayer } from "./audio-output";
import type { ResolvedAudio } from "./track-resolver";

/** Servers round a transcode's offset to seconds, and players seek to a frame boundary. */
const SEEK_TOLERANCE_MS = 1500;
/** Progress from before a seek can still be queued. More events than this mean that it failed. */
const MAX_STALE_PROGRESS_COUNT = 4;

export interface SourcePlayerListener {
	onLoaded(): void;
	onBufferingChanged(): void;
	/** `positionMs` is from the start of the track. */
	onProgress(positionMs: number): void;
	onEnded(): void;
	onFailed(): void;
}

/** One engine player for one resolved file or stream, which can begin in the middle of a track. */
export class SourcePlayer {
	isLoaded = false;
	isBuffering = false;
	/** Null for a source without a length, and for a transcode, whose length is an estimate. */
	durationMs: number | null = null;
	private readonly player: OutputPlayer;
	private pendingSeek: { positionMs: number; staleProgressCount: number } | null = null;
	private hasMoved = false;

	constructor(
		output: AudioOutput,
		readonly audio: ResolvedAudio,
		private readonly listener: SourcePlayerListener,
	) {
		const source = { url: audio.url, headers: audio.headers, isLive: false };
		this.player = output.createPlayer(source, (event) => this.handleEvent(event));
	}

	play(): void {
		this.player.play();
	}

	pause(): void {
		this.player.pause();
	}

	/** Returns false when this source cannot reach `positionMs`. */
	seek(positionMs: number): boolean {
		const distanceMs = Math.abs(positionMs - this.audio.startMs);
		const isSeekable = this.audio.isLocalFile || this.durationMs !== null;
		if (!this.hasMoved && distanceMs <= (isSeekable ? 0 : SEEK_TOLERANCE_MS)) {
			return true;
		}
		if (isSeekable) {
			this.hasMoved = true;
			this.pendingSeek = { positionMs, staleProgressCount: 0 };
			this.player.seek(positionMs);
		}
		return isSeekable;
	}

	release(): void {
		this.player.release();
	}

	private handleEvent(event: AudioPlayerEvent): void {
		if (event.type === "loaded" && !this.isLoaded) {
			this.isLoaded = true;
			this.durationMs = this.audio.isTranscoded ? null : event.durationMs;
			this.listener.onLoaded();
		} else if (event.type === "progress" && this.isLoaded) {
			this.handleProgress(event.positionMs);
		} else if (event.type === "bufferingChanged") {
			this.isBuffering = event.isBuffering;
			this.listener.onBufferingChanged();
		} else if (event.type === "ended") {
			this.listener.onEnded();
		} else if (event.type === "failed") {
			this.listener.onFailed();
		}
	}

	private handleProgress(sourcePositionMs: number): void {
		const seek = this.pendingSeek;
		const isStale = seek && Math.abs(sourcePositionMs - seek.positionMs) > SEEK_TOLERANCE_MS;
		if (isStale && ++seek.staleProgressCount <= MAX_STALE_PROGRESS_COUNT) {
			return;
		}
		this.pendingSeek = null;
		this.hasMoved ||= sourcePositionMs > 0;
		this.listener.onProgress(this.audio.startMs + sourcePositionMs);
	}
}
