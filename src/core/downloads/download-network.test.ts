import {
	downloadTracks,
	findFailureCause,
	getDownloadStates,
	holdTransfers,
	isTransferRequest,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
	startStalledDownload,
	waitUntilDownloadsEnd,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { updateSettings } from "../settings/settings";

const getDevice = useTestDevice();

async function waitUntilQueued(trackId: number): Promise<void> {
	const { services } = getDevice();
	await waitUntil(async () => (await getDownloadStates(services, [trackId]))[0] === "queued");
}

test("with Wi-Fi-only, a track waits on mobile data without a request", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	device.networkMonitor.networkType.set("cellular");
	device.server.requests.length = 0;

	await device.services.downloads.enqueue([song.id]);

	expect(await getDownloadStates(device.services, [song.id])).toEqual(["queued"]);
	expect(device.services.downloads.waitReason.get()).toBe("wifiRequired");
	expect(device.server.requests).toEqual([]);
});

test("turning Wi-Fi-only off starts the waiting tracks on mobile data", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id]);
	device.networkMonitor.networkType.set("cellular");
	await device.services.downloads.enqueue([b.id]);

	updateSettings(device.services.settings, { downloadWifiOnly: false });
	await waitUntilDownloadsEnd(device.services);

	expect(await readDownload(device, b.id)).toEqual(b.file.bytes);
});

test("with Wi-Fi-only, the system keeps a task off mobile data while the app is suspended", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);

	await downloadTracks(device.services, [song.id]);

	expect(device.downloader.hasCellularAccess).toBe(false);
	expect(device.downloader.startedRequests).toMatchObject([{ isAllowedOverMetered: false }]);
});

test.each(["cellular", "none"] as const)(
	"a transfer waits on network type %s, and continues from its partial data on Wi-Fi",
	async (networkType) => {
		const device = getDevice();
		const [song] = await launchWithRemoteSongs(device, ["A"]);
		await startStalledDownload(device, song, 5000);

		device.networkMonitor.networkType.set(networkType);
		await device.services.downloads.enqueue([]);
		device.networkMonitor.networkType.set("wifi");
		await waitUntilDownloadsEnd(device.services);

		expect(device.server.requests.map(({ headers }) => headers.range)).toContain("bytes=5000-");
		expect(device.downloader.startedRequests).toHaveLength(1);
		expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
	},
);

test.each([
	["cellular", "wifiRequired"],
	["none", "offline"],
] as const)(
	"a transfer that fails on network type %s is queued, and starts again on Wi-Fi",
	async (networkType, expectedReason) => {
		const device = getDevice();
		const [song] = await launchWithRemoteSongs(device, ["A"]);
		device.downloader.networkLossBehavior = "fail";
		const transfers = holdTransfers(device);
		await device.services.downloads.enqueue([song.id]);
		await transfers.waitForCount(1);

		device.networkMonitor.networkType.set(networkType);
		transfers.release();
		await waitUntilQueued(song.id);
		expect(device.downloader.startedRequests).toHaveLength(1);
		expect(device.services.downloads.waitReason.get()).toBe(expectedReason);

		device.networkMonitor.networkType.set("wifi");
		await waitUntilDownloadsEnd(device.services);
		expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
		expect(await listAudioPaths(device)).toHaveLength(1);
	},
);

test("a waiting transfer fails when the next network does not reach its source", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await startStalledDownload(device, song, 5000);
	device.networkMonitor.networkType.set("none");
	device.clock.skipDelays();
	// An iOS task for an unreachable host waits without an error.
	device.server.interceptor = (request, response) => {
		if (!isTransferRequest(request)) {
			response.sendStatus(502);
		}
	};

	device.networkMonitor.networkType.set("wifi");
	await waitUntilDownloadsEnd(device.services);

	expect(await findFailureCause(device.services.downloads, song.id)).toBe("unreachable");
	expect(device.downloader.taskCount).toBe(0);
});

test("a waiting transfer stays off mobile data when playback copies another track over it", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await startStalledDownload(device, a, 5000);
	device.networkMonitor.networkType.set("cellular");

	await device.services.streamCache.fetch(b.track);

	await waitUntilQueued(a.id);
	expect(device.downloader.startedRequests).toHaveLength(2);
});

test("a re-attached transfer stops on mobile data, which iOS allows after a launch", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await startStalledDownload(device, song, 5000);
	await device.relaunch();
	await device.services.downloads.enqueue([]);

	device.networkMonitor.networkType.set("cellular");

	await waitUntilQueued(song.id);
	expect(device.downloader.taskCount).toBe(0);
});

test("turning Wi-Fi-only on stops a transfer on mobile data", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	updateSettings(device.services.settings, { downloadWifiOnly: false });
	device.networkMonitor.networkType.set("cellular");
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue([song.id]);
	await transfers.waitForCount(1);

	updateSettings(device.services.settings, { downloadWifiOnly: true });

	await waitUntilQueued(song.id);
	expect(device.downloader.taskCount).toBe(0);
});

test("turning Wi-Fi-only on restarts a running transfer under the new rule", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	updateSettings(device.services.settings, { downloadWifiOnly: false });
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue([song.id]);
	await transfers.waitForCount(1);

	updateSettings(device.services.settings, { downloadWifiOnly: true });
	await transfers.waitForCount(2);
	transfers.release();
	await waitUntilDownloadsEnd(device.services);

	expect(device.downloader.startedRequests.map((task) => task.isAllowedOverMetered)).toEqual([
		true,
		false,
	]);
	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test("a prefetch that a change of cellular access cancels is repeated", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	const { streamCache, downloads, settings } = device.services;
	const transfers = holdTransfers(device);
	streamCache.prefetch([a.track]);
	await transfers.waitForCount(1);

	updateSettings(settings, { downloadWifiOnly: false });
	await downloads.enqueue([b.id]);
	await transfers.waitForCount(3);
	transfers.release();

	const cachedPath = await waitUntil(() => streamCache.getCachedPath(a.track));
	expect(await device.fileSystem.readBytes(cachedPath)).toEqual(a.file.bytes);
});

test("tracks that failed before the loss of the network was reported continue with it", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	device.clock.skipDelays();
	device.server.faults.isUnreachable = true;
	await downloadTracks(device.services, [song.id]);

	device.networkMonitor.networkType.set("none");
	await waitUntilQueued(song.id);
	device.server.faults.isUnreachable = false;
	device.networkMonitor.networkType.set("wifi");
	await waitUntilDownloadsEnd(device.services);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});
