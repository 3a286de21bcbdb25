import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { goBack } from "~/components/screen/navigation";
import { type Batch, countResults } from "~/core/enrichment/batch-enricher";
import type { TrackResult } from "~/core/enrichment/enrich-track";
import { Button } from "~/primitives/button";
import { Chip, ChipRow } from "~/primitives/chip";
import { ProgressBar } from "~/primitives/progress";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { useIsOnline } from "~/state/device";
import { useServices } from "~/state/services";
import { BatchHeader, BatchLayout } from "./batch-layout";
import { ResultRow } from "./result-row";

type Outcome = TrackResult["outcome"];

const OUTCOMES: readonly Outcome[] = ["updated", "skipped", "failed"];

export function BatchProgress({ batch }: { batch: Batch }): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { batchEnricher } = useServices();
	const isOnline = useIsOnline();
	const [outcomeFilter, setOutcomeFilter] = useState<Outcome | null>(null);
	const { name, status, trackIds, results } = batch;
	const isRunning = status === "running";
	const statusText = t(`batch.status.${status}`);
	useAnnouncement(statusText);
	const allIndexes = useMemo(() => [...trackIds.keys()], [trackIds]);
	const indexes =
		outcomeFilter === null
			? allIndexes
			: allIndexes.filter((index) => results[index]?.outcome === outcomeFilter);
	const header = (
		<>
			<BatchHeader>
				{isRunning && <OfflineBanner message={t("batch.offlinePaused")} />}
				<Card isPadded>
					<View style={styles.summary}>
						<Text variant="rowTitle" numberOfLines={2} style={styles.name}>
							{name}
						</Text>
						<Text variant="resourceTitle" isTabular>
							{t("batch.progress", { done: results.length, total: trackIds.length })}
						</Text>
					</View>
					<ProgressBar
						fraction={results.length / trackIds.length}
						label={t("batch.progressLabel")}
					/>
					<Text variant="secondary">{statusText}</Text>
				</Card>
			</BatchHeader>
			<ChipRow>
				{OUTCOMES.map((outcome) => (
					<Chip
						key={outcome}
						variant="filter"
						label={t(`batch.filters.${outcome}`, { count: countResults(results, outcome) })}
						isSelected={outcome === outcomeFilter}
						onPress={() => setOutcomeFilter(outcome === outcomeFilter ? null : outcome)}
					/>
				))}
			</ChipRow>
			{outcomeFilter !== null && indexes.length === 0 && (
				<Text color="secondaryText" isCentered style={styles.emptyFilter}>
					{t(`batch.emptyFilters.${outcomeFilter}`)}
				</Text>
			)}
		</>
	);
	const renderRow = (index: number): ReactElement | null => {
		const trackId = trackIds[index];
		const isCurrent = isRunning && isOnline && index === results.length;
		return trackId === undefined ? null : (
			<ResultRow trackId={trackId} result={results[index]} isCurrent={isCurrent} />
		);
	};
	return (
		<BatchLayout header={header} items={indexes} renderItem={({ item }) => renderRow(item)}>
			{isRunning ? (
				<Button
					label={t("common:actions.cancel")}
					variant="tonal"
					onPress={() => batchEnricher.cancelBatch()}
				/>
			) : (
				<Button label={t("common:actions.done")} onPress={goBack} />
			)}
		</BatchLayout>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: theme.space(1.5),
	},
	name: { flex: 1, minWidth: "40%" },
	emptyFilter: { padding: theme.space(4) },
}));
