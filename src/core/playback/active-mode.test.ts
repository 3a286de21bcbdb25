import { addTracks, getCurrentTitle, waitUntilPlaying } from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, jest, test } from "@jest/globals";
import type { PlaybackStatus } from "../platform/media-session";
import { ObservableValue } from "../utilities/observable-value";
import type { PlaybackController } from "./playback-controller";
import type { NowPlaying, PlaybackMode } from "./playback-mode";

const STATION: NowPlaying = {
	mode: "radio",
	track: null,
	title: "Station",
	artist: null,
	album: null,
	coverRef: null,
	artworkUri: "file:///logo.png",
	durationMs: null,
};

class FakeLiveMode implements PlaybackMode {
	readonly kind = "radio";
	readonly nowPlaying = new ObservableValue<NowPlaying | null>(STATION);
	readonly status = new ObservableValue<PlaybackStatus>("paused");
	readonly positionMs = new ObservableValue(0);
	readonly play = (): void => this.status.set("playing");
	readonly pause = (): void => this.status.set("paused");
	readonly next = jest.fn();
	readonly previous = jest.fn();
	readonly deactivate = jest.fn();
}

const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;
let liveMode: FakeLiveMode;
let trackIds: number[];

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
	trackIds = await addTracks(device, "local", "AB");
	playback.playTracks(trackIds);
	await waitUntilPlaying(device, "A");
	device.audioEngine.advance(2000);
	playback.sleepTimer.startUntilEndOfTrack();
	liveMode = new FakeLiveMode();
	playback.activateMode(liveMode);
	playback.play();
});

test("another mode releases the queue's players and takes the lock screen", () => {
	const metadata = { title: "Station", artworkUri: "file:///logo.png", durationMs: null };
	expect(device.mediaSession).toMatchObject({ status: "playing", metadata });
	expect(device.audioEngine.openPlayers).toEqual([]);
});

test("commands go to the active mode, and the queue returns where it was", () => {
	playback.next();
	playback.seek(5000);
	playback.activateQueueMode();
	expect(liveMode.next).toHaveBeenCalledTimes(1);
	expect([getCurrentTitle(device), playback.positionMs.get()]).toEqual(["A", 2000]);
});

test("a queue edit does not interrupt the mode, while playing tracks does", async () => {
	playback.clearQueue();
	playback.addToQueue(trackIds);
	expect([getCurrentTitle(device), playback.status.get()]).toEqual(["Station", "playing"]);
	playback.playTracks(trackIds, { startIndex: 1 });
	await waitUntilPlaying(device, "B");
	expect(liveMode.deactivate).toHaveBeenCalledTimes(1);
});

test("a live mode cancels an end-of-track timer, and a duration timer pauses it", () => {
	expect(playback.sleepTimer.state.get()).toBeNull();
	playback.sleepTimer.start(1);
	device.clock.advance(65_000);
	expect(liveMode.status.get()).toBe("paused");
});
