import type { PlaybackStatus } from "../platform/media-session";
import type { ObservableValue, ReadonlyValue } from "../utilities/observable-value";
import type { ActiveMode } from "./active-mode";
import type { AudioOutput } from "./audio-output";
import type { InterruptionHandler } from "./interruption-handler";
import type { NowPlaying, PlaybackMode, PlaybackNotice } from "./playback-mode";
import {
	type EntryPosition,
	getCurrentEntryId,
	isQueueShuffled,
	type Queue,
	type QueueContext,
	REPEAT_MODES,
	type RepeatMode,
} from "./queue";
import type { QueueMode } from "./queue-mode";
import type { QueueAction } from "./queue-reducer";
import type { QueueStore } from "./queue-store";
import type { SleepTimer } from "./sleep-timer";

export interface PlayTracksOptions {
	/** Defaults to the first track, or to a random one when shuffled. */
	startIndex?: number;
	isShuffled?: boolean;
	context?: QueueContext;
}

export interface PlaybackControllerDependencies {
	activeMode: ActiveMode;
	queueMode: QueueMode;
	queueStore: QueueStore;
	repeatMode: ObservableValue<RepeatMode>;
	notice: ReadonlyValue<PlaybackNotice | null>;
	output: AudioOutput;
	sleepTimer: SleepTimer;
	interruptionHandler: InterruptionHandler;
}

/** The commands and the state of playback, for screens, lock screen, car, widgets and voice. */
export class PlaybackController {
	readonly mode: ReadonlyValue<PlaybackMode>;
	readonly nowPlaying: ReadonlyValue<NowPlaying | null>;
	readonly status: ReadonlyValue<PlaybackStatus>;
	/** Changes several times a second, which no other value does. */
	readonly positionMs: ReadonlyValue<number>;
	/** The first `get` after a launch parses the saved queue, so launch code should not call it. */
	readonly queue: ReadonlyValue<Queue>;
	readonly repeatMode: ReadonlyValue<RepeatMode>;
	readonly volume: ReadonlyValue<number>;
	/** The latest notice. Each one is a new object, so subscribers see repeats. */
	readonly notice: ReadonlyValue<PlaybackNotice | null>;
	readonly sleepTimer: SleepTimer;
	/** What a PlaybackMode plays through. */
	readonly output: AudioOutput;

	constructor(private readonly dependencies: PlaybackControllerDependencies) {
		this.mode = dependencies.activeMode.mode;
		this.nowPlaying = dependencies.activeMode.nowPlaying;
		this.status = dependencies.activeMode.status;
		this.positionMs = dependencies.activeMode.positionMs;
		this.queue = dependencies.queueStore;
		this.repeatMode = dependencies.repeatMode;
		this.volume = dependencies.output.volume;
		this.notice = dependencies.notice;
		this.sleepTimer = dependencies.sleepTimer;
		this.output = dependencies.output;
		this.output.events.on("becameNoisy", () => this.pause());
	}

	play(): void {
		this.mode.get().play();
	}

	pause(): void {
		this.dependencies.interruptionHandler.cancelResume();
		this.mode.get().pause();
	}

	togglePlayback(): void {
		if (this.status.get() === "paused") {
			this.play();
		} else {
			this.pause();
		}
	}

	next(): void {
		this.mode.get().next();
	}

	previous(): void {
		this.mode.get().previous();
	}

	seek(positionMs: number): void {
		if (Number.isFinite(positionMs)) {
			const durationMs = this.nowPlaying.get()?.durationMs || Number.POSITIVE_INFINITY;
			this.mode.get().seek?.(Math.max(0, Math.min(positionMs, durationMs)));
		}
	}

	/** `volume` is from 0 to 1, relative to the phone's volume. */
	setVolume(volume: number): void {
		if (Number.isFinite(volume)) {
			this.output.volume.set(Math.max(0, Math.min(volume, 1)));
		}
	}

	/** Replaces the queue and plays. An empty list changes nothing. */
	playTracks(trackIds: readonly number[], options: PlayTracksOptions = {}): void {
		if (trackIds.length === 0) {
			return;
		}
		const { isShuffled = false, context = null } = options;
		const index = options.startIndex ?? (isShuffled ? Math.random() * trackIds.length : 0);
		const actions: QueueAction[] = [{ type: "replace", trackIds, index, context }];
		if (isShuffled) {
			actions.push({ type: "shuffleAll", seed: Math.random() });
		}
		this.dependencies.queueStore.dispatch(...actions);
		this.playQueueEntry(getCurrentEntryId(this.queue.get()) as number);
	}

	/** Inserts a track after the current one and plays it, keeping the rest of the queue. */
	playNow(trackId: number): void {
		const entryId = this.queue.get().nextEntryId;
		this.playNext([trackId]);
		this.playQueueEntry(entryId);
	}

	playNext(trackIds: readonly number[]): void {
		this.dependencies.queueStore.dispatch({ type: "insertNext", trackIds });
	}

	addToQueue(trackIds: readonly number[]): void {
		this.dependencies.queueStore.dispatch({ type: "append", trackIds });
	}

	playQueueEntry(entryId: number): void {
		if (this.queue.get().entryIds.includes(entryId)) {
			this.activateQueueMode();
			this.dependencies.queueMode.playEntry(entryId);
		}
	}

	moveQueueEntry(entryId: number, toIndex: number): void {
		this.dependencies.queueStore.dispatch({ type: "move", entryId, toIndex });
	}

	removeQueueEntry(entryId: number): void {
		const queue = this.queue.get();
		// Nothing follows the last entry, and playback must not continue with an earlier one.
		if (entryId === getCurrentEntryId(queue) && entryId === queue.entryIds.at(-1)) {
			this.dependencies.queueMode.pause();
		}
		this.dependencies.queueStore.dispatch({ type: "remove", entryId });
	}

	restoreQueueEntry(position: EntryPosition): void {
		this.dependencies.queueStore.dispatch({ type: "restore", position });
	}

	clearQueue(): void {
		this.dependencies.queueStore.dispatch({ type: "clear" });
	}

	setShuffled(isShuffled: boolean): void {
		if (isShuffled !== isQueueShuffled(this.queue.get())) {
			this.dependencies.queueStore.dispatch(
				isShuffled ? { type: "shuffleUpcoming", seed: Math.random() } : { type: "unshuffle" },
			);
		}
	}

	setRepeatMode(repeatMode: RepeatMode): void {
		this.dependencies.repeatMode.set(repeatMode);
	}

	/** Off, all, one, and off again. */
	cycleRepeatMode(): void {
		this.setRepeatMode(REPEAT_MODES[REPEAT_MODES.indexOf(this.repeatMode.get()) + 1] ?? "off");
	}

	/** Stops the active mode and sends the commands to `mode`, which the caller then starts. */
	activateMode(mode: PlaybackMode): void {
		if (mode.kind === "radio") {
			this.sleepTimer.cancelEndOfTrack();
		}
		this.dependencies.activeMode.activate(mode);
	}

	/** Returns to the queue, paused where it was left. */
	activateQueueMode(): void {
		this.activateMode(this.dependencies.queueMode);
	}
}
