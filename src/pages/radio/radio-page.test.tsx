import { createFakeRadioSearch } from "@dev/servers/backend/fake-radio-search";
import { createDirectoryStations } from "@dev/servers/radio/directory-stations";
import { createStation } from "@dev/testing/radio-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl, pressTab } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const getDevice = useTestDevice();

beforeEach(async () => {
	const device = getDevice();
	const stations = createDirectoryStations(device.server.radio);
	device.server.mountRouter("api", createFakeRadioSearch(stations));
	device.configuration.apiUrl = `${device.server.url}/api`;
	await device.launch();
});

function openTab(tab: string): void {
	renderApp(getDevice().services, `/radio?tab=${tab}`);
}

function expectFavoriteNames(expectedNames: string[]): Promise<void> {
	return waitFor(async () => {
		const stations = await getDevice().services.radio.listFavorites();
		expect(stations.map(({ name }) => name)).toEqual(expectedNames);
	});
}

describe("Curated", () => {
	beforeEach(() => openTab("curated"));

	it("filters by category", async () => {
		await pressControl("News", "checkbox");
		expect(await screen.findByLabelText("BBC World Service, United Kingdom")).toBeTruthy();
		expect(screen.queryByLabelText("KEXP, United States")).toBeNull();
	});

	it("offers all categories when a country has no station in the selected one", async () => {
		await pressControl("All countries");
		fireEvent.press(await screen.findByText("Austria"));
		await pressControl("News", "checkbox");
		await pressControl("Show all categories");

		expect(await screen.findByLabelText("Ö1, Austria")).toBeTruthy();
		expect(screen.getByLabelText("FM4, Austria")).toBeTruthy();
	});

	it("plays a station on a tap, and stops it on the next", async () => {
		await pressControl("KEXP, United States");
		await pressControl("KEXP, United States, Playing");

		expect(await screen.findByLabelText("KEXP, United States, Stopped")).toBeTruthy();
		expect(getDevice().audioEngine.openPlayers).toEqual([]);
	});

	it("says that a failing station is unavailable", async () => {
		getDevice().server.radio.isAvailable = false;
		await pressControl("KEXP, United States");
		expect(await screen.findByLabelText("KEXP, Station unavailable")).toBeTruthy();
	});

	it("says that the phone is offline when a station is tapped without a network", async () => {
		act(() => getDevice().networkMonitor.networkType.set("none"));
		await pressControl("KEXP, United States");
		expect(await screen.findByLabelText("KEXP, You're offline")).toBeTruthy();
	});

	it("adds a favorite from its tile", async () => {
		await pressControl("Add KEXP to Favorites");
		await pressTab("Favorites");
		expect(await screen.findByLabelText("KEXP, United States • Music")).toBeTruthy();
	});
});

describe("Favorites", () => {
	async function openFavorites(names: string[]): Promise<void> {
		for (const name of names) {
			await getDevice().services.radio.setFavorite(createStation(getDevice(), name), true);
		}
		openTab("favorites");
	}

	it("leads to the curated stations while empty", async () => {
		await openFavorites([]);
		await pressControl("Browse stations");
		expect(await screen.findByLabelText("KEXP, United States")).toBeTruthy();
	});

	it("reorders through the accessibility action", async () => {
		await openFavorites(["X", "Y"]);
		fireEvent(await screen.findByLabelText("Reorder Y"), "accessibilityAction", {
			nativeEvent: { actionName: "moveUp" },
		});
		await expectFavoriteNames(["Y", "X"]);
	});

	it("restores a removed station to its position on Undo", async () => {
		await openFavorites(["X", "Y", "Z"]);
		await pressControl("Remove Y from Favorites");
		await expectFavoriteNames(["X", "Z"]);
		await pressControl("Undo");
		await expectFavoriteNames(["X", "Y", "Z"]);
	});
});

describe("Search", () => {
	async function typeQuery(...texts: string[]): Promise<void> {
		const field = await screen.findByLabelText("Search stations");
		for (const text of texts) {
			fireEvent.changeText(field, text);
		}
	}

	beforeEach(() => openTab("search"));

	it("adds a result to the favorites", async () => {
		await typeQuery("harbor");
		await pressControl("Add Harbor Jazz to Favorites");
		await expectFavoriteNames(["Harbor Jazz"]);
	});

	it("sends one request after the typing pauses", async () => {
		await typeQuery("h", "har", "harbor");
		await screen.findByText("Harbor Jazz");

		expect(getDevice().server.requests.map(({ url }) => url)).toEqual([
			"/api/radio/search?q=harbor",
		]);
	});

	it("says when nothing matches", async () => {
		await typeQuery("polka");
		expect(await screen.findByText("No stations found")).toBeTruthy();
	});

	it("offers a retry while the server is unreachable", async () => {
		getDevice().server.faults.isUnreachable = true;
		await typeQuery("harbor");
		await screen.findByText("You're offline");

		getDevice().server.faults.isUnreachable = false;
		await pressControl("Retry");

		expect(await screen.findByText("Harbor Jazz")).toBeTruthy();
	});

	it("says that the phone is offline, and searches when the network returns", async () => {
		const { networkType } = getDevice().networkMonitor;
		act(() => networkType.set("none"));
		await typeQuery("harbor");
		await screen.findByText("You're offline");

		act(() => networkType.set("wifi"));

		expect(await screen.findByText("Harbor Jazz")).toBeTruthy();
	});

	it("explains that a build without a server has no directory", async () => {
		getDevice().configuration.apiUrl = null;
		await typeQuery("harbor");
		expect(await screen.findByText(/has no station directory/)).toBeTruthy();
	});
});
