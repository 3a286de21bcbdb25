import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";
import { runInBackground } from "~/core/utilities/async";

const feedbackByEvent = {
	longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
	drop: () => impactAsync(ImpactFeedbackStyle.Light),
	selection: () => selectionAsync(),
};

export function playHaptic(event: keyof typeof feedbackByEvent): void {
	runInBackground("Haptic feedback", feedbackByEvent[event]());
}
