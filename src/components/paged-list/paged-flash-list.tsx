import type { ReactElement, ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { type PagedSource, usePagedItem, usePagedList } from "~/state/paged-list";
import { ListRowSkeleton, ListSkeleton } from "../list-row";
import { ErrorState } from "../states/empty-state";
import { FastScrollList } from "./fast-scroll-list";
import { ScrollLabel } from "./scroll-label";

interface PagedFlashListProps<Item> {
	source: PagedSource<Item>;
	renderRow: (item: Item, index: number) => ReactNode;
	/** Defaults to a ListRowSkeleton. */
	renderSkeleton?: (index: number) => ReactNode;
	/** Scrolls with the rows. `itemCount` is undefined while it loads. */
	renderHeader?: (itemCount: number | undefined) => ReactElement | undefined;
	/** An inline EmptyState. */
	emptyState: ReactElement;
	/** Returns the fast scroller's label for an item, such as its initial. */
	getScrollLabel?: (item: Item) => string | null;
	columnCount?: number;
	onScroll?: ScrollViewProps["onScroll"];
}

/** A list of any length, with its loading, error and empty states and a fast scroller. */
export function PagedFlashList<Item>({
	source,
	renderRow,
	renderSkeleton = () => <ListRowSkeleton />,
	renderHeader,
	emptyState,
	getScrollLabel,
	columnCount = 1,
	onScroll,
}: PagedFlashListProps<Item>): ReactElement {
	const { countQuery, indexes } = usePagedList(source);
	const renderPlaceholder = (): ReactElement => {
		if (countQuery.isError) {
			return <ErrorState isInline error={countQuery.error} onRetry={countQuery.refetch} />;
		}
		return countQuery.isPending ? <ListSkeleton /> : emptyState;
	};

	return (
		<FastScrollList
			data={indexes}
			numColumns={columnCount}
			onScroll={onScroll}
			keyExtractor={String}
			renderItem={({ item: index }) => (
				<PagedItem source={source} index={index}>
					{(item) => (item === undefined ? renderSkeleton(index) : renderRow(item, index))}
				</PagedItem>
			)}
			ListHeaderComponent={renderHeader?.(countQuery.data)}
			ListEmptyComponent={renderPlaceholder()}
			renderScrollLabel={(index) =>
				getScrollLabel && (
					<PagedItem source={source} index={index}>
						{(item) => <ScrollLabel text={item === undefined ? "…" : getScrollLabel(item)} />}
					</PagedItem>
				)
			}
		/>
	);
}

interface PagedItemProps<Item> {
	source: PagedSource<Item>;
	index: number;
	children: (item: Item | undefined) => ReactNode;
}

function PagedItem<Item>({ source, index, children }: PagedItemProps<Item>): ReactNode {
	return children(usePagedItem(source, index));
}
