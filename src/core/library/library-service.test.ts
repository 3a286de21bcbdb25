import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { downloadTracks } from "@dev/testing/download-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();

beforeEach(async () => {
	await getDevice().launch();
	await scanPhoneFiles(getDevice(), [
		await createFakeFile("Music/1.mp3", { title: "Zebra", artist: "Ada", year: 2001 }),
		await createFakeFile("Music/2.mp3", { title: "Éclair", artist: "cy", year: 1999 }),
		await createFakeFile("Music/3.mp3", { title: "apple", artist: "Ben", year: 2010 }),
	]);
});

async function listTitles(overrides, page?) {
	const sort = { field: "title", isDescending: false };
	const list = { kind: "songs", sort, isOfflineOnly: false, ...overrides };
	const tracks = await getDevice().services.library.listTracks(list, page);
	return tracks.map((track) => track.title);
}

test.each([
	["title", false, ["apple", "Éclair", "Zebra"]],
	["title", true, ["Zebra", "Éclair", "apple"]],
	["artist", false, ["Zebra", "apple", "Éclair"]],
	["year", true, ["apple", "Zebra", "Éclair"]],
	["dateAdded", true, ["apple", "Éclair", "Zebra"]],
])("songs sort by %s with isDescending=%s", async (field, isDescending, expectedTitles) => {
	expect(await listTitles({ sort: { field, isDescending } })).toEqual(expectedTitles);
});

test("a page holds the rows at its offset", async () => {
	expect(await listTitles({}, { offset: 1, limit: 1 })).toEqual(["Éclair"]);
});

test("the favorites list holds only favorites", async () => {
	const { services } = getDevice();
	await services.library.setFavorite((await findSong(services, "Zebra")).id, true);
	expect(await listTitles({ kind: "favorites" })).toEqual(["Zebra"]);
});

test("the offline filter leaves out remote tracks", async () => {
	await connectFakeSource(getDevice(), "navidrome", [await createFakeFile("Music/Remote.mp3")]);
	expect(await listTitles({ isOfflineOnly: true })).toEqual(["apple", "Éclair", "Zebra"]);
});

test.each([
	{ title: " " },
	{ year: 3000 },
	{ year: 999 },
	{ trackNumber: 0 },
	{ trackNumber: 1000 },
])("saveTags rejects %j and changes nothing", async (invalidTags) => {
	const { services } = getDevice();
	const track = await findSong(services, "Zebra");
	await expect(services.library.saveTags(track.id, { ...track, ...invalidTags })).rejects.toThrow();
	expect(await services.library.getTrack(track.id)).toEqual(track);
});

test("saved tags are searchable at once", async () => {
	const { services } = getDevice();
	const track = await findSong(services, "Zebra");
	await services.library.saveTags(track.id, { ...track, title: "Quagga" });
	expect((await services.search.search("quag")).tracks).toMatchObject([{ id: track.id }]);
});

test.each([false, true])(
	"the song count follows every kind of change with isOfflineOnly=%s",
	async (isOfflineOnly) => {
		const device = getDevice();
		const { library, scanner, sources } = device.services;
		const list = {
			kind: "songs",
			sort: { field: "title", isDescending: false },
			isOfflineOnly,
		} as const;
		const expectMatchingCount = async () =>
			expect(await library.countTracks(list)).toBe((await library.listTrackIds(list)).length);
		const files = await Promise.all(
			[..."ABC"].map((title) => createFakeFile(`Music/${title}.mp3`)),
		);
		const sourceId = await connectFakeSource(device, "navidrome", files);
		await expectMatchingCount();
		await downloadTracks(device.services, [(await findSong(device.services, "A")).id]);
		await expectMatchingCount();
		device.server.getLibrary("navidrome").files = [files[2]];
		await scanner.scan(sourceId);
		await expectMatchingCount();
		await sources.remove(sourceId, { shouldKeepDownloads: true });
		await expectMatchingCount();
	},
);
