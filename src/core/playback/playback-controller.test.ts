import {
	addTracks,
	getCurrentTitle,
	getQueueTitles,
	playToEnd,
	waitUntilPaused,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, test } from "@jest/globals";
import type { PlaybackController } from "./playback-controller";

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;
let trackIds: number[];

function getEntryId(index: number): number {
	return playback.queue.get().entryIds[index] as number;
}

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
	trackIds = await addTracks(device, "local", "ABCD", 9000);
	playback.playTracks(trackIds.slice(0, 3), { context: { kind: "album", name: "Letters" } });
	await waitUntilPlaying(device, "A");
});

describe("transport", () => {
	test("playTracks starts at startIndex", async () => {
		playback.playTracks(trackIds, { startIndex: 3 });
		await waitUntilPlaying(device, "D");
		expect(device.audioEngine.audiblePlayer?.source.url).toMatch(/D\.mp3$/);
	});

	test("an empty list leaves the queue playing", async () => {
		playback.playTracks([]);
		expect([await getQueueTitles(device), playback.status.get()]).toEqual(["ABC", "playing"]);
	});

	test("position updates notify no other value", () => {
		const changedValues = new Set<string>();
		for (const name of ["positionMs", "status", "nowPlaying", "queue"] as const) {
			playback[name].subscribe(() => changedValues.add(name));
		}
		device.audioEngine.advance(3000);
		expect([playback.positionMs.get(), ...changedValues]).toEqual([3000, "positionMs"]);
	});

	test("two quick presses of next skip two tracks", async () => {
		playback.next();
		playback.next();
		await waitUntilPlaying(device, "C");
		expect(device.audioEngine.audiblePlayer?.source.url).toMatch(/C\.mp3$/);
	});

	test("previous restarts the track after 3 s, and goes back before that", async () => {
		playback.next();
		await waitUntilPlaying(device, "B");
		device.audioEngine.advance(4000);
		playback.previous();
		expect([getCurrentTitle(device), device.audioEngine.audiblePlayer?.positionMs]).toEqual([
			"B",
			0,
		]);
		playback.previous();
		await waitUntilPlaying(device, "A");
	});

	test("a pause during a load keeps the new track silent", async () => {
		playback.next();
		playback.pause();
		await waitUntil(() => getCurrentTitle(device) === "B");
		expect([playback.status.get(), device.audioEngine.audiblePlayer]).toEqual(["paused", null]);
	});

	test.each([
		[-1000, 0],
		[99_000, 9000],
		[Number.NaN, 1000],
	])("a seek to %d ms gives position %d", (requestedMs, expectedMs) => {
		device.audioEngine.advance(1000);
		playback.seek(requestedMs);
		expect(playback.positionMs.get()).toBeCloseTo(expectedMs, -2);
	});

	test("progress that was queued before a seek does not move the position back", () => {
		playback.seek(7000);
		device.audioEngine.audiblePlayer?.emit({ type: "progress", positionMs: 250 });
		expect(playback.positionMs.get()).toBe(7000);
	});

	test("the volume applies to the next track too", async () => {
		playback.setVolume(0.4);
		await playToEnd(device);
		await waitUntilPlaying(device, "B");
		expect(device.audioEngine.audiblePlayer?.volume).toBe(0.4);
	});

	test.each(["interrupt", "unplugHeadphones"] as const)("%s pauses playback", (event) => {
		device.audioEngine[event]();
		expect([playback.status.get(), device.audioEngine.audiblePlayer]).toEqual(["paused", null]);
	});

	test("nowPlaying follows a change of the track's row", async () => {
		await device.services.library.setFavorite(trackIds[0] as number, true);
		await waitUntil(() => playback.nowPlaying.get()?.track?.isFavorite);
		expect(playback.status.get()).toBe("playing");
	});
});

describe("repeat", () => {
	test("cycles off, all, one, off", () => {
		const modes = [1, 2, 3].map(() => {
			playback.cycleRepeatMode();
			return playback.repeatMode.get();
		});
		expect(modes).toEqual(["all", "one", "off"]);
	});

	test("off stops at the end of the queue", async () => {
		for (const title of "ABC") {
			await playToEnd(device, title);
		}
		await waitUntilPaused(device);
		expect([getCurrentTitle(device), playback.positionMs.get()]).toEqual(["C", 0]);
	});

	test("all wraps at the end of the queue", async () => {
		playback.setRepeatMode("all");
		for (const title of "ABCA") {
			await playToEnd(device, title);
		}
		expect(playback.queue.get().currentIndex).toBe(1);
	});

	test("one restarts the track when it ends, while next still moves on", async () => {
		playback.setRepeatMode("one");
		await playToEnd(device, "A");
		await waitUntilPlaying(device, "A");
		expect(device.audioEngine.audiblePlayer?.positionMs).toBe(0);
		playback.next();
		await waitUntilPlaying(device, "B");
	});
});

describe("queue edits", () => {
	test("in the shuffled order A,D,B,C, D plays when A ends", async () => {
		playback.playTracks(trackIds);
		const entryIds = [0, 3, 1, 2].map(getEntryId);
		playback.setShuffled(true);
		entryIds.forEach((entryId, index) => {
			playback.moveQueueEntry(entryId, index);
		});
		await playToEnd(device, "A");
		await waitUntilPlaying(device, "D");
		expect(device.audioEngine.audiblePlayer?.source.url).toMatch(/D\.mp3$/);
	});

	test("edits around the current entry do not interrupt it", () => {
		const player = device.audioEngine.audiblePlayer;
		playback.playNext([trackIds[0] as number]);
		playback.removeQueueEntry(getEntryId(1));
		playback.moveQueueEntry(getEntryId(0), 2);
		playback.setShuffled(true);
		expect(device.audioEngine.audiblePlayer).toBe(player);
	});

	test("removing the current entry plays the following one", async () => {
		playback.removeQueueEntry(getEntryId(0));
		await waitUntilPlaying(device, "B");
		expect(await getQueueTitles(device)).toBe("BC");
	});

	test("removing the current entry at the end of the queue stops", async () => {
		playback.playQueueEntry(getEntryId(2));
		await waitUntilPlaying(device, "C");
		playback.removeQueueEntry(getEntryId(2));
		await waitUntil(() => getCurrentTitle(device) === "B");
		expect(playback.status.get()).toBe("paused");
	});

	test("playNow plays a track and keeps the rest of the queue", async () => {
		playback.playNow(trackIds[3] as number);
		await waitUntilPlaying(device, "D");
		expect(await getQueueTitles(device)).toBe("ADBC");
	});

	test("clearQueue stops and releases every player", async () => {
		playback.clearQueue();
		await waitUntil(() => getCurrentTitle(device) === null);
		expect([playback.status.get(), device.audioEngine.openPlayers]).toEqual(["paused", []]);
	});

	test("a track added to an empty queue is shown paused", async () => {
		playback.clearQueue();
		playback.addToQueue([trackIds[3] as number]);
		await waitUntil(() => getCurrentTitle(device) === "D");
		expect(playback.status.get()).toBe("paused");
	});
});
