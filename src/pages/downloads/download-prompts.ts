import { confirmAction } from "~/components/sheets/confirm-sheet";
import type { Services } from "~/core/create-services";
import { updateSettings } from "~/core/settings/settings";
import { i18n } from "~/i18n";
import { formatBytes } from "~/state/format";

const t = i18n.getFixedT(null, "downloads");

export async function confirmDeleteAll({ downloads }: Services, usedBytes: number): Promise<void> {
	const isConfirmed = await confirmAction({
		title: t("deleteAll.title"),
		message: t("deleteAll.message", { size: formatBytes(usedBytes) }),
		confirmLabel: t("deleteAll.confirm"),
		isDestructive: true,
	});
	if (isConfirmed) {
		await downloads.deleteAll();
	}
}

export async function confirmCancelAll(
	{ downloads }: Services,
	pendingCount: number,
): Promise<void> {
	const isConfirmed = await confirmAction({
		title: t("confirmCancel.title", { count: pendingCount }),
		message: t("confirmCancel.message"),
		confirmLabel: t("confirmCancel.confirm"),
		cancelLabel: t("confirmCancel.keep"),
		isDestructive: true,
	});
	if (isConfirmed) {
		await downloads.cancelPending();
	}
}

export async function confirmMobileData({ settings }: Services): Promise<void> {
	const isConfirmed = await confirmAction({
		title: t("mobileData.title"),
		message: t("mobileData.message"),
		confirmLabel: t("banner.useMobileData"),
	});
	if (isConfirmed) {
		updateSettings(settings, { downloadWifiOnly: false });
	}
}
