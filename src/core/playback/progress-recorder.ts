import type { HistoryService } from "../history/history-service";
import type { Track } from "../models/track";
import type { Clock } from "../platform/device";
import { runInBackground } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import type { QueueStore, TrackProgress } from "./queue-store";

const SAVE_INTERVAL_MS = 5000;
const MAX_PLAY_THRESHOLD_MS = 240_000;

/** The listening time at which a play counts: half of the track, or four minutes. */
function getPlayThresholdMs(durationMs: number): number {
	return durationMs > 0 ? Math.min(durationMs / 2, MAX_PLAY_THRESHOLD_MS) : MAX_PLAY_THRESHOLD_MS;
}

export interface ProgressRecorderDependencies {
	clock: Clock;
	queueStore: QueueStore;
	history: Pick<HistoryService, "recordPlay">;
}

/** Holds the position and the listening time of the current entry, saves them and counts plays. */
export class ProgressRecorder {
	readonly positionMs: ObservableValue<number>;
	private listenedMs: number;
	private savedAt = 0;

	constructor(private readonly dependencies: ProgressRecorderDependencies) {
		const { positionMs, listenedMs } = dependencies.queueStore.getProgress();
		this.positionMs = new ObservableValue(positionMs);
		this.listenedMs = listenedMs;
	}

	/** `step.listenedMs` is the audio heard since the previous call. */
	recordStep(track: Track, durationMs: number, step: TrackProgress): void {
		const thresholdMs = getPlayThresholdMs(track.durationMs || durationMs);
		const wasCounted = this.listenedMs >= thresholdMs;
		this.listenedMs += step.listenedMs;
		this.positionMs.set(step.positionMs);
		if (!wasCounted && this.listenedMs >= thresholdMs) {
			// The save prevents a second count after a relaunch.
			this.save();
			const { history } = this.dependencies;
			runInBackground("Recording a play", history.recordPlay(track.id, this.listenedMs));
		} else if (this.dependencies.clock.now() - this.savedAt >= SAVE_INTERVAL_MS) {
			this.save();
		}
	}

	recordSeek(positionMs: number): void {
		this.positionMs.set(positionMs);
		this.save();
	}

	/** Begins a new play of the current entry. */
	reset(): void {
		this.listenedMs = 0;
		this.recordSeek(0);
	}

	save(): void {
		this.savedAt = this.dependencies.clock.now();
		const progress = { positionMs: this.positionMs.get(), listenedMs: this.listenedMs };
		this.dependencies.queueStore.saveProgress(progress);
	}
}
