import type { Services } from "~/core/create-services";
import { i18n } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { confirmAction } from "../sheets/confirm-sheet";

const t = i18n.getFixedT(null, "library");

export async function startDownloads({ downloads }: Services, trackIds: number[]): Promise<void> {
	await downloads.enqueue(trackIds);
	const waitReason = downloads.waitReason.get();
	showToast(waitReason ? t(`toasts.downloadWaits.${waitReason}`) : t("toasts.downloadStarted"));
}

export async function deleteDownloads(
	{ downloads }: Services,
	name: string,
	trackIds: number[],
): Promise<void> {
	const isConfirmed = await confirmAction({
		title: t("deleteDownloads.title", { name }),
		message: t("deleteDownloads.message"),
		confirmLabel: t("menu.deleteDownload"),
		isDestructive: true,
	});
	if (isConfirmed) {
		await downloads.delete(trackIds);
	}
}
