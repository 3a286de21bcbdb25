import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { SCREEN_MARGIN } from "~/theme/themes";

interface SectionHeaderProps {
	title: string;
	action?: ReactNode;
	/** Adds the screen margin and spacing, which a ScrollScreen gives its children already. */
	isInList?: boolean;
}

export function SectionHeader({
	title,
	action,
	isInList = false,
}: SectionHeaderProps): ReactElement {
	return (
		<View style={[styles.header, isInList ? styles.inList : styles.inStack]}>
			<Text role="heading" variant="section" style={styles.title}>
				{title}
			</Text>
			{action}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.space(1) },
	inStack: { marginTop: theme.space(1), marginBottom: -theme.space(0.5) },
	inList: {
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: theme.space(2),
		paddingBottom: theme.space(1),
	},
	title: { flexGrow: 1, flexShrink: 1 },
}));
