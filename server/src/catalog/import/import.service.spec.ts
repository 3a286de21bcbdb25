import { copyFile, rename, symlink, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import sharp from "sharp";
import { beforeEach, expect, it } from "vitest";
import { createTestDirectory, writeImage, writeSong } from "../../../test/catalog-fixtures.js";
import { runEntry } from "../../../test/processes.js";
import { runFfmpeg } from "../../../test/run-ffmpeg.js";
import { useTestServer } from "../../../test/use-test-server.js";
import type { LookupMatchDto } from "../catalog.dto.js";
import { ImportService, type ImportSummary } from "./import.service.js";

const COMMAND = "dist/catalog/import-catalog.command.js";
const LRC = "[00:01.00]Été\n[00:02.00]Tide";

const server = useTestServer();
let directory: string;

beforeEach(async () => {
	await server.database.query("TRUNCATE catalog_covers CASCADE");
	directory = await createTestDirectory();
});

function importDirectory(): Promise<ImportSummary> {
	return server.app.get(ImportService).importDirectory(directory);
}

async function findRecording(title = "Tide"): Promise<LookupMatchDto | undefined> {
	return (await server.http.get("/lookup").query({ title }).expect(200)).body.matches[0];
}

async function countRows(table: string): Promise<number> {
	return (await server.database.query(`SELECT FROM ${table}`)).length;
}

async function getCoverSize(): Promise<number[]> {
	const image = Buffer.from((await findRecording())?.cover?.base64 ?? "", "base64");
	const { width, height } = await sharp(image).metadata();
	return [width, height];
}

it.each(["mp3", "flac", "m4a", "ogg", "opus", "wav", "wma"])(
	"imports the tags and a fingerprint from a .%s file",
	async (extension) => {
		await writeSong(join(directory, "album", `-song: 1.${extension}`));
		await importDirectory();
		expect(await findRecording()).toMatchObject({ title: "Tide", artist: "Mara" });
		expect(await countRows("catalog_landmarks")).toBeGreaterThan(0);
	},
);

it("reads all seven tags", async () => {
	const tags = { title: "Tide", artist: "Mara", album: "Sea", genre: "Rock" };
	await writeSong(join(directory, "a.mp3"), {
		tags: { ...tags, album_artist: "Various", date: "1999", track: "3/9" },
		outputArguments: ["-id3v2_version", "3"],
	});
	await importDirectory();
	const expected = { ...tags, albumArtist: "Various", year: 1999, trackNumber: 3 };
	expect(await findRecording()).toMatchObject(expected);
});

it("keeps a slash in an ID3v2.3 artist", async () => {
	await writeSong(join(directory, "a.mp3"), {
		tags: { title: "Tide", artist: "AC/DC" },
		outputArguments: ["-id3v2_version", "3"],
	});
	await importDirectory();
	expect(await findRecording()).toMatchObject({ artist: "AC/DC" });
});

it("drops a year and a track number that the app would reject", async () => {
	const tags = { title: "Tide", artist: "Mara", date: "3000", track: "1000" };
	await writeSong(join(directory, "a.flac"), { tags });
	await importDirectory();
	expect(await findRecording()).toMatchObject({ year: null, trackNumber: null });
});

it.each([
	["UTF-8", Buffer.from(LRC)],
	["UTF-8 with a BOM and CRLF", Buffer.from(`\ufeff${LRC.replace("\n", "\r\n")}\r\n`)],
	["UTF-16LE", Buffer.from(`\ufeff${LRC}`, "utf16le")],
	["UTF-16BE", Buffer.from(`\ufeff${LRC}`, "utf16le").swap16()],
])("reads an .lrc file in %s", async (_encoding, bytes) => {
	await writeSong(join(directory, "Song.mp3"));
	await writeFile(join(directory, "song.LRC"), bytes);
	await importDirectory();
	expect((await findRecording())?.lyrics).toEqual({ kind: "synced", text: LRC });
});

it.each([
	["synced", LRC],
	["plain", "First line\nSecond line"],
])("reads embedded %s lyrics", async (kind, text) => {
	await writeSong(join(directory, "a.flac"), {
		tags: { title: "Tide", artist: "M", lyrics: text },
	});
	await importDirectory();
	expect((await findRecording())?.lyrics).toEqual({ kind, text });
});

it("imports a recording whose lyrics and cover are unreadable, with warnings", async () => {
	await writeSong(join(directory, "a.mp3"));
	await writeFile(join(directory, "a.lrc"), Buffer.from(LRC, "latin1"));
	await writeFile(join(directory, "cover.jpg"), "not an image");
	const { warnings } = await importDirectory();
	expect(warnings.map(({ reason }) => reason).join()).toMatch(/No cover.*No lyrics.*not UTF-8/);
	expect(await findRecording()).toMatchObject({ cover: null, lyrics: null });
});

it("stores a directory's cover once, scaled down", async () => {
	await writeSong(join(directory, "a.mp3"));
	await writeSong(join(directory, "b.mp3"), { tags: { title: "Shore", artist: "Mara" } });
	await writeImage(join(directory, "Folder.PNG"), 1600, 1200);
	await importDirectory();
	expect(await getCoverSize()).toEqual([800, 600]);
	expect(await countRows("catalog_covers")).toBe(1);
});

it("prefers the embedded cover", async () => {
	const [songPath, imagePath] = [join(directory, ".song.mp3"), join(directory, ".image.png")];
	await writeSong(songPath);
	await writeImage(imagePath, 30, 30);
	await writeImage(join(directory, "cover.jpg"), 50, 50);
	const mapping = ["-map", "0", "-map", "1", "-c", "copy"];
	await runFfmpeg("-i", songPath, "-i", imagePath, ...mapping, join(directory, "a.mp3"));
	await importDirectory();
	expect(await getCoverSize()).toEqual([30, 30]);
});

it("skips unusable files with a reason and imports the rest", async () => {
	await writeSong(join(directory, "a.mp3"));
	await copyFile(join(directory, "a.mp3"), join(directory, "copy.mp3"));
	await writeSong(join(directory, "untagged.mp3"), { tags: {} });
	await symlink(join(directory, "absent"), join(directory, "link.mp3"));
	await symlink(directory, join(directory, "cycle"));
	for (const name of ["damaged.mp3", "notes.txt", "orphan.lrc"]) {
		await writeFile(join(directory, name), "text");
	}
	const { importedCount, skipped } = await importDirectory();
	expect(importedCount).toBe(1);
	expect(Object.fromEntries(skipped.map(({ path, reason }) => [basename(path), reason]))).toEqual({
		"copy.mp3": `Duplicate of ${join(directory, "a.mp3")}`,
		"damaged.mp3": expect.any(String),
		"link.mp3": expect.stringContaining("ENOENT"),
		"notes.txt": "Unsupported file type",
		"orphan.lrc": "No audio file has the same base name",
		"untagged.mp3": "The title tag is missing",
	});
});

it("leaves an unchanged file alone on a rerun", async () => {
	await writeSong(join(directory, "a.mp3"));
	await importDirectory();
	expect(await importDirectory()).toMatchObject({ importedCount: 0, unchangedCount: 1 });
});

it("picks up an .lrc file that was added after the first import", async () => {
	await writeSong(join(directory, "a.mp3"));
	await importDirectory();
	await writeFile(join(directory, "a.lrc"), LRC);
	await importDirectory();
	expect((await findRecording())?.lyrics?.text).toBe(LRC);
});

it("replaces the recording of a retagged file", async () => {
	await writeSong(join(directory, "a.mp3"));
	await importDirectory();
	await writeSong(join(directory, "a.mp3"), { tags: { title: "Shoreline", artist: "Mara" } });
	await importDirectory();
	expect(await findRecording("Tide")).toBeUndefined();
	expect(await findRecording("Shoreline")).toBeDefined();
});

it("keeps one recording for a moved file", async () => {
	await writeSong(join(directory, "a.mp3"));
	await importDirectory();
	await rename(join(directory, "a.mp3"), join(directory, "b.mp3"));
	expect(await importDirectory()).toMatchObject({ importedCount: 1, skipped: [] });
	expect(await countRows("catalog_recordings")).toBe(1);
});

it("imports tags without ffmpeg, and adds the fingerprint on a rerun with it", async () => {
	await writeSong(join(directory, "a.mp3"));
	const { app } = await server.startInstance({ FFMPEG_PATH: join(directory, "absent") });
	const summary = await app.get(ImportService).importDirectory(directory);
	expect(summary).toMatchObject({ importedCount: 1, isFfmpegAvailable: false });
	expect(await countRows("catalog_fingerprints")).toBe(0);
	await importDirectory();
	expect(await countRows("catalog_fingerprints")).toBe(1);
});

it("prints progress, skipped files and totals as a command", async () => {
	await writeSong(join(directory, "a.mp3"));
	await writeFile(join(directory, "notes.txt"), "text");
	const { exitCode, stdout } = await runEntry(COMMAND, server.environment, directory);
	expect(stdout.trim().split("\n")).toEqual([
		`[1/1] imported ${join(directory, "a.mp3")}`,
		`Skipped ${join(directory, "notes.txt")}: Unsupported file type`,
		"1 imported, 0 unchanged, 1 skipped",
	]);
	expect(exitCode).toBe(0);
});

it("fails as a command when the directory does not exist", async () => {
	const path = join(directory, "absent");
	const { exitCode, stderr } = await runEntry(COMMAND, server.environment, path);
	expect(stderr).toContain(`Cannot read the directory ${path}`);
	expect(exitCode).toBe(1);
});
