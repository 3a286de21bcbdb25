import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconProps } from "~/primitives/icon";
import { Pressable, type PressableProps } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from "~/theme/themes";

/** A list's summary, followed by its controls. */
export function ListToolbar({
	summary,
	children,
}: {
	summary?: string;
	children: ReactNode;
}): ReactElement {
	return (
		<View style={styles.toolbar}>
			<Text variant="secondary" isTabular>
				{summary}
			</Text>
			<View style={styles.controls}>{children}</View>
		</View>
	);
}

interface ToolbarButtonProps extends IconProps, Omit<PressableProps, "style" | "children"> {
	/** Without a label the button needs an `aria-label`. */
	label?: string;
}

export function ToolbarButton({
	icon,
	color,
	isFilled,
	label,
	...props
}: ToolbarButtonProps): ReactElement {
	return (
		<Pressable {...props} style={styles.button}>
			<Icon icon={icon} size={18} color={color} isFilled={isFilled} />
			{label !== undefined && (
				<Text variant="callout" color={color} maxFontSizeMultiplier={1.4}>
					{label}
				</Text>
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	toolbar: {
		minHeight: 56,
		paddingVertical: theme.space(0.75),
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "center",
		paddingLeft: SCREEN_MARGIN,
		paddingRight: theme.space(1.25),
	},
	// With large text, the controls wrap under the summary.
	controls: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: theme.space(0.25),
	},
	button: {
		minWidth: TOUCH_TARGET_SIZE,
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(0.625),
		paddingHorizontal: theme.space(0.75),
	},
}));
