import { Warning2 } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner, OfflineBanner } from "~/components/banner";
import { FormScreen } from "~/components/screen/screen";
import { SERVER_PROVIDERS, type ServerProvider } from "~/core/models/source";
import { Button } from "~/primitives/button";
import { TabChips } from "~/primitives/chip";
import { FormTextField } from "~/primitives/text-field";
import { useIsOnline } from "~/state/device";
import { SCREEN_MARGIN } from "~/theme/themes";
import { useRouteSource } from "../use-route-source";
import { useServerSignIn } from "./use-server-sign-in";

/** Each product's default port. */
const EXAMPLE_ADDRESSES: Record<ServerProvider, string> = {
	jellyfin: "nas.local:8096",
	emby: "nas.local:8096",
	plex: "nas.local:32400",
	navidrome: "nas.local:4533",
	subsonic: "nas.local:4040",
};

const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

/** Adds a media server, or reconnects the one that the `sourceId` parameter names. */
export function AddServerPage(): ReactElement {
	const { t } = useTranslation("sources");
	const source = useRouteSource();
	const isOnline = useIsOnline();
	const [provider, setProvider] = useState<ServerProvider>(
		SERVER_PROVIDERS.find((candidate) => candidate === source?.provider) ?? "jellyfin",
	);
	const signIn = useServerSignIn(provider, source);
	const { control, formState, setFocus, clearErrors } = signIn.form;
	const formError = formState.errors.root?.message;

	return (
		<FormScreen title={source?.displayName ?? t("add.server")}>
			<OfflineBanner />
			{!source && (
				<View style={styles.providers}>
					<TabChips
						tabs={SERVER_PROVIDERS}
						selectedTab={provider}
						getLabel={(candidate) => t(`providers.${candidate}`)}
						onSelect={(candidate) => {
							setProvider(candidate);
							clearErrors();
						}}
					/>
				</View>
			)}
			<FormTextField
				{...VERBATIM_INPUT}
				control={control}
				name="address"
				label={t("server.address")}
				hint={t("server.addressHint", { example: EXAMPLE_ADDRESSES[provider] })}
				inputMode="url"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("username")}
			/>
			<FormTextField
				{...VERBATIM_INPUT}
				control={control}
				name="username"
				label={t(provider === "plex" ? "server.plexUsername" : "server.username")}
				autoComplete="username"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("password")}
			/>
			<FormTextField
				control={control}
				name="password"
				label={t("server.password")}
				isSecure
				autoComplete="current-password"
				returnKeyType="go"
				onSubmitEditing={() => signIn.submitPassword()}
			/>
			{signIn.isTwoFactorCodeNeeded && (
				<FormTextField
					control={control}
					name="twoFactorCode"
					label={t("server.twoFactorCode")}
					inputMode="numeric"
					autoComplete="one-time-code"
					autoFocus
				/>
			)}
			{formError !== undefined && <Banner tone="error" icon={Warning2} message={formError} />}
			<View style={styles.buttons}>
				<Button
					label={t("server.connect")}
					isLoading={formState.isSubmitting}
					isDisabled={!isOnline}
					onPress={() => signIn.submitPassword()}
				/>
				{provider === "jellyfin" && (
					<Button
						variant="tonal"
						label={t("quickConnect.start")}
						isDisabled={!isOnline || formState.isSubmitting}
						onPress={signIn.submitQuickConnect}
					/>
				)}
			</View>
		</FormScreen>
	);
}

const styles = StyleSheet.create((theme) => ({
	providers: { marginHorizontal: -SCREEN_MARGIN },
	buttons: { gap: theme.space(1.5), marginTop: theme.space(1) },
}));
