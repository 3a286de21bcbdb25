import { beforeAll, describe, expect, it } from "vitest";
import { useTestServer } from "../../test/use-test-server.js";
import type { LookupResultDto, RecordingQueryDto } from "./catalog.dto.js";
import { ImportRepository } from "./import/import.repository.js";

const server = useTestServer();

// Title, artist, album, duration in seconds, lyrics.
const RECORDINGS = [
	["Café del Mar", "Inés Valcárcel", "Costa", 200, "[00:01.00]Studio"],
	["Café del Mar", "Inés Valcárcel", "En Vivo", 260, "[00:09.00]Live"],
	["Ain’t a Thing (feat. Rue)", "The Dødheim Band", "Things", 180, null],
	["Home", "Ada", "First", 150, "[00:01.00]Ada"],
	["Home", "Brook", "Second", 151, "[00:01.00]Brook"],
	["Suite Part 1", "Ada", "First", 100, null],
	["Love", "Ada", "First", 120, null],
	["Echo", "Ada", "First", 90, null],
	["Echo", "Ada", "Best Of", 90, "[00:01.00]Echo"],
	["灯り", "水野花江", "提灯", 130, null],
	["Гроза ночью", "Кино", "Ночь", 130, null],
	["?", "!!!", "Symbols", 130, null],
	["99 Balloons", "Ada", "First", 140, null],
] as const;

beforeAll(async () => {
	for (const [index, [title, artist, album, seconds, text]] of RECORDINGS.entries()) {
		const tags = { title, artist, album, albumArtist: artist, genre: "Pop", year: 2020 };
		await server.app.get(ImportRepository).saveRecording({
			sourcePath: `/music/${index}.mp3`,
			sourceVersion: "",
			tags: { ...tags, trackNumber: index + 1, durationMs: seconds * 1000 },
			cover: { id: "cover", jpeg: Buffer.from("jpeg") },
			lyrics: text && { kind: "synced", text },
			fingerprint: null,
		});
	}
});

async function lookUp(query: RecordingQueryDto): Promise<LookupResultDto> {
	return (await server.http.get("/lookup").query(query).expect(200)).body;
}

