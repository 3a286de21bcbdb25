export const REPEAT_MODES = ["off", "all", "one"] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export const QUEUE_CONTEXT_KINDS = [
	"songs",
	"favorites",
	"album",
	"artist",
	"playlist",
	"search",
	"history",
	"mostPlayed",
	"recentlyPlayed",
	"downloads",
] as const;

/** The list that the queue was started from. */
export interface QueueContext {
	kind: (typeof QUEUE_CONTEXT_KINDS)[number];
	/** The name of the album, artist or playlist. */
	name?: string;
}

/**
 * Parallel arrays of numbers instead of one object per entry, so that copying and serializing
 * 100,000 entries runs in the engine's native code.
 */
export interface Queue {
	/** In play order. */
	trackIds: readonly number[];
	/** `entryIds[index]` identifies `trackIds[index]`, since a track can be queued twice. */
	entryIds: readonly number[];
	/** The order that turning shuffle off restores. Null while shuffle is off. */
	originalEntryIds: readonly number[] | null;
	nextEntryId: number;
	/** 0 in an empty queue. */
	currentIndex: number;
	context: QueueContext | null;
}

export const EMPTY_QUEUE: Queue = {
	trackIds: [],
	entryIds: [],
	originalEntryIds: null,
	nextEntryId: 0,
	currentIndex: 0,
	context: null,
};

export function isQueueShuffled(queue: Queue): boolean {
	return queue.originalEntryIds !== null;
}

export function getCurrentTrackId(queue: Queue): number | null {
	return queue.trackIds[queue.currentIndex] ?? null;
}

export function getCurrentEntryId(queue: Queue): number | null {
	return queue.entryIds[queue.currentIndex] ?? null;
}

/** The index after (`step` 1) or before (`step` -1) the current one, or null past an end. */
export function getAdjacentIndex(
	queue: Queue,
	step: 1 | -1,
	repeatMode: RepeatMode,
): number | null {
	const entryCount = queue.trackIds.length;
	const index = queue.currentIndex + step;
	if (index >= 0 && index < entryCount) {
		return index;
	}
	return repeatMode === "off" || entryCount === 0 ? null : (index + entryCount) % entryCount;
}

/** The index that plays when the current track ends, or null when playback stops. */
export function getIndexAfterEnd(queue: Queue, repeatMode: RepeatMode): number | null {
	return repeatMode === "one" ? queue.currentIndex : getAdjacentIndex(queue, 1, repeatMode);
}

export function createEntryIds(firstEntryId: number, entryCount: number): number[] {
	const entryIds = new Array<number>(entryCount);
	for (let offset = 0; offset < entryCount; offset++) {
		entryIds[offset] = firstEntryId + offset;
	}
	return entryIds;
}

export function clampIndex(index: number, entryCount: number): number {
	return Math.max(0, Math.min(Math.trunc(index) || 0, entryCount - 1));
}

/** What is needed to put an entry back after its removal. */
export interface EntryPosition {
	trackId: number;
	index: number;
	/** The index in the unshuffled order. */
	originalIndex: number;
}

export function getEntryPosition(queue: Queue, entryId: number): EntryPosition | null {
	const index = queue.entryIds.indexOf(entryId);
	const trackId = queue.trackIds[index];
	const originalIndex = queue.originalEntryIds?.indexOf(entryId) ?? index;
	return trackId === undefined ? null : { trackId, index, originalIndex };
}
