import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useDebouncedCallback } from "use-debounce";
import { Text } from "~/primitives/text";
import { useListPadding } from "~/state/layout";
import { type PagedSource, usePagedItem, usePagedList } from "~/state/paged-list";
import { ListRowSkeleton, ListSkeleton } from "../list-row";
import { ErrorState } from "../states/empty-state";
import { FastScroller } from "./fast-scroller";

const FAST_SCROLLER_MIN_ITEM_COUNT = 50;
const FAST_SCROLLER_TIMEOUT_MS = 1500;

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
}: PagedFlashListProps<Item>): ReactElement {
	const { countQuery, indexes } = usePagedList(source);
	const listPadding = useListPadding();
	const listRef = useRef<FlashListRef<number>>(null);
	const maxOffset = useRef(0);
	const scrollFraction = useSharedValue(0);
	const [isScrolling, setIsScrolling] = useState(false);
	const endScrolling = useDebouncedCallback(() => setIsScrolling(false), FAST_SCROLLER_TIMEOUT_MS);
	const hasFastScroller = indexes.length >= FAST_SCROLLER_MIN_ITEM_COUNT;

	const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
		maxOffset.current = Math.max(
			nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height,
			1,
		);
		scrollFraction.value = Math.min(
			Math.max(nativeEvent.contentOffset.y / maxOffset.current, 0),
			1,
		);
		setIsScrolling(true);
		endScrolling();
	};
	const renderPlaceholder = (): ReactElement => {
		if (countQuery.isError) {
			return <ErrorState isInline error={countQuery.error} onRetry={countQuery.refetch} />;
		}
		return countQuery.isPending ? <ListSkeleton /> : emptyState;
	};

	return (
		<View style={styles.container}>
			<FlashList
				ref={listRef}
				data={indexes}
				numColumns={columnCount}
				keyExtractor={String}
				renderItem={({ item: index }) => (
					<PagedItem source={source} index={index}>
						{(item) => (item === undefined ? renderSkeleton(index) : renderRow(item, index))}
					</PagedItem>
				)}
				ListHeaderComponent={renderHeader?.(countQuery.data)}
				ListEmptyComponent={renderPlaceholder()}
				contentContainerStyle={listPadding}
				// Keys are positions, so there is no item to keep in view when the data changes.
				maintainVisibleContentPosition={{ disabled: true }}
				showsVerticalScrollIndicator={!hasFastScroller}
				onScroll={hasFastScroller ? handleScroll : undefined}
			/>
			{hasFastScroller && (
				<FastScroller
					scrollFraction={scrollFraction}
					isListScrolling={isScrolling}
					onScrollTo={(fraction) =>
						listRef.current?.scrollToOffset({
							offset: fraction * maxOffset.current,
							animated: false,
						})
					}
					renderLabel={(fraction) =>
						getScrollLabel && (
							<PagedItem source={source} index={Math.round(fraction * (indexes.length - 1))}>
								{(item) => <ScrollLabel text={item === undefined ? "…" : getScrollLabel(item)} />}
							</PagedItem>
						)
					}
				/>
			)}
		</View>
	);
}

function ScrollLabel({ text }: { text: string | null }): ReactElement | null {
	return text === null ? null : (
		<View style={styles.label}>
			<Text variant="resourceTitle" color="onFilled" numberOfLines={1} isCentered>
				{text}
			</Text>
		</View>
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

const styles = StyleSheet.create((theme) => ({
	container: { flex: 1 },
	label: {
		minWidth: 52,
		padding: theme.space(1.25),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadow.floating,
	},
}));
