import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useListPadding } from "~/state/layout";
import { FastScroller } from "./fast-scroller";
import { useFastScroller } from "./use-fast-scroller";

interface FastScrollListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
	data: readonly Item[];
	renderScrollLabel: (index: number) => ReactNode;
}

/** A FlashList that has a fast scroller when it is long. */
export function FastScrollList<Item>({
	renderScrollLabel,
	onScroll,
	...props
}: FastScrollListProps<Item>): ReactElement {
	const listRef = useRef<FlashListRef<Item>>(null);
	const scroller = useFastScroller(listRef, props.data.length);
	return (
		<View style={styles.container}>
			<FlashList
				ref={listRef}
				contentContainerStyle={useListPadding()}
				// A new sort or filter keeps the offset instead of following an item.
				maintainVisibleContentPosition={{ disabled: true }}
				showsVerticalScrollIndicator={!scroller.isEnabled}
				onScroll={(event) => {
					onScroll?.(event);
					if (scroller.isEnabled) {
						scroller.handleScroll(event.nativeEvent);
					}
				}}
				{...props}
			/>
			{scroller.isEnabled && <FastScroller controller={scroller} renderLabel={renderScrollLabel} />}
		</View>
	);
}

const styles = StyleSheet.create({ container: { flex: 1 } });
