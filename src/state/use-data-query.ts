import { type UseQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { DataTopic } from "~/core/events";

/** Reads stored data, and reads it again when one of `topics` changes. `read` never returns undefined. */
export function useDataQuery<Data, Selected = Data>(
	topics: readonly DataTopic[],
	queryKey: readonly unknown[],
	read: () => Promise<Data>,
	options?: Omit<UseQueryOptions<Data, Error, Selected>, "queryKey" | "queryFn" | "meta">,
): UseQueryResult<Selected> {
	return useQuery({
		queryKey,
		queryFn: () => read(),
		meta: { topics },
		staleTime: Number.POSITIVE_INFINITY,
		...options,
	});
}
