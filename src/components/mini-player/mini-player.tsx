import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactElement, useCallback, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { NowPlaying } from "~/core/playback/playback-mode";
import { type Settings, updateSettings } from "~/core/settings/settings";
import { playHaptic } from "~/primitives/haptics";
import { useSetting } from "~/state/device";
import { miniPlayerLayoutAtom, TAB_BAR_HEIGHT } from "~/state/layout";
import { useNowPlaying } from "~/state/playback";
import { useServices } from "~/state/services";
import { MiniPlayerBar } from "./mini-player-bar";
import { useEdgeSnap } from "./use-edge-snap";
import { usePlaybackNotices } from "./use-playback-notices";

/** With its margins, at the default text size. */
const INITIAL_HEIGHT = 72;
const FRAME_STYLE = {
	paddingHorizontal: 8,
	paddingVertical: 6,
};

export function MiniPlayer(): ReactElement | null {
	const nowPlaying = useNowPlaying();
	usePlaybackNotices();
	return nowPlaying && nowPlaying.mode !== "samples" ? (
		<DraggableMiniPlayer nowPlaying={nowPlaying} />
	) : null;
}

function DraggableMiniPlayer({ nowPlaying }: { nowPlaying: NowPlaying }): ReactElement {
	const { t } = useTranslation("player");
	const { settings } = useServices();
	const edge = useSetting("miniPlayerEdge");
	const insets = useSafeAreaInsets();
	const [height, setHeight] = useState(INITIAL_HEIGHT);
	const setLayout = useSetAtom(miniPlayerLayoutAtom);
	useLayoutEffect(() => {
		setLayout({ edge, height });
		return () => setLayout(null);
	}, [setLayout, edge, height]);

	const moveToEdge = useCallback(
		(miniPlayerEdge: Settings["miniPlayerEdge"]): void => {
			playHaptic("drop");
			updateSettings(settings, { miniPlayerEdge });
		},
		[settings],
	);
	const bottom = insets.bottom + TAB_BAR_HEIGHT;
	const [areaHeight, setAreaHeight] = useState(useWindowDimensions().height - insets.top - bottom);
	const travelDistance = areaHeight - height;
	const { gesture, elevation, isDragging } = useEdgeSnap(edge, travelDistance, moveToEdge);
	const positionStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: -elevation.value * travelDistance }],
	}));
	// The bar follows the finger, so the release of a drag is still inside its press area.
	const openPlayer = (): void => {
		if (!isDragging.get()) {
			router.navigate("/player");
		}
	};

	return (
		<View
			pointerEvents="box-none"
			onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
			style={[styles.area, { top: insets.top, bottom }]}
		>
			<GestureDetector gesture={gesture}>
				<Animated.View
					role="toolbar"
					aria-label={t("nowPlaying")}
					onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
					style={[FRAME_STYLE, positionStyle]}
				>
					<MiniPlayerBar
						nowPlaying={nowPlaying}
						onOpen={openPlayer}
						moveLabel={t(edge === "top" ? "moveToBottom" : "moveToTop")}
						onMove={() => moveToEdge(edge === "top" ? "bottom" : "top")}
					/>
				</Animated.View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { position: "absolute", left: 0, right: 0, justifyContent: "flex-end" },
});
