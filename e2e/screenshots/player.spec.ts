import { expect } from "../support/fixtures";
import { test } from "../support/lyrics-fixtures";
import {
	fillQueue,
	getMiniPlayer,
	holdStreams,
	openPlayer,
	pauseAt,
	playTitles,
} from "../support/player-helpers";
import { captureScreen } from "./capture-screen";

const LONG_TITLE_QUERY = "Variations on a Theme";
const LONG_PRESS_MS = 1000;

test("Player and sleep timer", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar", LONG_TITLE_QUERY]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 17_000);
	await captureScreen(page, "player-mini");
	await openPlayer(app);
	await captureScreen(page, "player-track");
	await app.getButton("Sleep timer").click();
	await app.getButton("Custom").click();
	await captureScreen(page, "player-sleep-custom");
	await app.getButton("Start timer").click();
	await app.getButton("Next").click();
	await pauseAt(app, 9000);
	for (const name of ["Shuffle: off", "Repeat: off", "Repeat: all", "Add to Favorites"]) {
		await app.getButton(name).click();
	}
	await captureScreen(page, "player-long-title");
	await page.getByRole("button", { name: /^Sleep timer: / }).click();
	await captureScreen(page, "player-sleep-active");
});

test("Sleep timer choices", async ({ app, page }) => {
	await app.launch("/player");
	await expect(page.getByText("Nothing is playing")).toBeVisible();
	await captureScreen(page, "player-empty");
	await app.scanPhone();
	await playTitles(app, ["Cairn"]);
	await app.expectPlaying("Cairn");
	await pauseAt(app, 4000);
	await app.getButton("Sleep timer").click();
	await captureScreen(page, "player-sleep-presets");
	await app.getButton("End of track").click();
	await captureScreen(page, "player-end-of-track");
	await app.getButton("Sleep timer: End of track").click();
	await app.getButton("Custom").click();
	await page.getByRole("textbox", { name: "Hours" }).fill("13");
	await captureScreen(page, "player-sleep-invalid");
});

test("Buffering and radio", async ({ app, page, backend }) => {
	await app.launch();
	await app.addSource("navidrome");
	const releaseStreams = holdStreams(backend.server);
	await playTitles(app, ["Low Tide"]);
	await openPlayer(app);
	await page.evaluate(() => window.tunebrook.device.clock.stopTimers());
	await captureScreen(page, "player-buffering");
	releaseStreams();

	const fakeRadio = backend.server.radio;
	fakeRadio.fields = { title: "Halden Quartet - Night Orbit", url: fakeRadio.getCoverUrl(0) };
	await page.evaluate(() => {
		const { radio } = window.tunebrook.services;
		const stations = radio.listCurated();
		for (const station of stations.slice(0, 1)) {
			radio.playStation(station, stations);
		}
	});
	await expect(page.getByRole("heading", { name: "Night Orbit" })).toBeVisible();
	await captureScreen(page, "player-live");
	await app.getButton("Close player").click();
	await app.drag(getMiniPlayer(app), { y: -600 });
	await captureScreen(page, "player-mini-live-top");
	await app.getButton("Pause").click();
	await app.setNetwork("none");
	await app.getButton("Play").click();
	await expect(getMiniPlayer(app)).toContainText("You're offline");
	await captureScreen(page, "player-mini-live-offline");
});

test("Queue", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await app.getTrackRow("Café del Mar").click();
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 5000);
	await openPlayer(app);
	await app.getButton("Queue").click();
	await captureScreen(page, "queue");
	await app.getButton("Clear").click();
	await app.getButton("Clear queue").click();
	await captureScreen(page, "queue-empty");
});

test("Lyrics", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar", "Postcard", "Above the Treeline"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 15_000);
	await openPlayer(app);
	await app.getButton("Lyrics").click();
	await captureScreen(page, "lyrics-synced");
	await app.getButton("Lyrics options").click();
	await app.getButton("Edit").click();
	await captureScreen(page, "lyrics-editor");
	await app.getButton("Close").click();
	await app.getButton("Next").click();
	await pauseAt(app, 4000);
	await captureScreen(page, "lyrics-plain");
	await app.getButton("Next").click();
	await pauseAt(app, 4000);
	await captureScreen(page, "lyrics-empty");
	await app.getButton("Fetch online").click();
	await expect(page.getByText("No lyrics found")).toBeVisible();
	await captureScreen(page, "lyrics-not-found");
});

