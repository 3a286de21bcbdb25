import type { PageRange } from "../models/sort";
import { createItem } from "./browse-items";
import type { BrowsableNode } from "./media-node";
import type { BrowseItem } from "./protocol";
import type { RemoteLabels } from "./remote-labels";

export interface PagedList {
	itemCount: number;
	loadItems(range: PageRange): Promise<BrowseItem[]>;
}

export function createFixedList(items: BrowseItem[]): PagedList {
	return {
		itemCount: items.length,
		loadItems: async ({ offset, limit }) => items.slice(offset, offset + limit),
	};
}

/** Splits `range` into at most `maxCount` parts whose size is a power of `maxCount`. */
function splitRange({ offset, limit }: PageRange, maxCount: number): PageRange[] {
	let partSize = maxCount;
	while (partSize * maxCount < limit) {
		partSize *= maxCount;
	}
	return Array.from({ length: Math.ceil(limit / partSize) }, (_value, index) => ({
		offset: offset + index * partSize,
		limit: Math.min(partSize, limit - index * partSize),
	}));
}

/**
 * Returns the items of `node`, or sub-lists of them when they exceed `maxItemCount`. Cars have no
 * "load more" and limit the depth of navigation, which a chain of pages would exceed.
 */
export async function loadPage(
	list: PagedList,
	node: BrowsableNode,
	{ maxItemCount, labels }: { maxItemCount: number; labels: RemoteLabels },
): Promise<BrowseItem[]> {
	const { offset = 0, limit = list.itemCount } = node.range ?? {};
	const range = { offset, limit: Math.max(0, Math.min(limit, list.itemCount - offset)) };
	if (range.limit <= maxItemCount) {
		return list.loadItems(range);
	}
	return Promise.all(
		splitRange(range, maxItemCount).map(async (part) => {
			const [firstItem] = await list.loadItems({ offset: part.offset, limit: 1 });
			const subtitle = labels.formatRange(part.offset + 1, part.offset + part.limit);
			const title = firstItem ? `${firstItem.title} …` : subtitle;
			return createItem({ ...node, range: part }, title, { subtitle });
		}),
	);
}
