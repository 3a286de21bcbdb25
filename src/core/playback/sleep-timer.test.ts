import {
	addTracks,
	getCurrentTitle,
	playToEnd,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, test } from "@jest/globals";
import type { PlaybackController } from "./playback-controller";

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
	playback.playTracks(await addTracks(device, "local", "AB", 120_000));
	await waitUntilPlaying(device, "A");
});

test("one minute fades for 5 s, pauses and restores the volume, with timers stopped", () => {
	const player = device.audioEngine.audiblePlayer;
	device.clock.stopTimers();
	playback.setVolume(0.8);
	playback.sleepTimer.start(1);
	device.audioEngine.advance(58_000);
	expect(player?.volume).toBe(0.8);
	device.audioEngine.advance(4500);
	expect(player?.volume).toBeGreaterThan(0);
	expect(player?.volume).toBeLessThanOrEqual(0.4);
	device.audioEngine.advance(3000);
	expect([playback.status.get(), player?.shouldPlay, player?.volume]).toEqual([
		"paused",
		false,
		0.8,
	]);
	expect(playback.sleepTimer.state.get()).toBeNull();
});

test("cancelling during the fade restores the volume and keeps playing", () => {
	playback.sleepTimer.start(1);
	device.audioEngine.advance(61_000);
	playback.sleepTimer.cancel();
	device.audioEngine.advance(10_000);
	expect(device.audioEngine.audiblePlayer?.volume).toBe(1);
});

test("a stall, which sends no progress, is paused too", () => {
	playback.sleepTimer.start(1);
	device.audioEngine.advance(50_000);
	device.audioEngine.audiblePlayer?.stall();
	device.clock.advance(15_000);
	expect(playback.status.get()).toBe("paused");
});

test("a timer that expired during a pause does not stop later playback", () => {
	device.clock.stopTimers();
	playback.sleepTimer.start(1);
	playback.pause();
	device.clock.advance(3_600_000);
	playback.play();
	device.audioEngine.advance(10_000);
	expect([playback.status.get(), playback.sleepTimer.state.get()]).toEqual(["playing", null]);
});

test("end of track pauses with the next track selected", async () => {
	playback.sleepTimer.startUntilEndOfTrack();
	await playToEnd(device, "A");
	await waitUntil(() => getCurrentTitle(device) === "B");
	expect([playback.status.get(), playback.sleepTimer.state.get()]).toEqual(["paused", null]);
	expect(device.audioEngine.audiblePlayer).toBeNull();
});

test("a running timer survives a relaunch, and an expired one does not", async () => {
	playback.sleepTimer.start(720);
	const state = playback.sleepTimer.state.get();
	expect((await device.relaunch()).playback.sleepTimer.state.get()).toEqual(state);
	device.kill();
	device.clock.advance(721 * 60_000);
	expect((await device.launch()).playback.sleepTimer.state.get()).toBeNull();
});

test.each([0, 721, Number.NaN])("%d minutes is refused and keeps the running timer", (minutes) => {
	playback.sleepTimer.startUntilEndOfTrack();
	expect(() => playback.sleepTimer.start(minutes)).toThrow(RangeError);
	expect(playback.sleepTimer.state.get()).toEqual({ kind: "endOfTrack" });
});
