import { writeFile } from "node:fs/promises";
import { createMp3 } from "@dev/testing/audio-fixtures";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./capture-screen";

test("library loading and failing", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await page.evaluate(() => {
		const { library } = window.tunebrook.services;
		library.countAlbums = () => Promise.reject(new Error("disk I/O error"));
		library.countTracks = () => new Promise(() => {});
		library.getAlbum = () => new Promise(() => {});
	});
	await app.chooseMenuAction("Apogee", "Go to album");
	await captureScreen(page, "album-loading");
	await app.getButton("Back").click();
	await app.getTab("Favorites").click();
	await captureScreen(page, "library-loading");
	await app.getTab("Albums").click();
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "library-error");
});

test("library banners", async ({ app, backend, page }) => {
	await app.launch();
	await app.scanPhone();
	const driveId = await app.addSource("dropbox");
	const serverId = await app.addSource("navidrome");
	backend.server.getProvider("dropbox").revokeAccess();
	await page.evaluate((id) => window.tunebrook.services.scanner.scan(id), driveId);
	backend.server.faults.isUnreachable = true;
	await page.evaluate((id) => window.tunebrook.services.scanner.scan(id), serverId);
	await expect(app.getButton("Reconnect")).toBeVisible();
	await captureScreen(page, "library-banners");
});

test("long titles and menus", async ({ app, backend, page }) => {
	const album =
		"The Complete Late-Night Radio Sessions, Volume Two (Remastered Anniversary Edition)";
	const artist = "The Royal Philharmonic Orchestra of the Northern Provinces and Its Choir";
	for (let number = 1; number <= 12; number++) {
		const title = `Adagio No. ${number} for Strings, Harp and a Distant Foghorn`;
		const path = backend.musicStorage.resolvePath(`Music/adagio-${number}.mp3`);
		await writeFile(path, await createMp3({ title, artist, album, trackNumber: number }));
	}
	await app.launch();
	await app.scanPhone();
	await app.getTab("Search").click();
	await page.getByRole("searchbox").fill("remastered");
	await app.getTab("Artists").click();
	await captureScreen(page, "search-empty-group");

	await app.getTab("All").click();
	await page.getByRole("button", { name: /^The Complete/ }).click();
	await captureScreen(page, "album-long-title");
	await page.mouse.move(200, 400);
	await page.mouse.wheel(0, 600);
	await expect(page.getByRole("heading", { name: album })).toHaveCount(2);
	await captureScreen(page, "album-scrolled");

	await app.getButton(`More options for ${album}`).last().click();
	await expect(app.sheet).toBeVisible();
	await captureScreen(page, "album-menu");
	await page.evaluate(() => window.tunebrook.services.playlists.createPlaylist("Running"));
	await app.getButton("Add to playlist").click();
	await captureScreen(page, "playlist-add");
	await app.sheet.getByRole("button", { name: /^Running/ }).click();

	await app.getTab("Library").click();
	await app.getTab("Playlists").click();
	await app.getButton("More options for Running").click();
	await captureScreen(page, "playlist-menu");
	await app.getButton("Delete playlist").click();
	await captureScreen(page, "playlist-delete");
});

test("pages without content", async ({ app, page }) => {
	await app.launch("/history");
	await expect(page.getByText("Nothing played yet")).toBeVisible();
	await captureScreen(page, "playlists-history-empty");
	await app.launch("/album?albumKey=removed");
	await expect(page.getByText("Nothing here")).toBeVisible();
	await captureScreen(page, "album-not-found");
});
