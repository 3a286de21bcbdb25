import { Appearance } from "react-native";
import type { SystemAppearance } from "~/core/platform/device";

export const systemAppearance: SystemAppearance = {
	setColorScheme(colorScheme) {
		Appearance.setColorScheme(colorScheme === "auto" ? "unspecified" : colorScheme);
	},
};
