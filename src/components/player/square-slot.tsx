import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Takes the space that its siblings leave, and centers the largest square that fits. */
export function SquareSlot({ children }: { children: (size: number) => ReactNode }): ReactElement {
	const [size, setSize] = useState(0);
	return (
		<View
			style={styles.slot}
			onLayout={({ nativeEvent: { layout } }) =>
				setSize(Math.floor(Math.min(layout.width, layout.height)))
			}
		>
			<View style={styles.content}>{size > 0 && children(size)}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	slot: { flex: 1 },
	content: { ...StyleSheet.absoluteFillObject, alignItems: "center", justifyContent: "center" },
});
