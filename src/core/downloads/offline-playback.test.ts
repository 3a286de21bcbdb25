import { rename } from "node:fs/promises";
import { join } from "node:path";
import {
	downloadTracks,
	interceptTransfers,
	launchWithRemoteSongs,
} from "@dev/testing/download-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

async function expectPlaybackOffline(device: TestDevice, trackId: number): Promise<void> {
	device.networkMonitor.networkType.set("none");
	const { playback } = await device.relaunch();

	playback.playTracks([trackId], { context: { kind: "downloads" } });

	await waitUntil(() => playback.status.get() === "playing");
	expect(playback.nowPlaying.get()).toMatchObject({ track: { id: trackId } });
}

test("a download that was retried after a truncation plays offline", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	interceptTransfers(device, (_request, response, next) => {
		response.locals.contentFaults = { resetAfterBytes: 5000 };
		next();
	});
	await downloadTracks(device.services, [song.id]);
	device.server.interceptor = null;

	await downloadTracks(device.services, [song.id]);

	await expectPlaybackOffline(device, song.id);
});

test("a download plays after the app directory has moved", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);
	device.kill();

	const movedDirectory = join(device.directory, "moved app");
	await rename(device.fileSystem.rootDirectory, movedDirectory);
	device.fileSystem.rootDirectory = movedDirectory;

	await expectPlaybackOffline(device, song.id);
});

test("a download plays after its source was removed with the choice to keep it", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);

	await device.services.sources.remove(song.track.sourceId, { shouldKeepDownloads: true });

	await expectPlaybackOffline(device, song.id);
});
