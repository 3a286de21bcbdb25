import type { Unsubscribe } from "../platform/device";
import type { PlaybackStatus } from "../platform/media-session";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import type { NowPlaying, PlaybackMode } from "./playback-mode";

function mirrorValue<Value>(
	source: ReadonlyValue<Value>,
	destination: ObservableValue<Value>,
): Unsubscribe {
	destination.set(source.get());
	return source.subscribe((value) => destination.set(value));
}

/** Holds the one mode that may produce audio, and republishes its state. */
export class ActiveMode {
	readonly mode: ObservableValue<PlaybackMode>;
	readonly nowPlaying = new ObservableValue<NowPlaying | null>(null);
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	readonly positionMs = new ObservableValue(0);
	private subscriptions: Unsubscribe[];

	constructor(initialMode: PlaybackMode) {
		this.mode = new ObservableValue(initialMode);
		this.subscriptions = this.mirrorState(initialMode);
	}

	activate(mode: PlaybackMode): void {
		const previousMode = this.mode.get();
		if (mode === previousMode) {
			return;
		}
		for (const unsubscribe of this.subscriptions) {
			unsubscribe();
		}
		previousMode.deactivate();
		this.mode.set(mode);
		this.subscriptions = this.mirrorState(mode);
	}

	private mirrorState(mode: PlaybackMode): Unsubscribe[] {
		return [
			mirrorValue(mode.positionMs, this.positionMs),
			mirrorValue(mode.nowPlaying, this.nowPlaying),
			mirrorValue(mode.status, this.status),
		];
	}
}
