import type { Platform } from "../platform";
import type { ObservableValue } from "../utilities/observable-value";
import type { Settings } from "./settings";
import { subscribeToSetting } from "./subscribe-to-setting";

interface AppearanceSyncDependencies {
	platform: Pick<Platform, "appLifecycle" | "systemAppearance">;
	settings: ObservableValue<Settings>;
}

/** Keeps the system's pickers and menus in the app's theme. */
export function startAppearanceSync({ platform, settings }: AppearanceSyncDependencies): void {
	function applyTheme(): void {
		platform.systemAppearance.setColorScheme(settings.get().theme);
	}

	applyTheme();
	subscribeToSetting(settings, "theme", applyTheme);
	// iOS sets the color scheme on existing windows only, and a launch from the car creates none.
	platform.appLifecycle.subscribeToForeground(applyTheme);
}
