import { downloadTracks, launchWithRemoteSongs, readDownload } from "@dev/testing/download-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

test.each([
	["Sources", "Add music"],
	["Scan folders", "Folders"],
	["Cloud Backup", "Cloud Backup"],
])("the row %s leads to the page with the heading %s", async (rowTitle, expectedHeading) => {
	renderApp(await getDevice().launch(), "/settings");

	await pressControl(new RegExp(`^${rowTitle}`));

	expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("Wi-Fi only is on by default, and can be turned off", async () => {
	const services = await getDevice().launch();
	renderApp(services, "/settings");
	expect(await screen.findByRole("switch", { name: /Wi-Fi only/ })).toBeChecked();

	await pressControl(/Wi-Fi only/, "switch");

	expect(
		await screen.findByRole("switch", { name: /Wi-Fi only/, checked: false }),
	).toBeOnTheScreen();
	expect(services.settings.get().downloadWifiOnly).toBe(false);
});

test("download quality says where it applies", async () => {
	renderApp(await getDevice().launch(), "/settings");

	await pressControl(/Download quality/);

	expect(await screen.findByText(/Cloud drives always send the original file/)).toBeOnTheScreen();
});

test.each([
	[/Theme/, /Dark/, { theme: "dark" }],
	[/Download quality/, /Medium/, { downloadQuality: "medium" }],
	[/Cache limit/, /2 GB/, { cacheLimitMegabytes: 2000 }],
])("the row %s saves the option %s", async (rowName, optionName, expectedSettings) => {
	const services = await getDevice().launch();
	renderApp(services, "/settings");

	await pressControl(rowName);
	await pressControl(optionName, "radio");

	expect(services.settings.get()).toMatchObject(expectedSettings);
});

test("Clear cache empties the cache but not the downloads", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["Alder", "Birch"]);
	await downloadTracks(device.services, [a.id]);
	await device.services.streamCache.fetch(b.track);
	renderApp(device.services, "/settings");

	await pressControl(/13 KB in use/);
	await screen.findByText("Clear the cache?");
	await pressControl(/^Clear cache$/);

	expect(await screen.findByText("Nothing is cached")).toBeOnTheScreen();
	expect(await readDownload(device, a.id)).toHaveLength(a.file.bytes.length);
});

test("About states the privacy rules", async () => {
	renderApp(await getDevice().launch(), "/settings");

	await pressControl(/Version 1\.0\.0/);

	expect(await screen.findByText("No ads, no tracking")).toBeOnTheScreen();
});

test("About leads to each license's text", async () => {
	renderApp(await getDevice().launch(), "/about");

	await pressControl(/Open-source licenses/);
	await pressControl(/@babel\/runtime/);

	expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
