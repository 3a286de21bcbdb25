import { createCoverImage } from "@dev/testing/audio-fixtures";
import { expect, type Locator } from "@playwright/test";
import type { Track } from "~/core/models/track";
import type { AppDriver } from "./app-driver";

export function getField(app: AppDriver, label: string): Locator {
	return app.page.getByRole("textbox", { name: label, exact: true });
}

/** Starts from a list that shows the track or album. */
export async function openTagEditor(app: AppDriver, title: string): Promise<void> {
	await app.chooseMenuAction(title, "Edit tags");
	await expect(getField(app, "Title")).toHaveValue(title);
}

export async function searchLibrary(app: AppDriver, query: string): Promise<void> {
	await app.getTab("Search").click();
	await app.page.getByLabel("Songs, albums and artists").fill(query);
}

export async function openEnrichment(app: AppDriver, albumTitle: string): Promise<void> {
	await app.getTab("Albums").click();
	await app.page.getByRole("button", { name: new RegExp(`^${albumTitle}`) }).click();
	await app.chooseMenuAction(albumTitle, "Fill in tags");
}

export async function pickCover(app: AppDriver, color: string): Promise<void> {
	const buffer = Buffer.from(await createCoverImage(color));
	const fileChooser = app.page.waitForEvent("filechooser");
	await app.page.getByRole("button", { name: /^(Choose|Change) cover$/ }).click();
	await (await fileChooser).setFiles({ name: "cover.jpg", mimeType: "image/jpeg", buffer });
}

export function readTrack(
	app: AppDriver,
	title: string,
): Promise<(Track & { hasLyrics: boolean }) | undefined> {
	return app.page.evaluate(async (query) => {
		const { search, lyrics } = window.tunebrook.services;
		const { tracks } = await search.search(query, { isOfflineOnly: false });
		const track = tracks.find((candidate) => candidate.title === query);
		return track && { ...track, hasLyrics: (await lyrics.getLyrics(track)) !== null };
	}, title);
}
