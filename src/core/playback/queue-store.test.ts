import assert from "node:assert/strict";
import { MemoryKeyValueStore } from "@dev/fakes/memory-stores";
import { expect, jest, test } from "@jest/globals";
import fc from "fast-check";
import type { SqlExecutor } from "../database/database";
import { createEntryIds, getCurrentEntryId, type Queue } from "./queue";
import type { QueueAction } from "./queue-reducer";
import { QUEUE_CURSOR_KEY, QUEUE_KEY, QueueStore } from "./queue-store";

const databaseWithEveryTrack = { queryAll: async () => [] } as unknown as SqlExecutor;

function openStore(keyValueStore: MemoryKeyValueStore): QueueStore {
	return new QueueStore({ keyValueStore, database: databaseWithEveryTrack });
}

function saveQueue(trackIds: number[], index: number): MemoryKeyValueStore {
	const keyValueStore = new MemoryKeyValueStore();
	const context = { kind: "album", name: 'A "B"' } as const;
	openStore(keyValueStore).dispatch({ type: "replace", trackIds, index, context });
	return keyValueStore;
}

/** Everything that a user can observe. Entry ids may be renumbered by a relaunch. */
function describeQueue(queue: Queue): unknown {
	const originalIndexes = queue.originalEntryIds?.map((id) => queue.entryIds.indexOf(id));
	return [queue.trackIds, queue.currentIndex, queue.context, originalIndexes];
}

function assertConsistentQueue(queue: Queue): void {
	const { entryIds, trackIds, originalEntryIds, currentIndex, nextEntryId } = queue;
	// Node's assert costs far less than expect, and the properties call this thousands of times.
	assert.equal(new Set(entryIds).size, trackIds.length);
	assert.ok(entryIds.every((entryId) => entryId < nextEntryId));
	assert.deepEqual([...(originalEntryIds ?? entryIds)].sort(), [...entryIds].sort());
	assert.ok(currentIndex >= 0 && currentIndex < Math.max(trackIds.length, 1));
}

const steps = fc.record({
	type: fc.constantFrom(
		...(["replace", "insertNext", "append", "move", "remove", "jump", "removeTracks"] as const),
		...(["shuffleUpcoming", "shuffleAll", "unshuffle", "clear", "relaunch"] as const),
	),
	trackIds: fc.array(fc.nat(6), { maxLength: 8 }),
	index: fc.nat(12),
	toIndex: fc.integer({ min: -1, max: 12 }),
	seed: fc.double({ min: 0, max: 1, noNaN: true }),
});

test("random commands and relaunches keep the queue's invariants", () => {
	const property = fc.property(fc.array(steps, { maxLength: 40, size: "max" }), (sequence) => {
		const keyValueStore = new MemoryKeyValueStore();
		let store = openStore(keyValueStore);
		for (const { type, ...step } of sequence) {
			const before = store.get();
			if (type === "relaunch") {
				store = openStore(keyValueStore);
				expect(describeQueue(store.get())).toEqual(describeQueue(before));
				continue;
			}
			const entryId = before.entryIds[step.index] ?? -1;
			const trackIds = type === "removeTracks" ? new Set(step.trackIds) : step.trackIds;
			store.dispatch({ ...step, type, entryId, trackIds, context: null } as QueueAction);
			const after = store.get();
			assertConsistentQueue(after);
			const reassignedEntryIds = after.entryIds.filter((id, index) => {
				const previousTrackId = before.trackIds[before.entryIds.indexOf(id)];
				return previousTrackId !== undefined && previousTrackId !== after.trackIds[index];
			});
			expect(reassignedEntryIds).toEqual([]);
			const currentEntryId = getCurrentEntryId(before) ?? -1;
			if (type !== "jump" && after.entryIds.includes(currentEntryId)) {
				expect(getCurrentEntryId(after)).toBe(currentEntryId);
			}
		}
	});
	fc.assert(property, { seed: 1, numRuns: 200 });
});

test("arbitrary stored records give a consistent queue", () => {
	const ids = fc.array(fc.integer({ min: -1, max: 3 }), { maxLength: 3 });
	const shuffle = fc.record({ entryIds: ids, originalEntryIds: ids });
	const queueText = fc.record({ trackIds: ids, shuffle }).map((value) => JSON.stringify(value));
	const cursorText = fc
		.record({ index: fc.double(), trackId: fc.jsonValue() })
		.map((value) => JSON.stringify(value));
	const texts = fc.oneof(fc.string(), fc.json(), queueText, cursorText);
	const property = fc.property(texts, texts, (queue, cursor) => {
		const keyValueStore = new MemoryKeyValueStore();
		keyValueStore.set(QUEUE_KEY, queue);
		keyValueStore.set(QUEUE_CURSOR_KEY, cursor);
		assertConsistentQueue(openStore(keyValueStore).get());
	});
	fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("a record truncated at any length keeps only complete ids, and the current track", () => {
	const keyValueStore = saveQueue([101, 202, 303], 0);
	const text = keyValueStore.get(QUEUE_KEY) ?? "";
	const results = [...text].map((_character, length) => {
		keyValueStore.set(QUEUE_KEY, text.slice(0, length));
		return openStore(keyValueStore).get().trackIds.join();
	});
	expect([...new Set(results)]).toEqual(["101", "101,202", "101,202,303"]);
});

test("a position save and a jump write under 1 KB with 100,000 entries", () => {
	const keyValueStore = saveQueue(createEntryIds(1, 100_000), 0);
	const store = openStore(keyValueStore);
	const write = jest.spyOn(keyValueStore, "set");
	store.saveProgress({ positionMs: 5000, listenedMs: 5000 });
	store.dispatch({ type: "jump", entryId: 50_000 });
	expect(write.mock.calls.map(([key]) => key)).toEqual([QUEUE_CURSOR_KEY, QUEUE_CURSOR_KEY]);
	expect(write.mock.calls.join().length).toBeLessThan(1000);
});

test("the current track is known without reading the entries", () => {
	const keyValueStore = saveQueue([5, 6, 7], 1);
	const read = jest.spyOn(keyValueStore, "get");
	expect(openStore(keyValueStore).getCurrentTrackId()).toBe(6);
	expect(read.mock.calls).toEqual([[QUEUE_CURSOR_KEY]]);
});
