import mitt from "mitt";
import { z } from "zod";
import type { SqlExecutor } from "../database/database";
import type { Unsubscribe } from "../platform/device";
import type { KeyValueStore } from "../platform/stores";
import { runInBackground } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import { parseStoredJson } from "../utilities/stored-value";
import { clampIndex, EMPTY_QUEUE, getCurrentEntryId, getCurrentTrackId, type Queue } from "./queue";
import { type QueueAction, reduceQueue } from "./queue-reducer";
import { parseQueue, serializeQueue } from "./queue-serialization";

export const QUEUE_KEY = "queue";
export const QUEUE_CURSOR_KEY = "queueCursor";

const cursorSchema = z.object({
	index: z.number().catch(0),
	trackId: z.number().nullable().catch(null),
	positionMs: z.number().nonnegative().catch(0),
	listenedMs: z.number().nonnegative().catch(0),
});

type QueueCursor = z.infer<typeof cursorSchema>;
export type TrackProgress = Pick<QueueCursor, "positionMs" | "listenedMs">;

const NO_PROGRESS: TrackProgress = { positionMs: 0, listenedMs: 0 };

/** Trusts the cursor's track over its index, and adds the track when a truncation lost it. */
function applyCursor(queue: Queue, { index, trackId }: QueueCursor): Queue {
	if (trackId === null || queue.trackIds[index] === trackId) {
		return { ...queue, currentIndex: clampIndex(index, queue.trackIds.length) };
	}
	const repairedQueue = queue.trackIds.includes(trackId)
		? queue
		: reduceQueue(queue, { type: "append", trackIds: [trackId] });
	return { ...repairedQueue, currentIndex: repairedQueue.trackIds.indexOf(trackId) };
}

/**
 * Saves the queue as two records: the entries, and a small cursor with the current track and
 * position. Launch reads only the cursor; the entries are parsed on first use.
 */
export class QueueStore implements ReadonlyValue<Queue> {
	readonly events = mitt<{ changed: Queue; currentEntryChanged: undefined }>();
	private queue: Queue | null = null;
	private cursor: QueueCursor;

	constructor(
		private readonly dependencies: { keyValueStore: KeyValueStore; database: SqlExecutor },
	) {
		const text = dependencies.keyValueStore.get(QUEUE_CURSOR_KEY);
		this.cursor = parseStoredJson(text, cursorSchema) ?? cursorSchema.parse({});
	}

	get(): Queue {
		if (this.queue === null) {
			const text = this.dependencies.keyValueStore.get(QUEUE_KEY);
			this.queue = applyCursor(parseQueue(text), this.cursor);
			runInBackground("Pruning the queue", this.pruneRemovedTracks());
		}
		return this.queue;
	}

	subscribe(listener: (queue: Queue) => void): Unsubscribe {
		this.events.on("changed", listener);
		return () => this.events.off("changed", listener);
	}

	getCurrentTrackId(): number | null {
		return this.cursor.trackId ?? getCurrentTrackId(this.get());
	}

	/** The saved progress of the current entry. */
	getProgress(): TrackProgress {
		return { positionMs: this.cursor.positionMs, listenedMs: this.cursor.listenedMs };
	}

	saveProgress(progress: TrackProgress): void {
		this.saveCursor({ ...this.cursor, ...progress });
	}

	/** Applies `actions` as one change. A new current entry starts with no progress. */
	dispatch(...actions: QueueAction[]): void {
		const isReplaced = actions[0]?.type === "replace";
		const previous = isReplaced ? (this.queue ?? EMPTY_QUEUE) : this.get();
		const queue = actions.reduce(reduceQueue, previous);
		if (queue === previous) {
			return;
		}
		this.queue = queue;
		if (
			queue.trackIds !== previous.trackIds ||
			queue.entryIds !== previous.entryIds ||
			queue.originalEntryIds !== previous.originalEntryIds
		) {
			this.dependencies.keyValueStore.set(QUEUE_KEY, serializeQueue(queue));
		}
		const isSameEntry = getCurrentEntryId(queue) === getCurrentEntryId(previous);
		this.saveCursor({
			index: queue.currentIndex,
			trackId: getCurrentTrackId(queue),
			...(isSameEntry ? this.getProgress() : NO_PROGRESS),
		});
		if (!isSameEntry) {
			this.events.emit("currentEntryChanged");
		}
		this.events.emit("changed", queue);
	}

	async pruneRemovedTracks(): Promise<void> {
		const { trackIds } = this.get();
		if (trackIds.length === 0) {
			return;
		}
		const rows = await this.dependencies.database.queryAll<{ trackId: number }>(
			"SELECT value AS trackId FROM json_each(?) WHERE value NOT IN (SELECT id FROM tracks)",
			[JSON.stringify(trackIds)],
		);
		if (rows.length > 0) {
			this.dispatch({ type: "removeTracks", trackIds: new Set(rows.map((row) => row.trackId)) });
		}
	}

	private saveCursor(cursor: QueueCursor): void {
		this.cursor = cursor;
		this.dependencies.keyValueStore.set(QUEUE_CURSOR_KEY, JSON.stringify(cursor));
	}
}
