import type { FakeFile } from "@dev/servers/fake-library";
import { createCoverImage } from "@dev/testing/audio-fixtures";
import { BackupFixture, createSongFiles } from "@dev/testing/backup-helpers";
import { findSong } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import sharp from "sharp";
import { listCuratedStations } from "../radio/curated-stations";
import { updateSettings } from "../settings/settings";
import type { RestoreReport } from "./restore-report";

const getDevice = useTestDevice();

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = await BackupFixture.launchSignedIn(getDevice());
});

async function restoreOnNewPhone(files: FakeFile[]): Promise<RestoreReport> {
	await fixture.services.backup.backUp();
	await fixture.reinstall();
	await fixture.connectSource(files);
	return fixture.services.backup.restore();
}

async function createLibraryWithPlaylist(titles: string[]): Promise<FakeFile[]> {
	const files = await createSongFiles([...new Set(titles)]);
	await fixture.connectSource(files);
	await fixture.createPlaylist("Mix", titles);
	return files;
}

async function setCover(title: string, color: string): Promise<void> {
	const { covers, library } = fixture.services;
	const coverRef = await covers.createCustomCover(await createCoverImage(color));
	await library.setCustomCover([(await findSong(fixture.services, title)).id], coverRef);
}

async function readDominantChannel(title: string): Promise<string | undefined> {
	const { coverRef } = await findSong(fixture.services, title);
	const bytes = await fixture.services.covers.readCoverBytes(coverRef ?? "");
	const { channels } = await sharp(bytes ?? undefined).stats();
	return ["red", "green", "blue"][channels.findIndex((channel) => channel.mean > 200)];
}

function listTitles(report: RestoreReport): string[] {
	return report.unmatchedTracks.map((track) => track.title);
}

test("a round trip brings back playlists, favorites, covers, stations and settings", async () => {
	const files = await createLibraryWithPlaylist(["C", "A", "C"]);
	await fixture.createPlaylist("Empty", []);
	await fixture.addFavorite("A");
	await setCover("C", "red");
	const stations = listCuratedStations().slice(0, 3).reverse();
	for (const station of stations) {
		await fixture.services.radio.setFavorite(station, true);
	}
	updateSettings(fixture.services.settings, { theme: "dark", downloadWifiOnly: false });
	const settings = fixture.services.settings.get();

	const report = await restoreOnNewPhone(files);

	expect(report).toMatchObject({
		playlistCount: 2,
		favoriteCount: 1,
		stationCount: 3,
		coverCount: 1,
	});
	expect(await fixture.readPlaylists()).toEqual([["Empty"], ["Mix", "C", "A", "C"]]);
	expect(await fixture.readFavorites()).toEqual(["A"]);
	expect(await readDominantChannel("C")).toBe("red");
	expect(await fixture.services.radio.listFavorites()).toEqual(stations);
	expect(fixture.services.settings.get()).toEqual(settings);
});

