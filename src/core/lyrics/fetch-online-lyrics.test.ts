import { FakeLyricsApi } from "@dev/servers/backend/fake-lyrics-api";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, it } from "@jest/globals";
import type { Services } from "../create-services";
import type { Track } from "../models/track";
import { fetchOnlineLyrics } from "./fetch-online-lyrics";

const TITLE = "Café & Co?";
const getDevice = useTestDevice();
let lyricsApi: FakeLyricsApi;
let services: Services;
let track: Track;

beforeEach(async () => {
	const device = getDevice();
	lyricsApi = new FakeLyricsApi();
	lyricsApi.textByTitle.set(TITLE, "[00:01.50]Online line");
	device.server.mountRouter("api", lyricsApi.router);
	device.configuration.apiUrl = `${device.server.url}/api`;
	services = await device.launch();
	await scanPhoneFiles(device, [
		await createFakeFile("Music/a.mp3", { title: TITLE, artist: "Inés" }),
	]);
	track = await findSong(services, TITLE);
});

it("sends the known tags and stores the answer with origin online", async () => {
	expect(await fetchOnlineLyrics(services, track)).toBe("online");

	expect(lyricsApi.receivedQueries).toEqual([{ title: TITLE, artist: "Inés", durationMs: "3000" }]);
	expect(await services.lyrics.getLyrics(track)).toEqual({
		kind: "synced",
		origin: "online",
		lines: [{ timeMs: 1500, text: "Online line" }],
	});
});

it("returns the user origin when the user's lyrics have priority", async () => {
	await services.lyrics.saveLyrics(track.id, "user", "Typed line");

	expect(await fetchOnlineLyrics(services, track)).toBe("user");
});

it("returns null when the server has no lyrics", async () => {
	lyricsApi.textByTitle.clear();

	expect(await fetchOnlineLyrics(services, track)).toBeNull();
});

it("rejects a 404 without the server's error code, and keeps the stored lyrics", async () => {
	await fetchOnlineLyrics(services, track);
	lyricsApi.failureStatus = 404;

	await expect(fetchOnlineLyrics(services, track)).rejects.toMatchObject({ reason: "rejected" });
	expect(await services.lyrics.getLyrics(track)).toMatchObject({ origin: "online" });
});
