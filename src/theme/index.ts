import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import type { Settings } from "~/core/settings/settings";
import { type Theme, themes } from "./themes";

declare module "react-native-unistyles" {
	export interface UnistylesThemes {
		light: Theme;
		dark: Theme;
	}
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });

export function applyThemeSetting(setting: Settings["theme"]): void {
	UnistylesRuntime.setAdaptiveThemes(setting === "auto");
	if (setting !== "auto") {
		UnistylesRuntime.setTheme(setting);
	}
}
