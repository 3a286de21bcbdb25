import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName, TextVariant } from "~/theme/themes";

/** At full scale, one word of this size is wider than the screen. Other variants have no limit. */
const MAX_SCREEN_TITLE_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	/** Defaults to "secondaryText" for the "secondary" variant, else to "text". */
	color?: ColorName;
	isCentered?: boolean;
	/** Gives digits equal widths, for times and counters. */
	isTabular?: boolean;
}

export function Text({
	variant = "body",
	color = variant === "secondary" ? "secondaryText" : "text",
	isCentered = false,
	isTabular = false,
	style,
	...props
}: TextProps): ReactElement {
	return (
		<NativeText
			maxFontSizeMultiplier={variant === "screenTitle" ? MAX_SCREEN_TITLE_FONT_SCALE : undefined}
			{...props}
			style={[
				styles.text(variant, color),
				isCentered && styles.centered,
				isTabular && styles.tabular,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	text: (variant: TextVariant, color: ColorName) => ({
		...theme.typography[variant],
		color: theme.colors[color],
	}),
	centered: { textAlign: "center" },
	tabular: { fontVariant: ["tabular-nums"] },
}));
