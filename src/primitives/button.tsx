import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type ColorName, TOUCH_TARGET_SIZE } from "~/theme/themes";
import { Icon, type IconComponent } from "./icon";
import { Pressable } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

const VARIANTS = {
	filled: { fill: "text", content: "onFilled" },
	tonal: { fill: "tonal", content: "text" },
	text: { fill: null, content: "accent" },
	destructive: { fill: "error", content: "onFilled" },
	onCover: { fill: "onCover", content: "coverBackground" },
	onCoverTonal: { fill: "onCoverTonal", content: "onCover" },
} as const;

export interface ButtonProps {
	label: string;
	onPress: () => void;
	variant?: keyof typeof VARIANTS;
	icon?: IconComponent;
	/** For a button inside a row or banner. */
	isCompact?: boolean;
	/** Shows a spinner and ignores presses. */
	isLoading?: boolean;
	isDisabled?: boolean;
	accessibilityLabel?: string;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	variant = "filled",
	icon,
	isCompact = false,
	isLoading = false,
	isDisabled = false,
	accessibilityLabel = label,
	style,
}: ButtonProps): ReactElement {
	const { fill, content } = VARIANTS[variant];
	return (
		<Pressable
			aria-label={accessibilityLabel}
			aria-busy={isLoading}
			disabled={isDisabled}
			onPress={isLoading ? undefined : onPress}
			style={[styles.button(fill, isCompact), style]}
		>
			{isLoading ? (
				<Spinner color={content} />
			) : (
				icon && <Icon icon={icon} size={18} color={content} />
			)}
			<Text
				variant={isCompact ? "label" : "rowTitle"}
				color={content}
				isCentered
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (fill: ColorName | null, isCompact: boolean) => ({
		minHeight: isCompact ? TOUCH_TARGET_SIZE : 48,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(1),
		paddingHorizontal: theme.space(isCompact ? 2 : 3),
		paddingVertical: theme.space(1),
		borderRadius: theme.radius.full,
		backgroundColor: fill ? theme.colors[fill] : "transparent",
	}),
	label: { flexShrink: 1 },
}));
