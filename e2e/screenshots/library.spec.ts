import { expect, test } from "../support/fixtures";
import { captureScreen } from "./capture-screen";

test("library without music", async ({ app, page }) => {
	await app.launch();
	await expect(app.getButton("Add music")).toBeVisible();
	await captureScreen(page, "library-empty");
});

test("library tabs and sheets", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await app.addSource("navidrome");
	await app.addSource("dropbox");
	await app.getTrackRow("Café del Mar").click();
	await captureScreen(page, "library-songs");

	await app.getButton("More options for Brackish").click();
	await captureScreen(page, "library-track-menu");
	await app.getButton("Details").click();
	await captureScreen(page, "library-track-details");
	await app.getButton("Close").click({ position: { x: 10, y: 10 } });

	await app.getButton("Sort by Title, A to Z").click();
	await captureScreen(page, "library-sort");
	await app.getButton("Close").click({ position: { x: 10, y: 10 } });

	await app.chooseMenuAction("Brackish", "Download");
	await expect(app.getTrackRow("Brackish")).toHaveAccessibleName(/Downloaded/);
	await app.setNetwork("none");
	await app.getTrackRow("Carrier Wave").click();
	await captureScreen(page, "library-offline");
	await app.setNetwork("wifi");

	await app.getTab("Albums").click();
	await captureScreen(page, "library-albums");
	await app.getTab("Favorites").click();
	await captureScreen(page, "library-favorites-empty");
});

test("search, album and artist", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await app.addSource("navidrome");
	await app.getTab("Search").click();
	await captureScreen(page, "search-start");
	await page.getByRole("searchbox").fill("zzz");
	await captureScreen(page, "search-no-matches");
	await page.getByRole("searchbox").fill("al");
	await captureScreen(page, "search-results");

	await page.getByRole("searchbox").fill("estuaries");
	await page.getByRole("button", { name: /^Estuaries/ }).click();
	await app.getTrackRow("Low Tide").click();
	await captureScreen(page, "album");
	await page.getByRole("link", { name: "The Salt Choir" }).click();
	await captureScreen(page, "artist");

	await app.getTab("Library").click();
	await app.chooseMenuAction("Apogee", "Go to album");
	await captureScreen(page, "album-discs");
});

test("playlists and history", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await page.evaluate(async () => {
		const { library, playlists, history } = window.tunebrook.services;
		const sort = { field: "title", isDescending: false } as const;
		const trackIds = await library.listTrackIds({ kind: "songs", sort, isOfflineOnly: false });
		await playlists.createPlaylist("Songs for a slow Sunday morning by the sea", trackIds);
		await playlists.createPlaylist("Running");
		for (const trackId of trackIds.slice(0, 6)) {
			await history.recordPlay(trackId, 10_000);
		}
	});
	await app.getTab("Playlists").click();
	await captureScreen(page, "playlists");

	await app.getButton("New playlist").click();
	await app.getButton("Create").click();
	await captureScreen(page, "playlist-name");
	await app.getButton("Cancel").click();

	await page.getByRole("button", { name: /^Songs for a slow/ }).click();
	await captureScreen(page, "playlist");
	await app.getButton("Reorder").click();
	await captureScreen(page, "playlist-reorder");
	await app.getButton("Done").click();
	await app.getButton("Back").click();

	await page.getByRole("button", { name: /^Running/ }).click();
	await captureScreen(page, "playlist-empty");
	await app.getButton("Back").click();

	await page.getByRole("button", { name: /^History/ }).click();
	await captureScreen(page, "playlists-history");
});

test("playlists fast scroller", async ({ app, page }) => {
	await app.launch();
	await page.evaluate(async () => {
		for (const genre of ["Ambient", "Blues", "Folk", "Jazz", "Soul"]) {
			for (let year = 2010; year < 2022; year++) {
				await window.tunebrook.services.playlists.createPlaylist(`${genre} ${year}`);
			}
		}
	});
	await app.getTab("Playlists").click();
	await app.getButton("New playlist").hover();
	await expect(() => app.holdFastScroller(420)).toPass({ timeout: 60_000 });
	await captureScreen(page, "playlists-fast-scroller");
});
