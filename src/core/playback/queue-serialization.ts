import { z } from "zod";
import { parseStoredJson } from "../utilities/stored-value";
import { createEntryIds, EMPTY_QUEUE, QUEUE_CONTEXT_KINDS, type Queue } from "./queue";

/** One check for the whole array, because z.array costs microseconds per item. */
const idsSchema = z.custom<number[]>(
	(value) => Array.isArray(value) && value.every(Number.isSafeInteger),
);

const shuffleSchema = z.object({ entryIds: idsSchema, originalEntryIds: idsSchema });

const storedQueueSchema = z.object({
	trackIds: idsSchema,
	context: z
		.object({ kind: z.enum(QUEUE_CONTEXT_KINDS), name: z.string().optional() })
		.nullable()
		.catch(null),
	shuffle: shuffleSchema.nullable().catch(null),
});

type StoredQueue = z.infer<typeof storedQueueSchema>;

/** Leaves out the current index, which changes with every track and has its own record. */
export function serializeQueue({ trackIds, context, entryIds, originalEntryIds }: Queue): string {
	// `trackIds` comes first, so that a truncated record still begins with the play order.
	const shuffle = originalEntryIds && { entryIds, originalEntryIds };
	return JSON.stringify({ trackIds, context, shuffle });
}

/** Keeps the complete track ids at the start of a truncated record. */
function parseTruncatedQueue(text: string): StoredQueue | null {
	const completeIds = /^\{"trackIds":\[([\d,]*)[,\]]/.exec(text)?.[1] ?? "";
	return parseStoredJson(`{"trackIds":[${completeIds}]}`, storedQueueSchema);
}

function isShuffleConsistent(shuffle: z.infer<typeof shuffleSchema>, entryCount: number): boolean {
	const unmatchedEntryIds = new Set(shuffle.entryIds);
	return (
		shuffle.entryIds.length === entryCount &&
		shuffle.originalEntryIds.length === entryCount &&
		shuffle.originalEntryIds.every((entryId) => unmatchedEntryIds.delete(entryId))
	);
}

/** Returns whatever is valid in `text`, with the first entry as the current one. */
export function parseQueue(text: string | null): Queue {
	const stored = parseStoredJson(text, storedQueueSchema) ?? parseTruncatedQueue(text ?? "");
	if (stored === null) {
		return EMPTY_QUEUE;
	}
	const { trackIds, context, shuffle } = stored;
	const order =
		shuffle && isShuffleConsistent(shuffle, trackIds.length)
			? shuffle
			: { entryIds: createEntryIds(0, trackIds.length), originalEntryIds: null };
	const nextEntryId = order.entryIds.reduce((next, entryId) => Math.max(next, entryId + 1), 0);
	return { trackIds, context, ...order, nextEntryId, currentIndex: 0 };
}
