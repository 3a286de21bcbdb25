import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { hasApiErrorCode } from "~/core/api/api-client";
import type { BackupMeta } from "~/core/backup/backup-api";
import { CancelledError } from "~/core/utilities/async";
import { showToast } from "~/primitives/toast";
import { useServices } from "~/state/services";
import { describeBackupError } from "./describe-backup-error";
import { showReplaceBackupSheet } from "./replace-backup-sheet";
import { PAYWALL_HREF, RESTORE_REPORT_HREF } from "./routes";

export interface BackupActions {
	startBackup: () => void;
	startRestore: () => void;
	/** The failure of the last action. A cancellation is none. */
	error: Error | null;
	retryAction: () => void;
}

/** An action goes on when the user leaves the screen, and then reports its end in a toast. */
export function useBackupActions(): BackupActions {
	const { t } = useTranslation("backup");
	const { backup, subscription, networkType } = useServices();
	const navigation = useNavigation();
	const { mutate, error, variables } = useMutation({
		mutationFn: (action: () => Promise<void>) => action(),
		onError: (failure) => {
			if (!navigation.isFocused() && !(failure instanceof CancelledError)) {
				showToast(describeBackupError(failure), { isError: true });
			}
		},
	});

	const runRestore = async (): Promise<void> => {
		await backup.restore();
		const showReport = (): void => router.navigate(RESTORE_REPORT_HREF);
		if (navigation.isFocused()) {
			showReport();
		} else {
			showToast(t("restored"), { action: { label: t("actions.view"), onPress: showReport } });
		}
	};

	const runBackup = async (confirmedBackup?: BackupMeta): Promise<void> => {
		try {
			const { status, meta } = await backup.backUp(confirmedBackup);
			if (status === "saved") {
				showToast(t("saved"));
				return;
			}
			showReplaceBackupSheet(meta, {
				onRestore: () => mutate(runRestore),
				onReplace: () => mutate(() => runBackup(meta)),
			});
		} catch (failure) {
			// The Paywall closes itself while the last known entitlement is active, so verify comes first.
			const isUnsubscribed =
				hasApiErrorCode(failure, "SUBSCRIPTION_REQUIRED", "SUBSCRIPTION_EXPIRED") &&
				!(await subscription.verify())?.active;
			if (!isUnsubscribed || !navigation.isFocused()) {
				throw failure;
			}
			router.navigate(PAYWALL_HREF);
		}
	};

	const startBackup = (): void => {
		if (subscription.entitlement.get()?.active === false && networkType.get() !== "none") {
			router.navigate(PAYWALL_HREF);
		} else {
			mutate(runBackup);
		}
	};

	return {
		startBackup,
		startRestore: () => mutate(runRestore),
		error: error instanceof CancelledError ? null : error,
		retryAction: () => variables && mutate(variables),
	};
}
