import {
	downloadTracks,
	holdTransfers,
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
} from "@dev/testing/download-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { screen, waitFor } from "@testing-library/react-native";

const getDevice = useTestDevice();

test("without downloads, the screen says how to get some", async () => {
	renderApp(await getDevice().launch(), "/downloads");

	expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Delete all downloads" })).toBeNull();
});

test("finished downloads show with their size and the storage in use", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["Alder", "Birch"], { artist: "Grove" });
	await downloadTracks(device.services, [a.id, b.id]);

	renderApp(device.services, "/downloads");

	expect(await screen.findByText("On this phone")).toBeOnTheScreen();
	expect(screen.getByText(/^in 2 songs • .+ free$/)).toBeOnTheScreen();
	expect(screen.getByText("25 KB")).toBeOnTheScreen();
	expect(screen.getAllByText("Grove • 13 KB")).toHaveLength(2);
});

test("a failed download names its cause, and Retry finishes it", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Alder"]);
	device.downloader.writableBytes = 0;
	await downloadTracks(device.services, [song.id]);
	renderApp(device.services, "/downloads");
	expect(await screen.findByText("Not enough space on this phone")).toBeOnTheScreen();
	device.downloader.writableBytes = Number.POSITIVE_INFINITY;

	await pressControl("Retry download of Alder");

	expect(await screen.findByText("On this phone")).toBeOnTheScreen();
	expect(screen.queryByText("Failed")).toBeNull();
});

test("Clear dismisses the failed downloads", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Alder"]);
	interceptTransfers(device, (_request, response) => response.send("<html></html>"));
	await downloadTracks(device.services, [song.id]);
	renderApp(device.services, "/downloads");
	expect(await screen.findByText("What arrived wasn't a song")).toBeOnTheScreen();

	await pressControl("Clear failed downloads");

	expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
});

test("offline, downloads are shown as paused, and they finish when the network returns", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Alder"]);
	device.networkMonitor.networkType.set("none");
	await device.services.downloads.enqueue([song.id]);
	renderApp(device.services, "/downloads");
	expect(await screen.findByText("You're offline. Downloads are paused.")).toBeOnTheScreen();

	device.networkMonitor.networkType.set("wifi");

	expect(await screen.findByText("On this phone")).toBeOnTheScreen();
});

test("downloads that wait for Wi-Fi can use mobile data after a confirmation", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Alder"]);
	device.networkMonitor.networkType.set("cellular");
	await device.services.downloads.enqueue([song.id]);
	renderApp(device.services, "/downloads");

	await pressControl("Use mobile data");
	expect(await screen.findByText("Download over mobile data?")).toBeOnTheScreen();
	await pressControl("Use mobile data");

	expect(await screen.findByText("On this phone")).toBeOnTheScreen();
});

test("Cancel all stops the pending downloads after a confirmation", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["Alder", "Birch"]);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue([a.id, b.id]);
	await transfers.waitForCount(2);
	renderApp(device.services, "/downloads");

	await pressControl("Cancel all");
	await pressControl("Cancel downloads");

	expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
});

test("Delete all asks first, and then frees the files", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Alder"]);
	await downloadTracks(device.services, [song.id]);
	renderApp(device.services, "/downloads");

	await pressControl("Delete all downloads");
	expect(await screen.findByText(/^This frees 13 KB/)).toBeOnTheScreen();
	expect(await listAudioPaths(device)).toHaveLength(1);
	await pressControl("Delete all");

	expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
	await waitFor(async () => expect(await listAudioPaths(device)).toEqual([]));
});
