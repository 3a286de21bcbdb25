import { rm } from "node:fs/promises";
import { createFakeFile, createMp3 } from "@dev/testing/audio-fixtures";
import { connectFakeSource, findSong, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { useTestDevice } from "@dev/testing/use-test-device";
import type { Track } from "../models/track";
import type { LyricsService } from "./lyrics-service";
import { MAX_LYRICS_LENGTH } from "./parse-lyrics";

const getDevice = useTestDevice();
let lyrics: LyricsService;

beforeEach(async () => {
	({ lyrics } = await getDevice().launch());
});

async function scanSong(embeddedText?: string, siblingText?: string): Promise<Track> {
	const files = [
		{ path: "Music/song.mp3", bytes: await createMp3({ title: "Song", lyricsText: embeddedText }) },
	];
	if (siblingText !== undefined) {
		files.push({ path: "Music/song.lrc", bytes: Buffer.from(siblingText) });
	}
	await scanPhoneFiles(getDevice(), files);
	return findSong(getDevice().services, "Song");
}

async function connectServerSong(): Promise<Track> {
	const file = await createFakeFile("Music/Song.mp3", { lyricsText: "[00:01.00]Server" });
	await connectFakeSource(getDevice(), "navidrome", [file]);
	return findSong(getDevice().services, "Song");
}

async function getFirstLine(track: Track): Promise<string | undefined> {
	return (await lyrics.getLyrics(track))?.lines[0]?.text;
}

test("a track without lyrics gives null", async () => {
	expect(await lyrics.getLyrics(await scanSong())).toBeNull();
});

test("embedded text without timestamps is the file's plain lyrics", async () => {
	expect(await lyrics.getLyrics(await scanSong("Embedded"))).toEqual({
		kind: "plain",
		origin: "file",
		lines: [{ timeMs: null, text: "Embedded" }],
	});
});

test("the priority is user, file, online, and a deletion uncovers the next", async () => {
	const track = await scanSong("Embedded");
	await lyrics.saveLyrics(track.id, "user", "Mine");
	await lyrics.saveLyrics(track.id, "online", "Online");
	const shownLines = [await getFirstLine(track)];

	for (const origin of ["user", "file", "online"] as const) {
		await lyrics.deleteLyrics(track.id, origin);
		shownLines.push(await getFirstLine(track));
	}

	expect(shownLines).toEqual(["Mine", "Embedded", "Online", undefined]);
});

test("a sibling file wins over embedded lyrics, unless it is empty", async () => {
	expect(await getFirstLine(await scanSong("Embedded", ""))).toBe("Embedded");
	expect(await getFirstLine(await scanSong("Embedded", "[00:01]Sibling"))).toBe("Sibling");
});

test("an edited sibling file is read again after a rescan", async () => {
	await lyrics.getLyrics(await scanSong(undefined, "[00:01]First"));

	expect(await getFirstLine(await scanSong(undefined, "[00:01]Corrected"))).toBe("Corrected");
});

test("the lyrics of a removed sibling file give way to the embedded ones", async () => {
	await lyrics.getLyrics(await scanSong("Embedded", "[00:01]Sibling"));
	await rm(getDevice().musicStorage.resolvePath("Music/song.lrc"));

	expect(await getFirstLine(await scanSong("Embedded"))).toBe("Embedded");
});

test("deleted file lyrics stay deleted after a rescan of the changed files", async () => {
	await lyrics.deleteLyrics((await scanSong("Embedded")).id, "file");

	expect(await lyrics.getLyrics(await scanSong("Embedded again", "[00:01]Sibling"))).toBeNull();
});

test.each(["user", "online"] as const)(
	"%s lyrics show after the file's were deleted",
	async (origin) => {
		const track = await scanSong("Embedded");
		await lyrics.deleteLyrics(track.id, "file");

		await lyrics.saveLyrics(track.id, origin, "[00:01.00]Later");

		expect(await lyrics.getLyrics(track)).toMatchObject({ origin, kind: "synced" });
	},
);

test.each([
	["empty", " \n"],
	["tooLong", "a".repeat(MAX_LYRICS_LENGTH + 1)],
])("refuses text with the code %s and keeps the saved lyrics", async (code, text) => {
	const track = await scanSong();
	await lyrics.saveLyrics(track.id, "user", "Mine");

	await expect(lyrics.saveLyrics(track.id, "user", text)).rejects.toMatchObject({ code });
	expect(await getFirstLine(track)).toBe("Mine");
});

test("refuses the user's synced lyrics with a row that has no timestamp", async () => {
	const track = await scanSong();

	await expect(
		lyrics.saveLyrics(track.id, "user", "[ar:Inés]\n[00:01.00]Timed\n\nUntimed"),
	).rejects.toMatchObject({ row: "Untimed" });
	expect(await lyrics.getLyrics(track)).toBeNull();
});

test("accepts online synced lyrics with a row that has no timestamp", async () => {
	const track = await scanSong();

	await lyrics.saveLyrics(track.id, "online", "Credits\n[00:01.00]Timed");

	expect(await getFirstLine(track)).toBe("Timed");
});

test("saving and deleting announce the change", async () => {
	const track = await scanSong();
	const listener = jest.fn();
	getDevice().services.events.on("dataChanged", listener);

	await lyrics.saveLyrics(track.id, "user", "Mine");
	await lyrics.deleteLyrics(track.id, "user");

	expect(listener.mock.calls.filter(([topic]) => topic === "lyrics")).toHaveLength(2);
});

test("a server's lyrics count as the file's, and are kept for offline use", async () => {
	const track = await connectServerSong();
	await lyrics.getLyrics(track);

	getDevice().networkMonitor.networkType.set("none");

	expect(await lyrics.getLyrics(track)).toEqual({
		kind: "synced",
		origin: "file",
		lines: [{ timeMs: 1000, text: "Server" }],
	});
});

test("offline, lyrics that were never fetched give null and no error", async () => {
	const track = await connectServerSong();

	getDevice().networkMonitor.networkType.set("none");

	expect(await lyrics.getLyrics(track)).toBeNull();
});
