import { useMutation } from "@tanstack/react-query";
import { Crown1, Gallery, InfoCircle, Mobile, MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "~/components/banner";
import { Card } from "~/components/card";
import { ScrollScreen } from "~/components/screen/screen";
import { SettingRow } from "~/components/setting-row";
import { Button, type ButtonProps } from "~/primitives/button";
import { showToast } from "~/primitives/toast";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { useIsShortWindow } from "~/theme/use-is-short-window";
import { FailureBanner } from "./failure-banner";
import { PageIntro } from "./page-intro";
import { ReturnToBackup } from "./return-to-backup";

const BENEFITS = [
	{ name: "playlists", icon: MusicPlaylist },
	{ name: "covers", icon: Gallery },
	{ name: "restore", icon: Mobile },
] as const;

type BillingAction = "purchase" | "restorePurchase";

export function PaywallPage(): ReactElement {
	const { t } = useTranslation("backup");
	const { account, subscription } = useServices();
	const isShortWindow = useIsShortWindow();
	const isSignedOut = useObservable(account.email) === null;
	const isSubscribed = useObservable(subscription.entitlement)?.active === true;
	const { mutate, isPending, variables, error } = useMutation({
		mutationFn: (action: BillingAction) => subscription[action](),
		onSuccess: ({ active }, action) => {
			if (active) {
				showToast(t("paywall.subscribed"));
			} else if (action === "restorePurchase") {
				showToast(t("paywall.notFound"), { isError: true });
			}
		},
	});
	const getButtonProps = (action: BillingAction): Omit<ButtonProps, "label"> => ({
		isLoading: isPending && variables === action,
		isDisabled: isPending && variables !== action,
		onPress: () => mutate(action),
	});
	return (
		<ScrollScreen title={t("title")} header="close">
			{(isSignedOut || isSubscribed) && <ReturnToBackup />}
			<PageIntro icon={Crown1} title={t("paywall.title")} message={t("paywall.message")} />
			<Card>
				{BENEFITS.map(({ name, icon }) => (
					<SettingRow
						key={name}
						icon={icon}
						title={t(`paywall.benefits.${name}.title`)}
						subtitle={isShortWindow ? undefined : t(`paywall.benefits.${name}.detail`)}
					/>
				))}
			</Card>
			<FailureBanner error={error} onRetry={() => variables && mutate(variables)} />
			{subscription.canPurchase ? (
				<View style={styles.buttons}>
					<Button label={t("paywall.subscribe")} {...getButtonProps("purchase")} />
					<Button
						variant="text"
						isCompact
						label={t("paywall.restorePurchase")}
						{...getButtonProps("restorePurchase")}
					/>
				</View>
			) : (
				<>
					<Banner icon={InfoCircle} message={t("errors.purchaseUnavailable")} />
					<Button label={t("paywall.check")} {...getButtonProps("restorePurchase")} />
				</>
			)}
		</ScrollScreen>
	);
}

const styles = StyleSheet.create((theme) => ({
	buttons: { gap: theme.space(0.5) },
}));
