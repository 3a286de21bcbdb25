import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ListSkeleton } from "../list-row";
import { ErrorState } from "./empty-state";

interface QueryViewProps<Data> {
	query: UseQueryResult<Data>;
	skeleton?: ReactNode;
	children: (data: Data) => ReactNode;
}

/** Shows the skeleton, the error with Retry, or the data of `query`. */
export function QueryView<Data>({
	query,
	skeleton = <ListSkeleton />,
	children,
}: QueryViewProps<Data>): ReactNode {
	if (query.isError) {
		return <ErrorState error={query.error} onRetry={query.refetch} />;
	}
	return query.isPending ? skeleton : children(query.data);
}
