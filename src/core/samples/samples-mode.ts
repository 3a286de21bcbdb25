import type { PlaybackStatus } from "../platform/media-session";
import { FailureLog } from "../playback/failure-log";
import type { PlaybackFailureCause } from "../playback/playback-failure";
import {
	describeTrack,
	type NowPlaying,
	type PlaybackMode,
	type PlaybackNotice,
} from "../playback/playback-mode";
import type { TrackPlayer } from "../playback/track-player";
import type { TrackPreloader } from "../playback/track-preloader";
import { ObservableValue } from "../utilities/observable-value";
import type { SampleClip } from "./sample-feed";

export interface SamplesState {
	/** "ready" with no clips means that the library has no playable track. */
	status: "closed" | "loading" | "ready";
	clips: SampleClip[];
	currentIndex: number;
}

export interface SamplesModeDependencies {
	state: ObservableValue<SamplesState>;
	preloader: TrackPreloader;
	notice: ObservableValue<PlaybackNotice | null>;
	/** Asked once when a clip ends. */
	shouldPauseAfterClip(): boolean;
}

/** Plays the feed's current clip, and moves on when it ends. It counts no plays. */
export class SamplesMode implements PlaybackMode {
	readonly kind = "samples";
	readonly nowPlaying = new ObservableValue<NowPlaying | null>(null);
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	/** From the start of the clip. */
	readonly positionMs = new ObservableValue(0);
	private readonly failureLog = new FailureLog();
	private player: TrackPlayer | null = null;

	constructor(private readonly dependencies: SamplesModeDependencies) {
		dependencies.state.subscribe(() => this.preloadNextClip());
	}

	play(): void {
		this.failureLog.clear();
		if (this.player) {
			this.player.play();
		} else {
			this.playClip(this.currentIndex);
		}
	}

	pause(): void {
		this.player?.pause();
	}

	next(): void {
		this.playClip(this.currentIndex + 1);
	}

	previous(): void {
		this.playClip(this.currentIndex - 1);
	}

	seek(positionMs: number): void {
		const clip = this.dependencies.state.get().clips[this.currentIndex];
		if (clip && this.player) {
			this.positionMs.set(positionMs);
			this.player.seek(clip.startMs + positionMs);
		}
	}

	deactivate(): void {
		this.releasePlayer();
		this.dependencies.preloader.release();
		this.status.set("paused");
	}

	/** An index without a clip changes nothing. */
	playClip(index: number): void {
		const { state, preloader } = this.dependencies;
		const clip = state.get().clips[index];
		if (!clip) {
			return;
		}
		this.releasePlayer();
		state.set({ ...state.get(), currentIndex: index });
		this.nowPlaying.set(describeTrack("samples", clip.track, clip.durationMs));
		const player = preloader.takePlayer(clip.track, clip.startMs);
		this.player = player;
		player.status.subscribe((status) => {
			this.status.set(status);
			this.preloadNextClip();
		});
		player.events.on("progress", ({ positionMs }) => this.handleProgress(clip, positionMs));
		player.events.on("ended", () => this.handleEnded());
		player.events.on("failed", (cause) => this.handleFailed(clip, cause));
		player.play();
	}

	private get currentIndex(): number {
		return this.dependencies.state.get().currentIndex;
	}

	private get nextClip(): SampleClip | undefined {
		return this.dependencies.state.get().clips[this.currentIndex + 1];
	}

	private releasePlayer(): void {
		this.player?.release();
		this.player = null;
		this.positionMs.set(0);
	}

	private preloadNextClip(): void {
		if (this.nextClip && this.player?.status.get() === "playing") {
			this.dependencies.preloader.preload(this.nextClip.track, this.nextClip.startMs);
		}
	}

	private handleProgress(clip: SampleClip, trackPositionMs: number): void {
		const positionMs = Math.max(trackPositionMs - clip.startMs, 0);
		if (positionMs >= clip.durationMs) {
			this.handleEnded();
		} else {
			this.positionMs.set(positionMs);
		}
	}

	private handleEnded(): void {
		this.failureLog.clear();
		if (this.dependencies.shouldPauseAfterClip() || !this.nextClip) {
			this.deactivate();
		} else {
			this.next();
		}
	}

	private handleFailed({ track }: SampleClip, cause: PlaybackFailureCause): void {
		// The feed is endless, so a track that fails twice means that it has begun to loop.
		const isRepeated = this.failureLog.getTrackFailure(track) !== null;
		this.failureLog.record(track, cause);
		const shouldStop = isRepeated || this.failureLog.hasReachedLimit || !this.nextClip;
		if (shouldStop) {
			this.deactivate();
		} else {
			this.next();
		}
		const code = shouldStop ? "nothingPlayable" : "trackSkipped";
		this.dependencies.notice.set({ code, track, cause });
	}
}
