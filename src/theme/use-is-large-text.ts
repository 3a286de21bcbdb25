import { useWindowDimensions } from "react-native";

/** From this scale, layouts give text more lines or the full width. */
const LARGE_FONT_SCALE = 1.5;

export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
