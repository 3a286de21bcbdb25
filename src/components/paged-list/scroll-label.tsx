import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";

/** The bubble beside the fast scroller's thumb. */
export function ScrollLabel({ text }: { text: string | null }): ReactElement | null {
	return text === null ? null : (
		<View style={styles.label}>
			<Text
				variant="resourceTitle"
				color="onFilled"
				numberOfLines={1}
				maxFontSizeMultiplier={1.4}
				isCentered
				isTabular
			>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	label: {
		minWidth: 52,
		padding: theme.space(1.25),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadow.floating,
	},
}));
