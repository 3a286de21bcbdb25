import type { Clock } from "~/core/platform/device";
import { runInBackground } from "~/core/utilities/async";
import { BackgroundTimer } from "../../modules/background-timer";

export const clock: Clock = {
	now: () => Date.now(),
	// Android stops setTimeout while the app is in the background.
	setTimer(callback, delayMs) {
		let isCancelled = false;
		const timer = BackgroundTimer.sleep(delayMs).then(() => {
			if (!isCancelled) {
				callback();
			}
		});
		runInBackground("Running a timer", timer);
		return () => {
			isCancelled = true;
		};
	},
};
