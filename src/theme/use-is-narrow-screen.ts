import { useWindowDimensions } from "react-native";

/** Below this width, rows of controls use less padding. */
const NARROW_SCREEN_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
	return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