describe("GET /lookup", () => {
	it("returns the seven tags, duration, cover, lyrics and score", async () => {
		const result = await lookUp({ title: "Home", artist: "Ada", durationMs: 150_000 });
		expect(result).toEqual({
			ambiguous: false,
			matches: [
				{
					title: "Home",
					artist: "Ada",
					album: "First",
					albumArtist: "Ada",
					genre: "Pop",
					year: 2020,
					trackNumber: 4,
					durationMs: 150_000,
					cover: { mimeType: "image/jpeg", base64: Buffer.from("jpeg").toString("base64") },
					lyrics: { kind: "synced", text: "[00:01.00]Ada" },
					score: 1,
				},
			],
		});
	});

	it.each([
		["accents and case", "CAFE DEL MAR", "ines valcarcel", 200, "Café del Mar"],
		["typos", "Cafe del Mra", "Ines Valcarsel", 200, "Café del Mar"],
		["a guest in the title", "Café del Mar ft. Rue", "Inés Valcárcel", 200, "Café del Mar"],
		["a guest in the artist", "Love", "Ada feat. Rue", 120, "Love"],
		["a second artist", "Love", "Ada & Rue", 120, "Love"],
		["an omitted guest and article", "aint a thing", "Dodheim Band", 180, RECORDINGS[2][0]],
		["a version suffix", "Love - 2011 Remaster", "Ada", 120, "Love"],
		["a numbered file name", "07 - Love", "", 120, "Love"],
		["an artist in the file name", "Ada - Home", "", 150, "Home"],
		["a title that starts with a number", "99 Balloons", "Ada", 140, "99 Balloons"],
		["Japanese", "灯り", "水野花江", 130, "灯り"],
		["a typo in Cyrillic", "гроза ночю", "КИНО", 130, "Гроза ночью"],
		["names without letters", "?", "!!!", 130, "?"],
	])("matches despite %s", async (_case, title, artist, seconds, expectedTitle) => {
		const { matches, ambiguous } = await lookUp({ title, artist, durationMs: seconds * 1000 });
		expect({ title: matches[0]?.title, ambiguous }).toEqual({
			title: expectedTitle,
			ambiguous: false,
		});
	});

	it.each([
		["another part number", "Suite Part 2", "Ada"],
		["another short word", "Live", "Ada"],
		["another artist", "Love", "Somebody Else"],
		["SQL wildcards", "%", ""],
		["SQL syntax and a NUL character", "'; DROP TABLE catalog_lyrics; --\0", "\0"],
	])("finds nothing for %s", async (_case, title, artist) => {
		expect(await lookUp({ title, artist })).toEqual({ matches: [], ambiguous: false });
	});

	it("chooses between versions by duration", async () => {
		const result = await lookUp({ title: "Café del Mar", durationMs: 259_000 });
		expect([result.matches[0]?.album, result.ambiguous]).toEqual(["En Vivo", false]);
	});

	it("chooses between releases by album", async () => {
		const result = await lookUp({ title: "Echo", artist: "Ada", album: "best of" });
		expect([result.matches[0]?.album, result.ambiguous]).toEqual(["Best Of", false]);
	});

	it.each([
		["two artists fit", { title: "Home", durationMs: 150_000 }],
		["two versions fit", { title: "Café del Mar", artist: "Inés Valcárcel" }],
		["the duration is far off", { title: "Love", artist: "Ada", durationMs: 400_000 }],
		["only the title is known", { title: "Love" }],
	])("is ambiguous when %s", async (_case, query) => {
		expect((await lookUp(query)).ambiguous).toBe(true);
	});

	it.each([
		["", "title"],
		["title=%20", "title"],
		["title=a&title=b", "title"],
		[`title=${"a".repeat(501)}`, "title"],
		["title=a&durationMs=soon", "durationMs"],
		["title=a&durationMs=-1", "durationMs"],
	])("rejects invalid query %# and names the parameter", async (query, parameterName) => {
		const { body } = await server.http.get(`/lookup?${query}`).expect(400);
		expect(body.message).toContain(parameterName);
	});
});

describe("GET /lyrics", () => {
	it.each([
		[201_000, "[00:01.00]Studio"],
		[258_000, "[00:09.00]Live"],
	])("returns the version that is nearest to %i ms", async (durationMs, text) => {
		const query = { title: "cafe del mar", artist: "Ines Valcarcel", durationMs };
		const { body } = await server.http.get("/lyrics").query(query).expect(200);
		expect(body).toEqual({ kind: "synced", text });
	});

	it("falls back to another release by the same artist", async () => {
		const query = { title: "Echo", artist: "Ada", album: "First" };
		const { body } = await server.http.get("/lyrics").query(query).expect(200);
		expect(body.text).toBe("[00:01.00]Echo");
	});

	it.each([
		["an unknown recording", { title: "Unknown" }],
		["a recording without lyrics", { title: "Love", artist: "Ada" }],
		["a title that two artists share", { title: "Home", durationMs: 150_000 }],
	])("answers 404 for %s", async (_case, query) => {
		const { body } = await server.http.get("/lyrics").query(query).expect(404);
		expect(body.code).toBe("LYRICS_NOT_FOUND");
	});
});

it.each([
	["get", "/lookup?title=Love"],
	["get", "/lyrics?title=Love"],
	["post", "/identify"],
] as const)("limits %s %s to one request a second by default", async (method, path) => {
	const { http } = await server.startInstance({ LOOKUP_RATE_LIMIT_PER_SECOND: undefined });
	const responses = await Promise.all(Array.from({ length: 10 }, () => http[method](path)));
	const refusal = responses.find(({ status }) => status === 429);
	expect(refusal?.headers["retry-after"]).toBe("1");
});
