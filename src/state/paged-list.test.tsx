import { expect, it } from "@jest/globals";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import type { PageRange } from "~/core/models/sort";
import { type PagedSource, usePagedItem, usePagedList } from "./paged-list";
import { createQueryClient } from "./query-client";

it("reads one page for neighboring rows at the end of 100,000", async () => {
	const readPages: PageRange[] = [];
	const source: PagedSource<string> = {
		topics: ["tracks"],
		key: ["rows"],
		countItems: async () => 100_000,
		listItems: async (page) => {
			readPages.push(page);
			return Array.from({ length: page.limit }, (_, index) => `row ${page.offset + index}`);
		},
	};
	const queryClient = createQueryClient();

	const { result } = renderHook(
		() => [
			usePagedList(source).indexes.length,
			usePagedItem(source, 99_998),
			usePagedItem(source, 99_999),
		],
		{
			wrapper: ({ children }) => (
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			),
		},
	);

	await waitFor(() => expect(result.current).toEqual([100_000, "row 99998", "row 99999"]));
	expect(readPages).toHaveLength(1);
});
