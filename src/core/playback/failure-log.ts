import type { Track } from "../models/track";
import type { PlaybackFailureCause } from "./playback-failure";

const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

/** The tracks and sources that failed since the last command or finished track. */
export class FailureLog {
	private readonly causeByTrackId = new Map<number, PlaybackFailureCause>();
	private readonly causeBySourceId = new Map<string, PlaybackFailureCause>();

	get hasReachedLimit(): boolean {
		return this.causeByTrackId.size >= MAX_CONSECUTIVE_FAILURE_COUNT;
	}

	record(track: Track, cause: PlaybackFailureCause): void {
		this.causeByTrackId.set(track.id, cause);
		if (cause === "unauthorized" || cause === "unreachable") {
			this.causeBySourceId.set(track.sourceId, cause);
		}
	}

	getTrackFailure(track: Track): PlaybackFailureCause | null {
		return this.causeByTrackId.get(track.id) ?? null;
	}

	/** The failure of the track's source, which does not affect a local copy of the track. */
	getSourceFailure(track: Track): PlaybackFailureCause | null {
		return this.causeBySourceId.get(track.sourceId) ?? null;
	}

	clear(): void {
		this.causeByTrackId.clear();
		this.causeBySourceId.clear();
	}
}
