import { useState } from "react";
import { type ScrollViewProps, useWindowDimensions } from "react-native";

const MAX_COVER_SIZE = 240;
/** The gaps around the cover and the title's first line. */
const TITLE_BOTTOM_OFFSET = 54;

export type ScrollHandler = NonNullable<ScrollViewProps["onScroll"]>;

/** The size is even, so that a mosaic's halves meet without a seam. */
export function useHeaderCoverSize(): number {
	return Math.min(Math.round(useWindowDimensions().height / 8) * 2, MAX_COVER_SIZE);
}

/** Reports when a list has scrolled its CollectionHeader's title out of view. */
export function useCollectionScroll(): { isTitleHidden: boolean; handleScroll: ScrollHandler } {
	const titleBottom = useHeaderCoverSize() + TITLE_BOTTOM_OFFSET;
	const [isTitleHidden, setIsTitleHidden] = useState(false);
	return {
		isTitleHidden,
		handleScroll: ({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > titleBottom),
	};
}
