import { type Href, router } from "expo-router";
import { ShieldTick, TickCircle } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Banner } from "~/components/banner";
import { ScrollScreen } from "~/components/screen/screen";
import { AddSourceCards } from "~/components/sources/add-source-cards";
import { EmptyState } from "~/components/states/empty-state";
import { LOCAL_SOURCE_ID } from "~/core/models/source";
import { updateSettings } from "~/core/settings/settings";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";

function WelcomeStep({ onNext }: { onNext: () => void }): ReactElement {
	const { t } = useTranslation("onboarding");
	const { localLibrary } = useServices();
	const requestAccess = async (): Promise<void> => {
		await runAction(() => localLibrary.requestAccess());
		onNext();
	};
	return (
		<>
			<EmptyState isInline title={t("welcome.title")} message={t("welcome.message")} />
			<Banner icon={ShieldTick} message={t("welcome.privacy")} />
			<View style={styles.buttons}>
				<Button label={t("welcome.allow")} onPress={requestAccess} />
				<Button variant="text" label={t("welcome.skip")} onPress={onNext} />
			</View>
		</>
	);
}

function SourcesStep(): ReactElement {
	const { t } = useTranslation("onboarding");
	const { settings, sources } = useServices();
	const count = useObservable(
		sources.list,
		() => sources.getSource(LOCAL_SOURCE_ID)?.scanCounts.importedCount ?? 0,
	);
	const finishOnboarding = (): void => updateSettings(settings, { hasCompletedOnboarding: true });
	const openPage = (href: Href): void => {
		router.push(href);
		finishOnboarding();
	};
	return (
		<>
			{count > 0 && <Banner icon={TickCircle} message={t("sources.found", { count })} />}
			<View style={styles.question}>
				<View style={styles.texts}>
					<Text role="heading" variant="screenTitle">
						{t("sources.title")}
					</Text>
					<Text color="secondaryText">{t("sources.message")}</Text>
				</View>
				<AddSourceCards onOpen={openPage} />
			</View>
			<Button label={t("sources.finish")} onPress={finishOnboarding} />
		</>
	);
}

/** Covers the app until it is completed, so that it can open any page of the tab shell. */
export function Onboarding(): ReactElement {
	const [isWelcomeDone, setIsWelcomeDone] = useState(false);
	return (
		<View style={styles.cover}>
			{/* The key starts each step at the top. */}
			<ScrollScreen key={String(isWelcomeDone)} header="none">
				{isWelcomeDone ? <SourcesStep /> : <WelcomeStep onNext={() => setIsWelcomeDone(true)} />}
			</ScrollScreen>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	cover: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
	buttons: { gap: theme.space(0.5) },
	question: { flexGrow: 1, justifyContent: "center", gap: theme.space(3) },
	texts: { gap: theme.space(1) },
}));
