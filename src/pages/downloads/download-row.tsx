import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/cover/library-covers";
import { DownloadRingButton } from "~/components/library/download-ring-button";
import { TrackRow } from "~/components/library/track-row";
import { ListRow, type ListRowProps } from "~/components/list-row";
import { showTrackMenu } from "~/components/menus/track-menu";
import type { DownloadItem } from "~/core/downloads/download-service";
import type { FailureCause } from "~/core/downloads/transfer-error";
import type { Track } from "~/core/models/track";
import { Button } from "~/primitives/button";
import { formatArtist, formatBytes, joinDetails } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { createListCollection } from "~/state/track-collection";
import { useObservable } from "~/state/use-observable";

interface DownloadRowProps {
	item: DownloadItem;
	/** The index among the finished downloads. */
	doneIndex: number;
}

export function DownloadRow({ item, doneIndex }: DownloadRowProps): ReactElement {
	const services = useServices();
	const { track, failureCause, sizeBytes } = item;
	if (track.downloadState === "done") {
		return (
			<TrackRow
				track={track}
				index={doneIndex}
				collection={createListCollection(services, { kind: "downloads" })}
				note={formatBytes(sizeBytes ?? 0)}
			/>
		);
	}
	return failureCause ? (
		<FailedRow track={track} failureCause={failureCause} />
	) : (
		<PendingRow track={track} />
	);
}

function PendingRow({ track }: { track: Track }): ReactElement {
	const { t } = useTranslation("downloads");
	const { downloads } = useServices();
	const waitReason = useObservable(downloads.waitReason);
	const percent = useObservable(downloads.progress, (progress) => {
		const fraction = progress.get(track.id);
		return fraction === undefined ? null : Math.floor(fraction * 100);
	});
	const describeProgress = (): string => {
		if (percent === null) {
			return t("queued");
		}
		return percent === 0 ? t("starting") : t("progress", { percent });
	};
	return (
		<UnfinishedRow
			track={track}
			subtitle={
				waitReason
					? t(`waitReason.${waitReason}`)
					: joinDetails(describeProgress(), formatArtist(track.artist))
			}
			trailing={<DownloadRingButton name={track.title} trackIds={[track.id]} />}
		/>
	);
}

function FailedRow(props: { track: Track; failureCause: FailureCause }): ReactElement {
	const { track, failureCause } = props;
	const { t } = useTranslation(["downloads", "common"]);
	const { downloads } = useServices();
	return (
		<UnfinishedRow
			track={track}
			subtitle={t(`failure.${failureCause}`)}
			subtitleColor="error"
			trailing={
				<Button
					label={t("common:actions.retry")}
					accessibilityLabel={t("retryDownloadOf", { name: track.title })}
					variant="tonal"
					isCompact
					onPress={() => runAction(() => downloads.enqueue([track.id]))}
					style={styles.retryButton}
				/>
			}
		/>
	);
}

function UnfinishedRow({
	track,
	...rowProps
}: { track: Track } & Pick<ListRowProps, "subtitle" | "subtitleColor" | "trailing">): ReactElement {
	const services = useServices();
	const openMenu = (): void => showTrackMenu(services, track);
	return (
		<ListRow
			{...rowProps}
			title={track.title}
			leading={<TrackCover track={track} />}
			onPress={openMenu}
			onLongPress={openMenu}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	retryButton: { marginLeft: theme.space(1), marginRight: theme.space(1.5) },
}));
