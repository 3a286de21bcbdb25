import { MinusCirlce, TickCircle, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Cover } from "~/components/cover/cover";
import { ListRowSkeleton } from "~/components/list-row";
import type { TrackResult } from "~/core/enrichment/enrich-track";
import { i18n } from "~/i18n";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { formatArtist } from "~/state/format";
import { useBatchedTrack } from "~/state/use-batched-track";
import { SCREEN_MARGIN } from "~/theme/themes";

const OUTCOME_ICONS = {
	updated: { icon: TickCircle, color: "accent", isFilled: true },
	skipped: { icon: MinusCirlce, color: "secondaryText" },
	failed: { icon: Warning2, color: "error" },
} as const;

function describeResult(result: TrackResult): string {
	switch (result.outcome) {
		case "updated":
			return i18n.t("tags:batch.updated", {
				fields: result.fields.map((field) => i18n.t(`tags:fieldNames.${field}`)).join(", "),
			});
		case "skipped":
			return i18n.t(`tags:batch.skipped.${result.reason}`);
		case "failed":
			return i18n.t("tags:batch.failed", {
				reason: i18n.t(`tags:failures.${result.reason}.title`),
			});
	}
}

interface ResultRowProps {
	trackId: number;
	/** Undefined until the batch reaches the track. */
	result?: TrackResult;
	isCurrent?: boolean;
}

export function ResultRow({ trackId, result, isCurrent = false }: ResultRowProps): ReactElement {
	const { t } = useTranslation("tags");
	const { data: track } = useBatchedTrack(trackId);
	if (track === undefined) {
		return <ListRowSkeleton />;
	}
	const title = track?.title ?? t("batch.removedSong");
	const pendingText = isCurrent ? t("batch.lookingUp") : formatArtist(track?.artist ?? null);
	return (
		<View accessible style={styles.row}>
			<Cover coverRef={track?.coverRef ?? null} fallbackKey={track?.albumKey ?? title} />
			<View style={styles.texts}>
				<Text variant="rowTitle" numberOfLines={1}>
					{title}
				</Text>
				<Text
					variant="secondary"
					color={result?.outcome === "failed" ? "error" : undefined}
					numberOfLines={3}
				>
					{result ? describeResult(result) : pendingText}
				</Text>
			</View>
			{result && <Icon {...OUTCOME_ICONS[result.outcome]} size={22} />}
			{isCurrent && <Spinner />}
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
