import { expect, test } from "../support/fixtures";
import { openPlayer, pauseAt, playTitles } from "../support/player-helpers";
import { captureScreen } from "./capture-screen";

test("Lyrics without a server, and loading", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Above the Treeline", "Café del Mar"]);
	await app.expectPlaying("Above the Treeline");
	await pauseAt(app, 4000);
	await openPlayer(app);
	await app.getButton("Lyrics").click();
	await app.getButton("Fetch online").click();
	await expect(page.getByText("Online lyrics aren't available")).toBeVisible();
	await captureScreen(page, "lyrics-no-server");

	await page.evaluate(() => {
		window.tunebrook.services.lyrics.getLyrics = () => new Promise(() => {});
	});
	await app.getButton("Next").click();
	await pauseAt(app, 4000);
	await captureScreen(page, "lyrics-loading");
});

test("Samples loading", async ({ app, page }) => {
	await app.launch();
	await page.evaluate(() => {
		window.tunebrook.services.samples.open = () => new Promise(() => {});
	});
	await app.getTab("Samples").click();
	await captureScreen(page, "samples-loading");
});

test("station search without a server", async ({ app, page }) => {
	await app.launch("/radio?tab=search");
	await page.getByRole("searchbox").fill("jazz");
	await expect(page.getByText("has no station directory")).toBeVisible();
	await captureScreen(page, "radio-search-no-server");
});
