import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./capture-screen";

/** Enqueues a range of the songs in title order. */
function enqueueSongs(page: Page, offset: number, limit: number): Promise<void> {
	return page.evaluate(
		async (range) => {
			const { library, downloads } = window.tunebrook.services;
			const sort = { field: "title", isDescending: false } as const;
			const list = { kind: "songs", sort, isOfflineOnly: false } as const;
			await downloads.enqueue(await library.listTrackIds(list, range));
		},
		{ offset, limit },
	);
}

test("downloads", async ({ app, backend, page }) => {
	await app.launch("/downloads");
	await expect(page.getByText("No downloads yet")).toBeVisible();
	await captureScreen(page, "downloads-empty");

	await app.addSource("navidrome");
	await app.addSource("dropbox");
	await enqueueSongs(page, 0, 3);
	await expect(page.getByText(/^in 3 songs/)).toBeVisible();
	await app.getTrackRow("Brackish").click();
	await captureScreen(page, "downloads-done");

	await app.getButton("Delete all downloads").click();
	await captureScreen(page, "downloads-delete-all");
	await app.getButton("Cancel").click();

	backend.server.faults.isUnauthorized = true;
	await enqueueSongs(page, 6, 2);
	await expect(page.getByRole("button", { name: /^Retry download of/ })).toHaveCount(2);
	await captureScreen(page, "downloads-failed");

	backend.server.faults.isUnauthorized = false;
	await app.setNetwork("none");
	await enqueueSongs(page, 3, 5);
	await captureScreen(page, "downloads-offline");
	await app.setNetwork("cellular");
	await captureScreen(page, "downloads-mobile-data");

	backend.server.interceptor = (_request, response, next) => {
		response.locals.contentFaults = { bytesPerSecond: 2000 };
		next();
	};
	await app.setNetwork("wifi");
	await expect(page.getByText(/^\d+% • /).first()).toBeVisible({ timeout: 60_000 });
	await captureScreen(page, "downloads-running");
});

test("settings", async ({ app, page }) => {
	const closeSheet = (): Promise<void> =>
		app.getButton("Close").click({ position: { x: 10, y: 10 } });
	await app.launch();
	await app.addSource("navidrome");
	await enqueueSongs(page, 0, 1);
	await app.getTrackRow("Brackish").click();
	await app.getTab("Settings").click();
	await captureScreen(page, "settings");

	await page.getByRole("button", { name: /^Download quality/ }).click();
	await captureScreen(page, "settings-quality");
	await closeSheet();
	await page.getByRole("button", { name: /^Theme/ }).click();
	await captureScreen(page, "settings-theme");
	await closeSheet();
	await page.getByRole("button", { name: /^Cache limit/ }).click();
	await captureScreen(page, "settings-cache-limit");
	await closeSheet();

	await page.getByRole("button", { name: /^About/ }).evaluate((row) => row.scrollIntoView());
	await captureScreen(page, "settings-end");
	await page.getByRole("button", { name: /^About/ }).click();
	await captureScreen(page, "settings-about");
	await app.getButton("Open-source licenses").click();
	await captureScreen(page, "settings-licenses");
	await page.getByRole("button", { name: "@babel/runtime" }).click();
	await captureScreen(page, "settings-license-text");
});
