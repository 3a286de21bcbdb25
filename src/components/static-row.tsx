import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { type ColorName, SCREEN_MARGIN } from "~/theme/themes";

interface StaticRowProps {
	title: string;
	subtitle: string;
	subtitleColor?: ColorName;
	/** Usually a Cover. */
	leading: ReactNode;
	trailing?: ReactNode;
}

/** A row of a report. Unlike ListRow, it is not a button and never truncates its subtitle. */
export function StaticRow({
	title,
	subtitle,
	subtitleColor,
	leading,
	trailing,
}: StaticRowProps): ReactElement {
	return (
		<View accessible style={styles.row}>
			{leading}
			<View style={styles.texts}>
				<Text variant="rowTitle" numberOfLines={2}>
					{title}
				</Text>
				<Text variant="secondary" color={subtitleColor}>
					{subtitle}
				</Text>
			</View>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: 7,
	},
	texts: { flex: 1, gap: 2 },
}));
