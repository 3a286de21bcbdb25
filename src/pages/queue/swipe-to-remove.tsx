import { Trash } from "iconsax-react-nativejs";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "~/primitives/icon";
import { FADE_DURATION_MS, SNAP_SPRING } from "~/theme/motion";

const SWIPE_ACTIVATION_DISTANCE = 8;
const REMOVAL_WIDTH_FRACTION = 0.35;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

interface SwipeToRemoveProps {
	/** 0 at rest. The row owns it, to tell a tap from the release of a swipe. */
	offsetX: SharedValue<number>;
	onRemove: () => void;
	children: ReactNode;
}

/** The red panel follows the row, so the row needs no opaque background over the screen's tint. */
export function SwipeToRemove({ offsetX, onRemove, children }: SwipeToRemoveProps): ReactElement {
	const { width } = useWindowDimensions();
	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetX(-SWIPE_ACTIVATION_DISTANCE)
				.failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
				.onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
				.onEnd(({ translationX, velocityX }, isCompleted) => {
					const distance = -(translationX + velocityX * FLICK_PROJECTION_SECONDS);
					if (isCompleted && distance > width * REMOVAL_WIDTH_FRACTION) {
						offsetX.set(
							withTiming(-width, { duration: FADE_DURATION_MS }, (isFinished) => {
								if (isFinished) {
									scheduleOnRN(onRemove);
								}
							}),
						);
					} else {
						offsetX.set(withSpring(0, { ...SNAP_SPRING, overshootClamping: true }));
					}
				}),
		[offsetX, width, onRemove],
	);
	const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.value }] }));
	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false} style={styles.clip}>
				<Animated.View style={swipeStyle}>
					{children}
					<View aria-hidden style={styles.panel}>
						<Icon icon={Trash} color="onFilled" />
					</View>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create((theme) => ({
	clip: { overflow: "hidden" },
	panel: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: "100%",
		width: "100%",
		justifyContent: "center",
		paddingLeft: theme.space(3),
		backgroundColor: theme.colors.error,
	},
}));
