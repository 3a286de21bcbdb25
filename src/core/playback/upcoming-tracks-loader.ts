import type { StreamCache } from "../downloads/stream-cache";
import type { Track } from "../models/track";
import { runInBackground } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { PlayableTrackFinder } from "./playable-track-finder";
import { getIndexAfterEnd, type Queue, type RepeatMode } from "./queue";
import type { TrackPreloader } from "./track-preloader";

const CACHED_TRACK_COUNT = 2;

export interface UpcomingTracksLoaderDependencies {
	queue: ReadonlyValue<Queue>;
	repeatMode: ReadonlyValue<RepeatMode>;
	finder: PlayableTrackFinder;
	preloader: TrackPreloader;
	streamCache: Pick<StreamCache, "prefetch">;
}

/** While started, keeps the next track preloaded and the next two cached. */
export class UpcomingTracksLoader {
	private isStarted = false;
	private updateCount = 0;

	constructor(private readonly dependencies: UpcomingTracksLoaderDependencies) {
		dependencies.queue.subscribe(() => this.requestUpdate());
		dependencies.repeatMode.subscribe(() => this.requestUpdate());
	}

	start(): void {
		if (!this.isStarted) {
			this.isStarted = true;
			this.requestUpdate();
		}
	}

	/** Keeps what is loaded, for the track that is about to start. */
	suspend(): void {
		this.isStarted = false;
		this.updateCount++;
	}

	release(): void {
		this.suspend();
		this.dependencies.preloader.release();
		this.dependencies.streamCache.prefetch([]);
	}

	private requestUpdate(): void {
		if (this.isStarted) {
			runInBackground("Preloading the upcoming tracks", this.loadTracks(++this.updateCount));
		}
	}

	private async loadTracks(updateNumber: number): Promise<void> {
		const { preloader, streamCache } = this.dependencies;
		const tracks = await this.findUpcomingTracks();
		if (updateNumber !== this.updateCount) {
			return;
		}
		streamCache.prefetch(tracks);
		if (tracks[0]) {
			preloader.preload(tracks[0], 0);
		} else {
			preloader.release();
		}
	}

	private async findUpcomingTracks(): Promise<Track[]> {
		const queue = this.dependencies.queue.get();
		const repeatMode = this.dependencies.repeatMode.get();
		const startIndex = getIndexAfterEnd(queue, repeatMode);
		if (startIndex === null) {
			return [];
		}
		const { matches } = await this.dependencies.finder.findTracks(queue, {
			startIndex,
			step: 1,
			shouldWrap: repeatMode !== "off",
			maxCount: CACHED_TRACK_COUNT,
		});
		return matches.map((match) => match.track);
	}
}
