import { describe, expect, it } from "@jest/globals";
import { CancelledError } from "~/core/utilities/async";
import { collectPages } from "../paging";
import { iterateOffsetPages, type OffsetListing } from "./offset-pager";

const INCOMPLETE_LISTING = { code: "invalidResponse" };

function createItems(itemCount: number, firstId = 0): { id: number }[] {
	return Array.from({ length: itemCount }, (_, index) => ({ id: firstId + index }));
}

function listItems(
	fetchPage: OffsetListing["fetchPage"],
	signal?: AbortSignal,
): Promise<unknown[]> {
	return collectPages(iterateOffsetPages({ pageSize: 10, idKey: "id", fetchPage, signal }));
}

describe("iterateOffsetPages", () => {
	it.each([0, 1, 9, 10, 11, 100, 105])("lists %i items without a total", async (itemCount) => {
		const items = createItems(itemCount);
		expect(
			await listItems(async (offset, limit) => ({ items: items.slice(offset, offset + limit) })),
		).toEqual(items);
	});

	it.each([
		["caps every page at 3 items", () => 3],
		["sends pages of varying length", (offset: number) => 1 + (offset % 7)],
		["ignores the limit", () => 1000],
	])("lists everything from a server that %s", async (_behavior, getLength) => {
		const items = createItems(100);
		expect(
			await listItems(async (offset) => ({
				items: items.slice(offset, offset + getLength(offset)),
			})),
		).toEqual(items);
	});

	it("delivers the first page while the next five are in flight", async () => {
		const offsets: number[] = [];
		const fetchPage: OffsetListing["fetchPage"] = (offset) => {
			offsets.push(offset);
			return offset === 0 ? Promise.resolve({ items: createItems(10) }) : new Promise(() => {});
		};
		const pages = iterateOffsetPages({ pageSize: 10, idKey: "id", fetchPage });
		expect((await pages.next()).value).toHaveLength(10);
		expect(offsets).toEqual([0, 10, 20, 30, 40, 50]);
	});

	it("requests nothing past the stated total", async () => {
		const offsets: number[] = [];
		await listItems(async (offset) => {
			offsets.push(offset);
			return { items: createItems(10, offset), totalCount: 30 };
		});
		expect(offsets).toEqual([0, 10, 20]);
	});

	it("aborts the pages in flight when the consumer stops", async () => {
		const signals: AbortSignal[] = [];
		const fetchPage: OffsetListing["fetchPage"] = async (offset, limit, signal) => {
			signals.push(signal);
			return { items: createItems(limit, offset) };
		};
		const pages = iterateOffsetPages({ pageSize: 10, idKey: "id", fetchPage });
		await pages.next();
		await pages.return(undefined);
		expect(signals.map((signal) => signal.aborted)).toEqual(Array(6).fill(true));
	});

	it.each<[string, OffsetListing["fetchPage"]]>([
		["ignores the offset", async () => ({ items: createItems(10) })],
		["never ends", async (offset) => ({ items: createItems(10, offset) })],
		[
			"ends before its total",
			async (offset) => ({ items: offset < 20 ? createItems(10, offset) : [], totalCount: 30 }),
		],
		[
			"loses an item during the listing",
			async (offset) => ({ items: createItems(10, offset), totalCount: offset === 0 ? 30 : 29 }),
		],
		[
			"repeats one item in place of another",
			async (offset) => ({ items: createItems(10, Math.max(offset - 1, 0)), totalCount: 20 }),
		],
	])("rejects when the server %s", async (_behavior, fetchPage) => {
		await expect(listItems(fetchPage)).rejects.toMatchObject(INCOMPLETE_LISTING);
	});

	it("rejects when it is cancelled between pages", async () => {
		const controller = new AbortController();
		const listing = listItems(async (offset) => {
			controller.abort();
			return { items: createItems(10, offset) };
		}, controller.signal);
		await expect(listing).rejects.toThrow(CancelledError);
	});
});
