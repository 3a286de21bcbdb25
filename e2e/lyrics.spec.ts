import { expect } from "./support/fixtures";
import { test } from "./support/lyrics-fixtures";
import { openPlayer, pauseAt, playTitles, readPositionMs } from "./support/player-helpers";

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.scanPhone();
});

test("Acceptance check 6: seeking to a line's time highlights it and scrolls it into view", async ({
	app,
	page,
}) => {
	await playTitles(app, ["Café del Mar"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 0);
	await openPlayer(app);
	await app.getButton("Lyrics").click();
	const currentLine = page.locator("[aria-current=true]");
	const lineAt32Seconds = app.getButton("Leave the coins beside the cup");
	await expect(app.getButton("The shutters open on the bay")).toBeInViewport();
	await expect(lineAt32Seconds).not.toBeInViewport();

	await app.drag(page.getByRole("slider", { name: "Song position" }), { x: 72 });

	await expect(currentLine).toHaveText("Leave the coins beside the cup");
	await expect(lineAt32Seconds).toBeInViewport({ ratio: 1 });
	await app.getButton("There's salt and sunlight in your eyes").click();
	await expect.poll(() => readPositionMs(app)).toBe(24_500);
	await app.getButton("Play").click();
	await app.expectPlaying("Café del Mar");
	await expect(currentLine).not.toHaveText("There's salt and sunlight in your eyes");
});

test("lyrics fetched online can be edited, and deleting the edit shows them again", async ({
	app,
	page,
	lyricsApi,
}) => {
	lyricsApi.textByTitle.set("Cairn", "[00:01.00]Stone on stone");
	await playTitles(app, ["Cairn"]);
	await pauseAt(app, 0);
	await openPlayer(app);
	await app.getButton("Lyrics").click();

	await app.getButton("Fetch online").click();
	await expect(page.getByText("Lyrics found online")).toBeVisible();
	await app.getButton("Lyrics options").click();
	await app.getButton("Edit").click();
	await page.getByRole("textbox", { name: "Lyrics" }).fill("[00:02.00]My own words");
	await app.getButton("Save").click();
	await expect(app.getButton("My own words")).toBeVisible();
	await app.getButton("Lyrics options").click();
	await app.getButton("Delete").click();
	await app.getButton("Delete lyrics").click();

	await expect(app.getButton("Stone on stone")).toBeVisible();
});
