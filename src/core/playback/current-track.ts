import type { CoreEvents } from "../events";
import type { LibraryService } from "../library/library-service";
import type { Track } from "../models/track";
import { runInBackground } from "../utilities/async";
import { ObservableValue } from "../utilities/observable-value";
import { describeTrack, type NowPlaying } from "./playback-mode";
import type { QueueStore } from "./queue-store";

export interface CurrentTrackDependencies {
	events: CoreEvents;
	queueStore: QueueStore;
	library: Pick<LibraryService, "getTrack">;
}

/** Keeps the description of the queue's current track equal to its row in the library. */
export class CurrentTrack {
	readonly nowPlaying = new ObservableValue<NowPlaying | null>(null);

	constructor(private readonly dependencies: CurrentTrackDependencies) {
		dependencies.events.on("dataChanged", (topic) => {
			if (topic === "tracks" || topic === "downloads") {
				runInBackground("Refreshing the current track", this.refresh());
			}
		});
	}

	async refresh(): Promise<void> {
		const { queueStore, library } = this.dependencies;
		const trackId = queueStore.getCurrentTrackId();
		const track = trackId === null ? null : await library.getTrack(trackId);
		if (trackId !== queueStore.getCurrentTrackId()) {
			return;
		}
		const shown = this.nowPlaying.get();
		if (track !== null) {
			this.show(track, (shown?.track?.id === track.id && shown.durationMs) || track.durationMs);
		} else if (trackId === null) {
			this.nowPlaying.set(null);
		} else {
			await queueStore.pruneRemovedTracks();
			await this.refresh();
		}
	}

	show(track: Track, durationMs: number): void {
		const nowPlaying = describeTrack("queue", track, durationMs);
		// A scan announces changes many times a second, and nearly none concerns this track.
		if (JSON.stringify(nowPlaying) !== JSON.stringify(this.nowPlaying.get())) {
			this.nowPlaying.set(nowPlaying);
		}
	}

	/** The player's duration replaces the tag's, which can be absent or an estimate. */
	showDuration(durationMs: number): void {
		const track = this.nowPlaying.get()?.track;
		if (track) {
			this.show(track, durationMs);
		}
	}
}
