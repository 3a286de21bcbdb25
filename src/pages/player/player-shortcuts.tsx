import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";

interface ShortcutButtonProps {
	icon: IconComponent;
	label: string;
	accessibilityLabel?: string;
	isActive?: boolean;
	onPress: () => void;
}

export function ShortcutButton({
	icon,
	label,
	accessibilityLabel = label,
	isActive = false,
	onPress,
}: ShortcutButtonProps): ReactElement {
	return (
		<Pressable
			aria-label={accessibilityLabel}
			onPress={onPress}
			style={[styles.button, isActive && styles.activeButton]}
		>
			<Icon icon={icon} size={20} color="onCover" isFilled={isActive} />
			<Text
				variant="label"
				color="onCover"
				isTabular={isActive}
				numberOfLines={1}
				maxFontSizeMultiplier={1.2}
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

export function ShortcutRow({ children }: { children: ReactNode }): ReactElement {
	return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		justifyContent: "space-around",
		marginHorizontal: -theme.space(2.5),
	},
	button: {
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(0.75),
		paddingHorizontal: theme.space(1.25),
		borderRadius: theme.radius.full,
	},
	activeButton: { flexShrink: 1, backgroundColor: theme.colors.onCoverTonal },
	label: { flexShrink: 1 },
}));
