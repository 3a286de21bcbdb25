import { createFakeFile } from "@dev/testing/audio-fixtures";
import { downloadTracks } from "@dev/testing/download-helpers";
import {
	addFiles,
	addTracks,
	collectNotices,
	getCurrentTitle,
	playToEnd,
	skipRetryDelaysUntil,
	waitUntilPaused,
	waitUntilPlaying,
	waitUntilPreloaded,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, test } from "@jest/globals";
import type { PlaybackController } from "./playback-controller";

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;
let notices: string[];

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
	notices = collectNotices(device);
});

async function waitUntilCached(trackIds: number[]): Promise<void> {
	for (const track of await device.services.library.getTracks(trackIds)) {
		await waitUntil(() => device.services.streamCache.getCachedPath(track));
	}
}

function corruptServerFiles(titles: string): void {
	for (const file of device.server.getLibrary("navidrome").files) {
		if (titles.includes(file.tags?.title ?? "")) {
			file.bytes = new Uint8Array(5000);
		}
	}
}

describe("transitions", () => {
	test("three remote tracks play with timers stopped", async () => {
		const trackIds = await addTracks(device, "dropbox", "ABC", 3000);
		device.clock.stopTimers();
		playback.playTracks(trackIds);
		for (const title of "ABC") {
			await playToEnd(device, title);
		}
		await waitUntilPaused(device);
		expect(notices).toEqual([]);
	});

	test.each([
		["navidrome", 1],
		["dropbox", 2],
	] as const)("a %s track starts with %d requests", async (provider, requestCount) => {
		const trackIds = await addTracks(device, provider, "A");
		device.server.requests.length = 0;
		playback.playTracks(trackIds);
		await waitUntilPlaying(device, "A");
		expect(device.server.requests).toHaveLength(requestCount);
	});

	test("a preloaded track starts without a request or buffering", async () => {
		device.networkMonitor.networkType.set("cellular");
		playback.playTracks(await addTracks(device, "dropbox", "AB"));
		await waitUntilPlaying(device, "A");
		await waitUntilPreloaded(device);
		device.server.requests.length = 0;
		const statuses: string[] = [];
		playback.status.subscribe((status) => statuses.push(status));
		await playToEnd(device, "A");
		await waitUntilPlaying(device, "B");
		expect([device.server.requests, statuses]).toEqual([[], []]);
	});

	test("play next replaces the preloaded track", async () => {
		const trackIds = await addTracks(device, "local", "ABC");
		playback.playTracks(trackIds.slice(0, 2));
		await waitUntilPlaying(device, "A");
		await waitUntilPreloaded(device);
		playback.playNext(trackIds.slice(2));
		await waitUntil(() => device.audioEngine.openPlayers[1]?.source.url.endsWith("C.mp3"));
		expect(device.audioEngine.openPlayers).toHaveLength(2);
	});

	test("the next two tracks are cached, and play after the network is lost", async () => {
		const trackIds = await addTracks(device, "navidrome", "ABCD");
		playback.playTracks(trackIds);
		await waitUntilCached(trackIds.slice(1, 3));
		device.networkMonitor.networkType.set("none");
		for (const title of "ABC") {
			await playToEnd(device, title);
		}
		await waitUntilPaused(device);
		expect(notices).toEqual(["nothingPlayable D offline"]);
	});
});

test("a track that stalls without a network gives way to the cached next one", async () => {
	const trackIds = await addTracks(device, "navidrome", "AB");
	playback.playTracks(trackIds);
	await waitUntilPlaying(device, "A");
	await waitUntilCached(trackIds.slice(1));
	await waitUntilPreloaded(device);
	device.audioEngine.advance(1000);
	device.networkMonitor.networkType.set("none");
	device.audioEngine.audiblePlayer?.stall();
	await waitUntil(() => {
		device.clock.advance(5000);
		return notices.length > 0;
	});
	await waitUntilPlaying(device, "B");
	expect(notices).toEqual(["trackSkipped A offline"]);
});

