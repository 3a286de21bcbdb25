import mitt from "mitt";
import type { Track } from "../models/track";
import type { Clock, NetworkType } from "../platform/device";
import type { PlaybackStatus } from "../platform/media-session";
import { runInBackground, throwIfCancelled } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import type { AudioOutput } from "./audio-output";
import { getPlaybackFailureCause, type PlaybackFailureCause } from "./playback-failure";
import { RetryPolicy, waitForRetry } from "./retry-policy";
import { SourcePlayer } from "./source-player";
import { StallDetector } from "./stall-detector";
import type { ResolvedAudio, ResolveOptions, TrackResolver } from "./track-resolver";

/** A stream that ends further than this from the track's duration was cut off. */
const EARLY_END_TOLERANCE_MS = 3000;
/** A larger step between two progress events is a jump, not listening. */
const MAX_LISTENED_STEP_MS = 5000;

export interface TrackPlayerDependencies {
	output: AudioOutput;
	resolver: TrackResolver;
	clock: Clock;
	networkType: ReadonlyValue<NetworkType>;
}

type TrackPlayerEventMap = {
	/** `listenedMs` is the audio heard since the previous event. */
	progress: { positionMs: number; listenedMs: number };
	ended: undefined;
	failed: PlaybackFailureCause;
};

/** Plays one track to its end, and replaces the source at the same position when it fails. */
export class TrackPlayer {
	readonly events = mitt<TrackPlayerEventMap>();
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	private readonly stallDetector: StallDetector;
	private retryPolicy = new RetryPolicy();
	private loadController: AbortController | null = null;
	private source: SourcePlayer | null = null;
	private shouldPlay = false;
	private hasPlayed = false;

	constructor(
		private readonly dependencies: TrackPlayerDependencies,
		readonly track: Track,
		private positionMs: number,
	) {
		this.stallDetector = new StallDetector(dependencies, () => this.recover("unplayable"));
	}

	/** 0 while unknown. */
	get durationMs(): number {
		return this.source?.durationMs ?? this.track.durationMs;
	}

	/** Loads without playing. A failure is silent, and `play` then loads again. */
	preload(): void {
		if (this.loadController === null) {
			this.load("stream");
		}
	}

	play(): void {
		if (!this.shouldPlay) {
			this.retryPolicy = new RetryPolicy();
		}
		this.shouldPlay = true;
		this.preload();
		if (this.source?.isLoaded) {
			this.source.play();
		}
		this.updateStatus();
	}

	pause(): void {
		this.shouldPlay = false;
		this.source?.pause();
		this.updateStatus();
	}

	seek(positionMs: number): void {
		this.positionMs = positionMs;
		if (this.source?.isLoaded && !this.source.seek(positionMs)) {
			this.load("stream");
		}
	}

	/** Sends no event afterwards, and leaves `status` unchanged. */
	release(): void {
		this.unload();
		this.events.all.clear();
	}

	private unload(): void {
		this.loadController?.abort();
		this.loadController = null;
		this.source?.release();
		this.source = null;
		this.stallDetector.setBuffering(false);
	}

	private load(strategy: ResolveOptions["strategy"], delayMs = 0): void {
		this.unload();
		this.loadController = new AbortController();
		const { signal } = this.loadController;
		runInBackground("Loading a track", this.resolveAndOpen(strategy, delayMs, signal));
		this.updateStatus();
	}

	private async resolveAndOpen(
		strategy: ResolveOptions["strategy"],
		delayMs: number,
		signal: AbortSignal,
	): Promise<void> {
		const { resolver, networkType } = this.dependencies;
		try {
			// Without a delay no timer is involved, so a transition works while timers are stopped.
			if (delayMs > 0) {
				await waitForRetry(this.dependencies, delayMs, signal);
				throwIfCancelled(signal);
			}
			const startMs = this.positionMs;
			const audio = await resolver.resolve(this.track.id, { startMs, strategy, signal });
			throwIfCancelled(signal);
			this.openSource(audio, startMs);
		} catch (error) {
			if (!signal.aborted) {
				this.recover(getPlaybackFailureCause(error, networkType.get() !== "none"));
			}
		}
	}

	private openSource(audio: ResolvedAudio, requestedStartMs: number): void {
		const source = new SourcePlayer(this.dependencies.output, audio, {
			onLoaded: () => this.handleLoaded(source, requestedStartMs),
			onBufferingChanged: () => this.updateStatus(),
			onProgress: (positionMs) => this.handleProgress(positionMs),
			onEnded: () => this.handleEnded(audio),
			onFailed: () => this.recover("unplayable"),
		});
		this.source = source;
		this.updateStatus();
	}

	private handleLoaded(source: SourcePlayer, requestedStartMs: number): void {
		if (!source.seek(this.positionMs)) {
			// A server that ignored the offset will ignore it again, so only a file can be seeked.
			this.load(this.positionMs === requestedStartMs ? "cachedFile" : "stream");
			return;
		}
		if (this.shouldPlay) {
			source.play();
		}
		this.updateStatus();
	}

	private handleProgress(positionMs: number): void {
		const stepMs = positionMs - this.positionMs;
		if (this.shouldPlay && stepMs !== 0) {
			const listenedMs = stepMs > 0 && stepMs <= MAX_LISTENED_STEP_MS ? stepMs : 0;
			this.positionMs = positionMs;
			this.hasPlayed = true;
			this.events.emit("progress", { positionMs, listenedMs });
		}
	}

	private handleEnded(audio: ResolvedAudio): void {
		const isEarly =
			!audio.isLocalFile && this.positionMs < this.durationMs - EARLY_END_TOLERANCE_MS;
		// A second end at the same position means that the audio is shorter than its tags state.
		const isCutOff = isEarly && !this.retryPolicy.hasFailedAt(this.positionMs);
		if (isCutOff || this.positionMs === 0) {
			this.recover("unplayable");
		} else {
			this.events.emit("ended");
		}
	}

	private recover(cause: PlaybackFailureCause): void {
		this.unload();
		if (!this.shouldPlay) {
			return;
		}
		const delayMs = this.retryPolicy.recordFailure(cause, this.positionMs, this.hasPlayed);
		if (delayMs === null) {
			this.shouldPlay = false;
			this.events.emit("failed", cause);
		} else {
			this.load("verifiedStream", delayMs);
		}
	}

	private updateStatus(): void {
		const isReady = this.source?.isLoaded === true && !this.source.isBuffering;
		this.stallDetector.setBuffering(this.shouldPlay && this.source !== null && !isReady);
		const activeStatus = isReady ? "playing" : "buffering";
		this.status.set(this.shouldPlay ? activeStatus : "paused");
	}
}
