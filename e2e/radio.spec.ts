import type { Page } from "@playwright/test";
import { expect } from "./support/fixtures";
import { getMiniPlayer } from "./support/player-helpers";
import { getStation, test } from "./support/radio-fixtures";

test.use({ hasDemoLibrary: false });

function listFavoriteNames(page: Page): Promise<string[]> {
	return page
		.getByRole("button", { name: /^Reorder / })
		.evaluateAll((handles) =>
			handles.map((handle) => String(handle.ariaLabel).replace("Reorder ", "")),
		);
}

function readAudioPosition(page: Page): Promise<number> {
	return page.evaluate(
		() => [...document.querySelectorAll("audio")].find((audio) => !audio.paused)?.currentTime ?? 0,
	);
}

test("Acceptance check 9: a favorite dragged above another keeps its position after a relaunch", async ({
	app,
	page,
}) => {
	await app.launch("/radio");
	await app.getButton("Add KEXP to Favorites").click();
	await app.getButton("Add FIP to Favorites").click();
	await app.getTab("Favorites").click();
	await expect.poll(() => listFavoriteNames(page)).toEqual(["KEXP", "FIP"]);

	await app.drag(app.getButton("Reorder FIP"), { y: -70 });

	await expect.poll(() => listFavoriteNames(page)).toEqual(["FIP", "KEXP"]);
	await expect
		.poll(() => page.evaluate(() => window.tunebrook.services.radio.listFavorites()))
		.toMatchObject([{ name: "FIP" }, { name: "KEXP" }]);
	await app.launch("/radio");
	await app.getTab("Favorites").click();
	await expect.poll(() => listFavoriteNames(page)).toEqual(["FIP", "KEXP"]);
});

test("a curated station is audible without any outside request, and its title changes", async ({
	app,
	page,
	backend,
}) => {
	const hostnames = new Set<string>();
	page.on("request", (request) => hostnames.add(new URL(request.url()).hostname));
	const { radio } = backend.server;
	radio.fields = { title: "Inés Valcárcel - Café del Mar", url: radio.getCoverUrl(0) };
	await app.launch("/radio");

	await getStation(page, "FIP").click();

	await expect(getStation(page, "FIP")).toHaveAccessibleName("FIP, France, Playing");
	await expect.poll(() => readAudioPosition(page)).toBeGreaterThan(0.5);
	const strip = getMiniPlayer(app);
	await expect(strip).toContainText("Café del Mar");
	await expect(strip).toContainText("Inés Valcárcel • FIP");
	await expect(strip.locator(`img[src="${radio.getCoverUrl(0)}"]`)).toBeVisible();

	radio.fields = { title: "The Salt Choir - Low Tide" };
	await expect(strip).toContainText("Low Tide");

	radio.fields = { title: "START_AD_BREAK_6000" };
	await expect(app.getButton("Open player: FIP, France")).toBeVisible();
	expect([...hostnames].filter((name) => !["", "localhost", "127.0.0.1"].includes(name))).toEqual(
		[],
	);
});

test("a search result with a playlist address plays, and a failing one says so", async ({
	app,
	page,
}) => {
	await app.launch("/radio?tab=search");
	await page.getByRole("searchbox").fill("jazz");

	await page.getByRole("button", { name: /^Midnight Jazz Lounge/ }).click();
	await expect.poll(() => readAudioPosition(page)).toBeGreaterThan(0.5);

	await getStation(page, "Silent Jazz FM").click();
	await expect(getStation(page, "Silent Jazz FM")).toContainText("Station unavailable");
});

test("a playlist address that answers with the stream itself plays without being downloaded", async ({
	app,
	page,
}) => {
	await app.launch("/radio?tab=search");
	await page.getByRole("searchbox").fill("jazz");
	const abortedRequest = page.waitForEvent("requestfailed", (request) =>
		request.url().endsWith("endless.m3u"),
	);

	await getStation(page, "Джаз Хвиля Jazz").click();

	expect((await abortedRequest).resourceType()).toBe("xhr");
	await expect.poll(() => readAudioPosition(page)).toBeGreaterThan(0.5);
});
