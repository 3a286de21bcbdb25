import {
	addTracks,
	collectNotices,
	getCurrentTitle,
	getQueueTitles,
	playToEnd,
	waitUntilPaused,
	waitUntilPlaying,
	waitUntilPreloaded,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import type { PlaybackController } from "../playback/playback-controller";
import type { SamplesService } from "./samples-service";

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;
let samples: SamplesService;

beforeEach(async () => {
	device = getDevice();
	({ playback, samples } = await device.launch());
});

async function openFeed(): Promise<void> {
	await samples.open();
	await waitUntilPlaying(device);
}

function listClipTitles(): string[] {
	return samples.state.get().clips.map((clip) => clip.track.title);
}

test("a clip is the middle 20 s of a track, and the next clip follows it", async () => {
	await addTracks(device, "local", "AB", 60_000);
	await openFeed();
	expect(device.audioEngine.audiblePlayer?.positionMs).toBeCloseTo(20_000, -2);
	device.audioEngine.advance(19_000);
	expect([samples.state.get().currentIndex, playback.positionMs.get()]).toEqual([0, 19_000]);
	device.audioEngine.advance(1000);
	expect(samples.state.get().currentIndex).toBe(1);
});

test("a short track plays whole, and counts no play", async () => {
	await addTracks(device, "local", "AB", 9000);
	const recordPlay = jest.spyOn(device.services.history, "recordPlay");
	await openFeed();
	const player = device.audioEngine.audiblePlayer;
	expect(player?.positionMs).toBe(0);
	await playToEnd(device);
	expect(player?.positionMs).toBeCloseTo(9000, -2);
	expect(recordPlay).not.toHaveBeenCalled();
});

test("the next clip is preloaded at its start, so a swipe plays at once", async () => {
	await addTracks(device, "navidrome", "ABC", 60_000);
	await openFeed();
	await waitUntilPreloaded(device);
	samples.selectClip(1);
	expect(device.audioEngine.audiblePlayer?.positionMs).toBeCloseTo(20_000, -2);
	expect(getCurrentTitle(device)).toBe(listClipTitles()[1]);
});

test("the feed grows, and repeats no track before it has shown all", async () => {
	await addTracks(device, "local", "ABCDEFGHIJKL", 3000);
	await openFeed();
	samples.selectClip(9);
	await waitUntil(() => listClipTitles().length > 12);
	expect(new Set(listClipTitles().slice(0, 12)).size).toBe(12);
});

test("offline, the feed holds only tracks that play offline", async () => {
	await addTracks(device, "navidrome", "RS");
	await addTracks(device, "local", "L");
	device.networkMonitor.networkType.set("none");
	await openFeed();
	expect(new Set(listClipTitles())).toEqual(new Set("L"));
});

test("an empty library gives an empty feed", async () => {
	await samples.open();
	expect(samples.state.get()).toMatchObject({ status: "ready", clips: [] });
});

test("a feed of unplayable tracks stops", async () => {
	await addTracks(device, "navidrome", "AB");
	const notices = collectNotices(device);
	device.server.faults.isUnauthorized = true;
	await samples.open();
	await waitUntilPaused(device);
	expect(notices.at(-1)).toMatch(/^nothingPlayable . unauthorized$/);
});

describe("with a queue playing B at 7 s", () => {
	beforeEach(async () => {
		playback.playTracks(await addTracks(device, "local", "ABC", 60_000), { startIndex: 1 });
		await waitUntilPlaying(device, "B");
		device.audioEngine.advance(7000);
	});

	test("leaving the feed resumes the queue as it was", async () => {
		const queue = playback.queue.get();
		await openFeed();
		await playToEnd(device);
		samples.close();
		await waitUntilPlaying(device, "B");
		expect(playback.queue.get()).toBe(queue);
		expect(device.audioEngine.audiblePlayer?.positionMs).toBe(7000);
	});

	test("a queue that was paused stays paused", async () => {
		playback.pause();
		await openFeed();
		samples.close();
		expect([playback.status.get(), getCurrentTitle(device)]).toEqual(["paused", "B"]);
		expect(device.audioEngine.openPlayers).toEqual([]);
	});

	test("a kill during the feed restores the queue", async () => {
		await openFeed();
		device.audioEngine.advance(10_000);
		const positionMs = (await device.relaunch()).playback.positionMs.get();
		expect([getCurrentTitle(device), positionMs]).toEqual(["B", 7000]);
	});

	test("play full starts the clip's track in the queue, and it survives leaving", async () => {
		await openFeed();
		const title = getCurrentTitle(device) as string;
		samples.playFullTrack();
		samples.close();
		await waitUntilPlaying(device, title);
		expect(device.audioEngine.audiblePlayer?.positionMs).toBe(0);
		expect(await getQueueTitles(device)).toBe(`AB${title}C`);
	});

	test("closing before the feed has loaded leaves the queue playing", async () => {
		const opening = samples.open();
		samples.close();
		await opening;
		expect([playback.mode.get().kind, playback.status.get()]).toEqual(["queue", "playing"]);
	});

	test("the lock screen and the headphones control the feed", async () => {
		await openFeed();
		device.mediaSession.sendCommand({ type: "next" });
		await waitUntilPlaying(device);
		device.audioEngine.unplugHeadphones();
		const metadata = { title: listClipTitles()[1], durationMs: 20_000 };
		expect(device.mediaSession).toMatchObject({ status: "paused", metadata });
	});
});
