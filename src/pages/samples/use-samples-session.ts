import { useIsFocused, useSegments } from "expo-router";
import { useEffect } from "react";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";

/** Opens the feed with the tab, and closes it when the user leaves. */
export function useSamplesSession(): void {
	const { samples, playback } = useServices();
	const isFocused = useIsFocused();
	const isTabShellOnTop = useSegments()[0] === "(tabs)";
	useEffect(() => {
		if (isFocused) {
			if (samples.state.get().status === "closed") {
				runAction(() => samples.open());
			}
		} else if (isTabShellOnTop || playback.mode.get().kind === "samples") {
			// The feed stays under the Player after "Play full": a new one would interrupt that track.
			samples.close();
		}
	}, [samples, playback, isFocused, isTabShellOnTop]);
	useEffect(() => () => samples.close(), [samples]);
}
