import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import type { BackupTrack } from "~/core/backup/backup-document";
import { Text } from "~/primitives/text";
import { formatArtist, joinDetails } from "~/state/format";
import { useListPadding } from "~/state/layout";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SCREEN_MARGIN } from "~/theme/themes";
import { RestoreSummary } from "./restore-summary";
import { ReturnToBackup } from "./return-to-backup";

export function RestoreReportPage(): ReactElement {
	const { t } = useTranslation("backup");
	const report = useObservable(useServices().backup.restoreReport);
	const listPadding = useListPadding();
	return (
		<Screen title={t("report.title")}>
			{report ? (
				<FlashList
					data={report.unmatchedTracks}
					renderItem={({ item }) => <UnmatchedTrackRow track={item} />}
					ListHeaderComponent={<RestoreSummary report={report} />}
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={listPadding}
				/>
			) : (
				<ReturnToBackup />
			)}
		</Screen>
	);
}

function UnmatchedTrackRow({ track }: { track: BackupTrack }): ReactElement {
	return (
		<View accessible style={styles.row}>
			<Text variant="rowTitle" numberOfLines={2}>
				{track.title}
			</Text>
			<Text variant="secondary" numberOfLines={1}>
				{joinDetails(formatArtist(track.artist || null), track.album)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: theme.space(1) },
}));