describe("offline", () => {
	let trackIds: number[];

	beforeEach(async () => {
		trackIds = await addTracks(device, "navidrome", "ABC");
		await downloadTracks(device.services, [trackIds[0] as number, trackIds[2] as number]);
	});

	test("album A,B,C with B not downloaded plays A, then C", async () => {
		device.networkMonitor.networkType.set("none");
		playback.playTracks(trackIds);
		await playToEnd(device, "A");
		await waitUntilPlaying(device, "C");
		expect(notices).toEqual(["trackSkipped B offline"]);
	});

	test("previous skips backwards over a track that is not downloaded", async () => {
		device.networkMonitor.networkType.set("none");
		playback.playTracks(trackIds, { startIndex: 2 });
		await waitUntilPlaying(device, "C");
		playback.previous();
		await waitUntilPlaying(device, "A");
		expect(playback.queue.get().currentIndex).toBe(0);
	});

	test("previous with nothing playable before it returns to the same track", async () => {
		device.networkMonitor.networkType.set("none");
		playback.playTracks(trackIds.slice(1), { startIndex: 1 });
		await waitUntilPlaying(device, "C");
		playback.previous();
		await waitUntilPlaying(device, "C");
		expect(notices).toEqual(["trackSkipped B offline"]);
	});

	test("a download is found behind 2,000 entries that cannot play", async () => {
		device.networkMonitor.networkType.set("none");
		playback.playTracks([...Array(2000).fill(trackIds[1]), trackIds[2]]);
		await waitUntilPlaying(device, "C");
		expect(notices).toEqual(["trackSkipped B offline"]);
	});

	test("with a server that never answers, downloads play with no request", async () => {
		device.server.interceptor = () => undefined;
		device.server.requests.length = 0;
		(await device.relaunch()).playback.playTracks([trackIds[0] as number, trackIds[2] as number]);
		await playToEnd(device, "A");
		await waitUntilPlaying(device, "C");
		expect(device.server.requests).toEqual([]);
	});
});

describe("tracks that cannot play", () => {
	test("a corrupt track is skipped with a notice", async () => {
		const trackIds = await addTracks(device, "navidrome", "AB");
		corruptServerFiles("A");
		playback.playTracks(trackIds);
		await waitUntilPlaying(device, "B");
		expect(notices).toEqual(["trackSkipped A unplayable"]);
	});

	test("a file that was deleted from the drive is skipped as notFound", async () => {
		const trackIds = await addTracks(device, "dropbox", "AB");
		device.server.getLibrary("dropbox").files.shift();
		playback.playTracks(trackIds);
		await waitUntilPlaying(device, "B");
		expect(notices).toEqual(["trackSkipped A notFound"]);
	});

	test.each(["all", "one"] as const)("a queue of them stops with repeat %s", async (mode) => {
		const trackIds = await addTracks(device, "navidrome", "AB");
		corruptServerFiles("AB");
		playback.setRepeatMode(mode);
		playback.playTracks(trackIds);
		await waitUntilPaused(device);
		expect(notices).toEqual(["trackSkipped A unplayable", "nothingPlayable B unplayable"]);
	});

	test("a long queue of them stops after ten", async () => {
		const trackIds = await addTracks(device, "navidrome", "ABCDEFGHIJKL", 3000);
		corruptServerFiles("ABCDEFGHIJKL");
		playback.playTracks(trackIds);
		await waitUntilPaused(device);
		expect(notices.slice(9)).toEqual(["nothingPlayable J unplayable"]);
	});

	test.each([
		["isUnauthorized", "unauthorized", "needsAuth"],
		["isUnreachable", "unreachable", "unreachable"],
	] as const)("%s skips the source's other tracks untried", async (fault, cause, status) => {
		const trackIds = await addTracks(device, "navidrome", "ABC");
		const localIds = await addFiles(device, "local", [await createFakeFile("Music/L.mp3")]);
		device.server.faults[fault] = true;
		playback.playTracks([...trackIds, ...localIds]);
		await skipRetryDelaysUntil(device, "playing");
		expect(getCurrentTitle(device)).toBe("L");
		expect(notices).toEqual([`trackSkipped A ${cause}`]);
		expect(device.services.sources.list.get().map((source) => source.status)).toContain(status);
	});

	test("play tries again after a stop", async () => {
		const trackIds = await addTracks(device, "navidrome", "A");
		device.networkMonitor.networkType.set("none");
		playback.playTracks(trackIds);
		await waitUntilPaused(device);
		device.networkMonitor.networkType.set("wifi");
		playback.play();
		await waitUntilPlaying(device, "A");
		expect(notices).toEqual(["nothingPlayable A offline"]);
	});
});
