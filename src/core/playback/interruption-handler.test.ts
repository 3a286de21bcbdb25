import { addTracks, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { createStation, playStation } from "@dev/testing/radio-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, describe, expect, test } from "@jest/globals";
import type { PlaybackController } from "./playback-controller";

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
});

describe("a track", () => {
	beforeEach(async () => {
		playback.playTracks(await addTracks(device, "local", "AB", 90_000));
		await waitUntilPlaying(device, "A");
	});

	test("resumes at its position when the interruption ends", () => {
		device.audioEngine.advance(3000);
		device.audioEngine.interrupt();

		device.audioEngine.endInterruption();

		expect(playback.status.get()).toBe("playing");
		expect(device.audioEngine.audiblePlayer?.positionMs).toBe(3000);
	});

	test("stays paused when it was paused before the interruption", () => {
		playback.pause();
		device.audioEngine.interrupt();

		device.audioEngine.endInterruption();

		expect(playback.status.get()).toBe("paused");
	});

	test.each<[string, () => void]>([
		["a pause command", () => device.mediaSession.sendCommand({ type: "pause" })],
		["unplugged headphones", () => device.audioEngine.unplugHeadphones()],
		["the sleep timer's expiry", () => device.clock.advance(70_000)],
		[
			"the sleep timer's expiry while timers are stopped",
			() => {
				device.clock.stopTimers();
				device.clock.advance(70_000);
			},
		],
	])("stays paused after %s during the interruption", (_name, cancelResume) => {
		playback.sleepTimer.start(1);
		device.audioEngine.interrupt();
		cancelResume();

		device.audioEngine.endInterruption();

		expect(playback.status.get()).toBe("paused");
	});

	test("stays paused when it was interrupted during the sleep timer's fade", () => {
		playback.sleepTimer.start(1);
		device.audioEngine.advance(62_000);
		device.audioEngine.interrupt();

		device.audioEngine.endInterruption();

		expect(playback.status.get()).toBe("paused");
	});
});

describe("a station", () => {
	beforeEach(async () => {
		await playStation(device, createStation(device, "jazz"));
		device.audioEngine.interrupt();
	});

	test("resumes on a new connection when the interruption ends", async () => {
		device.audioEngine.endInterruption();

		expect(playback.status.get()).toBe("buffering");
		await waitUntilPlaying(device, "jazz");
		expect(device.audioEngine.players.map((player) => player.state)).toEqual(["released", "ready"]);
	});

	test("closes its connection when the headphones are unplugged during the interruption", () => {
		device.audioEngine.unplugHeadphones();

		expect(device.audioEngine.openPlayers).toEqual([]);
	});

	test("closes the old connection when the user plays during the interruption", async () => {
		playback.play();
		await waitUntilPlaying(device, "jazz");

		expect(device.audioEngine.openPlayers).toHaveLength(1);
	});
});
