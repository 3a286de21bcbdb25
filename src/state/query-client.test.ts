import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import mitt from "mitt";
import type { CoreEventMap, CoreEvents } from "~/core/events";
import { createQueryClient, invalidateOnDataChange } from "./query-client";

let queryClient: QueryClient;
let events: CoreEvents;

beforeEach(() => {
	jest.useFakeTimers();
	queryClient = createQueryClient();
	events = mitt<CoreEventMap>();
	invalidateOnDataChange(queryClient, events);
});

afterEach(() => {
	jest.useRealTimers();
});

function observeTracks(queryFn: () => Promise<number>): void {
	new QueryObserver(queryClient, {
		queryKey: ["count"],
		queryFn,
		meta: { topics: ["tracks"] },
	}).subscribe(() => {});
}

it("refetches twice for a burst of a thousand events", async () => {
	const read = jest.fn(async () => 1);
	observeTracks(read);
	await jest.advanceTimersByTimeAsync(0);
	read.mockClear();

	for (let index = 0; index < 1000; index++) {
		events.emit("dataChanged", "tracks");
	}
	await jest.advanceTimersByTimeAsync(1000);

	expect(read).toHaveBeenCalledTimes(2);
});

it("does not refetch for another topic", async () => {
	const read = jest.fn(async () => 1);
	observeTracks(read);

	events.emit("dataChanged", "stations");
	await jest.advanceTimersByTimeAsync(1000);

	expect(read).toHaveBeenCalledTimes(1);
});

it("shows a change that is committed during the first read", async () => {
	let trackCount = 1;
	observeTracks(() => new Promise((resolve) => setTimeout(resolve, 500, trackCount)));

	trackCount = 2;
	events.emit("dataChanged", "tracks");
	await jest.advanceTimersByTimeAsync(2000);

	expect(queryClient.getQueryData(["count"])).toBe(2);
});
