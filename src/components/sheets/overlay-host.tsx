import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { ToastHost } from "~/primitives/toast";
import { sheetsAtom } from "./sheet-stack";
import { SheetView } from "./sheet-view";
import { useToastOffset } from "./toast-offset";

/** Renders the sheets and the toast above every screen. */
export function OverlayHost(): ReactElement {
	const [sheets, setSheets] = useAtom(sheetsAtom);
	const toastOffset = useToastOffset();
	const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
	// Android keeps the process for playback after it destroys the screens.
	useEffect(() => () => setSheets([]), [setSheets]);

	const overlays = (
		<>
			{sheets.map((sheet) => (
				<SheetView key={sheet.id} sheet={sheet} isTopSheet={sheet === topSheet} />
			))}
			<ToastHost bottomOffset={toastOffset} />
		</>
	);
	if (Platform.OS !== "ios") {
		return overlays;
	}
	// iOS presents a modal route in its own view controller, which covers the root view.
	// FullWindowOverlay appends each new direct child, so a flattened wrapper puts sheets above the toast.
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={topSheet !== undefined}>
			<GestureHandlerRootView
				collapsable={false}
				pointerEvents="box-none"
				style={StyleSheet.absoluteFill}
			>
				{overlays}
			</GestureHandlerRootView>
		</FullWindowOverlay>
	);
}
