import { useEffect, useState } from "react";
import { useServices } from "~/state/services";

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds until `endsAt`. It reads the clock, so time in the mail app counts. */
export function useCountdown(endsAt: number): number {
	const { clock } = useServices().platform;
	const [now, setNow] = useState(() => clock.now());
	useEffect(
		() => (now < endsAt ? clock.setTimer(() => setNow(clock.now()), TICK_INTERVAL_MS) : undefined),
		[clock, endsAt, now],
	);
	return Math.max(0, Math.ceil((endsAt - clock.now()) / 1000));
}
