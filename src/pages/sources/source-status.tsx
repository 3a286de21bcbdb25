import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Source } from "~/core/models/source";
import { Text } from "~/primitives/text";
import { formatRelativeTime, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import type { ColorName } from "~/theme/themes";

const DOT_SIZE = 8;

interface StatusDescription {
	text: string;
	color: ColorName;
}

function useStatusDescription(source: Source): StatusDescription {
	const { t } = useTranslation(["sources", "common"]);
	const { clock } = useServices().platform;
	const count = source.scanCounts.importedCount;
	const songCount = source.lastScanAt !== null && t("common:songCount", { count });
	if (source.status === "scanning") {
		return {
			text: joinDetails(t("status.scanning"), count > 0 && t("status.soFar", { count })),
			color: "accent",
		};
	}
	if (source.status !== "connected") {
		return { text: joinDetails(t(`status.${source.status}`), songCount), color: "warning" };
	}
	if (source.hasScanError) {
		return { text: joinDetails(t("status.scanFailed"), songCount), color: "warning" };
	}
	if (source.lastScanAt === null) {
		return { text: t("status.notScanned"), color: "outline" };
	}
	const time = formatRelativeTime(source.lastScanAt, clock.now());
	return { text: joinDetails(songCount, t("status.scannedAt", { time })), color: "accent" };
}

/** A colored dot and one line, such as "3,120 songs • scanned 2 h ago". */
export function SourceStatus({ source }: { source: Source }): ReactElement {
	const { text, color } = useStatusDescription(source);
	const { fontScale } = useWindowDimensions();
	return (
		<View style={styles.row}>
			<View style={styles.dot(color, fontScale)} />
			<Text variant="secondary" isTabular={source.status === "scanning"} style={styles.text}>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", gap: theme.space(0.75) },
	dot: (color: ColorName, fontScale: number) => ({
		width: DOT_SIZE,
		height: DOT_SIZE,
		// Centers the dot on the first line of text.
		marginTop: (theme.typography.secondary.lineHeight * fontScale - DOT_SIZE) / 2,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors[color],
	}),
	text: { flexShrink: 1 },
}));
