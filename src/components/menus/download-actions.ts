import type { Services } from "~/core/create-services";
import type { Track } from "~/core/models/track";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { confirmAction } from "../sheets/confirm-sheet";

const t = i18n.getFixedT(null, "library");

export async function startDownloads(
	{ downloads, library }: Services,
	trackIds: number[],
): Promise<void> {
	if ((await library.getTracks(trackIds)).every((track) => track.isAvailableOffline)) {
		showToast(t("toasts.alreadyOnPhone"));
		return;
	}
	await downloads.enqueue(trackIds);
	const waitReason = downloads.waitReason.get();
	showToast(waitReason ? t(`toasts.downloadWaits.${waitReason}`) : t("toasts.downloadStarted"));
}

export async function deleteDownloads(
	{ downloads }: Services,
	name: string,
	tracks: Track[],
): Promise<void> {
	// A download of the phone's source was kept from a removed source, so it cannot be streamed.
	const hasKeptDownload = tracks.some((track) => track.sourceKind === "local");
	const isConfirmed = await confirmAction({
		title: t("deleteDownloads.title", { name }),
		message: t(hasKeptDownload ? "deleteDownloads.keptMessage" : "deleteDownloads.message"),
		confirmLabel: t("menu.deleteDownload"),
		isDestructive: true,
	});
	if (isConfirmed) {
		await downloads.delete(tracks.map((track) => track.id));
	}
}