test("Queue sheets, offline", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await app.addSource("navidrome");
	await playTitles(app, ["Café del Mar", "Low Tide", LONG_TITLE_QUERY, "Cairn"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 5000);
	await app.setNetwork("none");
	await openPlayer(app);
	await app.getButton("Shuffle: off").click();
	await app.getButton("Queue").click();
	await app.getButton("Clear").click();
	await captureScreen(page, "queue-clear");
	await app.getButton("Cancel").click();
	await page.getByRole("button", { name: /^Variations/ }).click({ delay: LONG_PRESS_MS });
	await expect(app.getButton("Remove from queue")).toBeVisible();
	await captureScreen(page, "queue-menu");
});

test("Lyrics sheets and errors", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar"]);
	await app.expectPlaying("Café del Mar");
	await pauseAt(app, 15_000);
	await openPlayer(app);
	await app.getButton("Lyrics").click();
	await app.getButton("Lyrics options").click();
	await captureScreen(page, "lyrics-menu");
	await app.getButton("Edit").click();
	await page
		.getByRole("textbox", { name: "Lyrics" })
		.fill("[00:02.00]The shutters open on the bay\nThe tide will come and count them up");
	await app.getButton("Save").click();
	await expect(page.getByText("has no time")).toBeVisible();
	await captureScreen(page, "lyrics-editor-error");
	await app.getButton("Close").click();
	await app.getButton("Discard").click();
	await app.getButton("Lyrics options").click();
	await app.getButton("Delete").click();
	await captureScreen(page, "lyrics-delete");
	await app.getButton("Delete lyrics").click();
	await page.route(/\/lyrics\?/, (route) => route.abort());
	await app.getButton("Fetch online").click();
	await expect(page.getByText("Can't reach the server")).toBeVisible();
	await captureScreen(page, "lyrics-unreachable");
});

test("Queue fast scroller", async ({ app, page }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Café del Mar", "Cairn", "Apogee", LONG_TITLE_QUERY]);
	await fillQueue(app, 100_000, 0);
	await openPlayer(app);
	await app.getButton("Queue").click();
	await app.getButton("Reorder song 3").hover();
	await expect(() => app.holdFastScroller(420)).toPass({ timeout: 60_000 });
	await captureScreen(page, "queue-fast-scroller");
});

test("Lyrics lookup failures", async ({ app, page, lyricsApi }) => {
	await app.launch();
	await app.scanPhone();
	await playTitles(app, ["Above the Treeline"]);
	await app.expectPlaying("Above the Treeline");
	await pauseAt(app, 4000);
	await openPlayer(app);
	await app.getButton("Lyrics").click();
	lyricsApi.failureStatus = 502;
	await app.getButton("Fetch online").click();
	await expect(page.getByText("Couldn't fetch lyrics")).toBeVisible();
	await captureScreen(page, "lyrics-failed");
	await app.setNetwork("none");
	await app.getButton("Retry").click();
	await expect(page.getByText("to look for lyrics")).toBeVisible();
	await captureScreen(page, "lyrics-offline");
});

test("Lyrics from a failing source", async ({ app, page }) => {
	await app.launch();
	await app.addSource("navidrome");
	await playTitles(app, ["Low Tide"]);
	await app.expectPlaying("Low Tide");
	await pauseAt(app, 4000);
	await openPlayer(app);
	await page.route(/\/rest\/getLyrics/, (route) => route.fulfill({ status: 500 }));
	await app.getButton("Lyrics").click();
	await expect(page.getByText("Couldn't load the lyrics")).toBeVisible();
	await captureScreen(page, "lyrics-load-failed");
});

test("Samples offline", async ({ app, page }) => {
	await app.launch();
	await app.addSource("navidrome");
	await app.setNetwork("none");
	await app.getTab("Samples").click();
	await expect(page.getByText("Samples needs songs")).toBeVisible();
	await captureScreen(page, "samples-offline");
	await app.setNetwork("wifi");
	await expect(app.getButton("Play samples")).toBeVisible();
	await captureScreen(page, "samples-reconnected");
});

test("Samples", async ({ app, page }) => {
	await app.launch("/samples");
	await expect(app.getButton("Add music")).toBeVisible();
	await captureScreen(page, "samples-empty");
	await app.getTab("Library").click();
	await app.scanPhone();
	await app.getTab("Samples").click();
	await page.getByRole("button", { name: /^Pause sample/ }).click();
	await pauseAt(app, 8000);
	await captureScreen(page, "samples-paused");
	await app.getButton("Play full").click();
	await page.evaluate(() => window.tunebrook.services.playback.setRepeatMode("one"));
	await captureScreen(page, "samples-full-track");
});
