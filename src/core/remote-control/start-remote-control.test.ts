import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { connectRemoteHost } from "@dev/testing/connect-remote-host";
import {
	addFiles,
	addTracks,
	getQueueTitles,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { afterEach, expect, jest, test } from "@jest/globals";
import { ROOT_MEDIA_ID } from "./protocol";

const getDevice = useTestDevice();

afterEach(() => {
	jest.restoreAllMocks();
});

test("commands that arrive before the services are ready run in order", async () => {
	const device = getDevice();
	await device.launch();
	await addTracks(device, "local", "XYZ");

	const host = connectRemoteHost(device.relaunch());
	const [rootResponse] = await Promise.all([
		host.sendCommand({ type: "browse", mediaId: ROOT_MEDIA_ID }),
		host.sendCommand({ type: "playVoice", query: "Y" }),
		host.sendCommand({ type: "pause" }),
	]);

	await waitUntil(() => host.widgetSnapshots.at(-1)?.title === "Y");
	expect(rootResponse.items).toHaveLength(3);
	expect(device.services.playback.status.get()).toBe("paused");
});

test("an empty voice request resumes the saved queue after a restart", async () => {
	const device = getDevice();
	const { playback } = await device.launch();
	playback.playTracks(await addTracks(device, "local", "ABC"), { startIndex: 1 });
	await waitUntilPlaying(device, "B");
	playback.pause();

	await connectRemoteHost(device.relaunch()).sendCommand({ type: "playVoice", query: "" });

	await waitUntilPlaying(device, "B");
	expect(await getQueueTitles(device)).toBe("ABC");
});

test("play without a queue shuffles the library", async () => {
	const device = getDevice();
	const host = connectRemoteHost(await device.launch());
	await addTracks(device, "local", "ABC");

	await host.sendCommand({ type: "play" });

	await waitUntilPlaying(device);
	expect([...(await getQueueTitles(device))].sort()).toEqual(["A", "B", "C"]);
});

test("an empty library shows the idle state and refuses play", async () => {
	const host = connectRemoteHost(getDevice().launch());

	const { errorMessage } = await host.sendCommand({ type: "play" });

	expect(errorMessage).toMatch(/nothing to play/);
	expect(host.widgetSnapshots).toMatchObject([
		{ hasContent: false, title: "Nothing playing", isPlaying: false, canSkip: false },
	]);
});

test("the snapshot follows the track, its cover and the status", async () => {
	const device = getDevice();
	const host = connectRemoteHost(await device.launch());
	const cover = await createCoverImage("red");
	const trackIds = await addFiles(device, "navidrome", [
		await createFakeFile("Music/One/A.mp3", { artist: "Ana", album: "One", cover }),
		await createFakeFile("Music/Two/B.mp3"),
	]);

	device.services.playback.playTracks(trackIds);
	await waitUntil(() => host.widgetSnapshots.at(-1)?.artworkUri);
	expect(host.widgetSnapshots.at(-1)).toMatchObject({ title: "A", subtitle: "Ana" });

	await host.sendCommand({ type: "next" });
	await waitUntilPlaying(device, "B");
	const { snapshot } = await host.sendCommand({ type: "pause" });
	expect(snapshot).toMatchObject({ title: "B", isPlaying: false, artworkUri: null });
	expect(host.widgetSnapshots.at(-1)).toEqual(snapshot);
});

test("a volume change reaches the watch and not the widgets", async () => {
	const host = connectRemoteHost(getDevice().launch());

	await host.sendCommand({ type: "setVolume", volume: 0.4 });

	expect(host.watchSnapshots.at(-1)?.volume).toBe(0.4);
	expect(host.widgetSnapshots).toHaveLength(1);
});

test("a station's snapshot has its logo", async () => {
	const host = connectRemoteHost(getDevice().launch());

	await host.sendCommand({ type: "playVoice", query: "KEXP" });

	await waitUntil(() => host.widgetSnapshots.at(-1)?.artworkUri);
	expect(host.widgetSnapshots.at(-1)).toMatchObject({ title: "KEXP", subtitle: "Radio" });
});

test("the car reloads after a playlist change and after the network is lost", async () => {
	const device = getDevice();
	const host = connectRemoteHost(await device.launch());
	await host.sendCommand({ type: "getSnapshot" });

	await device.services.playlists.createPlaylist("Trip");
	device.networkMonitor.networkType.set("cellular");
	device.networkMonitor.networkType.set("none");

	expect(host.invalidationCount).toBe(2);
});

test.each([
	null,
	{ type: "eject" },
	{ type: "setVolume", volume: "loud" },
	{ type: "browse", mediaId: "{" },
	{ type: "playMedia", mediaId: ROOT_MEDIA_ID },
])("the invalid command %j gets an error, and the next command works", async (command) => {
	jest.spyOn(console, "warn").mockImplementation(() => {});
	const host = connectRemoteHost(getDevice().launch());

	expect(await host.listener(command)).toEqual({ errorMessage: "That isn't available right now." });
	expect(await host.sendCommand({ type: "pause" })).toHaveProperty("snapshot");
});

test("a failed start-up answers commands with an error", async () => {
	jest.spyOn(console, "warn").mockImplementation(() => {});
	const host = connectRemoteHost(Promise.reject(new Error("The database did not open.")));

	expect(await host.sendCommand({ type: "play" })).toHaveProperty("errorMessage");
});
