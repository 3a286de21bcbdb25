import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { fillQueue, openPlayer, playTitles, readQueueTitles } from "./support/player-helpers";

const TITLES = ["Café del Mar", "Cairn", "Apogee"];

async function openQueue(app: AppDriver): Promise<void> {
	await openPlayer(app);
	await app.getButton("Queue").click();
	await expect(app.getButton("Clear")).toBeVisible();
}

async function expectRows(app: AppDriver, titles: string[]): Promise<void> {
	const rows = app.page.getByRole("button", { name: /^(?!Reorder).+, / });
	await expect(rows).toHaveText(titles.map((title) => new RegExp(`^${title}`)));
}

/** Moves at once, because the delay in `app.drag` can reach the row's long press. */
async function swipeRow(app: AppDriver, title: string): Promise<void> {
	const row = app.getTrackRow(title);
	const { mouse } = app.page;
	await row.hover();
	const box = await row.boundingBox();
	await mouse.down();
	await mouse.move(0, Number(box?.y) + Number(box?.height) / 2, { steps: 10 });
	await mouse.up();
}

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, TITLES);
	await app.expectPlaying("Café del Mar");
	await app.page.evaluate(() => window.tunebrook.services.playback.setRepeatMode("one"));
});

test("Acceptance check 3: Play next inserts after the current track, and a relaunch restores the queue paused", async ({
	app,
}) => {
	const expectedTitles = ["Café del Mar", "Above the Treeline", "Cairn", "Apogee"];
	await app.chooseMenuAction("Above the Treeline", "Play next");
	await openQueue(app);
	await expectRows(app, expectedTitles);

	await app.launch();

	await expect(app.getButton("Play")).toBeVisible();
	await openQueue(app);
	await expectRows(app, expectedTitles);
	expect(await app.page.evaluate(() => window.tunebrook.services.playback.status.get())).toBe(
		"paused",
	);
});

test("a drag reorders, a swipe removes, Undo restores and a tap plays", async ({ app }) => {
	await openQueue(app);

	await app.drag(app.getButton("Reorder song 3"), { y: -70 });
	await expectRows(app, ["Café del Mar", "Apogee", "Cairn"]);
	await swipeRow(app, "Apogee");
	await expectRows(app, ["Café del Mar", "Cairn"]);
	await app.getButton("Undo").click();
	await expectRows(app, ["Café del Mar", "Apogee", "Cairn"]);
	await app.expectPlaying("Café del Mar");
	await app.getTrackRow("Cairn").click();

	await app.expectPlaying("Cairn");
	expect(await readQueueTitles(app)).toEqual(["Café del Mar", "Apogee", "Cairn"]);
});

test("a queue of 100,000 tracks opens at the current one and renders few rows", async ({
	app,
	page,
}) => {
	await fillQueue(app, 100_000, 60_000);

	await openQueue(app);

	await expect(page.getByText("60,001 of 100,000")).toBeVisible();
	await expect(app.getButton("Reorder song 60,001")).toBeInViewport();
	expect(await page.getByRole("button", { name: /^Reorder/ }).count()).toBeLessThan(100);
	await app.drag(app.getButton("Reorder song 60,001"), { y: 135 });
	await expect(page.getByText("60,003 of 100,000")).toBeVisible();
});

test("the fast scroller reaches the end of a queue of 100,000 tracks", async ({ app, page }) => {
	await fillQueue(app, 100_000, 60_000);
	await openQueue(app);
	await app.getButton("Reorder song 60,001").hover();

	// The thumb hides soon after a scroll, so a slow machine may need a second attempt.
	await expect(async () => {
		await app.holdFastScroller(840);
		await page.mouse.up();
		await expect(app.getButton("Reorder song 100,000")).toBeInViewport({ timeout: 5000 });
	}).toPass({ timeout: 60_000 });
});
