import { useEffect, useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { clamp, type SharedValue, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Settings } from "~/core/settings/settings";
import { SNAP_SPRING } from "~/theme/motion";

type Edge = Settings["miniPlayerEdge"];

const DRAG_ACTIVATION_DISTANCE = 10;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.25;
/** Critically damped, so that the bar never overshoots into the tab bar or the status bar. */
const EDGE_SPRING = { ...SNAP_SPRING, damping: 2 * Math.sqrt(SNAP_SPRING.stiffness) };

interface EdgeSnap {
	gesture: PanGesture;
	/** 0 at the bottom edge and 1 at the top edge. */
	elevation: SharedValue<number>;
	/** True from the start of a drag until the frame after its release. */
	isDragging: SharedValue<boolean>;
}

/** `travelDistance` is the distance between the two resting positions, in points. */
export function useEdgeSnap(
	edge: Edge,
	travelDistance: number,
	onDrop: (edge: Edge) => void,
): EdgeSnap {
	const restingElevation = edge === "top" ? 1 : 0;
	const elevation = useSharedValue(restingElevation);
	const isDragging = useSharedValue(false);
	useEffect(() => {
		elevation.set(withSpring(restingElevation, EDGE_SPRING));
	}, [elevation, restingElevation]);

	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
				.onStart(() => isDragging.set(true))
				.onChange(({ changeY }) => {
					elevation.set(clamp(elevation.get() - changeY / travelDistance, 0, 1));
				})
				.onEnd(({ velocityY }) => {
					const flickElevation = (-velocityY * FLICK_PROJECTION_SECONDS) / travelDistance;
					const isTop = elevation.get() + flickElevation > 0.5;
					elevation.set(withSpring(isTop ? 1 : 0, EDGE_SPRING));
					requestAnimationFrame(() => isDragging.set(false));
					scheduleOnRN(onDrop, isTop ? "top" : "bottom");
				}),
		[elevation, isDragging, travelDistance, onDrop],
	);
	return { gesture, elevation, isDragging };
}
