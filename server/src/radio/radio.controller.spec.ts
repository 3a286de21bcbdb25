import { beforeAll, expect, it } from "vitest";
import { importCuratedStations } from "../../dev/import-curated-stations.js";
import { createDirectoryRecord } from "../../test/radio-fixtures.js";
import { useTestServer } from "../../test/use-test-server.js";
import type { StationDto } from "./station.dto.js";
import { StationImportService } from "./station-import.service.js";

const server = useTestServer();

beforeAll(async () => {
	await importCuratedStations(server.app);
	await server.app
		.get(StationImportService)
		.importDirectory([
			createDirectoryRecord("Tunebrook FM", { votes: 900 }),
			createDirectoryRecord("The Brook", { votes: 800 }),
			createDirectoryRecord("Brookside", { votes: 5 }),
			createDirectoryRecord("Brook Hits", { votes: 4, clickcount: 6 }),
			createDirectoryRecord("Brook"),
			createDirectoryRecord("FIP", { votes: 1_000_000 }),
			createDirectoryRecord("Радио Маяк"),
			createDirectoryRecord("東京ラジオ"),
			createDirectoryRecord("Tromsø Łódź 100%"),
			createDirectoryRecord("Valley"),
			...[...Array(70).keys()].map((index) =>
				createDirectoryRecord(`Valley ${index}`, { votes: index + 1 }),
			),
		]);
});

async function searchStations(q: string): Promise<StationDto[]> {
	return (await server.http.get("/radio/search").query({ q }).expect(200)).body;
}

async function searchNames(q: string): Promise<string[]> {
	return (await searchStations(q)).map((station) => station.name);
}

it("returns a curated station before an equally named directory station", async () => {
	const [first] = await searchStations("fip");
	expect(first).toEqual({
		id: "fip",
		name: "FIP",
		streamUrl: expect.stringMatching(/^https:/),
		logoUrl: null,
		country: "FR",
		category: "music",
	});
});

it("ranks exact, prefix, word and substring matches, then by popularity", async () => {
	const expected = ["Brook", "Brook Hits", "Brookside", "The Brook", "Tunebrook FM"];
	expect(await searchNames("brook")).toEqual(expected);
});

it("keeps an unpopular exact match when more than 50 stations match", async () => {
	const names = await searchNames("valley");
	expect(names).toHaveLength(50);
	expect(names.slice(0, 3)).toEqual(["Valley", "Valley 69", "Valley 68"]);
});

it.each([
	["CESKY ROZHLAS PLUS", "Český rozhlas Plus"],
	["Barto\u0301k", "Bartók Rádió"],
	["tromso lodz", "Tromsø Łódź 100%"],
	["маяк", "Радио Маяк"],
	["東京", "東京ラジオ"],
	["  service   bbc ", "BBC World Service"],
	["br klassik", "BR-KLASSIK"],
	["100%", "Tromsø Łódź 100%"],
])("finds with %j the station %j", async (query, name) => {
	expect(await searchNames(query)).toEqual([name]);
});

it.each(["%", "_", "\\", "％", "br__k fm x", "' OR 1=1; DROP TABLE stations --", " "])(
	"treats %j as text that matches nothing",
	async (query) => {
		expect(await searchNames(query)).toEqual([]);
	},
);

it.each(["", "q=", "q=a&q=b", "q=a%00", `q=${"a".repeat(101)}`])(
	"rejects the query string %j",
	async (queryString) => {
		await server.http.get(`/radio/search?${queryString}`).expect(400);
	},
);
