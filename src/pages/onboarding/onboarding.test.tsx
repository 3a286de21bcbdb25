import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

async function completeOnboarding() {
	renderApp(await getDevice().launch(), "/", { isFirstLaunch: true });
	await pressControl("Find music on this phone");
	await pressControl("Go to Library");
}

test("denying the permission leads to a Library with Grant access", async () => {
	getDevice().permissions.answer = "denied";
	await completeOnboarding();
	expect(await screen.findByRole("button", { name: "Grant access" })).toBeOnTheScreen();
});

test("a completed onboarding is remembered after a relaunch", async () => {
	await completeOnboarding();
	screen.unmount();
	const { settings } = await getDevice().relaunch();
	expect(settings.get().hasCompletedOnboarding).toBe(true);
});
