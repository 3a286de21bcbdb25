import { ArrowSwapVertical } from "iconsax-react-nativejs";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { playHaptic } from "~/primitives/haptics";
import { Icon } from "~/primitives/icon";
import { useListPadding } from "~/state/layout";
import { FADE_DURATION_MS } from "~/theme/motion";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { clampFraction, type FastScrollerController } from "./use-fast-scroller";

const THUMB_HEIGHT = 52;
const ACCESSIBILITY_STEP = 0.05;

interface FastScrollerProps {
	controller: FastScrollerController;
	/** Rendered beside the thumb during a drag, for the item at the thumb's position. */
	renderLabel: (index: number) => ReactNode;
}

/** A thumb that appears while a long list scrolls, and drags to any part of it. */
export function FastScroller({ controller, renderLabel }: FastScrollerProps): ReactElement {
	const { itemCount, isListScrolling, scrollFraction, scrollToFraction } = controller;
	const { t } = useTranslation("library");
	const { paddingBottom } = useListPadding();
	const [travel, setTravel] = useState(1);
	const [dragFraction, setDragFraction] = useState<number | null>(null);
	const startFraction = useRef(0);
	const isVisible = isListScrolling || dragFraction !== null;
	const [settledFraction, setSettledFraction] = useState(0);
	useEffect(() => {
		if (!isVisible) {
			setSettledFraction(scrollFraction.value);
		}
	}, [isVisible, scrollFraction]);
	const thumbStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
		transform: [{ translateY: (dragFraction ?? scrollFraction.value) * travel }],
	}));
	const dragGesture = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.onStart(() => {
			playHaptic("selection");
			startFraction.current = scrollFraction.value;
		})
		.onUpdate(({ translationY }) => {
			const fraction = clampFraction(startFraction.current + translationY / travel);
			setDragFraction(fraction);
			scrollToFraction(fraction);
		})
		.onFinalize(() => setDragFraction(null));

	return (
		<View
			pointerEvents={isVisible ? "box-none" : "none"}
			onLayout={({ nativeEvent }) =>
				setTravel(Math.max(nativeEvent.layout.height - THUMB_HEIGHT, 1))
			}
			style={[styles.track, { bottom: paddingBottom }]}
		>
			<Animated.View style={thumbStyle}>
				<View style={styles.row}>
					{dragFraction !== null && renderLabel(Math.round(dragFraction * (itemCount - 1)))}
					<GestureDetector gesture={dragGesture}>
						<View
							accessible
							collapsable={false}
							accessibilityRole="adjustable"
							aria-label={t("fastScroller")}
							aria-valuemin={0}
							aria-valuemax={100}
							aria-valuenow={Math.round(settledFraction * 100)}
							accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
							onAccessibilityAction={({ nativeEvent }) => {
								const step =
									nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
								scrollToFraction(clampFraction(scrollFraction.value + step));
							}}
							style={styles.target}
						>
							<View style={styles.thumb}>
								<Icon icon={ArrowSwapVertical} size={16} color="onFilled" />
							</View>
						</View>
					</GestureDetector>
				</View>
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: { position: "absolute", top: theme.space(1), right: 0 },
	row: { flexDirection: "row", alignItems: "center", gap: theme.space(2) },
	target: { width: TOUCH_TARGET_SIZE, height: THUMB_HEIGHT, alignItems: "flex-end" },
	thumb: {
		flex: 1,
		width: 28,
		alignItems: "center",
		justifyContent: "center",
		borderTopLeftRadius: theme.radius.card,
		borderBottomLeftRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadow.floating,
	},
}));