describe("matching", () => {
	test("with new remote ids and C absent, A and B return in order and C is reported by name", async () => {
		await createLibraryWithPlaylist(["A", "B", "C"]);

		const report = await restoreOnNewPhone(await createSongFiles(["B", "A"]));

		expect(await fixture.readPlaylists()).toEqual([["Mix", "A", "B"]]);
		expect(report.unmatchedTracks).toMatchObject([
			{ title: "C", artist: "Moss & Marrow", album: "Undergrowth" },
		]);
	});

	test("names match regardless of case and accents", async () => {
		await createLibraryWithPlaylist(["Café"]);

		await restoreOnNewPhone(await createSongFiles(["CAFE"], { artist: "moss & marrow" }));

		expect(await fixture.readPlaylists()).toEqual([["Mix", "CAFE"]]);
	});

	test("the same title on another album does not match", async () => {
		await createLibraryWithPlaylist(["Intro"]);

		const report = await restoreOnNewPhone(await createSongFiles(["Intro"], { album: "Live" }));

		expect(listTitles(report)).toEqual(["Intro"]);
	});

	test("a title without artist and album matches only with the same duration", async () => {
		const tags = { artist: undefined, album: undefined };
		await fixture.connectSource(await createSongFiles(["track01", "track02"], tags), "jellyfin");
		await fixture.createPlaylist("Mix", ["track01", "track02"]);
		await fixture.services.backup.backUp();
		await fixture.reinstall();
		const otherSongs = await createSongFiles(["track02"], { ...tags, durationMs: 9000 });
		await fixture.connectSource(
			[...(await createSongFiles(["track01"], tags)), ...otherSongs],
			"jellyfin",
		);

		expect(listTitles(await fixture.services.backup.restore())).toEqual(["track02"]);
	});

	test("a song whose tags were edited on the old phone matches by its id", async () => {
		const files = await createLibraryWithPlaylist(["Track 1"]);
		const track = await findSong(fixture.services, "Track 1");
		await fixture.services.library.saveTags(track.id, {
			...track,
			title: "Lichen",
			artist: "Moss",
		});

		await restoreOnNewPhone(files);

		expect(await fixture.readPlaylists()).toEqual([["Mix", "Track 1"]]);
	});

	test("ids that the server gave to each other's songs are ignored", async () => {
		const files = await createLibraryWithPlaylist(["A", "B", "C"]);
		const rotatedFiles = files
			.slice(0, 2)
			.map((file, index) => ({ ...file, id: files[index + 1]?.id ?? 0 }));

		const report = await restoreOnNewPhone(rotatedFiles);

		expect(await fixture.readPlaylists()).toEqual([["Mix", "A", "B"]]);
		expect(listTitles(report)).toEqual(["C"]);
	});

	test("an id that the server reused for a new song does not match", async () => {
		const [file] = await createLibraryWithPlaylist(["A"]);
		const newFiles = await createSongFiles(["Other"], { durationMs: 6000 });

		const report = await restoreOnNewPhone(
			newFiles.map((other) => ({ ...other, id: file?.id ?? 0 })),
		);

		expect(listTitles(report)).toEqual(["A"]);
	});

	test("a song that was missing from its source during the backup is restored", async () => {
		const files = await createLibraryWithPlaylist(["A", "B"]);
		await fixture.addFavorite("B");
		await fixture.connectSource(files.slice(0, 1));
		expect(await fixture.readPlaylists()).toEqual([["Mix", "A"]]);

		await restoreOnNewPhone(files);

		expect(await fixture.readPlaylists()).toEqual([["Mix", "A", "B"]]);
		expect(await fixture.readFavorites()).toEqual(["B"]);
	});
});

describe("merging", () => {
	test("a second restore after adding the missing source fills the gaps in order", async () => {
		const jellyfinFiles = await createSongFiles(["A", "C", "E"]);
		const navidromeFiles = await createSongFiles(["B", "D"]);
		const jellyfinId = await fixture.connectSource(jellyfinFiles, "jellyfin");
		await fixture.connectSource(navidromeFiles);
		await fixture.createPlaylist("Mix", ["A", "B", "C", "B", "D", "E"]);
		const report = await restoreOnNewPhone(navidromeFiles);
		expect(report.unmatchedSources).toMatchObject([{ id: jellyfinId, trackCount: 3 }]);

		await fixture.connectSource(jellyfinFiles, "jellyfin");

		expect((await fixture.services.backup.restore()).unmatchedSources).toEqual([]);
		expect(await fixture.readPlaylists()).toEqual([["Mix", "A", "B", "C", "B", "D", "E"]]);
	});

	test("a song restored from another copy is not duplicated when its source returns", async () => {
		const files = await createSongFiles(["A"]);
		await fixture.connectSource(files, "jellyfin");
		await fixture.createPlaylist("Mix", ["A"]);
		await fixture.addFavorite("A");
		await restoreOnNewPhone(await createSongFiles(["A"]));

		await fixture.connectSource(files, "jellyfin");
		await fixture.services.backup.restore();

		expect(await fixture.readPlaylists()).toEqual([["Mix", "A"]]);
		expect(await fixture.readFavorites()).toEqual(["A"]);
	});

	test("what the user did after the backup stays", async () => {
		const { playlists, backup } = fixture.services;
		await fixture.connectSource(await createSongFiles(["A", "B", "C"]));
		const playlistId = await fixture.createPlaylist("Mix", ["A", "B"]);
		await setCover("A", "red");
		await backup.backUp();
		await playlists.renamePlaylist(playlistId, "Renamed");
		await playlists.addTracks(playlistId, [(await findSong(fixture.services, "C")).id]);
		await playlists.moveItem(playlistId, 0, 2);
		await fixture.createPlaylist("New", ["C"]);
		await fixture.addFavorite("C");
		await setCover("A", "blue");

		await backup.restore();

		expect(await fixture.readPlaylists()).toEqual([
			["New", "C"],
			["Renamed", "B", "C", "A"],
		]);
		expect(await fixture.readFavorites()).toEqual(["C"]);
		expect(await readDominantChannel("A")).toBe("blue");
	});
});
