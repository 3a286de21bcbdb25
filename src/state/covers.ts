import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { CoverSize } from "~/core/covers/cover-files";
import { useIsOnline } from "./device";
import { useServices } from "./services";

/** A cover that could not be fetched is requested again at the next mount or connection. */
function useCoverQuery<Data>(
	queryKey: readonly unknown[],
	coverRef: string | null,
	read: (coverRef: string) => Promise<Data | null>,
): UseQueryResult<Data | null> {
	const isOnline = useIsOnline();
	return useQuery({
		queryKey: [...queryKey, coverRef, isOnline],
		queryFn: coverRef === null ? skipToken : () => read(coverRef),
		staleTime: (query) => (query.state.data ? Number.POSITIVE_INFINITY : 0),
		placeholderData: (previousData, previousQuery) =>
			previousQuery?.queryKey.at(-2) === coverRef ? previousData : undefined,
	});
}

/** Returns undefined while the cover loads, and null when there is none. */
export function useCoverUri(coverRef: string | null, size: CoverSize): string | null | undefined {
	const { covers } = useServices();
	const query = useCoverQuery(["coverUri", size], coverRef, (ref) => covers.getCoverUri(ref, size));
	return coverRef === null || query.isError ? null : query.data;
}

const NO_COLORS: readonly string[] = [];

/** Returns the most dominant color first, and no colors while loading or without a cover. */
export function useCoverColors(coverRef: string | null): readonly string[] {
	const { covers } = useServices();
	const query = useCoverQuery(["coverColors"], coverRef, async (ref) => {
		const colors = await covers.getCoverColors(ref);
		return colors.length > 0 ? colors : null;
	});
	return query.data ?? NO_COLORS;
}
