import "./theme";
import "./i18n";
import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import { AppProviders } from "./components/app-providers";
import { createServices, type Services } from "./core/create-services";
import type { Platform } from "./core/platform";
import { subscribeToSetting } from "./core/settings/subscribe-to-setting";
import { runInBackground } from "./core/utilities/async";
import { StartupErrorPage } from "./pages/shell/startup-error-page";
import { applyThemeSetting } from "./theme";

const routes = require.context("./app");

interface AppOptions {
	/** Rendered above the screens, with access to the services. */
	Overlay?: ComponentType;
}

/** The services start at once and outside React, because the car and widgets mount no screen. */
export function registerApp(
	createPlatform: () => Promise<Platform>,
	options: AppOptions = {},
): Promise<Services> {
	SplashScreen.preventAutoHideAsync();
	const servicesPromise = createPlatform().then(createServices);
	runInBackground("Start-up", servicesPromise.then(followThemeSetting));
	registerRootComponent(() => <Root {...options} servicesPromise={servicesPromise} />);
	return servicesPromise;
}

function followThemeSetting({ settings }: Services): void {
	const applyTheme = (): void => applyThemeSetting(settings.get().theme);
	applyTheme();
	subscribeToSetting(settings, "theme", applyTheme);
}

function Root({
	servicesPromise,
	Overlay,
}: AppOptions & { servicesPromise: Promise<Services> }): ReactElement | null {
	const [startup, setStartup] = useState<Services | "pending" | "failed">("pending");
	const [areFontsLoaded, fontError] = useFonts({
		Rubik_400Regular,
		Rubik_500Medium,
		Rubik_600SemiBold,
	});
	const isReady = startup !== "pending" && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		servicesPromise.then(setStartup, () => setStartup("failed"));
	}, [servicesPromise]);

	useEffect(() => {
		if (isReady) {
			SplashScreen.hide();
		}
	}, [isReady]);

	if (!isReady) {
		return null;
	}
	if (startup === "failed") {
		return <StartupErrorPage />;
	}
	return (
		<AppProviders services={startup}>
			<ExpoRoot context={routes} />
			{Overlay && <Overlay />}
		</AppProviders>
	);
}
