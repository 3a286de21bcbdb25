import { router, useNavigation } from "expo-router";
import { CloudCross } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { BackupOverview } from "./backup-overview";
import { PAYWALL_HREF } from "./routes";
import { SignInPage } from "./sign-in-page";

export function BackupPage(): ReactElement {
	const { t } = useTranslation("backup");
	const { account, subscription, platform } = useServices();
	const navigation = useNavigation();
	const email = useObservable(account.email);

	// An expired subscriber stays on Backup, where Restore still works.
	const offerSubscription = async (): Promise<void> => {
		const entitlement = await subscription.verify();
		if (entitlement?.active === false && entitlement.expiresAt === null && navigation.isFocused()) {
			router.navigate(PAYWALL_HREF);
		}
	};

	if (platform.configuration.apiUrl === null) {
		return (
			<Screen title={t("title")}>
				<EmptyState
					icon={CloudCross}
					title={t("notConfigured.title")}
					message={t("notConfigured.message")}
				/>
			</Screen>
		);
	}
	return email === null ? (
		<SignInPage onSignedIn={offerSubscription} />
	) : (
		<BackupOverview email={email} />
	);
}
