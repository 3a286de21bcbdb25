import { execFileSync } from "node:child_process";
import { expect, test } from "./support/microphone-fixtures";
import {
	getField,
	openEnrichment,
	openTagEditor,
	pickCover,
	readTrack,
	searchLibrary,
} from "./support/tag-helpers";

const IDENTIFICATION_TIMEOUT_MS = 90_000;

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.scanPhone();
});

test("Acceptance check 7: saving year 3000 shows a validation error and saves nothing", async ({
	app,
	page,
}) => {
	const originalTrack = await readTrack(app, "Café del Mar");
	await openTagEditor(app, "Café del Mar");
	await getField(app, "Genre").fill("Polka");
	await getField(app, "Year").fill("3000");
	await app.getButton("Save").click();

	await expect(page.getByText("Enter a year from 1000 to 2100.")).toBeVisible();
	expect(await readTrack(app, "Café del Mar")).toEqual(originalTrack);

	await app.getButton("Close").click();
	await app.getButton("Discard").click();
	await expect(app.getTrackRow("Café del Mar")).toBeVisible();
});

test("tags written to a local file are in the file and survive a rescan", async ({
	app,
	page,
	backend,
}) => {
	await openTagEditor(app, "Café del Mar");
	await getField(app, "Title").fill("Café de l'Été");
	await app.getButton("Save").click();
	await app.getButton("Write to file").click();
	await expect(page.getByText("Saved to your library and the file")).toBeVisible();
	await expect(app.getTrackRow("Café de l'Été")).toBeVisible();

	await app.launch();
	await app.scanPhone();

	await expect(app.getTrackRow("Café de l'Été")).toBeVisible();
	const track = await readTrack(app, "Café de l'Été");
	const filePath = backend.musicStorage.resolvePath(track.remoteId);
	const ffprobeArguments = [
		"-v",
		"error",
		"-show_entries",
		"format_tags=title",
		"-of",
		"default=nw=1:nk=1",
	];
	expect(
		execFileSync("ffprobe", [...ffprobeArguments, filePath])
			.toString()
			.trim(),
	).toBe("Café de l'Été");
});

test("the original cover returns after a custom one was saved", async ({ app, page }) => {
	const { coverRef: originalCoverRef } = await readTrack(app, "Cairn");
	await openTagEditor(app, "Cairn");
	await pickCover(app, "purple");
	await app.getButton("Save").click();
	await app.getButton("Library only").click();
	await expect(page.getByText("Saved to your library")).toBeVisible();
	expect(await readTrack(app, "Cairn")).toMatchObject({ hasCustomCover: true });

	await openTagEditor(app, "Cairn");
	await app.getButton("Use original cover").click();
	await app.getButton("Save").click();
	await expect.poll(async () => (await readTrack(app, "Cairn")).coverRef).toBe(originalCoverRef);
});

test("an untagged track is identified through the microphone and the real server", async ({
	app,
	page,
	backend,
}) => {
	await searchLibrary(app, "track07");
	await openTagEditor(app, "track07");
	await app.getButton("Identify by listening").click();
	await expect(page.getByText("Listening…")).toBeVisible();

	await expect(app.sheet.getByRole("heading", { name: "Faro" })).toBeVisible({
		timeout: IDENTIFICATION_TIMEOUT_MS,
	});
	await expect(app.sheet.getByText(/^\d+% confidence$/)).toBeVisible();
	expect(await backend.fileSystem.listFiles("recordings")).toEqual([]);
	await app.getButton("Apply").click();
	await expect(page.getByText(/^Filled in from the match/)).toBeVisible();
	await app.getButton("Save").click();
	await app.getButton("Library only").click();

	expect(await readTrack(app, "Faro")).toMatchObject({
		artist: "Inés Valcárcel",
		album: "Costa Lenta",
		hasCustomCover: true,
	});
});

test("a match of the online look-up fills the form", async ({ app }) => {
	await openTagEditor(app, "Blue Square, Red Circle");
	await app.getButton("Look up online").click();
	await app.sheet.getByRole("button", { name: /^Blue Square, Red Circle/ }).click();

	await expect(getField(app, "Genre")).toHaveValue("Indie Pop");
	await expect(getField(app, "Year")).toHaveValue("2020");
});

test("an album gets its missing tags, cover and lyrics from the real server", async ({
	app,
	page,
}) => {
	await openEnrichment(app, "Formes");
	await app.getButton("Start").click();

	await expect(page.getByText("3/3")).toBeVisible({ timeout: 60_000 });
	await expect(page.getByText("Updated 3")).toBeVisible();
	expect(await readTrack(app, "Triangle Jaune")).toMatchObject({
		genre: "Indie Pop",
		year: 2020,
		hasCustomCover: true,
		hasLyrics: true,
	});
	await app.getButton("Done").click();
	await expect(page.getByText(/^2020/)).toBeVisible();
});

test("a batch of 10,000 tracks renders only the visible rows and can be cancelled", async ({
	app,
	page,
}) => {
	const { id, albumKey } = await readTrack(app, "Triangle Jaune");
	await openEnrichment(app, "Formes");
	await expect(app.getButton("Start")).toBeVisible();
	await page.evaluate(
		([trackId, collectionKey]) => {
			const trackIds = Array(10_000).fill(trackId);
			window.tunebrook.services.batchEnricher.runBatch({
				collectionKey,
				name: "Formes",
				trackIds,
				shouldOverwrite: false,
			});
		},
		[id, `album:${albumKey}`] as const,
	);

	await expect(page.getByText(/^\d{2,}\/10,000$/)).toBeVisible();
	expect(await page.getByText("Triangle Jaune").count()).toBeLessThan(50);
	await app.getButton("Cancel").click();
	await expect(page.getByText("Cancelled. The changes so far are kept.")).toBeVisible();
});
