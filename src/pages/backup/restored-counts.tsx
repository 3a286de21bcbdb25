import { Gallery, Heart, MusicPlaylist, Radio } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/components/card";
import type { RestoreReport } from "~/core/backup/restore-report";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useIsLargeText } from "~/theme/use-is-large-text";

const COUNT_FIELDS = [
	{ name: "playlistCount", icon: MusicPlaylist },
	{ name: "favoriteCount", icon: Heart },
	{ name: "stationCount", icon: Radio },
	{ name: "coverCount", icon: Gallery },
] as const;

export function RestoredCounts({ report }: { report: RestoreReport }): ReactElement {
	const { t } = useTranslation("backup");
	const isLargeText = useIsLargeText();
	return (
		<Card style={styles.grid}>
			{COUNT_FIELDS.map(({ name, icon }) => (
				<View key={name} style={styles.cell(isLargeText)}>
					<Icon icon={icon} size={20} color={report[name] > 0 ? "accent" : "secondaryText"} />
					<Text variant="callout" isTabular style={styles.text}>
						{t(`report.${name}`, { count: report[name] })}
					</Text>
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", paddingRight: theme.space(1) },
	cell: (isFullWidth: boolean) => ({
		width: isFullWidth ? "100%" : "50%",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingLeft: theme.space(2),
		paddingVertical: theme.space(1),
	}),
	text: { flex: 1 },
}));
