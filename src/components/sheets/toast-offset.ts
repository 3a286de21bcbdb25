import { useFocusEffect } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTabShellInsets } from "~/state/layout";

const TOAST_GAP = 8;

/** Null while the focused screen reports none. */
const clearanceAtom = atom<{ controlsHeight: number } | null>(null);

/**
 * For a screen that covers the tab shell. While it is focused, toasts show above the
 * `controlsHeight` points of controls that end at the bottom safe area.
 */
export function useToastClearance(controlsHeight: number): void {
	const setClearance = useSetAtom(clearanceAtom);
	useFocusEffect(
		useCallback(() => {
			const clearance = { controlsHeight };
			setClearance(clearance);
			// A new screen's effect runs before the blur of the screen that it covers.
			return () => setClearance((current) => (current === clearance ? null : current));
		}, [setClearance, controlsHeight]),
	);
}

/** Returns the distance from the bottom of the window to the toast. */
export function useToastOffset(): number {
	const clearance = useAtomValue(clearanceAtom);
	const safeAreaInsets = useSafeAreaInsets();
	const tabShellInsets = useTabShellInsets();
	const coveredHeight = clearance
		? safeAreaInsets.bottom + clearance.controlsHeight
		: tabShellInsets.bottom;
	return coveredHeight + TOAST_GAP;
}
