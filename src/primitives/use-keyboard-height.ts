import { useKeyboardState } from "react-native-keyboard-controller";

/** Returns 0 while the keyboard is closed. The window does not resize for it on either platform. */
export function useKeyboardHeight(): number {
	return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
