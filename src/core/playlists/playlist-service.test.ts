import { rm } from "node:fs/promises";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { SORT_FIELDS } from "../models/sort";

const getDevice = useTestDevice();
const FIRST_PAGE = { offset: 0, limit: 100 };
let playlists;
let playlistId;
let trackIds;

beforeEach(async () => {
	({ playlists } = await getDevice().launch());
	const files = [..."ABCD"].map((title) => createFakeFile(`Music/${title}.mp3`));
	await scanPhoneFiles(getDevice(), await Promise.all(files));
	trackIds = (await listSongs(getDevice().services)).map((track) => track.id);
	playlistId = await playlists.createPlaylist("Mix", trackIds);
});

async function readTitles() {
	const items = await playlists.listItems(playlistId, FIRST_PAGE);
	return items.map((item) => item.track.title).join("");
}

test("a playlist states its track count and duration", async () => {
	expect(await playlists.getPlaylist(playlistId)).toMatchObject({
		trackCount: 4,
		durationMs: 12_000,
	});
});

test("added tracks follow the existing ones", async () => {
	await playlists.addTracks(playlistId, [trackIds[1], trackIds[0]]);
	expect(await readTitles()).toBe("ABCDBA");
});

test.each([
	[0, 2, "BCAD"],
	[3, 0, "DABC"],
	[1, 1, "ABCD"],
	[1, 9, "ABCD"],
])("moving index %i to index %i gives %s", async (fromIndex, toIndex, expectedTitles) => {
	await playlists.moveItem(playlistId, fromIndex, toIndex);
	expect(await readTitles()).toBe(expectedTitles);
});

test("move indexes skip the items of missing tracks", async () => {
	await rm(getDevice().musicStorage.resolvePath("Music/A.mp3"));
	await scanPhoneFiles(getDevice(), []);
	await playlists.moveItem(playlistId, 0, 1);
	expect(await readTitles()).toBe("CBD");
});

test("removing one entry of a repeated track keeps the other", async () => {
	await playlists.addTracks(playlistId, [trackIds[0]]);
	const items = await playlists.listItems(playlistId, FIRST_PAGE);
	await playlists.removeItem(playlistId, items[4].id);
	expect(await readTitles()).toBe("ABCD");
});

test("a restored item returns to its position", async () => {
	const items = await playlists.listItems(playlistId, FIRST_PAGE);
	await playlists.removeItem(playlistId, items[1].id);
	await playlists.restoreItem(playlistId, items[1]);
	expect(await readTitles()).toBe("ABCD");
});

test("a sort mode orders the tracks that play", async () => {
	await playlists.moveItem(playlistId, 0, 3);
	await playlists.setSortMode(playlistId, "title");
	expect(await playlists.listTrackIds(playlistId)).toEqual(trackIds);
});

test.each(["", "   ", "x".repeat(101)])("the name %j is rejected", async (name) => {
	await expect(playlists.renamePlaylist(playlistId, name)).rejects.toThrow();
});

test("a name of 100 emoji is accepted", async () => {
	await playlists.renamePlaylist(playlistId, "🎵".repeat(100));
	expect((await playlists.getPlaylist(playlistId)).name).toBe("🎵".repeat(100));
});

test("deleting a playlist keeps its tracks in the library", async () => {
	await playlists.deletePlaylist(playlistId);
	expect(await playlists.getPlaylist(playlistId)).toBeNull();
	expect(await listSongs(getDevice().services)).toHaveLength(4);
});

test.each(SORT_FIELDS)("descending by %s reverses the order of the playlists", async (field) => {
	await playlists.createPlaylist("Another");
	const ascending = await playlists.listPlaylists({ field, isDescending: false });
	const descending = await playlists.listPlaylists({ field, isDescending: true });
	expect(descending).toEqual([ascending[1], ascending[0]]);
});
