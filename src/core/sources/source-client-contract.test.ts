import type { FakeFile } from "@dev/servers/fake-library";
import { ClientFixture, createFileCopies, fetchStream } from "@dev/servers/media/client-fixture";
import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeAll, describe, expect, it } from "@jest/globals";
import { CLOUD_PROVIDERS, SERVER_PROVIDERS } from "../models/source";
import { CancelledError } from "../utilities/async";
import type { ListedTrack } from "./source-client";

const PROVIDERS = [...CLOUD_PROVIDERS, ...SERVER_PROVIDERS];
const LYRICS_TEXT = "[00:01.00]Première ligne\n[00:02.50]Second line";
/** More than two of the largest page that any client requests. */
const MANY_TRACKS_COUNT = 2100;
/** Matches the query or path of a request for a page after the first, for each provider. */
const LATER_PAGE_PATTERN =
	/(songOffset|StartIndex|Container-Start)=[1-9]|pageToken=|marker=[^t]|skiptoken=|\/continue/i;

const getDevice = useTestDevice();
let cover: Uint8Array;
let song: FakeFile;
let files: FakeFile[];

beforeAll(async () => {
	cover = await createCoverImage("teal");
	const tags = { artist: "Zoë", album: "Tides", cover };
	song = await createFakeFile("Music/Zoë & Co/a#1 + 100%.mp3", {
		...tags,
		lyricsText: LYRICS_TEXT,
	});
	const { modifiedAt } = song;
	const lyricsBytes = new TextEncoder().encode(LYRICS_TEXT);
	files = [
		song,
		await createFakeFile("Music/Zoë & Co/b.mp3", tags),
		await createFakeFile("Music/Live/2020/c.mp3"),
		await createFakeFile("Music/d.mp3"),
		await createFakeFile("Podcasts/e.mp3"),
		{ id: 901, path: "Music/Zoë & Co/cover.jpg", bytes: cover, modifiedAt },
		{ id: 902, path: "Music/Zoë & Co/a#1 + 100%.lrc", bytes: lyricsBytes, modifiedAt },
	];
});

function getSortedPaths(tracks: Pick<ListedTrack, "path">[]): string[] {
	return tracks.map((track) => track.path).sort();
}

