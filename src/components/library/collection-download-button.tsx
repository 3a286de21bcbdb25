import { ArrowCircleDown, ImportCurve } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Track } from "~/core/models/track";
import { IconButton } from "~/primitives/icon-button";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { deleteDownloads, startDownloads } from "../menus/download-actions";
import { DownloadRingButton } from "./download-ring-button";
import { isDownloadPending } from "./track-state";

/** Downloads `tracks`, shows their progress, then deletes them. Phone files need no button. */
export function CollectionDownloadButton({
	name,
	tracks,
}: {
	name: string;
	tracks: Track[];
}): ReactElement | null {
	const { t } = useTranslation("library");
	const services = useServices();
	const listIds = (isIncluded: (track: Track) => boolean): number[] =>
		tracks.filter(isIncluded).map((track) => track.id);
	const pendingIds = listIds(isDownloadPending);
	const doneTracks = tracks.filter((track) => track.downloadState === "done");
	const missingIds = listIds((track) => !track.isAvailableOffline);

	if (pendingIds.length > 0) {
		return <DownloadRingButton name={name} trackIds={pendingIds} doneCount={doneTracks.length} />;
	}
	if (missingIds.length > 0) {
		return (
			<IconButton
				icon={ImportCurve}
				size={20}
				fill="tonal"
				label={t("menu.download")}
				onPress={() => runAction(() => startDownloads(services, missingIds))}
			/>
		);
	}
	return doneTracks.length === 0 ? null : (
		<IconButton
			icon={ArrowCircleDown}
			isFilled
			color="accent"
			fill="tonal"
			label={t("menu.deleteDownload")}
			onPress={() => runAction(() => deleteDownloads(services, name, doneTracks))}
		/>
	);
}
