import { appendToGroup } from "./append-to-group";
import type { LibraryTrack } from "./match-tracks";

/**
 * Maps each index of `restored` to the index of its counterpart in `existing`. Another copy of the
 * song counts, because an earlier restore may have used it while the original's source was absent.
 */
export function pairTracks(
	restored: readonly LibraryTrack[],
	existing: readonly LibraryTrack[],
): Map<number, number> {
	const pairs = new Map<number, number>();
	for (const identity of ["trackId", "songKey"] as const) {
		const pairedIndexes = new Set(pairs.values());
		const indexesByKey = new Map<number | string | null, number[]>();
		// In reverse, so that pop() returns the earliest occurrence.
		for (const [index, track] of [...existing.entries()].reverse()) {
			if (track[identity] !== null && !pairedIndexes.has(index)) {
				appendToGroup(indexesByKey, track[identity], index);
			}
		}
		for (const [index, track] of restored.entries()) {
			const existingIndex = pairs.has(index) ? undefined : indexesByKey.get(track[identity])?.pop();
			if (existingIndex !== undefined) {
				pairs.set(index, existingIndex);
			}
		}
	}
	return pairs;
}

/** Keeps all of `existing` in order, and inserts each absent track after its predecessor. */
export function mergeTrackLists<Item extends LibraryTrack>(
	restored: readonly Item[],
	existing: readonly Item[],
): Item[] {
	const pairs = pairTracks(restored, existing);
	const insertionsByPredecessor = new Map<number, Item[]>();
	let predecessorIndex = -1;
	for (const [index, track] of restored.entries()) {
		predecessorIndex = pairs.get(index) ?? predecessorIndex;
		if (!pairs.has(index)) {
			appendToGroup(insertionsByPredecessor, predecessorIndex, track);
		}
	}
	return [
		...(insertionsByPredecessor.get(-1) ?? []),
		...existing.flatMap((item, index) => [item, ...(insertionsByPredecessor.get(index) ?? [])]),
	];
}
