import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CoverImage } from "~/components/cover/cover";
import { Screen } from "~/components/screen/screen";
import { StaticRow } from "~/components/static-row";
import type { BackupTrack } from "~/core/backup/backup-document";
import { formatArtist, joinDetails } from "~/state/format";
import { useListPadding } from "~/state/layout";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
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
		<StaticRow
			title={track.title}
			subtitle={joinDetails(formatArtist(track.artist || null), track.album)}
			leading={<CoverImage uri={null} fallbackKey={track.album || track.title} />}
		/>
	);
}
