import type { FakeFile } from "@dev/servers/fake-library";
import {
	ClientFixture,
	createFileCopies,
	fetchStream,
	signInToFakeServer,
} from "@dev/servers/media/client-fixture";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeAll, describe, expect, it } from "@jest/globals";
import { SERVER_PROVIDERS } from "~/core/models/source";

const TAGS = {
	title: "1979",
	artist: "Guest",
	album: "Tides",
	albumArtist: "Host",
	genre: "Folk",
	year: 2021,
	trackNumber: 3,
	discNumber: 2,
	durationMs: 9000,
};
const BYTES_PER_SECOND_AT_128_KBPS = 16_000;

const getDevice = useTestDevice();
let song: FakeFile;

beforeAll(async () => {
	song = await createFakeFile("Music/Tides/song.mp3", { ...TAGS, lyricsText: "One\nTwo" });
});

/** Replaces text in each JSON response, to imitate a server that sends odd values. */
function rewriteResponses(pattern: string | RegExp, replacement: string): void {
	getDevice().server.interceptor = (_request, response, next) => {
		response.json = (body) =>
			response.type("json").send(JSON.stringify(body).replace(pattern, replacement));
		next();
	};
}

describe.each(SERVER_PROVIDERS)("the %s client", (provider) => {
	const connect = (files = [song]): Promise<ClientFixture> =>
		ClientFixture.connect(getDevice(), provider, files);

	it("lists the tags, with the album artist and the disc", async () => {
		expect((await (await connect()).findTrack("song.mp3")).tags).toMatchObject(TAGS);
	});

	it("lists absent tags as null, not as the server's placeholders", async () => {
		const fixture = await connect([await createFakeFile("Music/bare.mp3")]);
		expect(await fixture.findTrack("bare.mp3")).toMatchObject({
			coverId: null,
			tags: { artist: null, album: null, albumArtist: null, genre: null, year: null },
		});
	});

	it("tells ALAC from AAC in an m4a file", async () => {
		const files = ["alac", "aac"].map((codec, index) => ({
			...song,
			id: index + 1,
			path: `Music/${codec}.m4a`,
			tags: song.tags && { ...song.tags, codec },
		}));
		const tracks = await (await connect(files)).listTracks("Music");
		expect(tracks.map((track) => track.tags?.codec === "alac")).toEqual([true, false]);
	});

	it("counts an unsupported format and an odd item, and lists the others", async () => {
		const oddFile = await createFakeFile("Music/odd.mp3", { title: "Odd" });
		const fixture = await connect([song, oddFile, { ...song, id: 999, path: "Music/song.ape" }]);
		rewriteResponses('"Odd"', "{}");
		expect(await fixture.listPages(await fixture.findDirectory("Music"))).toMatchObject([
			{ tracks: [{ path: song.path }], unsupportedCount: 1, unreadableCount: 1 },
		]);
	});

	it("fetches plain lyrics without times", async () => {
		const fixture = await connect();
		const { lyricsId } = await fixture.findTrack("song.mp3");
		expect(await fixture.client.fetchLyrics(lyricsId ?? "")).toEqual([
			{ timeMs: null, text: "One" },
			{ timeMs: null, text: "Two" },
		]);
	});

	it("resolves a stream and a transcode without a request", async () => {
		const fixture = await connect();
		const track = await fixture.findTrack("song.mp3");
		getDevice().server.requests.length = 0;
		await fixture.client.resolveStreamRequest(track);
		await fixture.client.resolveStreamRequest(track, { maxBitrateKbps: 128 });
		expect(getDevice().server.requests).toEqual([]);
	});

	it("transcodes at the bitrate, from the start that it reports", async () => {
		const fixture = await connect();
		const track = await fixture.findTrack("song.mp3");
		const options = { maxBitrateKbps: 128, startMs: 6000 };
		const request = await fixture.client.resolveStreamRequest(track, options);
		const { bytes } = await fetchStream(getDevice(), request);
		const startMs = provider === "subsonic" ? 0 : 6000;
		expect(request).toMatchObject({ isTranscoded: true, startMs });
		expect(bytes.length / BYTES_PER_SECOND_AT_128_KBPS).toBeCloseTo(9 - startMs / 1000, 0);
	});

	it.each([
		["404, as a proxy does without its server", 404],
		["an HTML page", 200],
	])("rejects a listing when the address answers with %s", async (_answer, status) => {
		const fixture = await connect();
		const directory = await fixture.findDirectory("Music");
		getDevice().server.interceptor = (_request, response) => response.status(status).send("<html>");
		await expect(fixture.listPages(directory)).rejects.toMatchObject({ name: "SourceError" });
	});

	it("reports a damaged credential as unauthorized", async () => {
		const connection = await signInToFakeServer(getDevice(), provider);
		const { client } = new ClientFixture(getDevice(), { ...connection, credential: "{" });
		await expect(client.listDirectories(null)).rejects.toMatchObject({ code: "unauthorized" });
	});
});

describe("the Subsonic client", () => {
	const connect = (files = [song]): Promise<ClientFixture> =>
		ClientFixture.connect(getDevice(), "subsonic", files);

	it("lists 30,000 tracks in at most 70 requests", async () => {
		const fixture = await connect(createFileCopies(song, 30_000));
		expect(await fixture.listTracks("Music")).toHaveLength(30_000);
		expect(getDevice().server.requests.length).toBeLessThanOrEqual(70);
	});

	it.each([
		["matches nothing", { status: "ok", searchResult3: {} }],
		["is refused", { status: "failed", error: { code: 10 } }],
	])("walks the directories when the empty search %s", async (_outcome, envelope) => {
		const fixture = await connect();
		getDevice().server.interceptor = (request, response, next) =>
			request.url.includes("search3") ? response.json({ "subsonic-response": envelope }) : next();
		expect(await fixture.listTracks("Music")).toMatchObject([{ path: song.path }]);
	});

	it("reads a title that arrives as a number", async () => {
		const fixture = await connect();
		rewriteResponses('"1979"', "1979");
		expect((await fixture.findTrack("song.mp3")).tags?.title).toBe("1979");
	});

	it("rejects a cover that is an XML error inside HTTP 200", async () => {
		const { client } = await connect();
		getDevice().server.interceptor = (_request, response) =>
			response.type("xml").send('<subsonic-response status="failed"><error code="70"/>');
		await expect(client.fetchCover("mf-1")).rejects.toMatchObject({ code: "notFound" });
	});
});

it("offers no directories below a Navidrome library", async () => {
	const fixture = await ClientFixture.connect(getDevice(), "navidrome", [song]);
	expect(await fixture.client.listDirectories(await fixture.findDirectory("Music"))).toEqual([]);
});

it("refuses a Plex content key that would change the host", async () => {
	const fixture = await ClientFixture.connect(getDevice(), "plex", [song]);
	const track = { ...(await fixture.findTrack("song.mp3")), contentId: "@other.invalid/file.mp3" };
	await expect(fixture.client.resolveStreamRequest(track)).rejects.toMatchObject({
		code: "invalidResponse",
	});
});
