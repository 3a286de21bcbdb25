import type { ActiveMode } from "./active-mode";
import type { AudioOutput } from "./audio-output";
import type { SleepTimer } from "./sleep-timer";

export interface InterruptionHandlerDependencies {
	output: AudioOutput;
	activeMode: ActiveMode;
	sleepTimer: SleepTimer;
}

/** Pauses for a call or another app's audio, and resumes when the system allows it. */
export class InterruptionHandler {
	private shouldResume = false;

	constructor(private readonly dependencies: InterruptionHandlerDependencies) {
		const { output, activeMode } = dependencies;
		output.events.on("interrupted", () => this.handleStart());
		output.events.on("interruptionEnded", () => this.handleEnd());
		activeMode.mode.subscribe(() => this.cancelResume());
		activeMode.status.subscribe((status) => {
			if (status !== "paused") {
				this.cancelResume();
			}
		});
	}

	cancelResume(): void {
		this.shouldResume = false;
		this.dependencies.output.clearInterruption();
	}

	/** iOS reports one interruption to each player, so this can run again while paused. */
	private handleStart(): void {
		const { activeMode, sleepTimer } = this.dependencies;
		this.shouldResume ||= activeMode.status.get() !== "paused" && !sleepTimer.hasExpired();
		activeMode.mode.get().pause();
		if (!this.shouldResume) {
			this.cancelResume();
		}
	}

	private handleEnd(): void {
		const { activeMode, sleepTimer } = this.dependencies;
		const shouldPlay = this.shouldResume && !sleepTimer.hasExpired();
		this.cancelResume();
		if (shouldPlay) {
			activeMode.mode.get().play();
		}
	}
}
