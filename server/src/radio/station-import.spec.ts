import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { beforeEach, expect, it } from "vitest";
import { importCuratedStations } from "../../dev/import-curated-stations.js";
import { runEntry } from "../../test/processes.js";
import { createDirectoryRecord } from "../../test/radio-fixtures.js";
import { useTestServer } from "../../test/use-test-server.js";
import { readJsonRecords } from "./read-json-records.js";
import { StationRepository } from "./station.repository.js";
import { type ImportSummary, StationImportService } from "./station-import.service.js";

const server = useTestServer();
const alpha = createDirectoryRecord("Alphá");
const beta = createDirectoryRecord("Beta");
let file: string;

beforeEach(async () => {
	await server.database.query("TRUNCATE stations");
	const directory = await mkdtemp(join(tmpdir(), "tunebrook-stations-"));
	file = join(directory, "stations.json");
	return () => rm(directory, { recursive: true });
});

async function importContent(content: string | Buffer): Promise<ImportSummary> {
	await writeFile(file, content);
	return server.app.get(StationImportService).importDirectory(readJsonRecords(file));
}

async function listNames(): Promise<string[]> {
	const rows = await server.database.query<{ name: string }>(
		"SELECT name FROM stations ORDER BY name",
	);
	return rows.map((row) => row.name);
}

it.each([
	["a JSON array", JSON.stringify([alpha, beta])],
	["an indented array with a byte order mark", `\ufeff${JSON.stringify([alpha, beta], null, 2)}\n`],
	["JSON Lines", `${JSON.stringify(alpha)}\n${JSON.stringify(beta)}`],
	["JSON Lines with CRLF", `\ufeff${JSON.stringify(alpha)}\r\n\r\n${JSON.stringify(beta)}\r\n`],
])("imports %s", async (_name, content) => {
	expect((await importContent(content)).rejectedCounts.size).toBe(0);
	expect(await listNames()).toEqual(["Alphá", "Beta"]);
});

it("imports several batches", async () => {
	const records = [...Array(4500).keys()].map((index) => createDirectoryRecord(`S${index}`));
	await importContent(JSON.stringify(records));
	expect(await listNames()).toHaveLength(4500);
});

it("updates stations on a rerun and stores a repeated id once", async () => {
	await importContent(JSON.stringify([alpha]));
	const renamed = { ...alpha, name: "Renamed" };
	await importContent(JSON.stringify([renamed, renamed]));
	expect(await listNames()).toEqual(["Renamed"]);
});

it("removes an absent station only after seven days", async () => {
	await importContent(JSON.stringify([alpha, beta]));
	expect((await importContent(JSON.stringify([alpha]))).removedCount).toBe(0);
	await server.database.query("UPDATE stations SET imported_at = now() - interval '8 days'");
	await importContent(JSON.stringify([alpha]));
	expect(await listNames()).toEqual(["Alphá"]);
});

it("removes nothing when the file has no usable station", async () => {
	await importContent(JSON.stringify([alpha]));
	await server.database.query("UPDATE stations SET imported_at = now() - interval '8 days'");
	await importContent("[null, 7]");
	expect(await listNames()).toEqual(["Alphá"]);
});

it("neither replaces nor repeats a curated station", async () => {
	await importCuratedStations(server.app);
	const curatedNames = await listNames();
	const [url] = await server.app.get(StationRepository).listCuratedStreamUrls();
	await importContent(
		JSON.stringify([
			{ ...alpha, stationuuid: "fip" },
			{ ...beta, url_resolved: url },
		]),
	);
	expect(await listNames()).toEqual(curatedNames);
});

it.each([
	["a truncated array", JSON.stringify([alpha, beta]).slice(0, -20), "truncated or malformed"],
	["an array without its bracket", `[${JSON.stringify(alpha)}`, "truncated or malformed"],
	["gzip", gzipSync("[]"), "uncompressed UTF-8"],
	["UTF-16", Buffer.from("\ufeff[]", "utf16le"), "uncompressed UTF-8"],
	["an empty file", "", "uncompressed UTF-8"],
])("names the cause for %s", async (_name, content, message) => {
	await expect(importContent(content)).rejects.toThrow(message);
});

it("prints the imported and rejected counts from the command", async () => {
	await writeFile(file, `${JSON.stringify(alpha)}\n{broken\n${JSON.stringify(beta)}\n`);
	const { DATABASE_URL } = server.environment;
	const result = await runEntry("dist/radio/import-stations.command.js", { DATABASE_URL }, file);
	expect(result).toMatchObject({
		exitCode: 0,
		stdout: expect.stringContaining("Imported 2, rejected 1, removed 0\n  malformed record: 1"),
	});
});
