import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { DataTopic } from "~/core/events";
import type { PageRange } from "~/core/models/sort";
import { useDataQuery } from "./use-data-query";

const PAGE_SIZE = 60;
/** Pages that scrolled out of view are dropped, so memory does not grow with the list. */
const PAGE_RETENTION_MS = 10_000;

export interface PagedSource<Item> {
	topics: readonly DataTopic[];
	/** Identifies the list, with its sort and filters. */
	key: readonly unknown[];
	countItems(): Promise<number>;
	listItems(page: PageRange): Promise<Item[]>;
}

export interface PagedList {
	countQuery: UseQueryResult<number>;
	/** The `data` of a FlashList whose rows call usePagedItem. */
	indexes: number[];
}

export function usePagedList<Item>(source: PagedSource<Item>): PagedList {
	const countQuery = useDataQuery(source.topics, [...source.key, "count"], source.countItems);
	const itemCount = countQuery.data ?? 0;
	const indexes = useMemo(
		() => Array.from({ length: itemCount }, (_, index) => index),
		[itemCount],
	);
	return { countQuery, indexes };
}

/** Returns undefined while the page of `index` loads. The rows of one page share one read. */
export function usePagedItem<Item>(source: PagedSource<Item>, index: number): Item | undefined {
	const offset = index - (index % PAGE_SIZE);
	return useDataQuery(
		source.topics,
		[...source.key, offset],
		() => source.listItems({ offset, limit: PAGE_SIZE }),
		{
			select: (items) => items[index - offset],
			gcTime: PAGE_RETENTION_MS,
		},
	).data;
}
