import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Test } from "supertest";
import { beforeAll, expect, it } from "vitest";
import { createMelodySource, writeImage, writeSong } from "../../test/catalog-fixtures.js";
import { runFfmpeg } from "../../test/run-ffmpeg.js";
import { useTestServer } from "../../test/use-test-server.js";
import { ImportService } from "../catalog/import/import.service.js";
import type { IdentificationMatchDto } from "./identification.dto.js";

const SONG_SECONDS = 25;
const EXCERPT = `${createMelodySource(2, SONG_SECONDS)},atrim=7.31:17.31,asetpts=PTS-STARTPTS`;

const server = useTestServer();
let directory: string;
let excerpt: Buffer;

beforeAll(async () => {
	directory = await mkdtemp(join(tmpdir(), "tunebrook-identify-"));
	for (const seed of [1, 2, 3]) {
		const tags = { title: `Song ${seed}`, artist: "Mara", album: "Sea" };
		await writeSong(join(directory, `${seed}.flac`), { seed, tags, durationSeconds: SONG_SECONDS });
	}
	await writeFile(join(directory, "2.lrc"), "[00:01.00]Second");
	await writeImage(join(directory, "cover.png"), 20, 20);
	await server.app.get(ImportService).importDirectory(directory);
	excerpt = await renderAudio(EXCERPT);
	return () => rm(directory, { recursive: true });
});

async function renderAudio(graph: string, fileName = "excerpt.m4a"): Promise<Buffer> {
	const path = join(directory, fileName);
	await runFfmpeg("-filter_complex", graph, "-ar", "48000", path);
	return readFile(path);
}

function uploadAudio(audio: Buffer): Test {
	return server.http.post("/identify").attach("audio", audio, "recording");
}

async function identifyAudio(audio: Buffer): Promise<IdentificationMatchDto[]> {
	return (await uploadAudio(audio).expect(200)).body.matches;
}

async function getAcceptedTitles(audio: Buffer): Promise<string[]> {
	const matches = await identifyAudio(audio);
	return matches.filter(({ confidence }) => confidence >= 0.5).map(({ title }) => title);
}

it("returns the tags, cover, lyrics and confidence of the match", async () => {
	const [match] = await identifyAudio(excerpt);
	expect(match).toMatchObject({
		title: "Song 2",
		artist: "Mara",
		album: "Sea",
		durationMs: SONG_SECONDS * 1000,
		cover: { mimeType: "image/jpeg" },
		lyrics: { kind: "synced", text: "[00:01.00]Second" },
		confidence: expect.toSatisfy((confidence) => confidence > 0.5 && confidence <= 1),
	});
});

it("identifies an M4A file whose moov atom follows the audio", async () => {
	expect(excerpt.lastIndexOf("moov")).toBeGreaterThan(65_536);
	expect(await getAcceptedTitles(excerpt)).toEqual(["Song 2"]);
});

it.each(["webm", "opus", "wav", "aac"])("identifies a .%s upload", async (extension) => {
	const audio = await renderAudio(EXCERPT, `excerpt.${extension}`);
	expect(await getAcceptedTitles(audio)).toEqual(["Song 2"]);
});

it.each([
	[
		"with echo and louder noise",
		",aecho=1:0.6:37|83:0.5|0.3[a];anoisesrc=c=pink:d=10:seed=1[b];[a][b]amix",
	],
	["at a very low level", ",volume=-45dB"],
	["of five seconds", ",atrim=0:5"],
	["that starts with silence", ",adelay=3000"],
])("identifies an excerpt %s", async (_case, filters) => {
	expect(await getAcceptedTitles(await renderAudio(EXCERPT + filters))).toEqual(["Song 2"]);
});

it("does not accept another melody with the same instruments and rhythm", async () => {
	expect(await getAcceptedTitles(await renderAudio(createMelodySource(9, 10)))).toEqual([]);
});

it.each([
	["silence", "anullsrc=d=10"],
	["noise", "anoisesrc=d=10:seed=1"],
	["a steady tone", "sine=440:d=10"],
	["less than one FFT window", "sine=440:d=0.05"],
])("returns no match for %s", async (_case, graph) => {
	expect(await identifyAudio(await renderAudio(graph))).toEqual([]);
});

it.each([
	["an empty file", async () => Buffer.alloc(0)],
	["text", async () => Buffer.from("not audio\n".repeat(100_000))],
	["an image", () => readFile(join(directory, "cover.png"))],
	["an M4A file without its moov atom", async () => excerpt.subarray(0, 9000)],
	["a format outside the whitelist", () => readFile(join(directory, "2.flac"))],
	["a playlist", async () => Buffer.from(`ffconcat version 1.0\nfile '${directory}/2.flac'\n`)],
])("answers 422 for %s", async (_case, createAudio) => {
	const { body } = await uploadAudio(await createAudio()).expect(422);
	expect(body.code).toBe("UNDECODABLE_AUDIO");
});

it("answers 422 for audio above the duration limit", async () => {
	const { body } = await uploadAudio(await renderAudio("anullsrc=d=40")).expect(422);
	expect(body.code).toBe("AUDIO_TOO_LONG");
});

it("answers 413 for a file above the size limit", async () => {
	expect((await uploadAudio(Buffer.alloc(6 * 1024 * 1024))).status).toBe(413);
});

it("answers 400 when the field audio is missing", async () => {
	const { body } = await server.http.post("/identify").send({}).expect(400);
	expect(body.message).toContain('"audio"');
});

it("answers 400 for a truncated multipart body", async () => {
	const response = await server.http
		.post("/identify")
		.set("Content-Type", "multipart/form-data; boundary=x")
		.send('--x\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\nRIFF');
	expect(response.status).toBe(400);
});

it("answers each request of a burst with a match or IDENTIFICATION_BUSY, and recovers", async () => {
	const responses = await Promise.all(Array.from({ length: 24 }, () => uploadAudio(excerpt)));
	for (const { body } of responses) {
		expect(["Song 2", "IDENTIFICATION_BUSY"]).toContain(body.code ?? body.matches[0].title);
	}
	expect(await getAcceptedTitles(excerpt)).toEqual(["Song 2"]);
});

it("disables only identification when ffmpeg is missing", async () => {
	const { http } = await server.startInstance({ FFMPEG_PATH: join(directory, "absent") });
	const { body } = await http.post("/identify").attach("audio", Buffer.alloc(9), "a").expect(503);
	expect(body).toMatchObject({
		code: "IDENTIFICATION_UNAVAILABLE",
		message: expect.stringContaining("ffmpeg"),
	});
	await http.get("/lyrics").query({ title: "Song 2" }).expect(200);
});
