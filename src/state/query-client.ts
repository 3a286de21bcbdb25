import { QueryClient } from "@tanstack/react-query";
import throttle from "lodash.throttle";
import type { CoreEvents, DataTopic } from "~/core/events";
import type { Unsubscribe } from "~/core/platform/device";
import { runInBackground } from "~/core/utilities/async";

/** A scan emits an event for each batch of tracks. */
const INVALIDATION_INTERVAL_MS = 300;

declare module "@tanstack/react-query" {
	interface Register {
		queryMeta: { topics?: readonly DataTopic[] };
	}
}

export function createQueryClient(): QueryClient {
	// Most queries read SQLite, so they run offline too.
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
			mutations: { networkMode: "always" },
		},
	});
}

/**
 * A running read may predate the change. It finishes first, because cancelling it at each event
 * of a scan would never let a slow query show anything.
 */
async function invalidateQuery(
	queryClient: QueryClient,
	queryKey: readonly unknown[],
): Promise<void> {
	const filters = { queryKey, exact: true };
	await queryClient.refetchQueries(
		{ ...filters, fetchStatus: "fetching" },
		{ cancelRefetch: false },
	);
	await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Refetches the queries whose `meta.topics` include a changed topic. */
export function invalidateOnDataChange(queryClient: QueryClient, events: CoreEvents): Unsubscribe {
	const changedTopics = new Set<DataTopic>();
	const invalidateChangedTopics = throttle(() => {
		for (const query of queryClient.getQueryCache().getAll()) {
			if (query.meta?.topics?.some((topic) => changedTopics.has(topic))) {
				runInBackground("Query invalidation", invalidateQuery(queryClient, query.queryKey));
			}
		}
		changedTopics.clear();
	}, INVALIDATION_INTERVAL_MS);
	const handleDataChange = (topic: DataTopic): void => {
		changedTopics.add(topic);
		invalidateChangedTopics();
	};
	events.on("dataChanged", handleDataChange);
	return () => {
		events.off("dataChanged", handleDataChange);
		invalidateChangedTopics.cancel();
	};
}
