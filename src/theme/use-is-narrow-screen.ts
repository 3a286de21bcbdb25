import { useWindowDimensions } from "react-native";
import { NARROW_SCREEN_WIDTH } from "./themes";

export function useIsNarrowScreen(): boolean {
	return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
