import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, listSongs } from "@dev/testing/connect-fake-source";
import {
	downloadTracks,
	getDownloadStates,
	holdTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
	waitUntilDownloadsEnd,
} from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { getCoverPath } from "../covers/cover-files";
import { LOCAL_SOURCE_ID } from "../models/source";

const getDevice = useTestDevice();

test("a downloaded favorite in a playlist that returns with a new id keeps all three", async () => {
	const device = getDevice();
	const [a, b, c] = await launchWithRemoteSongs(device, ["A", "B", "C"]);
	const { library, playlists, scanner } = device.services;
	const playlistId = await playlists.createPlaylist("Mix", [c.id, b.id, a.id]);
	await library.setFavorite(b.id, true);
	await downloadTracks(device.services, [b.id]);
	device.server.getLibrary("navidrome").files = [a.file, await createFakeFile(b.file.path), c.file];

	await scanner.scan(b.track.sourceId);
	const services = await device.relaunch();

	const songs = await listSongs(services);
	expect(songs.map((song) => song.title)).toEqual(["A", "B", "C"]);
	expect(songs[1]).toMatchObject({ id: b.id, isFavorite: true, downloadState: "done" });
	expect(songs[1]?.remoteId).not.toBe(b.track.remoteId);
	expect(await readDownload(device, b.id)).toEqual(b.file.bytes);
	expect(await services.playlists.listTrackIds(playlistId)).toEqual([c.id, b.id, a.id]);
});

test.each(["queued", "downloading"] as const)(
	"a %s download of a duplicate continues for the track that the rescan merges it into",
	async (state) => {
		const device = getDevice();
		const [song] = await launchWithRemoteSongs(device, ["A"]);
		const { scanner, downloads, sources } = device.services;
		const { sourceId } = song.track;
		const newFile = await createFakeFile(song.file.path);
		device.server.getLibrary("navidrome").files = [newFile];
		// A scan that fails after its first page leaves both rows in the library.
		device.server.interceptor = (request, response, next) =>
			Number(request.query.songOffset) > 0 ? response.sendStatus(400) : next();
		await scanner.scan(sourceId);
		expect(sources.getSource(sourceId)?.hasScanError).toBe(true);
		const duplicateIds = (await listSongs(device.services))
			.map(({ id }) => id)
			.filter((id) => id !== song.id);
		const transfers = holdTransfers(device);
		device.networkMonitor.networkType.set(state === "queued" ? "cellular" : "wifi");
		await downloads.enqueue(duplicateIds);
		expect(await getDownloadStates(device.services, duplicateIds)).toEqual([state]);

		await scanner.scan(sourceId);
		transfers.release();
		device.networkMonitor.networkType.set("wifi");
		await waitUntilDownloadsEnd(device.services);

		expect(await listSongs(device.services)).toMatchObject([
			{ id: song.id, downloadState: "done" },
		]);
		expect(await readDownload(device, song.id)).toEqual(newFile.bytes);
	},
);

test("a download stays listed when its file leaves the source, until it is deleted", async () => {
	const device = getDevice();
	const [a, b] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id]);
	device.server.getLibrary("navidrome").files = [b.file];

	await device.services.scanner.scan(a.track.sourceId);
	expect(await listSongs(device.services)).toMatchObject([{ title: "A" }, { title: "B" }]);

	await device.services.downloads.delete([a.id]);
	expect(await listSongs(device.services)).toMatchObject([{ title: "B" }]);
});

test("removing a source deletes its downloads and cached copies, and stops its transfers", async () => {
	const device = getDevice();
	const [a, b, c] = await launchWithRemoteSongs(device, ["A", "B", "C"]);
	const { downloads, streamCache, sources } = device.services;
	await downloadTracks(device.services, [a.id]);
	await streamCache.fetch(b.track);
	const transfers = holdTransfers(device);
	await downloads.enqueue([c.id]);
	await transfers.waitForCount(1);

	await sources.remove(a.track.sourceId, { shouldKeepDownloads: false });

	await waitUntil(async () => (await listAudioPaths(device)).length === 0);
	await waitUntil(() => device.downloader.taskCount === 0);
	expect(await downloads.getSummary()).toMatchObject({ pendingCount: 0, doneCount: 0 });
});

test("downloads that are kept belong to the phone, and survive a relaunch", async () => {
	const device = getDevice();
	const [a] = await launchWithRemoteSongs(device, ["A", "B"]);
	await downloadTracks(device.services, [a.id]);

	await device.services.sources.remove(a.track.sourceId, { shouldKeepDownloads: true });
	const services = await device.relaunch();
	await services.downloads.reportMissingFile(a.id);

	expect(await listSongs(services)).toMatchObject([
		{ id: a.id, sourceId: LOCAL_SOURCE_ID, isAvailableOffline: true },
	]);
	expect(await readDownload(device, a.id)).toEqual(a.file.bytes);
});

test("deleting a kept download removes the song from the library", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	await downloadTracks(device.services, [song.id]);
	await device.services.sources.remove(song.track.sourceId, { shouldKeepDownloads: true });

	await device.services.downloads.delete([song.id]);

	expect(await listSongs(device.services)).toEqual([]);
	expect(await listAudioPaths(device)).toEqual([]);
});

test("reconnecting a source retries its downloads that failed as unauthorized", async () => {
	const device = getDevice();
	const [song] = await launchWithRemoteSongs(device, ["A"]);
	device.server.faults.isUnauthorized = true;
	await downloadTracks(device.services, [song.id]);
	device.server.faults.isUnauthorized = false;

	await connectFakeSource(device, "navidrome", [song.file]);
	await waitUntilDownloadsEnd(device.services);

	expect(await readDownload(device, song.id)).toEqual(song.file.bytes);
});

test("a download that returns with a new id has its cover and lyrics offline", async () => {
	const device = getDevice();
	const options = { cover: await createCoverImage("teal"), lyricsText: "First line" };
	const [song] = await launchWithRemoteSongs(device, ["A"], options);
	const { scanner, covers, lyrics } = device.services;
	await downloadTracks(device.services, [song.id]);
	device.server.getLibrary("navidrome").files = [await createFakeFile(song.file.path, options)];

	await scanner.scan(song.track.sourceId);
	const track = await findSong(device.services, "A");
	const coverPath = getCoverPath(track.coverRef ?? "", "thumbnail");
	await waitUntil(() => device.fileSystem.getFileInfo(coverPath));
	device.networkMonitor.networkType.set("none");

	expect(track.coverRef).not.toBe(song.track.coverRef);
	expect(await covers.getCoverUri(track.coverRef, "large")).not.toBeNull();
	expect((await lyrics.getLyrics(track))?.lines).toMatchObject([{ text: "First line" }]);
});
