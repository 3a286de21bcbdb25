import {
	addTracks,
	getCurrentTitle,
	getQueueTitles,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, test } from "@jest/globals";
import { QUEUE_CURSOR_KEY, QUEUE_KEY } from "./queue-store";

const getDevice = useTestDevice();
let device: TestDevice;

beforeEach(async () => {
	device = getDevice();
	await device.launch();
});

async function startQueue(provider: "local" | "navidrome"): Promise<number[]> {
	const trackIds = await addTracks(device, provider, "ABCD", 60_000);
	device.services.playback.playTracks(trackIds.slice(0, 3), { context: { kind: "songs" } });
	await waitUntilPlaying(device, "A");
	return trackIds;
}

test("play next on D gives A,D,B,C, and a relaunch shows that queue paused", async () => {
	const trackIds = await startQueue("local");
	device.services.playback.playNext(trackIds.slice(3));
	device.services.playback.setRepeatMode("all");
	const { playback } = await device.relaunch();
	expect([await getQueueTitles(device), getCurrentTitle(device)]).toEqual(["ADBC", "A"]);
	expect([playback.status.get(), playback.repeatMode.get()]).toEqual(["paused", "all"]);
	expect(playback.queue.get().context).toEqual({ kind: "songs" });
});

test("a kill loses at most 5 s of position, and play continues there", async () => {
	await startQueue("local");
	device.audioEngine.advance(23_000);
	const { playback } = await device.relaunch();
	const positionMs = playback.positionMs.get();
	expect(positionMs).toBeGreaterThanOrEqual(18_000);
	playback.play();
	await waitUntilPlaying(device, "A");
	expect(device.audioEngine.audiblePlayer?.positionMs).toBe(positionMs);
});

test("a pause saves the exact position", async () => {
	await startQueue("local");
	device.audioEngine.advance(2750);
	device.services.playback.pause();
	expect((await device.relaunch()).playback.positionMs.get()).toBe(2750);
});

test("a restored remote queue creates no player and shows no notification", async () => {
	await startQueue("navidrome");
	await device.relaunch();
	expect(await getQueueTitles(device)).toBe("ABC");
	expect([device.audioEngine.players, device.mediaSession.metadata]).toEqual([[], null]);
});

test("shuffle 50, skip ten, go back one and relaunch keeps the order", async () => {
	const trackIds = await addTracks(device, "local", "ABCDEFGHIJ", 3000);
	const { playback } = device.services;
	playback.playTracks(Array(5).fill(trackIds).flat(), { isShuffled: true });
	const order = playback.queue.get().trackIds;
	for (let skipCount = 0; skipCount < 10; skipCount++) {
		playback.next();
	}
	playback.previous();
	const restored = (await device.relaunch()).playback;
	expect(restored.queue.get()).toMatchObject({ trackIds: order, currentIndex: 9 });
	restored.setShuffled(false);
	expect(await getQueueTitles(device)).toBe("ABCDEFGHIJ".repeat(5));
});

test("removing a source removes its tracks from the queue, and playback moves on", async () => {
	const remoteIds = await addTracks(device, "navidrome", "RS");
	const localIds = await addTracks(device, "local", "L");
	const { playback, sources } = device.services;
	playback.playTracks([...remoteIds, ...localIds]);
	await waitUntilPlaying(device, "R");
	const sourceId = playback.nowPlaying.get()?.track?.sourceId as string;
	await sources.remove(sourceId, { shouldKeepDownloads: false });
	await waitUntilPlaying(device, "L");
	expect(playback.queue.get().trackIds).toEqual(localIds);
});

describe("a damaged saved queue launches paused with its valid items", () => {
	async function relaunchWith(queueText: string, cursor: object): Promise<unknown> {
		device.kill();
		device.keyValueStore.set(QUEUE_KEY, queueText);
		device.keyValueStore.set(QUEUE_CURSOR_KEY, JSON.stringify(cursor));
		const { playback } = await device.launch();
		const title = getCurrentTitle(device);
		await waitUntil(() => !playback.queue.get().trackIds.includes(999));
		return [playback.status.get(), title, await getQueueTitles(device)];
	}

	test("a removed track", async () => {
		const [a, b] = await startQueue("local");
		const state = await relaunchWith(`{"trackIds":[${a},999,${b}]}`, { index: 0, trackId: a });
		expect(state).toEqual(["paused", "A", "AB"]);
	});

	test("a removed current track", async () => {
		const [a, b] = await startQueue("local");
		const state = await relaunchWith(`{"trackIds":[${a},999,${b}]}`, { index: 1, trackId: 999 });
		expect(state).toEqual(["paused", "B", "AB"]);
	});

	test("an index past the end", async () => {
		const [a, b] = await startQueue("local");
		expect(await relaunchWith(`{"trackIds":[${a},${b}]}`, { index: 7 })).toEqual([
			"paused",
			"B",
			"AB",
		]);
	});

	test("truncated JSON", async () => {
		const [a, b, c] = await startQueue("local");
		const state = await relaunchWith(`{"trackIds":[${a},${b},${c}`, { index: 1, trackId: b });
		expect(state).toEqual(["paused", "B", "AB"]);
	});
});

test("a duplicate that is queued during a rescan becomes the track that it merges into", async () => {
	const [originalId] = await startQueue("navidrome");
	const { playback, scanner, search, sources } = device.services;
	const library = device.server.getLibrary("navidrome");
	library.files = library.files.map((file) => ({ ...file, id: file.id + 1000 }));
	const queueDuplicate = async (): Promise<void> => {
		const { tracks } = await search.search("A");
		const duplicate = tracks.find((track) => track.title === "A" && track.id !== originalId);
		playback.addToQueue([duplicate.id]);
	};
	// The request for the second page waits until the duplicate from the first is queued.
	const sourceId = playback.nowPlaying.get()?.track?.sourceId as string;
	device.server.interceptor = async (request, _response, next) => {
		if (Number(request.query.songOffset) > 0) {
			await waitUntil(() => sources.getSource(sourceId).scanCounts.importedCount);
			await queueDuplicate();
		}
		next();
	};
	await scanner.scan(sourceId);
	expect(playback.queue.get().trackIds.at(-1)).toBe(originalId);
});

test("the queue plays on after a rescan gives its tracks new remote ids", async () => {
	await startQueue("navidrome");
	const { playback, scanner } = device.services;
	const library = device.server.getLibrary("navidrome");
	library.files = library.files.map((file) => ({ ...file, id: file.id + 1000 }));
	await scanner.scan(playback.nowPlaying.get()?.track?.sourceId as string);
	playback.next();
	playback.next();
	await waitUntilPlaying(device, "C");
	expect(await getQueueTitles(device)).toBe("ABC");
});
