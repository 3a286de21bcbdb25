import { useTestDevice } from "@dev/testing/use-test-device";
import { expect, it } from "@jest/globals";
import { updateSettings } from "./settings";

const getDevice = useTestDevice();

async function launchWithDarkTheme() {
	const device = getDevice();
	const { settings } = await device.launch();
	updateSettings(settings, { theme: "dark" });
	return device;
}

it("passes a chosen theme to the system", async () => {
	const device = await launchWithDarkTheme();
	expect(device.systemAppearance.colorScheme).toBe("dark");
});

it("passes the stored theme to the system at launch", async () => {
	const device = await launchWithDarkTheme();
	device.systemAppearance.colorScheme = "auto";
	await device.relaunch();
	expect(device.systemAppearance.colorScheme).toBe("dark");
});

it("passes the theme to a window that opens after launch", async () => {
	const device = await launchWithDarkTheme();
	device.systemAppearance.colorScheme = "auto";
	device.appLifecycle.enterForeground();
	expect(device.systemAppearance.colorScheme).toBe("dark");
});
