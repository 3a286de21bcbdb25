import type { Clock, NetworkType } from "../platform/device";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { PlaybackFailureCause } from "./playback-failure";

/** Playing this far past a failure shows that the recovery worked. */
const RECOVERED_AFTER_MS = 2000;

/** A player error counts as "unplayable" until the probe of the retry names another cause. */
const RETRY_DELAYS_MS: Record<PlaybackFailureCause, readonly number[]> = {
	unplayable: [0, 0],
	unreachable: [1000, 2000, 4000, 8000],
	offline: [15_000, 15_000, 15_000, 15_000],
	unauthorized: [],
	notFound: [],
	storageFull: [],
};

/** Counts the failures of one track at one position. */
export class RetryPolicy {
	private readonly failureCounts = new Map<PlaybackFailureCause, number>();
	private failurePositionMs: number | null = null;

	hasFailedAt(positionMs: number): boolean {
		return (
			this.failurePositionMs !== null &&
			Math.abs(positionMs - this.failurePositionMs) < RECOVERED_AFTER_MS
		);
	}

	/**
	 * Returns the delay before the next attempt, or null for no further attempt. Only a track that
	 * `hasPlayed` waits for the network; any other is skipped at once.
	 */
	recordFailure(
		cause: PlaybackFailureCause,
		positionMs: number,
		hasPlayed: boolean,
	): number | null {
		if (!this.hasFailedAt(positionMs)) {
			this.failureCounts.clear();
		}
		this.failurePositionMs = positionMs;
		const failureCount = this.failureCounts.get(cause) ?? 0;
		this.failureCounts.set(cause, failureCount + 1);
		const delayMs = RETRY_DELAYS_MS[cause][failureCount] ?? null;
		return hasPlayed || delayMs === 0 ? delayMs : null;
	}
}

/** Resolves after `delayMs`, when a network connects, or when `signal` aborts. */
export function waitForRetry(
	{ clock, networkType }: { clock: Clock; networkType: ReadonlyValue<NetworkType> },
	delayMs: number,
	signal: AbortSignal,
): Promise<void> {
	return new Promise((resolve) => {
		const finishWait = (): void => {
			cancelTimer();
			unsubscribe();
			resolve();
		};
		const cancelTimer = clock.setTimer(finishWait, delayMs);
		const unsubscribe = networkType.subscribe((type) => {
			if (type !== "none") {
				finishWait();
			}
		});
		signal.addEventListener("abort", finishWait, { once: true });
	});
}
