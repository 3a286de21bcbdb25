import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

async function downloadSong(app: AppDriver, title: string): Promise<void> {
	await app.chooseMenuAction(title, "Download");
	await expect(app.getTrackRow(title)).toHaveAccessibleName(/, Downloaded/);
}

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.addSource("navidrome");
});

test("Acceptance check 8: in airplane mode, a downloaded track plays and a streamed one is greyed out", async ({
	app,
	backend,
	page,
}) => {
	await downloadSong(app, "Brackish");
	await app.launch();
	await app.setNetwork("none");
	backend.server.requests.length = 0;

	const streamedRow = app.getTrackRow("Low Tide");
	await expect(streamedRow).toHaveAccessibleName(/offline/i);
	await expect(streamedRow.locator("> div").first()).toHaveCSS("opacity", "0.35");
	await streamedRow.click();
	await expect(page.getByText("You're offline, and “Low Tide” isn't downloaded.")).toBeVisible();

	await app.getTrackRow("Brackish").click();
	await app.expectPlaying("Brackish");
	expect(backend.server.requests).toEqual([]);
});

test("a failed download names its cause, is retried, plays and is deleted", async ({
	app,
	backend,
	page,
}) => {
	backend.server.interceptor = (request, response, next) =>
		request.path.includes("/stream") && !request.headers.range
			? response.send("<html>Sign in to this network</html>")
			: next();
	await app.chooseMenuAction("Brackish", "Download");
	await app.getButton("Downloads").click();
	await expect(page.getByText("What arrived wasn't a song")).toBeVisible();

	backend.server.interceptor = null;
	await app.getButton("Retry download of Brackish").click();
	await expect(page.getByRole("heading", { name: "On this phone" })).toBeVisible();
	await app.getTrackRow("Brackish").click();
	await app.expectPlaying("Brackish");

	await app.getButton("Delete all downloads").click();
	await app.getButton("Delete all").click();
	await expect(page.getByText("No downloads yet")).toBeVisible();
});

test("on mobile data, a download waits until Wi-Fi only is turned off", async ({ app, page }) => {
	await app.setNetwork("cellular");
	await app.chooseMenuAction("Brackish", "Download");
	await app.getButton("Downloads").click();
	await expect(page.getByText("Downloads are waiting for Wi-Fi.")).toBeVisible();

	await app.getTab("Settings").click();
	await page.getByRole("switch", { name: "Wi-Fi only" }).click();

	await expect(page.getByRole("button", { name: /^Downloads 1 song/ })).toBeVisible();
});

test("a download that a kill interrupts finishes after the next launch", async ({
	app,
	backend,
	page,
}) => {
	backend.server.faults.isSlow = true;
	await app.chooseMenuAction("Heron Standing Still", "Download");
	await app.getButton("Downloads").click();
	await expect(page.getByText(/^\d+% • /)).toBeVisible();

	backend.server.faults.isSlow = false;
	await app.launch("/downloads");

	await expect(app.getTrackRow("Heron Standing Still")).toHaveAccessibleName(/, Downloaded/);
});

test("Clear cache removes the songs that playback saved ahead, and keeps downloads", async ({
	app,
	page,
}) => {
	await downloadSong(app, "Brackish");
	await app.getTrackRow("Brackish").click();
	await app.expectPlaying("Brackish");
	await app.getTab("Settings").click();
	const clearCacheRow = page.getByRole("button", { name: /^Clear cache / });
	await expect(clearCacheRow).toContainText("in use");
	await page.evaluate(() => window.tunebrook.services.playback.pause());

	await clearCacheRow.click();
	await app.getButton("Clear cache").click();

	await expect(clearCacheRow).toContainText("Nothing is cached");
	await expect(page.getByRole("button", { name: /^Downloads 1 song/ })).toBeVisible();
});
