import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import fc from "fast-check";
import { createSearchKey, parseSearchWords } from "./search-text";

const getDevice = useTestDevice();

async function scanSongs(...songs) {
	await getDevice().launch();
	const files = songs.map((tags, index) => createFakeFile(`Music/${index}.mp3`, tags));
	await scanPhoneFiles(getDevice(), await Promise.all(files));
}

async function searchTitles(query, options?) {
	const { tracks } = await getDevice().services.search.search(query, options);
	return tracks.map((track) => track.title);
}

test.each([
	["cafe", { title: "Café del Mar" }],
	["Beyonce", { title: "Halo", artist: "Beyoncé" }],
	["aint a", { title: "Ain’t a Thing" }],
	["dodheimsgard", { title: "Aphelion Void", artist: "Dødheimsgard" }],
	["beatles yesterday", { title: "Yesterday", artist: "The Beatles" }],
	["jay-z", { title: "Encore", artist: "Jay Z" }],
	["acdc", { title: "Jailbreak", artist: "AC/DC" }],
	["!!!", { title: "Heart of Hearts", artist: "!!!" }],
	["東京", { title: "夜の東京タワー" }],
	["100%", { title: "100% Pure" }],
	["_", { title: "snake_case" }],
])("the query %s finds its track and no other", async (query, tags) => {
	await scanSongs(tags, { title: "1000 Miles", artist: "Nobody" });
	expect(await searchTitles(query)).toEqual([tags.title]);
});

test("title prefixes rank before other title matches and artist matches", async () => {
	await scanSongs({ title: "Anthem", artist: "Rain Choir" }, { title: "Brain" }, { title: "Rain" });
	expect(await searchTitles("rain")).toEqual(["Rain", "Brain", "Anthem"]);
});

test("a title match outranks artist matches that fill the limit", async () => {
	const artistMatches = ["A", "B", "C"].map((title) => ({ title, artist: "Rain Choir" }));
	await scanSongs(...artistMatches, { title: "Winter Rain" });
	expect(await searchTitles("rain", { limit: 2 })).toEqual(["Winter Rain", "A"]);
});

test("results are grouped into songs, albums and artists", async () => {
	await scanSongs({ title: "Intro", artist: "Olé Trio", album: "Olé" });
	expect(await getDevice().services.search.search("ole")).toMatchObject({
		tracks: [{ title: "Intro" }],
		albums: [{ title: "Olé" }],
		artists: [{ name: "Olé Trio" }],
	});
});

test("a blank query finds nothing", async () => {
	await scanSongs({ title: "Intro" });
	expect(await searchTitles("  ")).toEqual([]);
});

test("the offline filter leaves out remote tracks", async () => {
	await scanSongs({ title: "Tide on the phone" });
	await connectFakeSource(getDevice(), "navidrome", [await createFakeFile("Music/Tide.mp3")]);
	expect(await searchTitles("tide", { isOfflineOnly: true })).toEqual(["Tide on the phone"]);
});

test("every substring of a field matches that field's search key", () => {
	const characters = fc.constantFrom(..."aAéÉøßΣςİ東 -/'’.!%_()1");
	const property = fc.property(
		fc.array(characters),
		fc.nat(20),
		fc.nat(20),
		(text, start, length) => {
			const searchKey = createSearchKey([text.join("")]);
			const words = parseSearchWords(text.slice(start, start + length).join(""));
			expect(words.filter((word) => !searchKey.includes(word))).toEqual([]);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 2000 });
});
