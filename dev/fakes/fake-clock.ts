import type { Clock, Unsubscribe } from "~/core/platform/device";

interface PendingTimer {
	dueAt: number;
	callback: () => void;
	handle: ReturnType<typeof setTimeout> | undefined;
}

/** Runs in real time, and lets a test move time forward, shorten delays or stop the timers. */
export class FakeClock implements Clock {
	private readonly timers = new Set<PendingTimer>();
	private offsetMs = 0;
	private maxRealDelayMs = Number.POSITIVE_INFINITY;
	private areTimersStopped = false;

	now(): number {
		return Date.now() + this.offsetMs;
	}

	setTimer(callback: () => void, delayMs: number): Unsubscribe {
		const timer: PendingTimer = { dueAt: this.now() + delayMs, callback, handle: undefined };
		if (!this.areTimersStopped) {
			const realDelayMs = Math.min(delayMs, this.maxRealDelayMs);
			timer.handle = setTimeout(() => this.fireTimer(timer), realDelayMs);
			this.timers.add(timer);
		}
		return () => this.removeTimer(timer);
	}

	/** Moves time forward, and fires the timers that become due. */
	advance(durationMs: number): void {
		this.offsetMs += durationMs;
		const dueTimers = [...this.timers].filter((timer) => timer.dueAt <= this.now());
		for (const timer of dueTimers.sort((left, right) => left.dueAt - right.dueAt)) {
			this.fireTimer(timer);
		}
	}

	/** From now on, a timer fires at once and moves time forward to when it was due. */
	skipDelays(): void {
		this.maxRealDelayMs = 0;
	}

	/** No timer fires from now on, as with JavaScript timers in the background on Android. */
	stopTimers(): void {
		this.areTimersStopped = true;
		for (const timer of this.timers) {
			this.removeTimer(timer);
		}
	}

	private fireTimer(timer: PendingTimer): void {
		if (this.timers.has(timer)) {
			this.removeTimer(timer);
			this.offsetMs += Math.max(timer.dueAt - this.now(), 0);
			timer.callback();
		}
	}

	private removeTimer(timer: PendingTimer): void {
		clearTimeout(timer.handle);
		this.timers.delete(timer);
	}
}
