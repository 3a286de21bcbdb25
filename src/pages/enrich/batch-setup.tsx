import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner, OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { Cover } from "~/components/cover/cover";
import { CheckboxRow } from "~/components/setting-row";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import { LOOKUP_INTERVAL_MS } from "~/core/enrichment/paced-lookup";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useIsOnline } from "~/state/device";
import { formatTotalDuration, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { BatchHeader, BatchLayout } from "./batch-layout";
import { ResultRow } from "./result-row";
import type { Collection } from "./use-collection";

const COVER_SIZE = 72;

interface BatchSetupProps {
	collection: Collection;
	onStart: (shouldOverwrite: boolean) => void;
}

export function BatchSetup({ collection, onStart }: BatchSetupProps): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { batchEnricher } = useServices();
	const { name, coverRef, fallbackCoverKey, trackIds } = collection;
	const isOnline = useIsOnline();
	const runningBatchName = useObservable(batchEnricher.batch, (batch) =>
		batch?.status === "running" ? batch.name : null,
	);
	const [shouldOverwrite, setShouldOverwrite] = useState(false);
	const confirmOverwrite = (): Promise<boolean> =>
		confirmAction({
			title: t("batch.confirmOverwrite.title", { count: trackIds.length }),
			message: t("batch.confirmOverwrite.message"),
			confirmLabel: t("batch.confirmOverwrite.confirm"),
			isDestructive: true,
		});
	const startBatch = async (): Promise<void> => {
		if (!shouldOverwrite || (await confirmOverwrite())) {
			onStart(shouldOverwrite);
		}
	};
	const header = (
		<BatchHeader>
			<OfflineBanner />
			{runningBatchName !== null && (
				<Banner
					message={t("batch.otherRunning", { name: runningBatchName })}
					action={{ label: t("batch.stop"), onPress: () => batchEnricher.cancelBatch() }}
				/>
			)}
			<View style={styles.collection}>
				<Cover coverRef={coverRef} fallbackKey={fallbackCoverKey} size={COVER_SIZE} />
				<View style={styles.texts}>
					<Text variant="resourceTitle" numberOfLines={2}>
						{name}
					</Text>
					<Text variant="secondary">
						{joinDetails(
							t("common:songCount", { count: trackIds.length }),
							t("batch.estimate", {
								duration: formatTotalDuration(trackIds.length * LOOKUP_INTERVAL_MS),
							}),
						)}
					</Text>
				</View>
			</View>
			<Text variant="callout" color="secondaryText">
				{t("batch.intro")}
			</Text>
			<Card>
				<CheckboxRow
					title={t("batch.overwrite")}
					subtitle={t("batch.overwriteHint")}
					isChecked={shouldOverwrite}
					onChange={setShouldOverwrite}
				/>
			</Card>
		</BatchHeader>
	);
	return (
		<BatchLayout
			header={header}
			items={trackIds}
			renderItem={({ item }) => <ResultRow trackId={item} />}
		>
			<Button
				label={t("batch.start")}
				isDisabled={!isOnline || runningBatchName !== null}
				onPress={startBatch}
			/>
		</BatchLayout>
	);
}

const styles = StyleSheet.create((theme) => ({
	collection: { flexDirection: "row", alignItems: "center", gap: theme.space(2) },
	texts: { flex: 1, gap: 2 },
}));
