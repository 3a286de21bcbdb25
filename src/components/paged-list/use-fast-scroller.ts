import { useRef, useState } from "react";
import type { NativeScrollEvent } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useDebouncedCallback } from "use-debounce";

const MINIMUM_ITEM_COUNT = 50;
const HIDE_TIMEOUT_MS = 1500;

type ScrollMetrics = Pick<NativeScrollEvent, "contentOffset" | "contentSize" | "layoutMeasurement">;

export interface FastScrollerController {
	/** False for a list that is short enough to scroll by hand. */
	isEnabled: boolean;
	itemCount: number;
	isListScrolling: boolean;
	/** The list's scroll position, from 0 to 1. */
	scrollFraction: SharedValue<number>;
	/** Receives the list's scroll events. */
	handleScroll: (metrics: ScrollMetrics) => void;
	scrollToFraction: (fraction: number) => void;
}

interface ScrollableList {
	scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export function clampFraction(fraction: number): number {
	return Math.min(Math.max(fraction, 0), 1);
}

/** Connects a list to a FastScroller. */
export function useFastScroller(
	listRef: { current: ScrollableList | null },
	itemCount: number,
): FastScrollerController {
	const maxOffset = useRef(0);
	const scrollFraction = useSharedValue(0);
	const [isListScrolling, setIsListScrolling] = useState(false);
	const endScrolling = useDebouncedCallback(() => setIsListScrolling(false), HIDE_TIMEOUT_MS);
	return {
		isEnabled: itemCount >= MINIMUM_ITEM_COUNT,
		itemCount,
		isListScrolling,
		scrollFraction,
		handleScroll: ({ contentOffset, contentSize, layoutMeasurement }) => {
			maxOffset.current = Math.max(contentSize.height - layoutMeasurement.height, 1);
			scrollFraction.value = clampFraction(contentOffset.y / maxOffset.current);
			setIsListScrolling(true);
			endScrolling();
		},
		scrollToFraction: (fraction) =>
			listRef.current?.scrollToOffset({ offset: fraction * maxOffset.current, animated: false }),
	};
}
