import { existsSync } from "node:fs";
import { createFakeRadioSearch } from "@dev/servers/backend/fake-radio-search";
import { createStation } from "@dev/testing/radio-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { findCuratedStation } from "./curated-stations";
import { mergeFavoriteStations } from "./favorite-stations";
import type { RadioService } from "./radio-service";
import { CURATED_CATEGORIES, type Station, stationSchema } from "./station";

const getDevice = useTestDevice();
const FIP = findCuratedStation("fip") as Station;
let radio: RadioService;

beforeEach(async () => {
	({ radio } = await getDevice().launch());
});

describe("curated stations", () => {
	it("has 90 valid stations in 43 countries, 30 in each category", () => {
		const stations = radio.listCurated().map((station) => stationSchema.parse(station));
		expect(new Set(stations.map(({ id }) => id)).size).toBe(90);
		expect(new Set(stations.map(({ country }) => country)).size).toBe(43);
		for (const category of CURATED_CATEGORIES) {
			expect(radio.listCurated({ category })).toHaveLength(30);
		}
	});

	it("combines the category and country filters", () => {
		const stations = radio.listCurated({ category: "news", country: "FR" });
		expect(stations.map(({ name }) => name)).toEqual(["franceinfo", "RFI Monde"]);
	});

	it("has a logo file for each station, and a generic one for a station without a logo", async () => {
		const stations = [...radio.listCurated(), createStation(getDevice(), "No logo")];
		const uris = await Promise.all(stations.map((station) => radio.getLogoUri(station)));
		expect(new Set(uris).size).toBe(91);
		expect(uris.filter((uri) => !existsSync(new URL(uri)))).toEqual([]);
	});
});

describe("favorites", () => {
	function createStations(names: string): Station[] {
		return [...names].map((name) => createStation(getDevice(), name));
	}

	async function addFavorites(names: string): Promise<void> {
		for (const station of createStations(names)) {
			await radio.setFavorite(station, true);
		}
	}

	async function getFavoriteNames(): Promise<string> {
		const stations = await getDevice().services.radio.listFavorites();
		return stations.map(({ name }) => name).join("");
	}

	it("keeps curated and directory stations whole across a relaunch", async () => {
		const station = createStation(getDevice(), 'L\'été "100%"; --', {
			logoUrl: "https://a.test/logo.png",
		});
		await radio.setFavorite(station, true);
		await radio.setFavorite(FIP, true);

		const services = await getDevice().relaunch();

		expect(await services.radio.listFavorites()).toEqual([station, FIP]);
	});

	it.each([
		["C", 0, "CAB"],
		["A", 1, "BAC"],
		["A", 9, "BCA"],
		["B", -1, "BAC"],
		["absent", 0, "ABC"],
	])("moves %s to index %i, giving %s after a relaunch", async (id, toIndex, expectedNames) => {
		await addFavorites("ABC");
		await radio.moveFavorite(id, toIndex);
		await getDevice().relaunch();
		expect(await getFavoriteNames()).toBe(expectedNames);
	});

	it("appends a station that is removed and added again, and ignores a repeated add", async () => {
		await addFavorites("ABC");
		await radio.setFavorite(createStation(getDevice(), "A"), false);
		await addFavorites("AB");
		expect(await getFavoriteNames()).toBe("BCA");
	});

	it("merges a list after the existing favorites, in the list's order", async () => {
		await addFavorites("BA");
		const addedCount = await getDevice().services.database.runTransaction((transaction) =>
			mergeFavoriteStations(transaction, createStations("DACD")),
		);
		expect(addedCount).toBe(2);
		expect(await getFavoriteNames()).toBe("BADC");
	});

	it("uses the bundled address of a curated favorite that was stored with an older one", async () => {
		await radio.setFavorite({ ...FIP, streamUrl: "https://old.test/fip" }, true);
		expect(await radio.listFavorites()).toEqual([FIP]);
	});
});

describe("search", () => {
	function serveStations(stations: Station[]): void {
		const { server, configuration } = getDevice();
		const records = stations.map(({ origin: _origin, ...record }) => record);
		server.mountRouter("api", createFakeRadioSearch(records));
		configuration.apiUrl = `${server.url}/api`;
	}

	it("tells curated results from directory results", async () => {
		const station = createStation(getDevice(), "Fip & Co");
		serveStations([FIP, station]);
		expect(await radio.search(" fip ")).toEqual([FIP, station]);
		expect(await radio.search("& co")).toEqual([station]);
	});

	it("sends no request for a blank query", async () => {
		serveStations([FIP]);
		expect(await radio.search("  ")).toEqual([]);
		expect(getDevice().server.requests).toEqual([]);
	});

	it("rejects as offline without a network", async () => {
		serveStations([FIP]);
		getDevice().networkMonitor.networkType.set("none");
		await expect(radio.search("fip")).rejects.toMatchObject({ reason: "offline" });
	});
});
