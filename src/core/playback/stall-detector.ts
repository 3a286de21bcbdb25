import type { Clock, NetworkType, Unsubscribe } from "../platform/device";
import type { ReadonlyValue } from "../utilities/observable-value";

const STALL_TIMEOUT_MS = 30_000;
/** Without a network, only a file or a seek within the buffer can end the buffering. */
const OFFLINE_STALL_TIMEOUT_MS = 5000;

/**
 * Reports buffering that will not end by itself: it outlasts the timeout, or the network changes
 * under it. A player on a dead connection can wait forever without an error.
 */
export class StallDetector {
	private subscriptions: Unsubscribe[] = [];

	constructor(
		private readonly dependencies: { clock: Clock; networkType: ReadonlyValue<NetworkType> },
		private readonly onStalled: () => void,
	) {}

	setBuffering(isBuffering: boolean): void {
		if (!isBuffering) {
			for (const unsubscribe of this.subscriptions.splice(0)) {
				unsubscribe();
			}
		} else if (this.subscriptions.length === 0) {
			const { clock, networkType } = this.dependencies;
			const timeoutMs = networkType.get() === "none" ? OFFLINE_STALL_TIMEOUT_MS : STALL_TIMEOUT_MS;
			this.subscriptions = [
				clock.setTimer(this.onStalled, timeoutMs),
				networkType.subscribe(this.onStalled),
			];
		}
	}
}
