import type { StreamCache } from "../downloads/stream-cache";
import type { LibraryService } from "../library/library-service";
import type { Track } from "../models/track";
import type { NetworkType } from "../platform/device";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { FailureLog } from "./failure-log";
import type { PlaybackFailureCause } from "./playback-failure";
import type { Queue } from "./queue";

/** The first batch is small, because its first track nearly always plays. */
const FIRST_BATCH_SIZE = 4;
const MAX_BATCH_SIZE = 256;
/** The cache holds recently upcoming tracks, so entries further away are not looked up in it. */
const MAX_CACHE_LOOKUP_COUNT = 100;

export interface TrackSearch {
	startIndex: number;
	step: 1 | -1;
	shouldWrap: boolean;
	maxCount: number;
	failureLog?: FailureLog;
}

export interface SkippedTrack {
	track: Track;
	cause: PlaybackFailureCause;
}

export interface TrackSearchResult {
	matches: { entryId: number; track: Track }[];
	firstSkipped: SkippedTrack | null;
}

export interface PlayableTrackFinderDependencies {
	networkType: ReadonlyValue<NetworkType>;
	library: Pick<LibraryService, "getTracks">;
	streamCache: Pick<StreamCache, "getCachedPath">;
}

function listBatchIndexes(queue: Queue, search: TrackSearch, offset: number): number[] {
	const entryCount = queue.trackIds.length;
	const batchSize = Math.min(Math.max(offset, FIRST_BATCH_SIZE), MAX_BATCH_SIZE);
	const indexes: number[] = [];
	for (let distance = offset; distance < Math.min(offset + batchSize, entryCount); distance++) {
		const index = search.startIndex + distance * search.step;
		if (search.shouldWrap || (index >= 0 && index < entryCount)) {
			indexes.push((index + entryCount) % entryCount);
		}
	}
	return indexes;
}

/** Finds the queue entries that can play now, without a request. It visits an entry at most once. */
export class PlayableTrackFinder {
	constructor(private readonly dependencies: PlayableTrackFinderDependencies) {}

	async findTracks(queue: Queue, search: TrackSearch): Promise<TrackSearchResult> {
		const result: TrackSearchResult = { matches: [], firstSkipped: null };
		let visitedCount = 0;
		for await (const entry of this.iterateEntries(queue, search)) {
			const shouldCheckCache = visitedCount++ < MAX_CACHE_LOOKUP_COUNT;
			const cause = await this.getSkipCause(entry.track, search.failureLog, shouldCheckCache);
			if (cause !== null) {
				result.firstSkipped ??= { track: entry.track, cause };
			} else if (result.matches.push(entry) === search.maxCount) {
				break;
			}
		}
		return result;
	}

	private async *iterateEntries(
		queue: Queue,
		search: TrackSearch,
	): AsyncGenerator<{ entryId: number; track: Track }> {
		let offset = 0;
		let indexes = listBatchIndexes(queue, search, offset);
		while (indexes.length > 0) {
			const trackIds = indexes.map((index) => queue.trackIds[index] as number);
			const tracks = await this.dependencies.library.getTracks(trackIds);
			const trackById = new Map(tracks.map((track) => [track.id, track]));
			for (const index of indexes) {
				const track = trackById.get(queue.trackIds[index] as number);
				if (track) {
					yield { entryId: queue.entryIds[index] as number, track };
				}
			}
			offset += indexes.length;
			indexes = listBatchIndexes(queue, search, offset);
		}
	}

	private async getSkipCause(
		track: Track,
		failureLog: FailureLog | undefined,
		shouldCheckCache: boolean,
	): Promise<PlaybackFailureCause | null> {
		const { networkType, streamCache } = this.dependencies;
		const trackCause = track.isListed ? failureLog?.getTrackFailure(track) : "notFound";
		if (trackCause) {
			return trackCause;
		}
		const streamCause =
			networkType.get() === "none" ? "offline" : failureLog?.getSourceFailure(track);
		if (!streamCause || track.isAvailableOffline) {
			return null;
		}
		return shouldCheckCache && (await streamCache.getCachedPath(track)) ? null : streamCause;
	}
}
