import { rename } from "node:fs/promises";
import { join } from "node:path";
import {
	downloadTracks,
	getDownloadStates,
	holdTransfers,
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	type RemoteSong,
	readDownload,
	startStalledDownload,
	waitUntilDownloadsEnd,
} from "@dev/testing/download-helpers";
import { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

/** Commands are serialized, so this one resolves after the launch's recovery and reconciliation. */
function waitUntilRecovered(device: TestDevice): Promise<void> {
	return device.services.downloads.enqueue([]);
}

async function expectOnlyDownloads(device: TestDevice, songs: RemoteSong[]): Promise<void> {
	await waitUntilRecovered(device);
	await waitUntilDownloadsEnd(device.services);
	for (const song of songs) {
		expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
	}
	expect(await listAudioPaths(device)).toHaveLength(songs.length);
}

test("running tasks are re-attached after a kill, and the queue continues", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D"]);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue(songs.map((song) => song.id));
	await transfers.waitForCount(3);

	await device.relaunch();
	await waitUntilRecovered(device);
	transfers.release();

	await expectOnlyDownloads(device, songs);
	expect(device.downloader.startedRequests).toHaveLength(4);
});

test("a task that the kill paused resumes from its partial data", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	device.downloader.killBehavior = "pause";
	await startStalledDownload(device, song, 5000);

	await device.relaunch();

	await expectOnlyDownloads(device, [song]);
	expect(device.downloader.startedRequests).toHaveLength(1);
	expect(device.server.requests.map(({ headers }) => headers.range)).toContain("bytes=5000-");
});

test("a task that finished while the app was not running is done, even offline", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue([song.id]);
	await transfers.waitForCount(1);
	device.kill();
	transfers.release();
	await waitUntil(() => device.downloader.taskCount === 0);
	device.networkMonitor.networkType.set("none");

	await device.launch();

	await expectOnlyDownloads(device, [song]);
});

test("a task that broke off while the app was not running starts again", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	interceptTransfers(device, (_request, response, next) => {
		device.server.interceptor = null;
		device.kill();
		response.locals.contentFaults = { resetAfterBytes: 5000 };
		next();
	});
	await device.services.downloads.enqueue([song.id]);
	await waitUntil(() => device.server.interceptor === null && device.downloader.taskCount === 0);

	await device.launch();

	await expectOnlyDownloads(device, [song]);
});

test("a surviving task is stopped when the app relaunches on mobile data", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue([song.id]);
	await transfers.waitForCount(1);
	device.kill();
	device.networkMonitor.networkType.set("cellular");

	await device.launch();
	await waitUntilRecovered(device);

	expect(await getDownloadStates(device.services, [song.id])).toEqual(["queued"]);
	expect(device.downloader.taskCount).toBe(0);
});

test("a kill at any write of a download loses nothing and leaves no stray file", async () => {
	let isKilled = true;
	for (let writeNumber = 1; isKilled; writeNumber++) {
		const device = await TestDevice.create();
		try {
			const [song] = await launchWithRemoteSongs(device, ["A"]);
			device.networkMonitor.networkType.set("none");
			await device.services.downloads.enqueue([song.id]);
			const { process, services } = device;
			device.killAtWrite(writeNumber);
			device.networkMonitor.networkType.set("wifi");
			await waitUntil(() => process.isKilled || device.downloader.startedRequests.length > 0);
			await waitUntil(() => process.isKilled || services.downloads.progress.get().size === 0);
			isKilled = process.isKilled;

			await device.relaunch();

			await expectOnlyDownloads(device, [song]);
		} finally {
			await device.dispose();
		}
	}
}, 120_000);

test("after the app directory moves, downloads resolve and an unreferenced file is removed", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);
	device.kill();
	const movedDirectory = join(device.directory, "moved app");
	await rename(device.fileSystem.rootDirectory, movedDirectory);
	device.fileSystem.rootDirectory = movedDirectory;
	await device.fileSystem.writeBytes("downloads/unreferenced.mp3", song.file.bytes);

	await device.launch();

	await expectOnlyDownloads(device, [song]);
});

test("a done track whose file is gone becomes none at launch, and downloads again", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);
	await device.fileSystem.deleteFile((await listAudioPaths(device))[0] as string);

	await device.relaunch();
	await waitUntilRecovered(device);

	expect(await getDownloadStates(device.services, [song.id])).toEqual(["none"]);
	await device.services.downloads.enqueue([song.id]);
	await expectOnlyDownloads(device, [song]);
});

test("reportMissingFile resets only a track whose file is really gone", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	const { downloads, library } = device.services;
	await downloadTracks(device.services, [a.id, b.id]);
	await device.fileSystem.deleteFile((await library.getTrack(a.id))?.localPath as string);

	await downloads.reportMissingFile(a.id);
	await downloads.reportMissingFile(b.id);

	expect(await getDownloadStates(device.services, [a.id, b.id])).toEqual(["none", "done"]);
});

test("a launch with nothing queued makes no request", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);
	device.server.requests.length = 0;

	await device.relaunch();
	await waitUntilRecovered(device);

	expect(device.server.requests).toEqual([]);
});

test("the launch does not wait for the downloader", async () => {
	const device = getDevice();
	jest.spyOn(device.downloader, "listTasks").mockReturnValue(new Promise(() => undefined));

	const services = await device.launch();

	expect(await services.downloads.getSummary()).toMatchObject({ pendingCount: 0 });
});
