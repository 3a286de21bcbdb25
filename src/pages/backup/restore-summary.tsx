import { router } from "expo-router";
import { SearchStatus, TickCircle, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "~/components/banner";
import { Card } from "~/components/card";
import { goBack } from "~/components/screen/navigation";
import { SectionHeader } from "~/components/section-header";
import { SettingRow } from "~/components/setting-row";
import { SOURCE_ICONS } from "~/components/sources/source-icons";
import {
	isRestoreComplete,
	type RestoreReport,
	type UnmatchedSource,
} from "~/core/backup/restore-report";
import { LOCAL_SOURCE_ID, SERVER_PROVIDERS } from "~/core/models/source";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { joinDetails } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SCREEN_MARGIN } from "~/theme/themes";
import { describeBackupError } from "./describe-backup-error";
import { PageIntro } from "./page-intro";
import { RestoredCounts } from "./restored-counts";

export function RestoreSummary({ report }: { report: RestoreReport }): ReactElement {
	const { t } = useTranslation(["backup", "common"]);
	const isComplete = isRestoreComplete(report);
	const outcome = isComplete ? "complete" : "partial";
	return (
		<View style={styles.summary}>
			<PageIntro
				icon={isComplete ? TickCircle : SearchStatus}
				title={t(`report.${outcome}`)}
				message={t(`report.${outcome}Message`)}
			/>
			<RestoredCounts report={report} />
			{isComplete ? (
				<Button label={t("common:actions.done")} onPress={goBack} />
			) : (
				<NextSteps report={report} />
			)}
		</View>
	);
}

function NextSteps({ report }: { report: RestoreReport }): ReactElement {
	const { t } = useTranslation("backup");
	const { backup } = useServices();
	const isRestoring = useObservable(backup.operation) === "restore";
	const unmatchedCount = report.unmatchedTracks.length;
	const restoreAgain = async (): Promise<void> => {
		await backup.restore();
		showToast(t("restored"));
	};
	return (
		<>
			{report.failedCoverCount > 0 && (
				<Banner
					tone="warning"
					icon={Warning2}
					message={t("report.failedCovers", { count: report.failedCoverCount })}
				/>
			)}
			{unmatchedCount > 0 && (
				<>
					<Card>
						<Text variant="callout" style={styles.suggestion}>
							{t("report.suggestion")}
						</Text>
						{report.unmatchedSources.map((source) => (
							<UnmatchedSourceRow key={source.id} source={source} />
						))}
					</Card>
					<Button label={t("report.addSources")} onPress={() => router.push("/sources")} />
				</>
			)}
			<Button
				variant="tonal"
				label={t("report.restoreAgain")}
				isLoading={isRestoring}
				onPress={() => runAction(restoreAgain, describeBackupError)}
			/>
			{unmatchedCount > 0 && (
				<SectionHeader title={t("report.unmatched", { count: unmatchedCount })} />
			)}
		</>
	);
}

function UnmatchedSourceRow({ source }: { source: UnmatchedSource }): ReactElement {
	const { t } = useTranslation(["backup", "common", "sources"]);
	const isConnected = useObservable(useServices().sources.list, (sources) =>
		sources.some(({ id }) => id === source.id),
	);
	const isLocal = source.id === LOCAL_SOURCE_ID;
	const serverProvider = SERVER_PROVIDERS.find((provider) => provider === source.provider);
	const providerName = serverProvider && t(`sources:providers.${serverProvider}`);
	const remoteKind = serverProvider ? "server" : "cloud";
	return (
		<SettingRow
			icon={SOURCE_ICONS[isLocal ? "local" : remoteKind]}
			title={isLocal ? t("common:thisPhone") : source.displayName}
			subtitle={joinDetails(
				providerName && !source.displayName.includes(providerName) && providerName,
				t("common:songCount", { count: source.trackCount }),
				t(isConnected ? "report.connected" : "report.notConnected"),
			)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		gap: theme.space(2),
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: theme.space(1),
	},
	suggestion: { paddingHorizontal: theme.space(2), paddingVertical: theme.space(1) },
}));
