import type { LibraryService } from "../library/library-service";
import { TITLE_SORT } from "../models/sort";
import { isTrackPlayable, type Track } from "../models/track";
import type { NetworkType } from "../platform/device";
import type { ReadonlyValue } from "../utilities/observable-value";

const CLIP_DURATION_MS = 20_000;

export interface SampleClip {
	track: Track;
	/** The position in the track at which the clip begins. */
	startMs: number;
	durationMs: number;
}

export interface SampleFeedDependencies {
	networkType: ReadonlyValue<NetworkType>;
	library: Pick<LibraryService, "listTrackIds" | "getTracks">;
}

/** The middle 20 seconds, or the whole of a shorter track. */
function createClip(track: Track): SampleClip {
	const startMs = Math.round(Math.max(track.durationMs - CLIP_DURATION_MS, 0) / 2);
	const durationMs = Math.min(track.durationMs || CLIP_DURATION_MS, CLIP_DURATION_MS);
	return { track, startMs, durationMs };
}

/** Draws random playable tracks, and repeats none until all have been drawn. */
export class SampleFeed {
	private remainingTrackIds: number[] = [];
	private wasOnline: boolean | null = null;

	constructor(private readonly dependencies: SampleFeedDependencies) {}

	/** Returns at most `maxCount` clips, and none for a library without a playable track. */
	async drawClips(maxCount: number): Promise<SampleClip[]> {
		const { library, networkType } = this.dependencies;
		const isOnline = networkType.get() !== "none";
		if (this.remainingTrackIds.length === 0 || isOnline !== this.wasOnline) {
			this.wasOnline = isOnline;
			const list = { kind: "songs", sort: TITLE_SORT, isOfflineOnly: !isOnline } as const;
			this.remainingTrackIds = await library.listTrackIds(list);
		}
		const trackIds: number[] = [];
		while (trackIds.length < maxCount && this.remainingTrackIds.length > 0) {
			const index = Math.floor(Math.random() * this.remainingTrackIds.length);
			trackIds.push(...this.remainingTrackIds.splice(index, 1));
		}
		const tracks = await library.getTracks(trackIds);
		return tracks.filter((track) => isTrackPlayable(track, isOnline)).map(createClip);
	}
}
