import type { Clock, NetworkType, Unsubscribe } from "../platform/device";
import type { ReadonlyValue } from "../utilities/observable-value";

const STALL_TIMEOUT_MS = 30_000;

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
			this.subscriptions = [
				this.dependencies.clock.setTimer(this.onStalled, STALL_TIMEOUT_MS),
				this.dependencies.networkType.subscribe(this.onStalled),
			];
		}
	}
}
