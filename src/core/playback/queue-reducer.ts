import {
	clampIndex,
	createEntryIds,
	EMPTY_QUEUE,
	type EntryPosition,
	getCurrentEntryId,
	type Queue,
	type QueueContext,
} from "./queue";
import { shuffleAll, shuffleUpcoming, unshuffle } from "./queue-shuffle";

/** A `seed` is from 0 to 1. The caller supplies it, which keeps the reducer pure. */
export type QueueAction =
	| { type: "replace"; trackIds: readonly number[]; index: number; context: QueueContext | null }
	| { type: "insertNext" | "append"; trackIds: readonly number[] }
	| { type: "move"; entryId: number; toIndex: number }
	| { type: "remove" | "jump"; entryId: number }
	| { type: "restore"; position: EntryPosition }
	| { type: "removeTracks"; trackIds: ReadonlySet<number> }
	| { type: "mergeTracks"; survivingIds: ReadonlyMap<number, number> }
	/** "shuffleAll" moves the current entry to the front and randomizes every other one. */
	| { type: "shuffleUpcoming" | "shuffleAll"; seed: number }
	| { type: "unshuffle" | "clear" };

/** Uses concat, because spreading 100,000 items into splice overflows the stack. */
function insertItems(list: readonly number[], index: number, items: readonly number[]): number[] {
	return list.slice(0, index).concat(items, list.slice(index));
}

function removeItem(list: readonly number[], index: number): number[] {
	const copy = list.slice();
	copy.splice(index, 1);
	return copy;
}

function moveItem(list: readonly number[], fromIndex: number, toIndex: number): number[] {
	const copy = list.slice();
	copy.splice(toIndex, 0, ...copy.splice(fromIndex, 1));
	return copy;
}

function insertTracks(queue: Queue, trackIds: readonly number[], isNext: boolean): Queue {
	const newEntryIds = createEntryIds(queue.nextEntryId, trackIds.length);
	const currentEntryId = getCurrentEntryId(queue);
	const getInsertionIndex = (order: readonly number[]): number =>
		isNext && currentEntryId !== null ? order.indexOf(currentEntryId) + 1 : order.length;
	const index = getInsertionIndex(queue.entryIds);
	const original = queue.originalEntryIds;
	return {
		...queue,
		trackIds: insertItems(queue.trackIds, index, trackIds),
		entryIds: insertItems(queue.entryIds, index, newEntryIds),
		originalEntryIds: original && insertItems(original, getInsertionIndex(original), newEntryIds),
		nextEntryId: queue.nextEntryId + trackIds.length,
	};
}

function moveEntry(queue: Queue, entryId: number, requestedIndex: number): Queue {
	const fromIndex = queue.entryIds.indexOf(entryId);
	const toIndex = clampIndex(requestedIndex, queue.entryIds.length);
	if (fromIndex === -1 || fromIndex === toIndex) {
		return queue;
	}
	const entryIds = moveItem(queue.entryIds, fromIndex, toIndex);
	return {
		...queue,
		trackIds: moveItem(queue.trackIds, fromIndex, toIndex),
		entryIds,
		currentIndex: entryIds.indexOf(queue.entryIds[queue.currentIndex] as number),
	};
}

function clearQueue(queue: Queue): Queue {
	return { ...EMPTY_QUEUE, nextEntryId: queue.nextEntryId };
}

function removeEntry(queue: Queue, entryId: number): Queue {
	const index = queue.entryIds.indexOf(entryId);
	if (index === -1) {
		return queue;
	}
	const remainingCount = queue.entryIds.length - 1;
	if (remainingCount === 0) {
		return clearQueue(queue);
	}
	const original = queue.originalEntryIds;
	const currentIndex = index < queue.currentIndex ? queue.currentIndex - 1 : queue.currentIndex;
	return {
		...queue,
		trackIds: removeItem(queue.trackIds, index),
		entryIds: removeItem(queue.entryIds, index),
		originalEntryIds: original && removeItem(original, original.indexOf(entryId)),
		currentIndex: clampIndex(currentIndex, remainingCount),
	};
}

function restoreEntry(queue: Queue, { trackId, index, originalIndex }: EntryPosition): Queue {
	const entryId = queue.nextEntryId;
	const original = queue.originalEntryIds;
	return {
		...moveEntry(insertTracks(queue, [trackId], false), entryId, index),
		originalEntryIds: original && insertItems(original, originalIndex, [entryId]),
	};
}

function removeTracks(queue: Queue, removedTrackIds: ReadonlySet<number>): Queue {
	const isKept = (_id: number, index: number): boolean =>
		!removedTrackIds.has(queue.trackIds[index] as number);
	const entryIds = queue.entryIds.filter(isKept);
	if (entryIds.length === queue.entryIds.length) {
		return queue;
	}
	if (entryIds.length === 0) {
		return clearQueue(queue);
	}
	const keptEntryIds = new Set(entryIds);
	const precedingCount = queue.entryIds.slice(0, queue.currentIndex).filter(isKept).length;
	return {
		...queue,
		trackIds: queue.trackIds.filter(isKept),
		entryIds,
		originalEntryIds: queue.originalEntryIds?.filter((id) => keptEntryIds.has(id)) ?? null,
		currentIndex: clampIndex(precedingCount, entryIds.length),
	};
}

function jumpToEntry(queue: Queue, entryId: number): Queue {
	const currentIndex = queue.entryIds.indexOf(entryId);
	const isUnchanged = currentIndex === -1 || currentIndex === queue.currentIndex;
	return isUnchanged ? queue : { ...queue, currentIndex };
}

/** An action that names an absent entry returns `queue` itself. */
export function reduceQueue(queue: Queue, action: QueueAction): Queue {
	switch (action.type) {
		case "replace":
			return {
				trackIds: action.trackIds.slice(),
				entryIds: createEntryIds(queue.nextEntryId, action.trackIds.length),
				originalEntryIds: null,
				nextEntryId: queue.nextEntryId + action.trackIds.length,
				currentIndex: clampIndex(action.index, action.trackIds.length),
				context: action.context,
			};
		case "insertNext":
			return insertTracks(queue, action.trackIds, true);
		case "append":
			return insertTracks(queue, action.trackIds, false);
		case "move":
			return moveEntry(queue, action.entryId, action.toIndex);
		case "remove":
			return removeEntry(queue, action.entryId);
		case "restore":
			return restoreEntry(queue, action.position);
		case "removeTracks":
			return removeTracks(queue, action.trackIds);
		case "mergeTracks":
			return { ...queue, trackIds: queue.trackIds.map((id) => action.survivingIds.get(id) ?? id) };
		case "jump":
			return jumpToEntry(queue, action.entryId);
		case "shuffleUpcoming":
			return shuffleUpcoming(queue, action.seed);
		case "shuffleAll":
			return shuffleAll(queue, action.seed);
		case "unshuffle":
			return unshuffle(queue);
		case "clear":
			return clearQueue(queue);
	}
}
