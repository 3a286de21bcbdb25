import { createFakeFile } from "@dev/testing/audio-fixtures";
import { findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";

const getDevice = useTestDevice();
const ALL_ALBUMS = {
	sort: { field: "artist", isDescending: false },
	isOfflineOnly: false,
} as const;

async function scanAlbums(tagsByPath) {
	const { library } = await getDevice().launch();
	const files = Object.entries(tagsByPath).map(([path, tags]) =>
		createFakeFile(`Music/${path}.mp3`, tags),
	);
	await scanPhoneFiles(getDevice(), await Promise.all(files));
	return library.listAlbums(ALL_ALBUMS);
}

test("three artists in one directory without an album artist form one Various Artists album", async () => {
	const albums = await scanAlbums({
		"Hits/1": { album: "Hits", artist: "Ada" },
		"Hits/2": { album: "Hits", artist: "Ben" },
		"Hits/3": { album: "Hits", artist: "Cy" },
	});
	expect(albums).toMatchObject([{ title: "Hits", albumArtist: "Various Artists", trackCount: 3 }]);
});

test("albums of one name by different artists in different directories stay separate", async () => {
	const albums = await scanAlbums({
		"Ada/1": { album: "Greatest Hits", artist: "Ada" },
		"Ben/1": { album: "Greatest Hits", artist: "Ben" },
	});
	expect(albums.map((album) => album.albumArtist)).toEqual(["Ada", "Ben"]);
});

test("a guest artist does not make an album a compilation", async () => {
	const albums = await scanAlbums({
		"Solo/1": { album: "Solo", artist: "Ada" },
		"Solo/2": { album: "Solo", artist: "Ada feat. Ben" },
	});
	expect(albums).toMatchObject([{ albumArtist: "Ada", trackCount: 2 }]);
});

test("a compilation flag credits Various Artists", async () => {
	const albums = await scanAlbums({ "A/1": { album: "Mix", artist: "Ada", isCompilation: true } });
	expect(albums).toMatchObject([{ albumArtist: "Various Artists" }]);
});

test("the album key ignores case and accents", async () => {
	const albums = await scanAlbums({
		"A/1": { album: "Été", albumArtist: "Inés" },
		"B/1": { album: "ete", albumArtist: "INES" },
	});
	expect(albums).toMatchObject([{ trackCount: 2 }]);
});

test("disc subdirectories form one album in disc and track order", async () => {
	const [album] = await scanAlbums({
		"Box/CD2/a": { title: "Third", album: "Box", artist: "Cy", discNumber: 2, trackNumber: 1 },
		"Box/CD1/a": { title: "Second", album: "Box", artist: "Ben", discNumber: 1, trackNumber: 10 },
		"Box/CD1/b": { title: "First", album: "Box", artist: "Ada", discNumber: 1, trackNumber: 2 },
	});
	const { library } = getDevice().services;
	const tracks = await library.listTracks({ kind: "album", albumKey: album.key });
	expect(tracks.map((track) => track.title)).toEqual(["First", "Second", "Third"]);
});

test("an album artist who is no track's artist has a page with the album's tracks", async () => {
	const [album] = await scanAlbums({
		"A/Duet": { album: "Mix", artist: "Ada", albumArtist: "DJ Cy" },
	});
	const { library } = getDevice().services;
	expect(await library.getArtist(album.artistKey)).toMatchObject({ name: "DJ Cy" });
	expect(await library.countTracks({ kind: "artist", artistKey: album.artistKey })).toBe(1);
});

test("saving tags moves the track to its new album and drops the empty one", async () => {
	await scanAlbums({ "A/Song": { album: "Old", artist: "Ada" } });
	const { services } = getDevice();
	const track = await findSong(services, "Song");
	await services.library.saveTags(track.id, { ...track, album: "New" });
	expect(await services.library.listAlbums(ALL_ALBUMS)).toMatchObject([{ title: "New" }]);
});
