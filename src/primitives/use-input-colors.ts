import { colord } from "colord";
import { Platform, type TextInputProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

const HIGHLIGHT_ALPHA = 0.3;

/** Returns the color props of a TextInput for the current theme. */
export function useInputColors(): TextInputProps {
	const { theme } = useUnistyles();
	const { accent, secondaryText } = theme.colors;
	return {
		placeholderTextColor: secondaryText,
		// Android paints `selectionColor` behind the text as given. iOS derives a translucent highlight.
		selectionColor:
			Platform.OS === "android" ? colord(accent).alpha(HIGHLIGHT_ALPHA).toRgbString() : accent,
		cursorColor: accent,
		selectionHandleColor: accent,
		keyboardAppearance: theme.isDark ? "dark" : "light",
	};
}
