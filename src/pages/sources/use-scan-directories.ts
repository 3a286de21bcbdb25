import type { UseQueryResult } from "@tanstack/react-query";
import type { ScanDirectory } from "~/core/models/source";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export function useScanDirectories(sourceId: string): UseQueryResult<ScanDirectory[]> {
	const { sources } = useServices();
	return useDataQuery(
		["scanDirectories"],
		["scanDirectories", sourceId],
		() => sources.getScanDirectories(sourceId),
		{ gcTime: 0 },
	);
}
