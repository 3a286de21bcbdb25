import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getMiniPlayer, playTitles, readQueueTitles } from "./support/player-helpers";

function readCurrentClip(page: Page): Promise<{ index: number; title: string }> {
	return page.evaluate(() => {
		const { clips, currentIndex } = window.tunebrook.services.samples.state.get();
		return { index: currentIndex, title: clips[currentIndex]?.track.title ?? "" };
	});
}

test("scrolling plays the next clip, and leaving the feed resumes the queue", async ({
	app,
	page,
}) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar", "Cairn"]);
	await app.expectPlaying("Café del Mar");
	await app.getTab("Samples").click();
	await page.getByRole("button", { name: /^Pause sample/ }).click();
	await expect(getMiniPlayer(app)).toBeHidden();
	const { index } = await readCurrentClip(page);

	await page.mouse.wheel(0, 700);

	await expect.poll(() => readCurrentClip(page)).toMatchObject({ index: index + 1 });
	await app.expectPlaying((await readCurrentClip(page)).title);
	await app.getButton("Next sample").click();
	await expect.poll(async () => (await readCurrentClip(page)).index).toBeGreaterThan(index + 1);
	await expect(app.getButton("Play full")).toBeInViewport({ ratio: 1 });
	await app.getTab("Library").click();
	await app.expectPlaying("Café del Mar");
	expect(await readQueueTitles(app)).toEqual(["Café del Mar", "Cairn"]);
});