describe.each(PROVIDERS)("the %s client", (provider) => {
	const connect = (libraryFiles = files): Promise<ClientFixture> =>
		ClientFixture.connect(getDevice(), provider, libraryFiles);
	const findSong = (fixture: ClientFixture): Promise<ListedTrack> =>
		fixture.findTrack("a#1 + 100%.mp3");

	it("lists the tracks of one directory and its descendants", async () => {
		const tracks = await (await connect()).listTracks("Music");
		expect(getSortedPaths(tracks)).toEqual(getSortedPaths(files.slice(0, 4)));
	});

	it("states each track's format and size", async () => {
		expect(await findSong(await connect())).toMatchObject({
			format: "mp3",
			sizeBytes: song.bytes.length,
		});
	});

	it("lists every track of a library that spans pages, once", async () => {
		const copies = createFileCopies(song, MANY_TRACKS_COUNT);
		const tracks = await (await connect(copies)).listTracks("Music");
		expect(getSortedPaths(tracks)).toEqual(getSortedPaths(copies));
	});

	it("finishes the listing of a chosen directory that was deleted", async () => {
		const fixture = await connect();
		const directory = await fixture.findDirectory("Podcasts");
		getDevice().server.getLibrary(provider).files = [song];
		expect((await fixture.listPages(directory)).flatMap((page) => page.tracks)).toEqual([]);
	});

	it("streams the original bytes", async () => {
		const fixture = await connect();
		const request = await fixture.client.resolveStreamRequest(await findSong(fixture));
		expect(request).toMatchObject({ isTranscoded: false, startMs: 0 });
		expect((await fetchStream(getDevice(), request)).bytes).toEqual(Buffer.from(song.bytes));
	});

	it("streams a byte range", async () => {
		const fixture = await connect();
		const request = await fixture.client.resolveStreamRequest(await findSong(fixture));
		expect(await fetchStream(getDevice(), request, { Range: "bytes=100-199" })).toEqual({
			status: 206,
			bytes: Buffer.from(song.bytes.subarray(100, 200)),
		});
	});

	it("fetches the cover that an album's tracks share", async () => {
		const fixture = await connect();
		const { coverId } = await findSong(fixture);
		expect((await fixture.findTrack("b.mp3")).coverId).toBe(coverId);
		expect(await fixture.client.fetchCover(coverId ?? "")).toEqual(cover);
	});

	it("fetches synced lyrics", async () => {
		const fixture = await connect();
		expect(await fixture.client.fetchLyrics((await findSong(fixture)).lyricsId ?? "")).toEqual([
			{ timeMs: 1000, text: "Première ligne" },
			{ timeMs: 2500, text: "Second line" },
		]);
	});

	it("has no lyrics for a track without any", async () => {
		const fixture = await connect();
		const { lyricsId } = await fixture.findTrack("b.mp3");
		expect(lyricsId === null ? [] : await fixture.client.fetchLyrics(lyricsId)).toEqual([]);
	});

	it("lists and streams after its tokens and links have expired", async () => {
		const fixture = await connect();
		const { server } = getDevice();
		server.getProvider(provider).expireTokens();
		const track = await findSong(fixture);
		server.getProvider(provider).expireTokens();
		const request = await fixture.client.resolveStreamRequest(track, {
			shouldRenewCredential: true,
		});
		expect((await fetchStream(getDevice(), request)).bytes).toEqual(Buffer.from(song.bytes));
	});

	it("reports revoked access as unauthorized, for a listing and for a cover", async () => {
		const fixture = await connect();
		const directory = await fixture.findDirectory("Music");
		const { coverId } = await findSong(fixture);
		getDevice().server.getProvider(provider).revokeAccess();
		const expectedError = { code: "unauthorized" };
		await expect(fixture.listPages(directory)).rejects.toMatchObject(expectedError);
		await expect(fixture.client.fetchCover(coverId ?? "")).rejects.toMatchObject(expectedError);
	});

	it("reports a source that does not answer as unreachable", async () => {
		const fixture = await connect();
		const directory = await fixture.findDirectory("Music");
		getDevice().server.faults.isUnreachable = true;
		await expect(fixture.listPages(directory)).rejects.toMatchObject({ code: "unreachable" });
	});

	it("waits for the Retry-After of a 429, and then continues", async () => {
		const fixture = await connect();
		const { server, clock } = getDevice();
		const startedAt = clock.now();
		server.interceptor = (_request, response) => {
			server.interceptor = null;
			response.status(429).set("Retry-After", "45").end();
		};
		expect(await fixture.listTracks("Podcasts")).toHaveLength(1);
		expect(clock.now() - startedAt).toBeGreaterThanOrEqual(45_000);
	});

	it("rejects a listing whose second page answers 500", async () => {
		const fixture = await connect(createFileCopies(song, MANY_TRACKS_COUNT));
		const directory = await fixture.findDirectory("Music");
		let requestCount = 0;
		getDevice().server.interceptor = (request, response, next) => {
			requestCount++;
			// pCloud has no pages, so its second page is the second directory.
			const isLaterPage =
				provider === "pCloud" ? requestCount > 1 : LATER_PAGE_PATTERN.test(request.url);
			return isLaterPage ? response.sendStatus(500) : next();
		};
		await expect(fixture.listPages(directory)).rejects.toMatchObject({ code: "invalidResponse" });
	});

	it("cancels a listing whose request is in flight", async () => {
		const fixture = await connect();
		const directory = await fixture.findDirectory("Music");
		const controller = new AbortController();
		getDevice().server.interceptor = () => controller.abort();
		await expect(fixture.listPages(directory, { signal: controller.signal })).rejects.toThrow(
			CancelledError,
		);
	});

	it("lists, streams and fetches a cover as zoë with the password a&b#c+d%", async () => {
		Object.assign(getDevice().server.login, { username: "zoë", password: "a&b#c+d%" });
		const fixture = await connect();
		const track = await findSong(fixture);
		const request = await fixture.client.resolveStreamRequest(track);
		expect((await fetchStream(getDevice(), request)).bytes).toEqual(Buffer.from(song.bytes));
		expect(await fixture.client.fetchCover(track.coverId ?? "")).toEqual(cover);
	});
});

// Navidrome's directories are made from tags, so only its libraries can be chosen.
describe.each(PROVIDERS.filter((name) => name !== "navidrome"))("%s subdirectories", (provider) => {
	const connect = (): Promise<ClientFixture> => ClientFixture.connect(getDevice(), provider, files);

	it("are listed with their names and paths", async () => {
		const fixture = await connect();
		const children = await fixture.client.listDirectories(await fixture.findDirectory("Music"));
		expect(children.map(({ name, path }) => [name, path]).sort()).toEqual([
			["Live", "Music/Live"],
			["Zoë & Co", "Music/Zoë & Co"],
		]);
	});

	it("can be scanned alone", async () => {
		const tracks = await (await connect()).listTracks("Music/Live");
		expect(getSortedPaths(tracks)).toEqual(["Music/Live/2020/c.mp3"]);
	});

	it("can be excluded, with their descendants", async () => {
		const tracks = await (await connect()).listTracks("Music", ["Music/Live", "Music/Zoë & Co"]);
		expect(getSortedPaths(tracks)).toEqual(["Music/d.mp3"]);
	});

	it("can be included below an excluded directory", async () => {
		const tracks = await (await connect()).listTracks("Music/Live/2020", ["Music/Live"]);
		expect(getSortedPaths(tracks)).toEqual(["Music/Live/2020/c.mp3"]);
	});
});
