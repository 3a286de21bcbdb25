import type { Track } from "../models/track";
import type { PlaybackStatus } from "../platform/media-session";
import { runInBackground } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import type { CurrentTrack } from "./current-track";
import { FailureLog } from "./failure-log";
import type { PlayableTrackFinder, SkippedTrack } from "./playable-track-finder";
import type { PlaybackFailureCause } from "./playback-failure";
import type { NowPlaying, PlaybackMode, PlaybackNotice } from "./playback-mode";
import type { ProgressRecorder } from "./progress-recorder";
import { getAdjacentIndex, getCurrentEntryId, getIndexAfterEnd, type RepeatMode } from "./queue";
import type { QueueStore } from "./queue-store";
import type { TrackPlayer } from "./track-player";
import type { TrackPreloader } from "./track-preloader";
import type { UpcomingTracksLoader } from "./upcoming-tracks-loader";

/** Later in a track than this, "previous" restarts the track. */
const RESTART_THRESHOLD_MS = 3000;

export interface QueueModeDependencies {
	queueStore: QueueStore;
	repeatMode: ReadonlyValue<RepeatMode>;
	currentTrack: CurrentTrack;
	progress: ProgressRecorder;
	finder: PlayableTrackFinder;
	preloader: TrackPreloader;
	upcomingTracks: UpcomingTracksLoader;
	notice: ObservableValue<PlaybackNotice | null>;
	/** Asked once when a track ends. */
	shouldPauseAfterTrack(): boolean;
}

/** Plays the queue's current entry, and follows the queue when that entry changes. */
export class QueueMode implements PlaybackMode {
	readonly kind = "queue";
	readonly nowPlaying: ReadonlyValue<NowPlaying | null>;
	readonly positionMs: ReadonlyValue<number>;
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	private readonly failureLog = new FailureLog();
	private player: TrackPlayer | null = null;
	/** The direction in which unplayable entries are skipped. */
	private searchStep: 1 | -1 = 1;
	private searchCount = 0;

	constructor(private readonly dependencies: QueueModeDependencies) {
		this.nowPlaying = dependencies.currentTrack.nowPlaying;
		this.positionMs = dependencies.progress.positionMs;
		dependencies.queueStore.events.on("currentEntryChanged", () => this.restartCurrentEntry());
	}

	play(): void {
		this.failureLog.clear();
		if (this.player) {
			this.player.play();
		} else if (this.dependencies.queueStore.getCurrentTrackId() !== null) {
			this.status.set("buffering");
			this.loadCurrentEntry();
		}
	}

	pause(): void {
		this.player?.pause();
		this.status.set("paused");
		this.dependencies.progress.save();
	}

	next(): void {
		this.skip(1);
	}

	previous(): void {
		if (this.positionMs.get() > RESTART_THRESHOLD_MS || !this.skip(-1)) {
			this.seek(0);
		}
	}

	seek(positionMs: number): void {
		this.dependencies.progress.recordSeek(positionMs);
		this.player?.seek(positionMs);
	}

	deactivate(): void {
		this.pause();
		this.releasePlayer();
		this.dependencies.upcomingTracks.release();
	}

	/** Plays the entry from its start. */
	playEntry(entryId: number, searchStep: 1 | -1 = 1): void {
		this.failureLog.clear();
		this.searchStep = searchStep;
		this.status.set("buffering");
		this.selectEntry(entryId);
	}

	private skip(step: 1 | -1): boolean {
		const queue = this.dependencies.queueStore.get();
		const index = getAdjacentIndex(queue, step, this.dependencies.repeatMode.get());
		if (index !== null) {
			this.playEntry(queue.entryIds[index] as number, step);
		}
		return index !== null;
	}

	private selectEntry(entryId: number): void {
		const { queueStore } = this.dependencies;
		if (entryId === getCurrentEntryId(queueStore.get())) {
			this.restartCurrentEntry();
		} else {
			queueStore.dispatch({ type: "jump", entryId });
		}
	}

	private restartCurrentEntry(): void {
		this.releasePlayer();
		this.dependencies.progress.reset();
		this.loadCurrentEntry();
	}

	private releasePlayer(): void {
		this.searchCount++;
		this.player?.release();
		this.player = null;
		this.dependencies.upcomingTracks.suspend();
	}

	private loadCurrentEntry(): void {
		const { queueStore, currentTrack } = this.dependencies;
		if (queueStore.getCurrentTrackId() === null) {
			this.deactivate();
		}
		const isPaused = this.status.get() === "paused";
		const work = isPaused ? currentTrack.refresh() : this.startPlayableEntry(++this.searchCount);
		runInBackground("Loading the current track", work);
	}

	/** Starts the current entry, or moves to the nearest entry that can play. */
	private async startPlayableEntry(searchNumber: number): Promise<void> {
		const { queueStore, repeatMode, finder } = this.dependencies;
		const queue = queueStore.get();
		const { matches, firstSkipped } = await finder.findTracks(queue, {
			startIndex: queue.currentIndex,
			step: this.searchStep,
			shouldWrap: repeatMode.get() !== "off",
			maxCount: 1,
			failureLog: this.failureLog,
		});
		if (searchNumber !== this.searchCount) {
			return;
		}
		const match = this.failureLog.hasReachedLimit ? undefined : matches[0];
		if (queue !== queueStore.get() || this.status.get() === "paused") {
			this.loadCurrentEntry();
		} else if (match?.entryId === getCurrentEntryId(queue)) {
			this.startPlayer(match.track);
		} else if (match) {
			this.selectEntry(match.entryId);
			this.reportSkip("trackSkipped", firstSkipped);
		} else if (this.searchStep === -1) {
			this.searchStep = 1;
			this.loadCurrentEntry();
		} else {
			this.deactivate();
			this.loadCurrentEntry();
			this.reportSkip("nothingPlayable", firstSkipped);
		}
	}

	private reportSkip(code: PlaybackNotice["code"], skipped: SkippedTrack | null): void {
		if (skipped !== null) {
			this.dependencies.notice.set({ code, ...skipped });
		}
	}

	private startPlayer(track: Track): void {
		const { preloader, progress, currentTrack, upcomingTracks } = this.dependencies;
		const player = preloader.takePlayer(track, this.positionMs.get());
		this.player = player;
		this.searchStep = 1;
		currentTrack.show(track, player.durationMs);
		player.status.subscribe((status) => {
			if (status === "playing") {
				currentTrack.showDuration(player.durationMs);
				// Starting only now leaves the whole connection to the current track's first bytes.
				upcomingTracks.start();
			}
			this.status.set(status);
		});
		player.events.on("progress", (step) => progress.recordStep(track, player.durationMs, step));
		player.events.on("ended", () => this.handleEnded());
		player.events.on("failed", (cause) => this.handleFailed(track, cause));
		player.play();
	}

	private handleEnded(): void {
		const queue = this.dependencies.queueStore.get();
		const index = getIndexAfterEnd(queue, this.dependencies.repeatMode.get());
		this.failureLog.clear();
		if (this.dependencies.shouldPauseAfterTrack() || index === null) {
			this.status.set("paused");
		}
		this.selectEntry(queue.entryIds[index ?? queue.currentIndex] as number);
	}

	private handleFailed(track: Track, cause: PlaybackFailureCause): void {
		this.failureLog.record(track, cause);
		this.releasePlayer();
		this.loadCurrentEntry();
	}
}
