import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak each new `message`. `role="alert"` announces nothing on a phone,
 * and `aria-live` has no effect on iOS, on Text, or on a View that Fabric flattens.
 */
export function useAnnouncement(message: string | undefined): void {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
