import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { Crown1, LogoutCurve, Sms, Trash } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/card";
import { SettingRow } from "~/components/setting-row";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import type { Entitlement } from "~/core/platform/billing";
import { i18n } from "~/i18n";
import { Spinner } from "~/primitives/spinner";
import { showToast } from "~/primitives/toast";
import { formatDate, joinDetails } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { describeBackupError } from "./describe-backup-error";
import { PAYWALL_HREF } from "./routes";

function describeEntitlement({ active, expiresAt }: Entitlement): string {
	const t = i18n.getFixedT(null, "backup");
	if (expiresAt === null) {
		return t(active ? "account.active" : "account.none");
	}
	return t(active ? "account.activeUntil" : "account.ended", { date: formatDate(expiresAt) });
}

export function AccountCard({ email }: { email: string }): ReactElement {
	const { t } = useTranslation("backup");
	const { account, subscription } = useServices();
	const entitlement = useObservable(subscription.entitlement);
	const hasVerificationFailed = useObservable(subscription.hasVerificationFailed);
	const deletion = useMutation({
		mutationFn: () => account.deleteAccount(),
		onSuccess: () => showToast(t("account.deleted")),
	});

	const confirmSignOut = async (): Promise<void> => {
		const isConfirmed = await confirmAction({
			title: t("account.signOutTitle"),
			message: t("account.signOutMessage"),
			confirmLabel: t("account.signOut"),
		});
		if (isConfirmed) {
			await account.signOut();
		}
	};

	const confirmDeletion = async (): Promise<void> => {
		const isConfirmed = await confirmAction({
			title: t("account.deleteTitle"),
			message: t("account.deleteMessage", { email }),
			confirmLabel: t("account.delete"),
			isDestructive: true,
		});
		if (isConfirmed) {
			await deletion.mutateAsync();
		}
	};

	const subscriptionDetails = joinDetails(
		entitlement && describeEntitlement(entitlement),
		hasVerificationFailed && t("account.unverified"),
	);
	return (
		<Card>
			<SettingRow icon={Sms} title={t("account.signedInAs")} subtitle={email} />
			<SettingRow
				icon={Crown1}
				title={t("account.subscription")}
				subtitle={subscriptionDetails || t("account.verifying")}
				onPress={entitlement?.active === false ? () => router.navigate(PAYWALL_HREF) : undefined}
			/>
			<SettingRow
				icon={LogoutCurve}
				title={t("account.signOut")}
				trailing={null}
				onPress={() => runAction(confirmSignOut)}
			/>
			<SettingRow
				icon={Trash}
				title={t("account.delete")}
				isDestructive
				disabled={deletion.isPending}
				trailing={deletion.isPending ? <Spinner /> : null}
				onPress={() => runAction(confirmDeletion, describeBackupError)}
			/>
		</Card>
	);
}
