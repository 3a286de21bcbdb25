import { useLocalSearchParams } from "expo-router";
import type { Source } from "~/core/models/source";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";

/** The source that the route's `sourceId` parameter names. */
export function useRouteSource(): Source | undefined {
	const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
	return useObservable(useServices().sources.list, (sources) =>
		sources.find((source) => source.id === sourceId),
	);
}
