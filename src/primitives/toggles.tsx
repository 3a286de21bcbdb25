import { Minus } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { SNAP_SPRING } from "~/theme/motion";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { CheckGlyph } from "./glyphs";
import { Icon } from "./icon";
import { Pressable } from "./pressable";

const THUMB_TRAVEL = 20;

/** "mixed" marks a parent with some checked children. */
export type CheckState = boolean | "mixed";

/** The picture of a switch. SwitchRow makes a whole row its control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SNAP_SPRING) }],
	}));
	return (
		<View style={styles.track(isOn)}>
			<Animated.View style={thumbStyle}>
				<View style={styles.thumb(isOn)} />
			</Animated.View>
		</View>
	);
}

/** The picture of a checkbox. */
export function CheckboxIndicator({ isChecked }: { isChecked: CheckState }): ReactElement {
	return (
		<View style={styles.box(isChecked !== false)}>
			{isChecked !== false && (
				<Icon icon={isChecked === "mixed" ? Minus : CheckGlyph} size={16} color="onFilled" />
			)}
		</View>
	);
}

interface CheckboxProps {
	/** The accessibility label. */
	label: string;
	isChecked: CheckState;
	onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
	return (
		<Pressable
			role="checkbox"
			aria-label={label}
			aria-checked={isChecked}
			onPress={() => onChange(isChecked !== true)}
			style={styles.target}
		>
			<CheckboxIndicator isChecked={isChecked} />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: (isOn: boolean) => ({
		width: 50,
		padding: 3,
		alignItems: "flex-start",
		borderRadius: theme.radius.full,
		backgroundColor: isOn ? theme.colors.accent : theme.colors.outline,
	}),
	thumb: (isOn: boolean) => ({
		width: 24,
		height: 24,
		borderRadius: theme.radius.full,
		backgroundColor: isOn ? theme.colors.onFilled : theme.colors.onCover,
	}),
	box: (isFilled: boolean) => ({
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 7,
		borderWidth: 1.5,
		borderColor: isFilled ? theme.colors.accent : theme.colors.outline,
		backgroundColor: isFilled ? theme.colors.accent : "transparent",
	}),
	target: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
}));
