import { useEffect, useReducer } from "react";
import { formatDuration } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";

/** Returns the remaining time, such as "24:10", or null unless a duration timer is set. */
export function useSleepCountdown(): string | null {
	const { playback, platform } = useServices();
	const endsAt = useObservable(playback.sleepTimer.state, (state) =>
		state?.kind === "duration" ? state.endsAt : null,
	);
	const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
	const remainingMs = endsAt === null ? 0 : Math.max(0, endsAt - platform.clock.now());
	useEffect(() => {
		if (remainingMs > 0) {
			return platform.clock.setTimer(requestRender, remainingMs % 1000 || 1000);
		}
	});
	return endsAt === null ? null : formatDuration(Math.ceil(remainingMs / 1000) * 1000);
}
