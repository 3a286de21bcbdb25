import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import type { Widget, WithAndroidWidgetsParams } from "react-native-android-widget";
import { WIDGET_NAMES, WIDGET_SIZES, type WidgetSize } from "../src/native/remote/widget-names";
import translations from "../translations/en/remote.json";

const FONTS_DIRECTORY = "./node_modules/@expo-google-fonts/rubik";

/** Android 12 and later read the cell counts, and earlier versions the minimum size. */
const DIMENSIONS: Record<WidgetSize, Omit<Widget, "name">> = {
	small: { minWidth: "110dp", minHeight: "110dp", targetCellWidth: 2, targetCellHeight: 2 },
	medium: { minWidth: "250dp", minHeight: "40dp", targetCellWidth: 4, targetCellHeight: 1 },
	large: { minWidth: "250dp", minHeight: "180dp", targetCellWidth: 4, targetCellHeight: 3 },
};

const PARAMETERS: WithAndroidWidgetsParams = {
	fonts: [
		`${FONTS_DIRECTORY}/400Regular/Rubik_400Regular.ttf`,
		`${FONTS_DIRECTORY}/500Medium/Rubik_500Medium.ttf`,
	],
	widgets: WIDGET_SIZES.map((size) => ({
		...DIMENSIONS[size],
		...translations.widgets[size],
		name: WIDGET_NAMES[size],
		previewImage: `./assets/widgets/${size}.png`,
		resizeMode: "horizontal|vertical",
	})),
};

const withAndroidWidgets: ConfigPlugin = (config) =>
	withPlugins(config, [["react-native-android-widget", PARAMETERS]]);

export default withAndroidWidgets;
