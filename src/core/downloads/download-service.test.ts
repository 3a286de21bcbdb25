import {
	downloadTracks,
	getDownloadStates,
	holdTransfers,
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
	waitUntilDownloadsEnd,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

test("a download is byte-identical to its source, and is the only file left", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["Café ☕ 100%"]);

	await downloadTracks(device.services, [song.id]);

	const track = await device.services.library.getTrack(song.id);
	expect(track).toMatchObject({ downloadState: "done", isAvailableOffline: true });
	expect(track?.localPath).toMatch(/^downloads\/[\w-]+\.mp3$/);
	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
	expect(await listAudioPaths(device)).toEqual([track?.localPath]);
});

test("three tracks download at a time, in the order of the request", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D", "E"]);
	const trackIds = songs.map((song) => song.id).reverse();
	const transfers = holdTransfers(device);

	await device.services.downloads.enqueue(trackIds);
	await transfers.waitForCount(3);

	expect(await getDownloadStates(device.services, trackIds)).toEqual([
		...Array(3).fill("downloading"),
		...Array(2).fill("queued"),
	]);
	transfers.release();
	await waitUntilDownloadsEnd(device.services);
	expect(await getDownloadStates(device.services, trackIds)).toEqual(Array(5).fill("done"));
});

test("enqueuing a track again does not transfer it again", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);

	await device.services.downloads.enqueue([song.id, song.id]);
	await downloadTracks(device.services, [song.id]);
	await downloadTracks(device.services, [song.id]);

	expect(device.downloader.startedRequests).toHaveLength(1);
});

test("progress rises from 0 to 1, and is removed at the end", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"], { durationMs: 60_000 });
	const fractions: (number | undefined)[] = [];
	device.services.downloads.progress.subscribe((progress) => fractions.push(progress.get(song.id)));

	await downloadTracks(device.services, [song.id]);

	expect(fractions.pop()).toBeUndefined();
	expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
	expect(fractions.length).toBeGreaterThan(2);
	expect(fractions).toEqual([...fractions].sort());
});

test("cancelling stops the task, leaves no file and starts the next track", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D"]);
	const trackIds = songs.map((song) => song.id);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue(trackIds);
	await transfers.waitForCount(3);

	await device.services.downloads.cancel([songs[0].id]);
	await transfers.waitForCount(4);
	transfers.release();
	await waitUntilDownloadsEnd(device.services);

	const states = await getDownloadStates(device.services, trackIds);
	expect(states).toEqual(["none", "done", "done", "done"]);
	expect(await listAudioPaths(device)).toHaveLength(3);
});

test("a track that is cancelled and enqueued again at once downloads once", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const { downloads } = device.services;

	await Promise.all([downloads.enqueue([song.id]), downloads.cancel([song.id])]);
	await downloadTracks(device.services, [song.id]);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
	expect(await listAudioPaths(device)).toHaveLength(1);
});

test("cancelPending stops running and queued tracks, and keeps finished ones", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D", "E"]);
	const trackIds = songs.map((song) => song.id);
	await downloadTracks(device.services, [songs[0].id]);
	const transfers = holdTransfers(device);
	await device.services.downloads.enqueue(trackIds);
	await transfers.waitForCount(3);

	await device.services.downloads.cancelPending();

	const states = await getDownloadStates(device.services, trackIds);
	expect(states).toEqual(["done", "none", "none", "none", "none"]);
	expect(device.downloader.taskCount).toBe(0);
});

test("deleting a download frees its file and sets the state to none", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id, b.id]);

	await device.services.downloads.delete([a.id]);

	expect(await getDownloadStates(device.services, [a.id, b.id])).toEqual(["none", "done"]);
	expect(await listAudioPaths(device)).toHaveLength(1);
});

test("deleteAll frees every download", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id, b.id]);

	await device.services.downloads.deleteAll();

	expect(await device.services.downloads.getSummary()).toMatchObject({
		doneCount: 0,
		usedBytes: 0,
	});
	expect(await listAudioPaths(device)).toEqual([]);
});

test("the summary and the list cover pending, failed and finished downloads", async () => {
	const device = getDevice();
	const [a, b, c, d] = await launchWithRemoteSongs(device, ["A", "B", "C", "D"]);
	const { downloads } = device.services;
	await downloadTracks(device.services, [a.id, b.id]);
	interceptTransfers(device, (_request, response) => response.sendStatus(404));
	await downloadTracks(device.services, [c.id]);
	device.networkMonitor.networkType.set("none");
	await downloads.enqueue([d.id]);

	const items = await downloads.listItems({ offset: 0, limit: 10 });

	expect(items.map((item) => [item.track.title, item.failureCause, item.sizeBytes])).toEqual([
		["D", null, null],
		["C", "notFound", null],
		["A", null, a.file.bytes.length],
		["B", null, b.file.bytes.length],
	]);
	expect(await downloads.getSummary()).toMatchObject({
		pendingCount: 1,
		failedCount: 1,
		doneCount: 2,
		usedBytes: a.file.bytes.length + b.file.bytes.length,
	});
});

test("the end of each task is acknowledged, after a failure too", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id]);
	interceptTransfers(device, (_request, response) => response.sendStatus(500));

	await downloadTracks(device.services, [b.id]);

	await waitUntil(() => device.downloader.unacknowledgedTaskIds.size === 0);
	expect(await getDownloadStates(device.services, [a.id, b.id])).toEqual(["done", "failed"]);
});

test("the queue advances while timers are stopped, as in the background on Android", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D"]);
	device.clock.stopTimers();

	await downloadTracks(
		device.services,
		songs.map((song) => song.id),
	);

	expect(await device.services.downloads.getSummary()).toMatchObject({ doneCount: 4 });
});
