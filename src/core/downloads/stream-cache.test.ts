import { truncate } from "node:fs/promises";
import { createMp3 } from "@dev/testing/audio-fixtures";
import {
	downloadTracks,
	holdTransfers,
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import type { Track } from "../models/track";
import { updateSettings } from "../settings/settings";
import { CancelledError } from "../utilities/async";

const getDevice = useTestDevice();

/** The file is sparse, so it takes no space. */
function cacheDerivedFile(track: Track, sizeMegabytes: number): Promise<string> {
	const { services, fileSystem } = getDevice();
	return services.streamCache.getOrCreateDerivedFile(track, "wav", async (path) => {
		await fileSystem.writeBytes(path, new Uint8Array());
		await truncate(fileSystem.resolvePath(path), sizeMegabytes * 1_000_000);
	});
}

test("prefetched tracks are cached whole, and stay cached after a relaunch", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);

	device.services.streamCache.prefetch([a.track, b.track]);
	await waitUntil(() => device.services.streamCache.getCachedPath(b.track));
	const { streamCache } = await device.relaunch();

	const cachedPath = (await streamCache.getCachedPath(a.track)) as string;
	expect(await device.fileSystem.readBytes(cachedPath)).toEqual(a.file.bytes);
	expect(await streamCache.getSizeBytes()).toBe(a.file.bytes.length + b.file.bytes.length);
});

test("a new prefetch request replaces the previous one", async () => {
	const device = getDevice();
	const [a, b, c] = await launchWithRemoteSongs(device, ["A", "B", "C"]);
	const { streamCache } = device.services;
	const transfers = holdTransfers(device);
	streamCache.prefetch([a.track, b.track]);
	await transfers.waitForCount(1);

	streamCache.prefetch([c.track]);
	transfers.release();

	const cachedPath = await waitUntil(() => streamCache.getCachedPath(c.track));
	expect(await listAudioPaths(device)).toEqual([cachedPath]);
});

test("a running prefetch that is requested again, or fetched, is not transferred twice", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const { streamCache } = device.services;
	const transfers = holdTransfers(device);
	streamCache.prefetch([song.track]);
	await transfers.waitForCount(1);

	streamCache.prefetch([song.track]);
	const fetching = streamCache.fetch(song.track);
	transfers.release();

	expect(await device.fileSystem.readBytes(await fetching)).toEqual(song.file.bytes);
	expect(device.downloader.startedRequests).toHaveLength(1);
});

test("a failed prefetch does not keep the next track from being cached", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	const { streamCache } = device.services;
	device.server.getLibrary("navidrome").files = [b.file];

	streamCache.prefetch([a.track, b.track]);

	await waitUntil(() => streamCache.getCachedPath(b.track));
	expect(await streamCache.getCachedPath(a.track)).toBeNull();
});

test("with Wi-Fi-only on mobile data, prefetch waits for Wi-Fi and fetch does not", async () => {
	const device = getDevice();
	const [a, b, c] = await launchWithRemoteSongs(device, ["A", "B", "C"]);
	const { streamCache } = device.services;
	await downloadTracks(device.services, [c.id]);
	device.networkMonitor.networkType.set("cellular");

	streamCache.prefetch([a.track]);
	const fetchedPath = await streamCache.fetch(b.track);

	expect(await device.fileSystem.readBytes(fetchedPath)).toEqual(b.file.bytes);
	expect(await streamCache.getCachedPath(a.track)).toBeNull();
	device.networkMonitor.networkType.set("wifi");
	await waitUntil(() => streamCache.getCachedPath(a.track));
});

test("a fetch ends when its signal aborts, and leaves no task", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const transfers = holdTransfers(device);
	const controller = new AbortController();
	const fetching = device.services.streamCache.fetch(song.track, controller.signal);
	await transfers.waitForCount(1);

	controller.abort();

	await expect(fetching).rejects.toBeInstanceOf(CancelledError);
	expect(device.downloader.taskCount).toBe(0);
});

test("an error page is not cached", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	interceptTransfers(device, (_request, response) => response.send("<html></html>"));

	const fetching = device.services.streamCache.fetch(song.track);

	await expect(fetching).rejects.toMatchObject({ code: "notAudio" });
	expect(await listAudioPaths(device)).toEqual([]);
});

test("a source file that changed is not served from its old copy", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"], { provider: "dropbox" });
	const { streamCache, scanner } = device.services;
	await streamCache.fetch(song.track);
	const bytes = await createMp3({ title: "B" });
	const changedFile = { ...song.file, bytes, modifiedAt: song.file.modifiedAt + 60_000 };
	device.server.getLibrary("dropbox").files = [changedFile];

	await scanner.scan(song.track.sourceId);

	expect(await streamCache.getCachedPath(song.track)).toBeNull();
	expect(await device.fileSystem.readBytes(await streamCache.fetch(song.track))).toEqual(bytes);
	expect(await listAudioPaths(device)).toHaveLength(1);
});

test("the least recently used file is evicted at the limit", async () => {
	const [a, b, c] = await launchWithRemoteSongs(getDevice(), ["A", "B", "C"]);
	const pathOfA = await cacheDerivedFile(a.track, 200);
	await cacheDerivedFile(b.track, 200);
	await cacheDerivedFile(a.track, 200);

	const pathOfC = await cacheDerivedFile(c.track, 200);

	expect((await listAudioPaths(getDevice())).sort()).toEqual([pathOfA, pathOfC].sort());
});

test("lowering the limit evicts at once, but never the most recently used file", async () => {
	const [a, b] = await launchWithRemoteSongs(getDevice(), ["A", "B"]);
	const { settings, streamCache } = getDevice().services;
	await cacheDerivedFile(a.track, 100);
	const pathOfB = await cacheDerivedFile(b.track, 300);

	updateSettings(settings, { cacheLimitMegabytes: 250 });

	await waitUntil(async () => (await listAudioPaths(getDevice())).length === 1);
	expect(await listAudioPaths(getDevice())).toEqual([pathOfB]);
	expect(await streamCache.getSizeBytes()).toBe(300_000_000);
});

test("a derived file whose creation fails leaves nothing", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);

	const creation = device.services.streamCache.getOrCreateDerivedFile(
		song.track,
		"wav",
		async (path) => {
			await device.fileSystem.writeBytes(path, Uint8Array.of(1));
			throw new Error("The decoder failed.");
		},
	);

	await expect(creation).rejects.toThrow("The decoder failed.");
	expect(await listAudioPaths(device)).toEqual([]);
});

test("clearing the cache keeps downloads", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	const { streamCache } = device.services;
	await downloadTracks(device.services, [a.id]);
	await streamCache.fetch(b.track);

	await streamCache.clear();

	expect(await streamCache.getSizeBytes()).toBe(0);
	expect(await listAudioPaths(device)).toHaveLength(1);
	expect(await readDownload(device, a.id)).toEqual(a.file.bytes);
});

test("the task of a prefetch does not outlive its launch", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	const transfers = holdTransfers(device);
	device.services.streamCache.prefetch([song.track]);
	await transfers.waitForCount(1);

	await device.relaunch();

	await waitUntil(() => device.downloader.taskCount === 0);
	expect(await listAudioPaths(device)).toEqual([]);
});
