import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";

/** Opens the feed with the tab, and closes it when the user leaves. */
export function useSamplesSession(): void {
	const { samples, playback } = useServices();
	const navigation = useNavigation();
	useFocusEffect(
		useCallback(() => {
			if (samples.state.get().status === "closed") {
				runAction(() => samples.open());
			}
			return () => {
				const tabs = navigation.getParent()?.getState();
				const isTabSelected = tabs?.routes[tabs.index]?.name === "(samples)";
				const isFeedIdle =
					samples.state.get().clips.length > 0 && playback.mode.get().kind !== "samples";
				// The feed stays under the Player after "Play full": a new one would interrupt that track.
				if (!(isTabSelected && isFeedIdle)) {
					samples.close();
				}
			};
		}, [samples, playback, navigation]),
	);
	useEffect(() => () => samples.close(), [samples]);
}
