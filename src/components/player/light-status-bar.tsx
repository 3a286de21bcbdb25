import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** For a screen that is dark in both themes. A screen that covers it gets the theme's bar back. */
export function LightStatusBar(): ReactElement | null {
	return useIsFocused() ? <StatusBar style="light" /> : null;
}
