import { SourceError } from "./source-error";

const MAX_PAGE_COUNT = 5000;

export interface CursorPage<Item, Cursor> {
	items: Item[];
	/** Null on the last page. */
	nextCursor: Cursor | null;
}

/** Yields each page's items. A repeated cursor or too many pages is an error, never a loop. */
export async function* iteratePages<Item, Cursor extends string | number>(
	fetchPage: (cursor: Cursor | null) => Promise<CursorPage<Item, Cursor>>,
): AsyncGenerator<Item[]> {
	const usedCursors = new Set<Cursor>();
	let cursor: Cursor | null = null;
	do {
		const page: CursorPage<Item, Cursor> = await fetchPage(cursor);
		yield page.items;
		cursor = page.nextCursor;
		if (cursor !== null) {
			if (usedCursors.has(cursor) || usedCursors.size >= MAX_PAGE_COUNT) {
				throw new SourceError(
					"invalidResponse",
					`The listing did not end after ${usedCursors.size + 1} pages.`,
				);
			}
			usedCursors.add(cursor);
		}
	} while (cursor !== null);
}

export async function collectPages<Item>(pages: AsyncIterable<Item[]>): Promise<Item[]> {
	const collectedPages: Item[][] = [];
	for await (const items of pages) {
		collectedPages.push(items);
	}
	return collectedPages.flat();
}
