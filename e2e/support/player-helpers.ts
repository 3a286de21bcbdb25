import type { FakeProvidersServer } from "@dev/servers/fake-providers-server";
import { expect, type Locator } from "@playwright/test";
import type { AppDriver } from "./app-driver";

export function getMiniPlayer(app: AppDriver): Locator {
	return app.page.getByRole("toolbar", { name: "Now playing" });
}

export async function openPlayer(app: AppDriver): Promise<void> {
	await app.page.getByRole("button", { name: /^Open player/ }).click();
	await expect(app.getButton("Close player")).toBeVisible();
}

/** Queues the first search result of each title, and plays the first. */
export async function playTitles(app: AppDriver, titles: string[]): Promise<void> {
	await app.page.evaluate(async (queries) => {
		const { search, playback } = window.tunebrook.services;
		const results = await Promise.all(
			queries.map((query) => search.search(query, { isOfflineOnly: false })),
		);
		const tracks = results.flatMap((result) => result.tracks.slice(0, 1));
		playback.playTracks(
			tracks.map(({ id }) => id),
			{ context: { kind: "album", name: tracks[0]?.album ?? undefined } },
		);
	}, titles);
}

/** Pauses at `positionMs`, so that a short track does not end during a slow step. */
export function pauseAt(app: AppDriver, positionMs: number): Promise<void> {
	return app.page.evaluate((targetMs) => {
		window.tunebrook.services.playback.pause();
		window.tunebrook.services.playback.seek(targetMs);
	}, positionMs);
}

/** Repeats the queued tracks up to `entryCount` entries, and pauses at `currentIndex`. */
export async function fillQueue(
	app: AppDriver,
	entryCount: number,
	currentIndex: number,
): Promise<void> {
	await app.page.evaluate(
		({ length, startIndex }) => {
			const { playback } = window.tunebrook.services;
			const { trackIds } = playback.queue.get();
			const repeatedIds = Array.from({ length }, (_, index) =>
				Number(trackIds[index % trackIds.length]),
			);
			playback.playTracks(repeatedIds, { startIndex });
		},
		{ length: entryCount, startIndex: currentIndex },
	);
	await pauseAt(app, 0);
}

export function readPositionMs(app: AppDriver): Promise<number> {
	return app.page.evaluate(() => window.tunebrook.services.playback.positionMs.get());
}

export function readQueueTitles(app: AppDriver): Promise<string[]> {
	return app.page.evaluate(async () => {
		const { library, playback } = window.tunebrook.services;
		const tracks = await library.getTracks([...playback.queue.get().trackIds]);
		return tracks.map(({ title }) => title);
	});
}

/** Makes the provider's content requests hang. The returned function lets them continue. */
export function holdStreams(server: FakeProvidersServer): () => void {
	const heldRequests: (() => void)[] = [];
	server.interceptor = (request, _response, next) =>
		request.url.includes("/rest/stream") ? heldRequests.push(next) : next();
	return () => {
		server.interceptor = null;
		for (const continueRequest of heldRequests) {
			continueRequest();
		}
	};
}
