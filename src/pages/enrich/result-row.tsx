import { MinusCirlce, TickCircle, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Cover } from "~/components/cover/cover";
import { ListRowSkeleton } from "~/components/list-row";
import { StaticRow } from "~/components/static-row";
import type { TrackResult } from "~/core/enrichment/enrich-track";
import { i18n } from "~/i18n";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import { formatArtist } from "~/state/format";
import { useBatchedTrack } from "~/state/use-batched-track";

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
		<StaticRow
			title={title}
			subtitle={result ? describeResult(result) : pendingText}
			subtitleColor={result?.outcome === "failed" ? "error" : undefined}
			leading={<Cover coverRef={track?.coverRef ?? null} fallbackKey={track?.albumKey ?? title} />}
			trailing={
				result ? <Icon {...OUTCOME_ICONS[result.outcome]} size={22} /> : isCurrent && <Spinner />
			}
		/>
	);
}
