import { describe, expect, test } from "@jest/globals";
import fc from "fast-check";
import {
	createEntryIds,
	EMPTY_QUEUE,
	type EntryPosition,
	getCurrentEntryId,
	getCurrentTrackId,
	getEntryPosition,
	type Queue,
} from "./queue";
import { type QueueAction, reduceQueue } from "./queue-reducer";

function createQueue(trackIds: number[], index = 0, ...actions: QueueAction[]): Queue {
	const replace: QueueAction = { type: "replace", trackIds, index, context: null };
	return [replace, ...actions].reduce(reduceQueue, EMPTY_QUEUE);
}

const SHUFFLE: QueueAction = { type: "shuffleUpcoming", seed: 0.42 };

describe("edits", () => {
	test("insertNext inserts after the current entry, and append at the end", () => {
		const queue = createQueue(
			[1, 2, 3],
			1,
			{ type: "insertNext", trackIds: [4, 5] },
			{ type: "append", trackIds: [6] },
		);
		expect(queue.trackIds).toEqual([1, 2, 4, 5, 3, 6]);
	});

	test("removing the second entry of a track keeps the first", () => {
		const queue = createQueue([7, 8, 7], 0, { type: "remove", entryId: 2 });
		expect(queue).toMatchObject({ trackIds: [7, 8], entryIds: [0, 1], currentIndex: 0 });
	});

	test("removing the current entry selects the following one", () => {
		expect(getCurrentTrackId(createQueue([1, 2, 3], 1, { type: "remove", entryId: 1 }))).toBe(3);
	});

	test("moving an entry across the current one keeps the current entry", () => {
		const queue = createQueue([1, 2, 3], 1, { type: "move", entryId: 2, toIndex: 0 });
		expect(queue).toMatchObject({ trackIds: [3, 1, 2], currentIndex: 2 });
	});

	test("removeTracks removes every entry of the tracks", () => {
		const queue = createQueue([1, 2, 1, 3], 2, { type: "removeTracks", trackIds: new Set([1]) });
		expect(queue).toMatchObject({ trackIds: [2, 3], currentIndex: 1 });
	});

	test.each([-5, Number.NaN, 99])("the start index %d is clamped", (index) => {
		expect(createQueue([1, 2], index).currentIndex).toBe(index === 99 ? 1 : 0);
	});

	test("an action for an absent entry returns the same queue", () => {
		const queue = createQueue([1, 2]);
		expect(reduceQueue(queue, { type: "remove", entryId: 9 })).toBe(queue);
		expect(reduceQueue(queue, { type: "jump", entryId: 9 })).toBe(queue);
		expect(reduceQueue(queue, { type: "move", entryId: 9, toIndex: 0 })).toBe(queue);
	});

	test("500,000 tracks can be inserted at once", () => {
		const trackIds = createEntryIds(10, 500_000);
		expect(createQueue([1, 2], 0, { type: "insertNext", trackIds }).trackIds).toHaveLength(500_002);
	});
});

describe("shuffle", () => {
	const trackIds = createEntryIds(1, 30);

	test("randomizes only what follows the current entry", () => {
		const queue = createQueue(trackIds, 9, SHUFFLE);
		expect(queue.trackIds.slice(0, 10)).toEqual(trackIds.slice(0, 10));
		expect(queue.trackIds).not.toEqual(trackIds);
	});

	test("shuffleAll puts the chosen track first, so that every other one follows it", () => {
		const queue = createQueue(trackIds, 9, { type: "shuffleAll", seed: 0.1 });
		expect([queue.currentIndex, queue.trackIds[0]]).toEqual([0, 10]);
		expect(reduceQueue(queue, { type: "unshuffle" })).toMatchObject({ trackIds, currentIndex: 9 });
	});

	test("turning it off restores the order with the edits made meanwhile", () => {
		const queue = createQueue(
			[1, 2, 3, 4, 5],
			1,
			SHUFFLE,
			{ type: "insertNext", trackIds: [6] },
			{ type: "append", trackIds: [7] },
			{ type: "remove", entryId: 3 },
			{ type: "move", entryId: 4, toIndex: 0 },
			{ type: "unshuffle" },
		);
		expect(queue).toMatchObject({ trackIds: [1, 2, 6, 3, 5, 7], currentIndex: 1 });
	});

	test("a restored entry returns to its index in both orders", () => {
		const queue = createQueue(trackIds, 0, SHUFFLE);
		const position = getEntryPosition(queue, 12) as EntryPosition;
		const restored = reduceQueue(reduceQueue(queue, { type: "remove", entryId: 12 }), {
			type: "restore",
			position,
		});
		expect(restored.trackIds).toEqual(queue.trackIds);
		expect(reduceQueue(restored, { type: "unshuffle" }).trackIds).toEqual(trackIds);
	});

	test("each of the six orders of three tracks is about equally likely", () => {
		const counts = new Map<string, number>();
		for (const value of fc.sample(fc.noBias(fc.nat(999_999)), { seed: 1, numRuns: 6000 })) {
			const queue = createQueue([0, 1, 2, 3], 0, { ...SHUFFLE, seed: value / 1e6 });
			counts.set(queue.trackIds.join(), (counts.get(queue.trackIds.join()) ?? 0) + 1);
		}
		expect(counts.size).toBe(6);
		expect(Math.min(...counts.values())).toBeGreaterThan(900);
	});

	test("shuffling and unshuffling any queue restores it", () => {
		const seeds = fc.double({ min: 0, max: 1, noNaN: true });
		fc.assert(
			fc.property(fc.array(fc.nat(5)), fc.nat(), seeds, (ids, index, seed) => {
				const queue = createQueue(ids, index);
				const shuffled = reduceQueue(queue, { type: "shuffleUpcoming", seed });
				expect(getCurrentEntryId(shuffled)).toBe(getCurrentEntryId(queue));
				expect(reduceQueue(shuffled, { type: "unshuffle" })).toEqual(queue);
			}),
			{ seed: 1 },
		);
	});
});
