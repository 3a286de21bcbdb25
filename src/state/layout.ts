import { atom, useAtomValue } from "jotai";
import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

export interface MiniPlayerLayout {
	edge: "top" | "bottom";
	/** With its margins. */
	height: number;
}

/** The mini-player writes its position here, and null while it is hidden. */
export const miniPlayerLayoutAtom = atom<MiniPlayerLayout | null>(null);

/** True below the tab shell, where the tab bar and mini-player overlap screens. */
export const IsInTabShellContext = createContext(false);

export interface ScreenInsets {
	top: number;
	bottom: number;
}

/** Returns the space that the system bars, tab bar and mini-player take in the tab shell. */
export function useTabShellInsets(): ScreenInsets {
	const { top, bottom } = useSafeAreaInsets();
	const miniPlayer = useAtomValue(miniPlayerLayoutAtom);
	return {
		top: top + (miniPlayer?.edge === "top" ? miniPlayer.height : 0),
		bottom: bottom + TAB_BAR_HEIGHT + (miniPlayer?.edge === "bottom" ? miniPlayer.height : 0),
	};
}

/** Returns the space that this screen's content must keep clear. */
export function useScreenInsets(): ScreenInsets {
	const safeAreaInsets = useSafeAreaInsets();
	const tabShellInsets = useTabShellInsets();
	return useContext(IsInTabShellContext) ? tabShellInsets : safeAreaInsets;
}

/** Returns the `contentContainerStyle` that lets a list's last row scroll clear of the bars. */
export function useListPadding(): { paddingBottom: number } {
	return { paddingBottom: useScreenInsets().bottom + 16 };
}
