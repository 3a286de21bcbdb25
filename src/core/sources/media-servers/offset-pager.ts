import { throwIfCancelled } from "~/core/utilities/async";
import { SourceError } from "../source-error";

const MAX_CONCURRENT_PAGE_COUNT = 5;
const MAX_PAGE_COUNT = 10_000;
const MAX_ITEM_COUNT = 1_000_000;

export interface OffsetPage {
	/** Not validated, so that one odd item does not fail its page. */
	items: unknown[];
	/** Absent when the server states no total. */
	totalCount?: number;
}

export interface OffsetListing {
	pageSize: number;
	/** The property that identifies an item. */
	idKey: string;
	signal?: AbortSignal;
	fetchPage(offset: number, limit: number, signal: AbortSignal): Promise<OffsetPage>;
}

function createListingError(detail: string): SourceError {
	return new SourceError("invalidResponse", `The listing is incomplete: ${detail}.`);
}

/** Requests pages ahead of the consumer, and hands them over in order. */
class PagePrefetcher {
	private readonly controller = new AbortController();
	private readonly pagesByOffset = new Map<number, Promise<OffsetPage>>();

	constructor(private readonly listing: OffsetListing) {
		listing.signal?.addEventListener("abort", this.close);
	}

	prefetchPages(firstOffset: number, stride: number, endOffset: number): void {
		const windowEnd = Math.min(firstOffset + stride * MAX_CONCURRENT_PAGE_COUNT, endOffset);
		for (let offset = firstOffset; offset < windowEnd; offset += stride) {
			if (!this.pagesByOffset.has(offset)) {
				const page = this.fetchPage(offset);
				// The rejection is reported by takePage, or is irrelevant once the listing has ended.
				page.catch(() => undefined);
				this.pagesByOffset.set(offset, page);
			}
		}
	}

	takePage(offset: number): Promise<OffsetPage> {
		throwIfCancelled(this.listing.signal);
		const page = this.pagesByOffset.get(offset) ?? this.fetchPage(offset);
		this.pagesByOffset.delete(offset);
		return page;
	}

	readonly close = (): void => {
		this.listing.signal?.removeEventListener("abort", this.close);
		this.controller.abort();
	};

	private fetchPage(offset: number): Promise<OffsetPage> {
		return this.listing.fetchPage(offset, this.listing.pageSize, this.controller.signal);
	}
}

function takeNewItems(items: unknown[], idKey: string, seenIds: Set<unknown>): unknown[] {
	return items.filter((item) => {
		const id = (item as Record<string, unknown> | null)?.[idKey];
		const isNew = id === undefined || !seenIds.has(id);
		seenIds.add(id);
		return isNew;
	});
}

/**
 * Yields each item once. A short page can be the server's own limit, so only an empty page or the
 * stated total ends the listing. It rejects when items may have been missed.
 */
export async function* iterateOffsetPages(listing: OffsetListing): AsyncGenerator<unknown[]> {
	const prefetcher = new PagePrefetcher(listing);
	const seenIds = new Set<unknown>();
	let totalCount: number | undefined;
	let offset = 0;
	let itemCount = 0;
	let previousLength = listing.pageSize;
	try {
		for (let pageCount = 0; totalCount === undefined || offset < totalCount; pageCount++) {
			if (pageCount >= MAX_PAGE_COUNT || offset >= MAX_ITEM_COUNT) {
				throw createListingError(`it did not end after ${pageCount} pages and ${offset} items`);
			}
			const page = await prefetcher.takePage(offset);
			if (totalCount !== undefined && (page.totalCount ?? totalCount) < totalCount) {
				throw createListingError(`totalCount fell from ${totalCount} to ${page.totalCount}`);
			}
			totalCount ??= page.totalCount;
			const { length } = page.items;
			if (length === 0) {
				break;
			}
			const newItems = takeNewItems(page.items, listing.idKey, seenIds);
			if (newItems.length === 0) {
				throw createListingError(`the page at offset ${offset} repeats earlier items`);
			}
			offset += length;
			itemCount += newItems.length;
			// Two pages of equal length reveal the page size of a server that caps it.
			if (length === previousLength || length === listing.pageSize) {
				prefetcher.prefetchPages(offset, length, totalCount ?? MAX_ITEM_COUNT);
			}
			previousLength = length;
			yield newItems;
		}
	} finally {
		prefetcher.close();
	}
	if (totalCount !== undefined && itemCount < totalCount) {
		throw createListingError(`it held ${itemCount} of ${totalCount} items`);
	}
}
