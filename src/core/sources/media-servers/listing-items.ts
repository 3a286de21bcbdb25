import { type ZodType, z } from "zod";
import { throwIfCancelled } from "~/core/utilities/async";
import type { ListedTrack, ListingPage } from "../source-client";

/** Bounds the time for which one conversion blocks the JavaScript thread. */
const MAX_BATCH_SIZE = 250;
/** What servers report in place of an absent tag. */
const PLACEHOLDER_PATTERN = /^\[(unknown( artist| album)?|non-album tracks)\]$/i;

/** Servers disagree on whether an id is a string or a number. */
export const idSchema = z.union([z.string(), z.number().transform(String)]);
/** Servers omit empty lists. The items are validated one by one. */
export const itemListSchema = z.array(z.unknown()).default([]);

export function normalizeTagText(text: string | number | null | undefined): string | null {
	const trimmedText = String(text ?? "").trim();
	return trimmedText === "" || PLACEHOLDER_PATTERN.test(trimmedText) ? null : trimmedText;
}

/** Converts a path on the server's disk, which can run Windows, to a track path. */
export function normalizeServerPath(path: string): string {
	return path.replace(/\\/g, "/").replace(/^\/+/, "");
}

export function parseValidItems<Item>(items: unknown[], schema: ZodType<Item>): Item[] {
	return items.flatMap((item) => {
		const result = schema.safeParse(item);
		return result.success ? [result.data] : [];
	});
}

/** Validates and converts each item. `convertItem` returns null for an unsupported format. */
export async function* convertTrackPages<Item>(
	pages: AsyncIterable<unknown[]>,
	schema: ZodType<Item>,
	convertItem: (item: Item) => ListedTrack | null,
	signal: AbortSignal,
): AsyncGenerator<ListingPage> {
	for await (const items of pages) {
		for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
			throwIfCancelled(signal);
			const batch = items.slice(start, start + MAX_BATCH_SIZE);
			const validItems = parseValidItems(batch, schema);
			const tracks = validItems.map(convertItem).filter((track) => track !== null);
			yield {
				tracks,
				unsupportedCount: validItems.length - tracks.length,
				unreadableCount: batch.length - validItems.length,
			};
		}
	}
}
