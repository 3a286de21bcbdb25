import { writeFile } from "node:fs/promises";
import { createMp3 } from "@dev/testing/audio-fixtures";
import { expect, test } from "./support/fixtures";

test.describe("with the demo library", () => {
	test.beforeEach(async ({ app }) => {
		await app.launch();
		await app.scanPhone();
	});

	test('Acceptance check 2: searching "cafe" finds "Café del Mar"', async ({ app, page }) => {
		await app.getTab("Search").click();

		await page.getByRole("searchbox").fill("cafe");

		await expect(page.getByRole("heading", { name: "Songs" })).toBeVisible();
		await app.getTrackRow("Café del Mar").click();
		await app.expectPlaying("Café del Mar");
	});

	test("an album opens inside the Search tab, which keeps its stack", async ({ app, page }) => {
		const albumHeading = page.getByRole("heading", { name: "Costa Lenta" });
		await app.getTab("Search").click();
		await page.getByRole("searchbox").fill("costa");
		await page.getByRole("button", { name: /^Costa Lenta/ }).click();
		await expect(albumHeading).toBeVisible();
		await expect(app.getTab("Search")).toHaveAttribute("aria-selected", "true");

		await app.getTab("Library").click();
		await expect(albumHeading).toBeHidden();
		await app.getTab("Search").click();
		await expect(albumHeading).toBeVisible();

		await app.getTab("Search").click();
		await expect(page.getByRole("searchbox")).toHaveValue("costa");
	});

	test("a tab's sort order survives a relaunch and leaves other tabs alone", async ({ app }) => {
		await app.getButton("Sort by Title, A to Z").click();
		await app.sheet.getByRole("radio", { name: "Z to A" }).click();

		await app.launch();

		await expect.poll(async () => (await app.listRowNames())[0]).toBe("Window Seat");
		await app.getTab("Albums").click();
		await expect(app.getButton("Sort by Title, A to Z")).toBeVisible();
	});

	test("a favorite is listed under Favorites, and Undo reverts its removal", async ({
		app,
		page,
	}) => {
		await app.getTrackRow("Cairn").click({ delay: 800 });
		await app.getButton("Add to Favorites").click();
		await app.getTab("Favorites").click();
		await expect.poll(() => app.listRowNames()).toEqual(["Cairn"]);

		await app.chooseMenuAction("Cairn", "Remove from Favorites");
		await expect(page.getByText("No favorites yet")).toBeVisible();
		await app.getButton("Undo").click();

		await expect(app.getTrackRow("Cairn")).toBeVisible();
	});

	test("a playlist is created, filled, reordered, renamed and deleted", async ({ app, page }) => {
		await app.chooseMenuAction("Apogee", "Add to playlist");
		await app.getButton("New playlist").click();
		await page.getByLabel("Playlist name").fill("Night drive");
		await app.getButton("Create").click();
		await app.chooseMenuAction("Cairn", "Add to playlist");
		await app.sheet.getByRole("button", { name: /^Night drive/ }).click();
		await app.getTab("Playlists").click();
		await page.getByRole("button", { name: /^Night drive 2 songs/ }).click();

		await app.getButton("Reorder").click();
		await app.drag(app.getButton("Reorder Cairn"), { y: -66 });
		await expect
			.poll(() =>
				page
					.getByLabel(/^Reorder ./)
					.evaluateAll((handles) => handles.map((handle) => handle.ariaLabel)),
			)
			.toEqual(["Reorder Cairn", "Reorder Apogee"]);
		await app.getButton("Done").click();
		await expect.poll(() => app.listRowNames()).toEqual(["Night drive", "Cairn", "Apogee"]);

		await app.chooseMenuAction("Night drive", "Rename");
		await page.getByLabel("Playlist name").fill("Dawn");
		await app.getButton("Save").click();
		await app.chooseMenuAction("Dawn", "Delete playlist");
		await page
			.getByRole("dialog", { name: "Delete “Dawn”?" })
			.getByRole("button", { name: "Delete playlist" })
			.click();

		await expect(page.getByText("0 playlists")).toBeVisible();
	});
});

test.describe("with a long list", () => {
	test.use({ hasDemoLibrary: false });

	test("the fast scroller reaches the last page", async ({ app, backend, page }) => {
		const directory = backend.musicStorage.resolvePath("Music");
		for (let index = 100; index < 250; index++) {
			await writeFile(`${directory}/${index}.mp3`, await createMp3({ title: `Song ${index}` }));
		}
		await app.launch();
		await app.scanPhone();
		await expect(page.getByText("150 songs", { exact: true })).toBeVisible();

		await app.getTrackRow("Song 101").hover();
		// The thumb hides soon after a scroll, so a slow machine may need a second attempt.
		await expect(async () => {
			await app.holdFastScroller(840);
			await page.mouse.up();
			await expect(app.getTrackRow("Song 249")).toBeInViewport({ timeout: 5000 });
		}).toPass({ timeout: 60_000 });
	});
});
