import type { FakeRemoteHost } from "@dev/fakes/fake-remote-host";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectRemoteHost } from "@dev/testing/connect-remote-host";
import { addFiles } from "@dev/testing/playback-helpers";
import { TestDevice } from "@dev/testing/test-device";
import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { parseMediaId } from "./media-node";
import type { VoiceRequest } from "./protocol";

const SONGS = [
	["Stand by Me", "Ben King", "Soul"],
	["Hello", "Adela", "Twenty"],
	["Hello Again", "Lionel", "Slow"],
	["Corazón", "Simon & Garza", "Corazón"],
	["Shuffle Along", "AC/DC", "Voltage"],
	["Anthem Song", "Zed", "Last"],
	["Heart", "The Beetles", "Road Trip"],
] as const;

let device: TestDevice;
let host: FakeRemoteHost;

beforeAll(async () => {
	device = await TestDevice.create();
	host = connectRemoteHost(await device.launch());
	const files = SONGS.map(([title, artist, album]) =>
		createFakeFile(`Music/${album}/${title}.mp3`, { artist, album }),
	);
	// These fill the search's limit for "anthem", and sort before the song that is asked for.
	const anthems = Array.from({ length: 51 }, (_, index) =>
		createFakeFile(`Music/Anthems/Anthem ${index}.mp3`, { artist: "Choir", durationMs: 24 }),
	);
	const trackIds = await addFiles(device, "navidrome", await Promise.all([...files, ...anthems]));
	await device.services.playlists.createPlaylist("Road Trip", trackIds);
});
afterAll(() => device.dispose());

/** Returns "kind: title", with "shuffled" before it where it applies, or the error message. */
async function describeResolution(request: VoiceRequest): Promise<string | undefined> {
	const { items, errorMessage } = await host.sendCommand({ type: "resolveVoice", ...request });
	if (!items?.[0]) {
		return errorMessage;
	}
	const node = parseMediaId(items[0].mediaId);
	if (node.type !== "tracks") {
		return `${node.type}: ${items[0].title}`;
	}
	const kind = node.startTrackId === undefined ? node.collection.kind : "song";
	return `${node.isShuffled ? "shuffled " : ""}${kind}: ${items[0].title}`;
}

test.each([
	["hello", "song: Hello"],
	["Play Hello on Tunebrook", "song: Hello"],
	["hello by Lionel", "song: Hello Again"],
	["Lionel hello", "song: Hello Again"],
	["stand by me", "song: Stand by Me"],
	["stand by me by Ben King", "song: Stand by Me"],
	["anthem song", "song: Anthem Song"],
	["corazon", "song: Corazón"],
	["the album corazon", "album: Corazón"],
	["album Corazón by Simon and Garza", "album: Corazón"],
	["Simon and Garza", "artist: Simon & Garza"],
	["beetles", "artist: The Beetles"],
	["songs by ACDC", "artist: AC/DC"],
	["road trip", "playlist: Road Trip"],
	["road trip album", "album: Road Trip"],
	["shuffle my road trip playlist", "shuffled playlist: Road Trip"],
	["Adela on shuffle", "shuffled artist: Adela"],
	["shuffle along", "song: Shuffle Along"],
	["BBC World Service", "station: BBC World Service"],
	["KEXP radio", "station: KEXP"],
	["my favourites", "favorites: Favorites"],
	["shuffle my downloads", "shuffled downloads: Downloads"],
	["shuffle", "shuffled songs: Your music"],
	["", "resume: Your music"],
	["play some music", "resume: Your music"],
	["art", "I couldn't find art in your music."],
	["hello by Nobody", "I couldn't find hello by Nobody in your music."],
	["100% ' OR 1=1", "I couldn't find 100% ' OR 1=1 in your music."],
])('"%s" resolves to %s', async (query, expected) => {
	expect(await describeResolution({ query })).toBe(expected);
});

test.each<[VoiceRequest, string]>([
	[{ query: "Corazón", kind: "album" }, "album: Corazón"],
	[{ query: "Hello", artist: "Lionel", kind: "song" }, "song: Hello Again"],
	[{ query: "", artist: "Adela", isShuffled: true }, "shuffled artist: Adela"],
	[{ query: "Adela", artist: "Adela", kind: "artist" }, "artist: Adela"],
	[{ query: "Voltage", kind: "playlist" }, "album: Voltage"],
	[{ query: "favorites", kind: "playlist" }, "favorites: Favorites"],
])("the assistant's fields %j resolve to %s", async (request, expected) => {
	expect(await describeResolution(request)).toBe(expected);
});

test("one library search serves every interpretation of a request", async () => {
	const searches = jest.spyOn(device.services.search, "search");
	await describeResolution({ query: "play the album Corazón by Simon and Garza" });
	const searchCount = searches.mock.calls.length;
	searches.mockRestore();

	expect(searchCount).toBe(1);
});

test("a very long request is cut before the search", async () => {
	expect((await describeResolution({ query: "xq ".repeat(100_000) }))?.length).toBeLessThan(250);
});

test("a song without a download is not found offline, and the error says why", async () => {
	device.networkMonitor.networkType.set("none");
	const description = await describeResolution({ query: "hello" });
	device.networkMonitor.networkType.set("wifi");

	expect(description).toBe("You're offline, and I couldn't find hello on this phone.");
});
