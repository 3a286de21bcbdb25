import { expect } from "../support/fixtures";
import { openPlayer } from "../support/player-helpers";
import { getStation, test } from "../support/radio-fixtures";
import { captureScreen } from "./capture-screen";

test.use({ hasDemoLibrary: false });

test("curated stations", async ({ app, page, backend }) => {
	await app.launch("/radio");
	await app.getButton("Add KEXP to Favorites").click();
	await getStation(page, "Radio Paradise").click();
	await expect(getStation(page, "Radio Paradise")).toHaveAccessibleName(/Playing/);
	await captureScreen(page, "radio-curated");

	await openPlayer(app);
	await captureScreen(page, "radio-player");
	await app.getButton("Close player").click();

	backend.server.radio.isAvailable = false;
	await getStation(page, "KEXP").click();
	await expect(getStation(page, "KEXP")).toContainText("Station unavailable");
	await captureScreen(page, "radio-unavailable");

	await app.getButton("All countries").click();
	await captureScreen(page, "radio-countries");
	await app.sheet.getByRole("radio", { name: /^Austria/ }).click();
	await app.setNetwork("none");
	await getStation(page, "FM4").click();
	await captureScreen(page, "radio-offline");

	await app.setNetwork("wifi");
	await page.getByRole("checkbox", { name: "News" }).click();
	await captureScreen(page, "radio-curated-empty");
});

test("station search and favorites", async ({ app, page }) => {
	await app.launch("/radio?tab=favorites");
	await expect(app.getButton("Browse stations")).toBeVisible();
	await captureScreen(page, "radio-favorites-empty");

	await app.getTab("Search").first().click();
	await captureScreen(page, "radio-search-start");
	await page.getByRole("searchbox").fill("jazz");
	await getStation(page, "Harbor Jazz").click();
	await app.getButton("Add Harbor Jazz to Favorites").click();
	await page.getByRole("button", { name: /^Add Midnight/ }).click();
	await app.getButton("Add Silent Jazz FM to Favorites").click();
	await captureScreen(page, "radio-search");

	await app.getTab("Favorites").click();
	await getStation(page, "Silent Jazz FM").click();
	await captureScreen(page, "radio-favorites");
});

test("station search without results", async ({ app, page }) => {
	await app.launch("/radio?tab=search");
	await page.getByRole("searchbox").fill("polka");
	await expect(page.getByText("No stations found")).toBeVisible();
	await captureScreen(page, "radio-search-empty");

	await page.route(/\/radio\/search\?/, (route) => route.abort());
	await page.getByRole("searchbox").fill("jazz");
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "radio-search-unreachable");

	await page.route(/\/radio\/search\?/, (route) => route.fulfill({ status: 502 }));
	await app.getButton("Retry").click();
	await expect(page.getByText("Search isn't available")).toBeVisible();
	await captureScreen(page, "radio-search-error");

	await app.setNetwork("none");
	await captureScreen(page, "radio-search-offline");
});

test("station search on a slow server", async ({ app, page }) => {
	await app.launch("/radio?tab=search");
	// The request gets no response, and the captures take longer than its timeout.
	await page.route(/\/radio\/search\?/, () => {});
	await page.evaluate(() => {
		Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => {} });
	});
	await page.getByRole("searchbox").fill("jazz");
	await expect(page.getByRole("progressbar")).toBeVisible();
	await captureScreen(page, "radio-search-loading");
});
