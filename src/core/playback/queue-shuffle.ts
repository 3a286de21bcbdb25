import type { Queue } from "./queue";

// The Park-Miller generator. Its products stay below 2^53, so they are exact.
const GENERATOR_MODULUS = 2_147_483_647;
const GENERATOR_MULTIPLIER = 48_271;

function swapItems(list: number[], leftIndex: number, rightIndex: number): void {
	const leftItem = list[leftIndex] as number;
	list[leftIndex] = list[rightIndex] as number;
	list[rightIndex] = leftItem;
}

/** Moves the current entry to `currentIndex`, then applies Fisher-Yates to the entries after it. */
function shuffleAfter(queue: Queue, currentIndex: number, seed: number): Queue {
	const trackIds = queue.trackIds.slice();
	const entryIds = queue.entryIds.slice();
	if (currentIndex !== queue.currentIndex) {
		swapItems(trackIds, currentIndex, queue.currentIndex);
		swapItems(entryIds, currentIndex, queue.currentIndex);
	}
	let state = 1 + Math.floor(seed * (GENERATOR_MODULUS - 2));
	for (let index = trackIds.length - 1; index > currentIndex + 1; index--) {
		state = (state * GENERATOR_MULTIPLIER) % GENERATOR_MODULUS;
		const otherIndex = currentIndex + 1 + (state % (index - currentIndex));
		swapItems(trackIds, index, otherIndex);
		swapItems(entryIds, index, otherIndex);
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
