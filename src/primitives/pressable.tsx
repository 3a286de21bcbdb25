import type { ReactElement, ReactNode } from "react";
import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { PRESS_SCALE } from "~/theme/motion";
import { playHaptic } from "./haptics";

const LONG_PRESS_DELAY_MS = 350;

export interface PressableProps
	extends Omit<NativePressableProps, "style" | "children" | "onLongPress"> {
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
	onLongPress?: () => void;
}

/** The base of every control: a button role, pressed feedback and a haptic on long press. */
export function Pressable({ style, onLongPress, ...props }: PressableProps): ReactElement {
	const isMotionReduced = useReducedMotion();
	const handleLongPress = (): void => {
		playHaptic("longPress");
		onLongPress?.();
	};
	return (
		<NativePressable
			role="button"
			delayLongPress={LONG_PRESS_DELAY_MS}
			{...props}
			onLongPress={onLongPress && handleLongPress}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				pressed && !isMotionReduced && styles.scaled,
				props.disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	scaled: { transform: [{ scale: PRESS_SCALE }] },
	disabled: { opacity: 0.45 },
});
