import { useDebounce } from "use-debounce";
import type { NowPlaying } from "~/core/playback/playback-mode";
import { useServices } from "./services";
import { useObservable } from "./use-observable";

/** Every track buffers briefly as it starts, which must not flash a spinner. */
const BUFFERING_INDICATOR_DELAY_MS = 300;

export function useNowPlaying(): NowPlaying | null {
	return useObservable(useServices().playback.nowPlaying);
}

export function useIsPaused(): boolean {
	return useObservable(useServices().playback.status, (status) => status === "paused");
}

export function useIsBuffering(): boolean {
	const isBuffering = useObservable(
		useServices().playback.status,
		(status) => status === "buffering",
	);
	const [wasBuffering] = useDebounce(isBuffering, BUFFERING_INDICATOR_DELAY_MS);
	return isBuffering && wasBuffering;
}

/** From 0 to 1. Renders several times a second, so it belongs in a leaf component. */
export function usePlayedFraction(): number {
	const durationMs = useNowPlaying()?.durationMs;
	return useObservable(useServices().playback.positionMs, (positionMs) =>
		durationMs ? Math.min(positionMs / durationMs, 1) : 0,
	);
}
