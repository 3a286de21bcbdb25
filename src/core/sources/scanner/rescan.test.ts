import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, listSongs } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();
let files;

beforeEach(async () => {
	await getDevice().launch();
	files = await Promise.all(
		[..."ABC"].map((title) =>
			createFakeFile(`Music/${title}.mp3`, { artist: "Ada", album: "One" }),
		),
	);
});

/** Makes B an edited, played favorite in the middle of a playlist. */
async function connectWithUserData(provider) {
	const { services } = getDevice();
	const sourceId = await connectFakeSource(getDevice(), provider, files);
	const tracks = await listSongs(services);
	await services.library.setFavorite(tracks[1].id, true);
	await services.library.saveTags(tracks[1].id, { ...tracks[1], title: "B edited" });
	await services.history.recordPlay(tracks[1].id, 3000);
	const trackIds = tracks.map((track) => track.id);
	const playlistId = await services.playlists.createPlaylist("Mix", trackIds);
	return {
		async rescan(nextFiles) {
			getDevice().server.getLibrary(provider).files = nextFiles;
			await services.scanner.scan(sourceId);
		},
		async expectUserDataIntact() {
			expect(await listSongs(services)).toMatchObject([
				{ id: trackIds[0] },
				{ id: trackIds[1], title: "B edited", isFavorite: true, playCount: 1 },
				{ id: trackIds[2] },
			]);
			expect(await services.playlists.listTrackIds(playlistId)).toEqual(trackIds);
		},
	};
}

function changeIds(changes = (_file) => ({})) {
	return files.map((file) => ({ ...file, id: file.id + 1000, ...changes(file) }));
}

test("a track that the source no longer lists is hidden", async () => {
	const source = await connectWithUserData("navidrome");
	await source.rescan(files.slice(0, 1));
	expect(await listSongs(getDevice().services)).toMatchObject([{ title: "A" }]);
});

test("user data returns after the server lists nothing and then everything", async () => {
	const source = await connectWithUserData("navidrome");
	await source.rescan([]);
	await source.rescan(files);
	await source.expectUserDataIntact();
});

test("user data survives new ids at the same paths", async () => {
	const source = await connectWithUserData("subsonic");
	await source.rescan(changeIds());
	await source.expectUserDataIntact();
});

test("user data survives new ids and new paths with the same tags", async () => {
	const source = await connectWithUserData("subsonic");
	await source.rescan(changeIds((file) => ({ path: file.path.replace("Music/", "Music/Moved/") })));
	await source.expectUserDataIntact();
});

test("user data survives an empty listing that is followed by new ids", async () => {
	const source = await connectWithUserData("subsonic");
	await source.rescan([]);
	await source.rescan(changeIds());
	await source.expectUserDataIntact();
});

test("a longer recording with the same tags is a different track", async () => {
	const source = await connectWithUserData("subsonic");
	const tags = { title: "B", artist: "Ada", album: "One", durationMs: 9000 };
	await source.rescan([await createFakeFile("Music/Live/B.mp3", tags)]);
	expect(await listSongs(getDevice().services)).toMatchObject([{ title: "B", isFavorite: false }]);
});

test("a server's correction applies to one track while another keeps the user's edit", async () => {
	const source = await connectWithUserData("navidrome");
	await source.rescan(
		files.map((file) => ({ ...file, tags: { ...file.tags, title: `${file.tags.title} fixed` } })),
	);
	const songs = await listSongs(getDevice().services);
	expect(songs.map((song) => song.title)).toEqual(["A fixed", "B edited", "C fixed"]);
});

test("nothing is removed when the second page of the listing returns 500", async () => {
	const device = getDevice();
	device.clock.skipDelays();
	const manyFiles = Array.from({ length: 600 }, (_, index) => ({ ...files[0], id: 5000 + index }));
	const sourceId = await connectFakeSource(device, "navidrome", manyFiles);
	device.server.interceptor = (request, response, next) =>
		Number(request.query.songOffset) > 0 ? response.sendStatus(500) : next();
	await device.services.scanner.scan(sourceId);
	expect(device.services.sources.getSource(sourceId).hasScanError).toBe(true);
	expect(await listSongs(device.services)).toHaveLength(600);
});

test("an unchanged rescan of a drive reads no file content", async () => {
	const { server } = getDevice();
	const source = await connectWithUserData("dropbox");
	server.requests.length = 0;
	await source.rescan(files);
	expect(server.requests.filter((request) => request.headers.range)).toEqual([]);
});

test("a rescan of a drive reads the new tags of a changed file", async () => {
	const source = await connectWithUserData("dropbox");
	const retagged = await createFakeFile("Music/A.mp3", { title: "A retagged" });
	await source.rescan([{ ...retagged, id: files[0].id }, ...files.slice(1)]);
	expect(await findSong(getDevice().services, "A retagged")).toMatchObject({ artist: null });
});
