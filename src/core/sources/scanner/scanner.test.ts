import { symlink } from "node:fs/promises";
import { createCoverImage, createFakeFile, createMp3 } from "@dev/testing/audio-fixtures";
import {
	connectFakeSource,
	findSong,
	listSongs,
	scanPhoneFiles,
} from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";

const getDevice = useTestDevice();

beforeEach(() => getDevice().launch());

async function scanPhone(contentByPath) {
	const files = Object.entries(contentByPath).map(([path, bytes]) => ({ path, bytes }));
	await scanPhoneFiles(getDevice(), files);
	return getDevice().services.sources.getSource("local").scanCounts;
}

async function listTitles() {
	return (await listSongs(getDevice().services)).map((track) => track.title);
}

function createFiles(count: number) {
	return Promise.all(
		Array.from({ length: count }, (_, index) => createFakeFile(`Music/${index}.mp3`)),
	);
}

test("unsupported and corrupt files are counted and do not stop the scan", async () => {
	const counts = await scanPhone({
		"Music/a-corrupt.mp3": "not audio",
		"Music/notes.txt": "text",
		"Music/song.MP3": await createMp3(),
	});
	expect(counts).toEqual({ importedCount: 1, unsupportedCount: 1, unreadableCount: 1 });
});

test("an untagged file takes its title from the file name", async () => {
	await scanPhone({ "Music/...And Then.mp3": await createMp3() });
	expect(await listTitles()).toEqual(["...And Then"]);
});

test("files that an operating system leaves behind are not reported", async () => {
	const counts = await scanPhone({ "Music/._song.mp3": "resource fork", "Music/.DS_Store": "" });
	expect(counts).toEqual({ importedCount: 0, unsupportedCount: 0, unreadableCount: 0 });
});

test("embedded lyrics are stored by the scan", async () => {
	await scanPhone({ "Music/Song.mp3": await createMp3({ lyricsText: "[00:01.00]Hello" }) });
	const { services } = getDevice();
	const lyrics = await services.lyrics.getLyrics(await findSong(services, "Song"));
	expect(lyrics.lines).toEqual([{ timeMs: 1000, text: "Hello" }]);
});

test("a sibling lyrics file is found in any letter case", async () => {
	await scanPhone({ "Music/Song.mp3": await createMp3(), "Music/SONG.LRC": "[00:02.00]Hi" });
	const { services } = getDevice();
	const lyrics = await services.lyrics.getLyrics(await findSong(services, "Song"));
	expect(lyrics.lines).toEqual([{ timeMs: 2000, text: "Hi" }]);
});

test("a disc subdirectory inherits the album directory's cover", async () => {
	await scanPhone({
		"Music/Box/Folder.JPG": await createCoverImage("red"),
		"Music/Box/Disc 1/Song.mp3": await createMp3(),
	});
	expect((await findSong(getDevice().services, "Song")).coverRef).not.toBeNull();
});

test("the nearest choice decides whether a directory is scanned", async () => {
	await getDevice().services.sources.saveScanDirectories("local", [
		{ id: "Music", name: "Music", path: "Music", isIncluded: true },
		{ id: "Music/Talk", name: "Talk", path: "Music/Talk", isIncluded: false },
		{ id: "Music/Talk/Songs", name: "Songs", path: "Music/Talk/Songs", isIncluded: true },
	]);
	const bytes = await createMp3();
	await scanPhone({
		"Music/Top.mp3": bytes,
		"Music/Talk/Excluded.mp3": bytes,
		"Music/Talk/Songs/Nested.mp3": bytes,
		"Download/Outside.mp3": bytes,
	});
	expect(await listTitles()).toEqual(["Nested", "Top"]);
});

test("a directory cycle is visited once and reported", async () => {
	const { musicStorage } = getDevice();
	await symlink(musicStorage.resolvePath("Music"), musicStorage.resolvePath("Music/loop"));
	const counts = await scanPhone({ "Music/Song.mp3": await createMp3() });
	expect(counts).toMatchObject({ importedCount: 1, unreadableCount: 1 });
});

test("tracks are listed while the scan still runs", async () => {
	const { services } = getDevice();
	const statusesWithTracks = [];
	services.sources.list.subscribe(([, source]) => {
		if (source?.scanCounts.importedCount > 0) {
			statusesWithTracks.push([source.status, source.scanCounts.importedCount < 600]);
		}
	});
	await connectFakeSource(getDevice(), "navidrome", await createFiles(600));
	expect(statusesWithTracks[0]).toEqual(["scanning", true]);
});

test("a cancelled scan removes nothing", async () => {
	const device = getDevice();
	const sourceId = await connectFakeSource(device, "navidrome", await createFiles(2));
	device.server.interceptor = () => undefined;
	device.services.scanner.scan(sourceId);
	await device.services.scanner.cancel(sourceId);
	expect(await listTitles()).toEqual(["0", "1"]);
});

test("a scan that a kill interrupts at any write finishes after the relaunch", async () => {
	const device = getDevice();
	const files = await createFiles(301);
	const sourceId = await connectFakeSource(device, "navidrome", files.slice(0, 1));
	await device.services.library.setFavorite((await findSong(device.services, "0")).id, true);
	for (let writeNumber = 2; writeNumber <= 14; writeNumber++) {
		// New ids make the scan insert, merge and delete rows.
		device.server.getLibrary("navidrome").files = files.map((file) => ({
			...file,
			id: file.id + writeNumber * 10_000,
		}));
		const previousScanAt = device.services.sources.getSource(sourceId).lastScanAt;
		const kill = device.killAtWrite(writeNumber);
		device.services.scanner.scan(sourceId);
		await kill;
		const { sources } = await device.launch();
		await waitUntil(() => sources.getSource(sourceId).lastScanAt > previousScanAt);
		const songs = await listSongs(device.services);
		expect(songs).toHaveLength(301);
		expect(songs.filter((song) => song.isFavorite)).toMatchObject([{ title: "0" }]);
	}
});
