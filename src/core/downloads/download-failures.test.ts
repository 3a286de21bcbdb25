import { createCoverImage, createFakeFile, createMp3 } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong } from "@dev/testing/connect-fake-source";
import {
	downloadTracks,
	findFailureCause,
	getDownloadStates,
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
	waitUntilDownloadsEnd,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import type { RequestHandler } from "express";
import type { Track } from "../models/track";

const getDevice = useTestDevice();
/** The fixtures have 4,000 bytes a second. */
const MILLION_BYTES_DURATION_MS = 250_000;

test.each([
	["an HTML page", "\ufeff\n<!DOCTYPE html><title>Sign in to Wi-Fi</title>"],
	["a Subsonic XML error", '<subsonic-response status="failed"><error code="70"/>'],
	["a Subsonic JSON error", '{"subsonic-response":{"status":"failed"}}'],
])("HTTP 200 with %s fails, keeps no file and can be retried", async (_description, body) => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	interceptTransfers(device, (_request, response) => response.type("audio/mpeg").send(body));

	await downloadTracks(device.services, [song.id]);

	expect(await findFailureCause(device.services.downloads, song.id)).toBe("notAudio");
	expect(await listAudioPaths(device)).toEqual([]);
	device.server.interceptor = null;
	await downloadTracks(device.services, [song.id]);
	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test("a server that answers every content request with plain text gives no download", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	device.server.interceptor = (_request, response) => response.type("text").send("Maintenance");

	await downloadTracks(device.services, [song.id]);

	expect(await findFailureCause(device.services.downloads, song.id)).toBe("notAudio");
});

const TRUNCATIONS: Record<string, (bytes: Uint8Array) => RequestHandler> = {
	"a connection reset": () => (_request, response, next) => {
		response.locals.contentFaults = { resetAfterBytes: 400_000 };
		next();
	},
	"a matching Content-Length": (bytes) => (_request, response) =>
		response.send(Buffer.from(bytes.subarray(0, 400_000))),
	"a clean end without a length": (bytes) => (_request, response) => {
		response.write(bytes.subarray(0, 400_000));
		response.end();
	},
};

test.each(Object.entries(TRUNCATIONS))(
	"400,000 of 1,000,000 bytes with %s are never done; a retry brings audio, cover and lyrics",
	async (_description, createHandler) => {
		const device = getDevice();
		const file = {
			...(await createFakeFile("Music/A.mp3", { durationMs: MILLION_BYTES_DURATION_MS })),
			cover: await createCoverImage("teal"),
			lyricsText: "[00:01.00]First line",
		};
		const services = await device.launch();
		await connectFakeSource(device, "navidrome", [file]);
		const { id } = await findSong(services, "A");
		interceptTransfers(device, createHandler(file.bytes));

		await downloadTracks(services, [id]);
		expect(await findFailureCause(services.downloads, id)).toBe("incomplete");
		expect(await listAudioPaths(device)).toEqual([]);

		device.server.interceptor = null;
		await downloadTracks(services, [id]);
		device.networkMonitor.networkType.set("none");
		const offlineServices = await device.relaunch();
		const track = (await offlineServices.library.getTrack(id)) as Track;
		expect(Buffer.from(file.bytes).equals((await readDownload(device, id)) as Uint8Array)).toBe(
			true,
		);
		expect(await offlineServices.covers.getCoverUri(track.coverRef, "large")).not.toBeNull();
		expect((await offlineServices.lyrics.getLyrics(track))?.lines).toEqual([
			{ timeMs: 1000, text: "First line" },
		]);
	},
);

test("one broken transfer is repeated without the user", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	interceptTransfers(device, (request) => {
		device.server.interceptor = null;
		request.socket.destroy();
	});

	await downloadTracks(device.services, [song.id]);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test("the disk fills during the third of five: two are done, and a retry fetches three", async () => {
	const device = getDevice();
	const songs = await launchWithRemoteSongs(device, ["A", "B", "C", "D", "E"]);
	const { downloads } = device.services;
	device.downloader.writableBytes = songs[0].file.bytes.length * 2.5;

	await downloadTracks(
		device.services,
		songs.map((song) => song.id),
	);

	const items = await downloads.listItems({ offset: 0, limit: 5 });
	expect(items.map((item) => item.failureCause ?? item.track.downloadState)).toEqual([
		...Array(3).fill("storageFull"),
		...Array(2).fill("done"),
	]);
	expect(await listAudioPaths(device)).toHaveLength(2);

	device.downloader.writableBytes = Number.POSITIVE_INFINITY;
	device.downloader.startedRequests.length = 0;
	await downloads.retryFailed();
	await waitUntilDownloadsEnd(device.services);
	expect(device.downloader.startedRequests).toHaveLength(3);
	expect(await downloads.getSummary()).toMatchObject({ doneCount: 5 });
});

test("no transfer starts when it would leave the phone almost full", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	jest.spyOn(device.fileSystem, "getFreeBytes").mockResolvedValue(1_000_000);

	await downloadTracks(device.services, [song.id]);

	expect(await findFailureCause(device.services.downloads, song.id)).toBe("storageFull");
	expect(device.downloader.startedRequests).toEqual([]);
});

test("an expired token is renewed", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"], { provider: "googleDrive" });
	device.server.getProvider("googleDrive").expireTokens();

	await downloadTracks(device.services, [song.id]);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test.each([
	["isUnauthorized", "unauthorized", "needsAuth"],
	["isUnreachable", "unreachable", "unreachable"],
] as const)(
	"with fault %s, the source's waiting tracks fail as %s without requests of their own",
	async (fault, expectedCause, expectedStatus) => {
		const device = getDevice();
		const songs = await launchWithRemoteSongs(device, [..."ABCDEFGHIJ"]);
		const { downloads, sources } = device.services;
		device.clock.skipDelays();
		device.server.faults[fault] = true;
		device.server.requests.length = 0;

		await downloadTracks(
			device.services,
			songs.map((song) => song.id),
		);

		const items = await downloads.listItems({ offset: 0, limit: 10 });
		expect(items.map((item) => item.failureCause)).toEqual(Array(10).fill(expectedCause));
		expect(sources.list.get()[1]?.status).toBe(expectedStatus);
		const requestedIds = device.server.requests.map(({ url }) => /[?&]id=([^&]+)/.exec(url)?.[1]);
		expect(new Set(requestedIds).size).toBe(3);
	},
);

test("a file that is gone from its source fails alone", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"], { provider: "dropbox" });
	device.server.getLibrary("dropbox").files = [b.file];

	await downloadTracks(device.services, [a.id, b.id]);

	expect(await getDownloadStates(device.services, [a.id, b.id])).toEqual(["failed", "done"]);
	expect(await findFailureCause(device.services.downloads, a.id)).toBe("notFound");
});

test("a file that was retagged after the scan downloads at its new size", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"], { provider: "dropbox" });
	song.file.bytes = await createMp3({ title: "A", album: "An album that was added later" });

	await downloadTracks(device.services, [song.id]);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test("a cover or lyrics failure does not fail the download", async () => {
	const device = getDevice();
	const cover = await createCoverImage("teal");
	const [song] = await launchWithRemoteSongs(device, ["A"], { cover, lyricsText: "Line" });
	device.server.interceptor = (request, response, next) =>
		/cover|lyrics/i.test(request.path) ? response.sendStatus(403) : next();

	await downloadTracks(device.services, [song.id]);

	expect(await getDownloadStates(device.services, [song.id])).toEqual(["done"]);
});
