import type { Queue } from "./queue";

const MAX_INT32 = 0x7fff_ffff;

/** Moves the current entry to `currentIndex`, then applies Fisher-Yates to the entries after it. */
function shuffleAfter(queue: Queue, currentIndex: number, seed: number): Queue {
	const trackIds = queue.trackIds.slice();
	const entryIds = queue.entryIds.slice();
	for (const list of [trackIds, entryIds]) {
		list.splice(currentIndex, 0, ...list.splice(queue.currentIndex, 1));
	}
	// The xorshift32 generator and the swaps are inline, because Hermes interprets every call.
	let state = 1 + Math.floor(seed * (MAX_INT32 - 1));
	for (let index = trackIds.length - 1; index > currentIndex + 1; index--) {
		state ^= state << 13;
		state ^= state >>> 17;
		state ^= state << 5;
		const otherIndex = currentIndex + 1 + ((state & MAX_INT32) % (index - currentIndex));
		const trackId = trackIds[index] as number;
		const entryId = entryIds[index] as number;
		trackIds[index] = trackIds[otherIndex] as number;
		entryIds[index] = entryIds[otherIndex] as number;
		trackIds[otherIndex] = trackId;
		entryIds[otherIndex] = entryId;
	}
	const originalEntryIds = queue.originalEntryIds ?? queue.entryIds;
	return { ...queue, trackIds, entryIds, originalEntryIds, currentIndex };
}

export function shuffleUpcoming(queue: Queue, seed: number): Queue {
	return shuffleAfter(queue, queue.currentIndex, seed);
}

export function shuffleAll(queue: Queue, seed: number): Queue {
	return shuffleAfter(queue, 0, seed);
}

export function unshuffle(queue: Queue): Queue {
	const entryIds = queue.originalEntryIds;
	if (entryIds === null) {
		return queue;
	}
	const trackIdByEntryId = new Map<number, number>();
	queue.entryIds.forEach((entryId, index) => {
		trackIdByEntryId.set(entryId, queue.trackIds[index] as number);
	});
	return {
		...queue,
		trackIds: entryIds.map((entryId) => trackIdByEntryId.get(entryId) as number),
		entryIds,
		originalEntryIds: null,
		currentIndex: Math.max(entryIds.indexOf(queue.entryIds[queue.currentIndex] as number), 0),
	};
}
