import { type ReactElement, type ReactNode, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	interpolate,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { FADE_DURATION_MS, SNAP_SPRING } from "~/theme/motion";

const DRAG_ACTIVATION_DISTANCE = 14;
const DISMISS_DISTANCE = 140;
/** In points per second. */
const DISMISS_VELOCITY = 900;

interface DismissibleViewProps {
	onDismiss: () => void;
	children: ReactNode;
}

/** Follows a downward drag. Native modals have that gesture only on iOS, and not at full height. */
export function DismissibleView({ onDismiss, children }: DismissibleViewProps): ReactElement {
	const { theme } = useUnistyles();
	const windowHeight = useWindowDimensions().height;
	const offsetY = useSharedValue(0);
	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetY(DRAG_ACTIVATION_DISTANCE)
				.failOffsetX([-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE])
				.onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
				.onEnd(({ translationY, velocityY }, isCompleted) => {
					if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
						offsetY.set(
							withTiming(windowHeight, { duration: FADE_DURATION_MS }, (isFinished) => {
								if (isFinished) {
									scheduleOnRN(onDismiss);
								}
							}),
						);
					} else {
						offsetY.set(withSpring(0, { ...SNAP_SPRING, overshootClamping: true }));
					}
				}),
		[offsetY, windowHeight, onDismiss],
	);
	const cornerRadius = theme.radius.sheet;
	const dragStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: offsetY.value }],
		borderRadius: interpolate(offsetY.value, [0, cornerRadius], [0, cornerRadius], "clamp"),
	}));
	return (
		<GestureDetector gesture={gesture}>
			<Animated.View
				onAccessibilityEscape={onDismiss}
				style={[{ flex: 1, overflow: "hidden" }, dragStyle]}
			>
				{children}
			</Animated.View>
		</GestureDetector>
	);
}
