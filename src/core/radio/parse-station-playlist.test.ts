import { expect, it } from "@jest/globals";
import fc from "fast-check";
import { parseStationPlaylist } from "./parse-station-playlist";

const PLAYLIST_URL = "https://station.test/lists/live.m3u";

it.each([
	["an extended M3U file", "#EXTM3U\n#EXTINF:-1,Live\nhttp://a.test/1\nhttp://b.test/2\n"],
	["a byte order mark and CRLF", "\ufeffhttp://a.test/1\r\n\r\n  http://b.test/2  \r\n"],
	["repeated entries and CR", "http://a.test/1\rhttp://a.test/1\rhttp://b.test/2"],
	[
		"a PLS file",
		"[playlist]\nNumberOfEntries=2\nFile1=http://a.test/1\nTitle1=a.test\nfile2 = http://b.test/2",
	],
])("lists the entries of %s", (_description, text) => {
	expect(parseStationPlaylist(text, PLAYLIST_URL)).toEqual(["http://a.test/1", "http://b.test/2"]);
});

it("resolves relative entries against the playlist's address", () => {
	expect(parseStationPlaylist("live.mp3\n/stream?id=1", PLAYLIST_URL)).toEqual([
		"https://station.test/lists/live.mp3",
		"https://station.test/stream?id=1",
	]);
});

it.each([
	["an empty file", ""],
	["a PLS file without entries", "[playlist]\nNumberOfEntries=0\nVersion=2"],
	["an error page", "<html>\n<p>The stream is down.</p>\nSorry\n</html>"],
	["entries of other schemes", "file:///data/library.db\nmms://a.test/1\nFile1=content://media/1"],
])("finds no entry in %s", (_description, text) => {
	expect(parseStationPlaylist(text, PLAYLIST_URL)).toEqual([]);
});

it("returns only HTTP(S) addresses for any text", () => {
	const fragment = fc.oneof(
		fc.constantFrom(
			"\n",
			"\r",
			"File1=",
			"http://",
			"radio.example",
			"/live.mp3",
			"https://[",
			"file:///",
			"//",
			"../",
			"#",
			"%",
		),
		fc.string({ unit: "binary" }),
	);
	const property = fc.property(fc.array(fragment, { size: "medium" }), (fragments) => {
		const urls = parseStationPlaylist(fragments.join(""), PLAYLIST_URL);
		expect(urls.filter((url) => !/^https?:\/\//.test(url))).toEqual([]);
	});
	fc.assert(property, { seed: 8, numRuns: 1000 });
});
