import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { createMp3 } from "@dev/testing/audio-fixtures";
import { findSong, listSongs } from "@dev/testing/connect-fake-source";
import format1Values from "@dev/testing/fixtures/key-values-format-1.json";
import { useTestDevice } from "@dev/testing/use-test-device";
import fc from "fast-check";

// The fixtures are what the first release stores. They never change: a new format adds its own.
const FORMAT_1_DATABASE_PATH = join(__dirname, "../../dev/testing/fixtures/library-format-1.db");
const getDevice = useTestDevice();

beforeEach(async () => {
	const { databasePath, fileSystem, keyValueStore } = getDevice();
	await copyFile(FORMAT_1_DATABASE_PATH, databasePath);
	await fileSystem.createDirectory("downloads");
	await fileSystem.writeBytes(
		"downloads/56f4b076-db3d-470b-9e69-3c89863ccd7c.mp3",
		await createMp3({ title: "Alba", artist: "Inés", album: "Mañana", durationMs: 6000 }),
	);
	for (const [key, value] of Object.entries(format1Values)) {
		keyValueStore.set(key, value);
	}
});

test("format 1 opens with its tracks, edits, favorites, plays and downloads", async () => {
	expect(await listSongs(await getDevice().launch())).toMatchObject([
		{ title: "Alba", artist: "Inés", playCount: 1, downloadState: "done" },
		{ title: "Brisa", isFavorite: true },
		{ title: "Calma (edited)", hasEditedTags: true },
	]);
});

test("format 1 opens with its sources", async () => {
	const { sources } = await getDevice().launch();
	expect(sources.list.get().map((source) => source.provider)).toEqual(["local", "dropbox"]);
});

test("format 1 opens with its playlists", async () => {
	const { playlists } = await getDevice().launch();
	const [playlist] = await playlists.listPlaylists({ field: "title", isDescending: false });
	const items = await playlists.listItems(playlist.id, { offset: 0, limit: 10 });
	expect(items.map((item) => item.track.title)).toEqual(["Calma (edited)", "Alba"]);
});

test("format 1 opens with the user's lyrics", async () => {
	const services = await getDevice().launch();
	const lyrics = await services.lyrics.getLyrics(await findSong(services, "Alba"));
	expect(lyrics).toMatchObject({ origin: "user", lines: [{ timeMs: 1000, text: "Hola" }] });
});

test("format 1 opens with its favorite stations", async () => {
	const { radio } = await getDevice().launch();
	expect(await radio.listFavorites()).toMatchObject([{ name: "BBC World Service" }]);
});

test("format 1 opens with its settings", async () => {
	const { settings } = await getDevice().launch();
	expect(settings.get()).toMatchObject({
		theme: "dark",
		downloadQuality: "medium",
		tabSorts: { albums: { field: "year", isDescending: true } },
	});
});

test("format 1 opens with its queue and position", async () => {
	const { playback } = await getDevice().launch();
	expect(playback.queue.get().trackIds).toEqual([2, 3, 1]);
	expect(playback.positionMs.get()).toBe(2000);
	expect(playback.repeatMode.get()).toBe("all");
});

test("damaged stored values never stop the launch", async () => {
	const keys = [...Object.keys(format1Values), "pickedDirectories", "sleepTimer", "syncedBackup"];
	const damage = fc.tuple(fc.nat(80), fc.nat(80), fc.oneof(fc.json(), fc.string()));
	const damages = fc.array(damage, { minLength: keys.length, maxLength: keys.length });
	const property = fc.asyncProperty(damages, async (damageList) => {
		getDevice().kill();
		for (const [index, [prefixLength, suffixStart, text]] of damageList.entries()) {
			const original = format1Values[keys[index]] ?? "";
			const value = original.slice(0, prefixLength) + text + original.slice(suffixStart);
			getDevice().keyValueStore.set(keys[index], value);
		}
		const services = await getDevice().launch();
		expect(services.playback.queue.get().currentIndex).toBeGreaterThanOrEqual(0);
		expect(await listSongs(services)).toHaveLength(3);
	});
	await fc.assert(property, { seed: 1, numRuns: 150 });
});
