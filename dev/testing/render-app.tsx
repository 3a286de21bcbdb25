import path from "node:path";
import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppProviders } from "~/components/app-providers";
import type { Services } from "~/core/create-services";
import { updateSettings } from "~/core/settings/settings";

const routes = getMockContext(path.resolve(__dirname, "../../src/app"));
// Loading the routes here keeps their first transform out of a test's timeout.
for (const routeKey of routes.keys()) {
	routes(routeKey);
}

/** Mounts the real routes. The router's renderRouter would install fake timers, which stop the core. */
export function renderApp(
	services: Services,
	initialUrl = "/",
	{ isFirstLaunch = false } = {},
): void {
	updateSettings(services.settings, { hasCompletedOnboarding: !isFirstLaunch });
	render(
		<AppProviders services={services}>
			<ExpoRoot context={routes} location={initialUrl} />
		</AppProviders>,
	);
}
