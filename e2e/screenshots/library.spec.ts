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
