import type { UseQueryResult } from "@tanstack/react-query";
import type { DownloadSummary } from "~/core/downloads/download-service";
import { useServices } from "./services";
import { useDataQuery } from "./use-data-query";

export function useDownloadSummary(): UseQueryResult<DownloadSummary> {
	const { downloads } = useServices();
	// Other apps change the free space, so it is read again whenever a screen opens.
	return useDataQuery(["tracks", "downloads"], ["downloadSummary"], () => downloads.getSummary(), {
		refetchOnMount: "always",
	});
}

export function useCacheSize(): UseQueryResult<number> {
	const { streamCache } = useServices();
	return useDataQuery(["downloads"], ["cacheSize"], () => streamCache.getSizeBytes());
}
