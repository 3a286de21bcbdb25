import { z } from "zod";
import type { Clock, Unsubscribe } from "../platform/device";
import type { PlaybackStatus } from "../platform/media-session";
import type { KeyValueStore } from "../platform/stores";
import type { ObservableValue, ReadonlyValue } from "../utilities/observable-value";
import { createStoredValue } from "../utilities/stored-value";
import type { AudioOutput } from "./audio-output";

export const SLEEP_TIMER_PRESET_MINUTES = [15, 30, 60] as const;
export const MIN_SLEEP_TIMER_MINUTES = 1;
export const MAX_SLEEP_TIMER_MINUTES = 720;
const FADE_DURATION_MS = 5000;

const stateSchema = z
	.discriminatedUnion("kind", [
		z.object({ kind: z.literal("duration"), endsAt: z.number() }),
		z.object({ kind: z.literal("endOfTrack") }),
	])
	.nullable();

/** Null while no timer is set. The fade begins at `endsAt`, in epoch milliseconds. */
export type SleepTimerState = z.infer<typeof stateSchema>;

export interface SleepTimerDependencies {
	clock: Clock;
	keyValueStore: KeyValueStore;
	output: AudioOutput;
	status: ReadonlyValue<PlaybackStatus>;
	pause(): void;
}

/** Runs on progress events, which continue in the background. A timer covers pauses and stalls. */
export class SleepTimer {
	readonly state: ReadonlyValue<SleepTimerState>;
	private readonly storedState: ObservableValue<SleepTimerState>;
	private cancelTimer: Unsubscribe | null = null;

	constructor(private readonly dependencies: SleepTimerDependencies) {
		const { keyValueStore, output, status } = dependencies;
		this.storedState = createStoredValue(keyValueStore, "sleepTimer", stateSchema, null);
		this.state = this.storedState;
		output.events.on("progress", () => this.updateFade());
		let previousStatus = status.get();
		status.subscribe((nextStatus) => {
			// A timer that expired during a pause must not stop playback that starts later.
			const wasOrIsPaused = previousStatus === "paused" || nextStatus === "paused";
			previousStatus = nextStatus;
			if (wasOrIsPaused && this.hasExpired()) {
				this.cancel();
			}
		});
		this.setState(this.hasExpired() ? null : this.state.get());
	}

	start(minutes: number): void {
		if (!(minutes >= MIN_SLEEP_TIMER_MINUTES && minutes <= MAX_SLEEP_TIMER_MINUTES)) {
			throw new RangeError(
				`minutes=${minutes} is outside ${MIN_SLEEP_TIMER_MINUTES} to ${MAX_SLEEP_TIMER_MINUTES}.`,
			);
		}
		this.setState({ kind: "duration", endsAt: this.dependencies.clock.now() + minutes * 60_000 });
	}

	startUntilEndOfTrack(): void {
		this.setState({ kind: "endOfTrack" });
	}

	cancel(): void {
		this.setState(null);
	}

	/** True from the start of a duration timer's fade. */
	hasExpired(): boolean {
		return this.getOverdueMs() >= 0;
	}

	/** Cancels an end-of-track timer, and returns whether one was set. */
	cancelEndOfTrack(): boolean {
		const isSet = this.state.get()?.kind === "endOfTrack";
		if (isSet) {
			this.cancel();
		}
		return isSet;
	}

	private setState(state: SleepTimerState): void {
		const { clock, output } = this.dependencies;
		this.cancelTimer?.();
		this.cancelTimer = null;
		output.fadeGain.set(1);
		this.storedState.set(state);
		if (state?.kind === "duration") {
			const delayMs = state.endsAt + FADE_DURATION_MS - clock.now();
			this.cancelTimer = clock.setTimer(() => this.finishFade(), delayMs);
		}
	}

	/** Negative until a duration timer expires. */
	private getOverdueMs(): number {
		const state = this.state.get();
		return state?.kind === "duration" ? this.dependencies.clock.now() - state.endsAt : -1;
	}

	private updateFade(): void {
		const overdueMs = this.getOverdueMs();
		if (overdueMs >= FADE_DURATION_MS) {
			this.finishFade();
		} else if (overdueMs >= 0) {
			this.dependencies.output.fadeGain.set(1 - overdueMs / FADE_DURATION_MS);
		}
	}

	private finishFade(): void {
		this.dependencies.pause();
		this.cancel();
	}
}
