import { type ReactElement, useState } from "react";
import { View, type ViewProps } from "react-native";
import { useToastClearance } from "../sheets/toast-offset";

/** Holds the controls at the bottom of a full-screen page, and keeps toasts from covering them. */
export function BottomControls(props: Pick<ViewProps, "style" | "children">): ReactElement {
	const [height, setHeight] = useState(0);
	useToastClearance(height);
	return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
