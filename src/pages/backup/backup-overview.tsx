import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { ShieldCross, Timer1 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { ScrollScreen } from "~/components/screen/screen";
import { SectionHeader } from "~/components/section-header";
import { getRestoreDeadline } from "~/core/account/subscription-service";
import { hasApiErrorCode } from "~/core/api/api-client";
import { useIsOnline } from "~/state/device";
import { formatDate } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { AccountCard } from "./account-card";
import { BackupCard, type CheckState } from "./backup-card";
import { FailureBanner } from "./failure-banner";
import { PAYWALL_HREF } from "./routes";
import { useBackupActions } from "./use-backup-actions";

export function BackupOverview({ email }: { email: string }): ReactElement {
	const { t } = useTranslation(["backup", "common"]);
	const { backup, subscription, platform } = useServices();
	const isOnline = useIsOnline();
	const entitlement = useObservable(subscription.entitlement);
	const hasVerificationFailed = useObservable(subscription.hasVerificationFailed);
	const actions = useBackupActions();
	// Both run again when the network returns, and the backup check also after a renewal.
	const verification = useQuery({
		queryKey: ["entitlement", email, isOnline],
		queryFn: () => subscription.verify(),
		gcTime: 0,
	});
	const restoreDeadline = getRestoreDeadline(entitlement);
	const backupCheck = useQuery({
		queryKey: ["latestBackup", email, isOnline, restoreDeadline],
		queryFn: ({ signal }) => backup.fetchLatestBackup(signal),
		gcTime: 0,
	});
	const retryChecks = (): void => {
		verification.refetch();
		backupCheck.refetch();
	};
	const isLocked = hasApiErrorCode(backupCheck.error, "SUBSCRIPTION_EXPIRED");
	const checkError = isLocked || backupCheck.isFetching ? null : backupCheck.error;
	const failedState = isLocked ? "locked" : "failed";
	const settledState: CheckState = backupCheck.isError ? failedState : "done";

	return (
		<ScrollScreen title={t("title")}>
			<FailureBanner
				error={actions.error ?? checkError}
				onRetry={() => {
					if (checkError) {
						retryChecks();
					}
					if (actions.error) {
						actions.retryAction();
					}
				}}
			/>
			{hasVerificationFailed && !verification.isFetching && !checkError && (
				<Banner
					tone="warning"
					icon={ShieldCross}
					message={t("unverified")}
					action={{ label: t("common:actions.retry"), onPress: retryChecks }}
				/>
			)}
			{restoreDeadline !== null && restoreDeadline > platform.clock.now() && (
				<Banner
					tone="warning"
					icon={Timer1}
					message={t("expired", { date: formatDate(restoreDeadline) })}
					action={{ label: t("actions.renew"), onPress: () => router.navigate(PAYWALL_HREF) }}
				/>
			)}
			<BackupCard
				checkState={backupCheck.isFetching ? "checking" : settledState}
				actions={actions}
			/>
			<SectionHeader title={t("account.title")} />
			<AccountCard email={email} />
		</ScrollScreen>
	);
}
