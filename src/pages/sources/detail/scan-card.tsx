import { Refresh } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, IconTile } from "~/components/card";
import { SOURCE_ICONS } from "~/components/sources/source-icons";
import type { Source } from "~/core/models/source";
import { Button } from "~/primitives/button";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useIsOnline } from "~/state/device";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { SourceStatus } from "../source-status";
import { useScanDirectories } from "../use-scan-directories";

/** The source's status, the summary of its scan, and Rescan. */
export function ScanCard({ source }: { source: Source }): ReactElement {
	const { t } = useTranslation(["sources", "common"]);
	const { scanner } = useServices();
	const isOnline = useIsOnline();
	const { unsupportedCount, unreadableCount } = source.scanCounts;
	const hasDirectories = useScanDirectories(source.id).data?.length !== 0;
	const isScanning = source.status === "scanning";
	return (
		<Card isPadded>
			<View style={styles.header}>
				<IconTile icon={SOURCE_ICONS[source.kind]} />
				<View style={styles.texts}>
					<Text variant="rowTitle">
						{source.provider === "local"
							? t("common:thisPhone")
							: t(`providers.${source.provider}`)}
					</Text>
					<SourceStatus source={source} />
				</View>
				{isScanning && <Spinner />}
			</View>
			{unsupportedCount + unreadableCount > 0 && (
				<View style={styles.summary}>
					{unsupportedCount > 0 && (
						<Text variant="secondary">{t("detail.unsupported", { count: unsupportedCount })}</Text>
					)}
					{unreadableCount > 0 && (
						<Text variant="secondary">{t("detail.unreadable", { count: unreadableCount })}</Text>
					)}
				</View>
			)}
			{isScanning ? (
				<Button
					variant="tonal"
					label={t("detail.stopScan")}
					onPress={() => runAction(() => scanner.cancel(source.id))}
				/>
			) : (
				<Button
					icon={Refresh}
					label={t("detail.rescan")}
					isDisabled={!hasDirectories || (!isOnline && source.kind !== "local")}
					onPress={() => runAction(() => scanner.scan(source.id))}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { flexDirection: "row", alignItems: "center", gap: theme.space(1.5) },
	texts: { flex: 1, gap: 2 },
	summary: {
		gap: theme.space(0.5),
		padding: theme.space(1.5),
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.tonal,
	},
}));
