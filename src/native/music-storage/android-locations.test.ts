import { describe, expect, it } from "@jest/globals";
import {
	describeTree,
	getEntryLocation,
	MUSIC_DIRECTORY,
	resolveLocationUri,
} from "./android-locations";

const VOLUME_PATH = "/storage/emulated/0";
const TREE_PREFIX = "content://com.android.externalstorage.documents/tree/";
const MUSIC_TREE = `${TREE_PREFIX}primary%3AMusic`;
const PROVIDER_TREE = "content://org.example.documents/tree/share%3AAlbums";

describe("a picked directory", () => {
	it("is the default directory when it is Music", () => {
		expect(describeTree(`${MUSIC_TREE}/`)).toEqual(MUSIC_DIRECTORY);
	});

	it("has the location that the listing of its parent gives it", () => {
		const entry = { uri: `file://${VOLUME_PATH}/Music/Caf%C3%A9`, name: "Café" };
		expect(describeTree(`${MUSIC_TREE}%2FCaf%C3%A9/`)).toEqual({
			location: getEntryLocation(MUSIC_DIRECTORY.location, entry),
			name: "Café",
		});
	});

	it("is named after its volume when it is the root of a card", () => {
		expect(describeTree(`${TREE_PREFIX}1A2B-3C4D%3A/`)).toEqual({
			location: "1A2B-3C4D:",
			name: "1A2B-3C4D",
		});
	});

	it("keeps its document URI when another provider holds it", () => {
		const { location } = describeTree(`${PROVIDER_TREE}/`);
		expect(resolveLocationUri(location, [PROVIDER_TREE], VOLUME_PATH)).toBe(
			`${PROVIDER_TREE}/document/share%3AAlbums`,
		);
	});
});

describe("a file", () => {
	const location = "primary:Music/100% #1.mp3";
	const fileUri = `file://${VOLUME_PATH}/Music/100%25%20%231.mp3`;
	const documentUri = `${MUSIC_TREE}/document/primary%3AMusic%2F100%25%20%231.mp3`;

	it.each([fileUri, documentUri])("has the same location when listed as %s", (uri) => {
		expect(getEntryLocation("primary:Music", { uri, name: "100% #1.mp3" })).toBe(location);
	});

	it("is read by path without a grant", () => {
		expect(resolveLocationUri(location, [], VOLUME_PATH)).toBe(fileUri);
	});

	it("is read through the grant of an ancestor", () => {
		expect(resolveLocationUri(location, [PROVIDER_TREE, MUSIC_TREE], VOLUME_PATH)).toBe(
			documentUri,
		);
	});

	it("ignores the grant of a directory whose name is a prefix of its own", () => {
		expect(resolveLocationUri(location, [`${TREE_PREFIX}primary%3AMus`], VOLUME_PATH)).toBe(
			fileUri,
		);
	});

	it("is read through the grant of a whole card", () => {
		const cardTree = `${TREE_PREFIX}1A2B-3C4D%3A`;
		expect(resolveLocationUri("1A2B-3C4D:a.mp3", [cardTree], VOLUME_PATH)).toBe(
			`${cardTree}/document/1A2B-3C4D%3Aa.mp3`,
		);
	});

	it("has no URI on a card without a grant", () => {
		expect(() => resolveLocationUri("1A2B-3C4D:a.mp3", [MUSIC_TREE], VOLUME_PATH)).toThrow(
			"No tree grant",
		);
	});
});
