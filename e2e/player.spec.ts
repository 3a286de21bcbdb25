import { createFakeFile } from "@dev/testing/audio-fixtures";
import type { Locator } from "@playwright/test";
import { AUDIO_FORMATS, type AudioFormat } from "~/core/models/audio-format";
import type { CloudProvider, ServerProvider } from "~/core/models/source";
import { expect, test } from "./support/fixtures";
import {
	getMiniPlayer,
	holdStreams,
	openPlayer,
	pauseAt,
	playTitles,
	readPositionMs,
} from "./support/player-helpers";

/** A track of the demo library in each format, and the provider that holds it. */
const DEMO_TRACKS: Record<AudioFormat, [string, CloudProvider | ServerProvider]> = {
	mp3: ["Low Tide", "navidrome"],
	flac: ["Heron Standing Still", "navidrome"],
	ogg: ["Numbers Station", "navidrome"],
	opus: ["Mudlark", "navidrome"],
	m4a: ["Rain on Bracken", "dropbox"],
	aac: ["Well at Noon", "googleDrive"],
	wma: ["Blue Hour", "oneDrive"],
	wav: ["Interlude in Orange", "box"],
	aiff: ["Âncora", "pCloud"],
	alac: ["River Festival", "jellyfin"],
};

async function readTop(locator: Locator): Promise<number> {
	return (await locator.boundingBox())?.y ?? Number.NaN;
}

test("Acceptance check 4: repeat one restarts a 10-second track when it ends", async ({
	app,
	page,
	backend,
}) => {
	backend.server.getLibrary("navidrome").files = [
		await createFakeFile("Music/Ten Seconds.mp3", { durationMs: 10_000 }),
		await createFakeFile("Music/Following.mp3"),
	];
	await app.launch();
	await app.addSource("navidrome");
	await playTitles(app, ["Ten Seconds", "Following"]);
	await pauseAt(app, 0);
	await openPlayer(app);
	await app.getButton("Repeat: off").click();
	await app.getButton("Repeat: all").click();
	await expect(app.getButton("Repeat: one")).toBeVisible();

	const restartedAfterMs = page.evaluate(
		() =>
			new Promise<number>((resolve) => {
				let furthestMs = 0;
				window.tunebrook.services.playback.positionMs.subscribe((positionMs) => {
					if (positionMs < furthestMs) {
						resolve(furthestMs);
					}
					furthestMs = positionMs;
				});
			}),
	);
	await app.getButton("Play").click();

	expect(await restartedAfterMs).toBeGreaterThan(5000);
	await app.expectPlaying("Ten Seconds");
});

test("Acceptance check 5: a custom 1-minute sleep timer pauses playback", async ({ app, page }) => {
	const advanceClock = (durationMs: number): Promise<void> =>
		page.evaluate((delta) => window.tunebrook.device.clock.advance(delta), durationMs);
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar", "Above the Treeline"]);
	await openPlayer(app);
	await app.getButton("Sleep timer").click();
	await app.getButton("Custom").click();
	await page.getByRole("textbox", { name: "Minutes" }).fill("1");
	await pauseAt(app, 0);
	await page.evaluate(() => window.tunebrook.services.playback.play());
	await app.getButton("Start timer").click();

	await advanceClock(30_000);
	await expect(page.getByRole("button", { name: /^Sleep timer: 0:[0-3]\d$/ })).toBeVisible();
	await app.expectPlaying("Café del Mar");
	await advanceClock(35_000);

	await expect(app.getButton("Play")).toBeVisible();
	await expect(app.getButton("Sleep timer")).toBeVisible();
	const audioStates = await page
		.locator("audio")
		.evaluateAll((elements: HTMLAudioElement[]) => elements.map(({ paused }) => paused));
	expect(audioStates).not.toContain(false);
});

test("the mini-player snaps to the top, stays there after a relaunch and covers no header", async ({
	app,
	page,
}) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 0);
	const miniPlayer = getMiniPlayer(app);
	const bottomPosition = await readTop(miniPlayer);

	await app.drag(miniPlayer, { y: -40 });
	await expect.poll(() => readTop(miniPlayer)).toBeCloseTo(bottomPosition, 0);
	await app.drag(miniPlayer, { y: -500 });
	await expect.poll(() => readTop(miniPlayer)).toBeCloseTo(0, 0);
	await app.launch();

	await expect.poll(() => readTop(miniPlayer)).toBeCloseTo(0, 0);
	const headingTop = await readTop(page.getByRole("heading", { name: "Library" }));
	expect(headingTop).toBeGreaterThanOrEqual((await miniPlayer.boundingBox())?.height ?? 0);
	await app.drag(miniPlayer, { y: 500 });
	await expect.poll(() => readTop(miniPlayer)).toBeCloseTo(bottomPosition, 0);
});

test("the seek bar follows a drag, and a downward drag closes the Player", async ({
	app,
	page,
}) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 0);
	await openPlayer(app);

	await app.drag(page.getByRole("slider", { name: "Song position" }), { x: 60 });
	await expect.poll(() => readPositionMs(app)).toBeGreaterThan(29_000);
	expect(await readPositionMs(app)).toBeLessThan(33_000);
	await app.drag(page.getByText("Playing from Costa Lenta"), { y: 400 });

	await expect(app.getButton("Close player")).toBeHidden();
	await expect(getMiniPlayer(app)).toBeVisible();
});

test("the Player shows buffering until a slow link delivers audio", async ({
	app,
	page,
	backend,
}) => {
	await app.launch();
	await app.addSource("navidrome");
	backend.server.faults.isSlow = true;
	const releaseStreams = holdStreams(backend.server);
	await playTitles(app, ["Low Tide"]);
	await openPlayer(app);
	await expect(page.getByRole("progressbar", { name: "Buffering…" })).toBeVisible();

	releaseStreams();

	await app.expectPlaying("Low Tide");
	await expect(page.getByText("MP3 • Streaming")).toBeVisible();
});

test("a track in each of the ten formats plays", async ({ app, page }) => {
	test.slow();
	await app.launch("/player");
	for (const provider of new Set(Object.values(DEMO_TRACKS).map(([, name]) => name))) {
		await app.addSource(provider);
	}
	for (const format of AUDIO_FORMATS) {
		const [title] = DEMO_TRACKS[format];
		await test.step(format, async () => {
			await playTitles(app, [title]);
			await app.expectPlaying(title);
			await expect(page.getByText(`${format.toUpperCase()} • Streaming`)).toBeVisible();
		});
	}
});

test("Go to album closes the Player and opens the album above the mini-player", async ({
	app,
	page,
}) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar"]);
	await openPlayer(app);

	await app.chooseMenuAction("Café del Mar", "Go to album");

	await expect(page.getByRole("heading", { name: "Costa Lenta" })).toBeVisible();
	await expect(app.getButton("Close player")).toBeHidden();
	await expect(getMiniPlayer(app)).toBeVisible();
});
