import { createCoverImage, createFakeFile } from "@dev/testing/audio-fixtures";
import { addFiles, waitUntilPlaying } from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, test } from "@jest/globals";

const getDevice = useTestDevice();
let device: TestDevice;

beforeEach(async () => {
	device = getDevice();
	const { playback } = await device.launch();
	const tags = { artist: "Ana", album: "One", cover: await createCoverImage("red") };
	const files = [
		await createFakeFile("Music/One/A.mp3", { ...tags, durationMs: 60_000 }),
		await createFakeFile("Music/Two/B.mp3"),
	];
	playback.playTracks(await addFiles(device, "navidrome", files));
	await waitUntilPlaying(device, "A");
	await waitUntil(() => device.mediaSession.metadata?.artworkUri);
});

test("the lock screen shows the track with its cover as a local file", () => {
	expect(device.mediaSession).toMatchObject({
		status: "playing",
		metadata: {
			title: "A",
			artist: "Ana",
			album: "One",
			durationMs: expect.closeTo(60_000, -2),
			artworkUri: expect.stringMatching(/^file:/),
		},
	});
});

test("a track without a cover does not keep the previous one", async () => {
	device.mediaSession.sendCommand({ type: "next" });
	await waitUntilPlaying(device, "B");
	expect(device.mediaSession.metadata).toMatchObject({ title: "B", artworkUri: null });
});

test("remote commands seek, pause and play", () => {
	const { mediaSession, audioEngine } = device;
	mediaSession.sendCommand({ type: "seek", positionMs: 30_000 });
	mediaSession.sendCommand({ type: "pause" });
	expect(mediaSession).toMatchObject({ status: "paused", positionMs: 30_000 });
	mediaSession.sendCommand({ type: "play" });
	expect([mediaSession.status, audioEngine.audiblePlayer?.positionMs]).toEqual(["playing", 30_000]);
});

test("the position is sent after a seek, and not with every progress event", () => {
	const { mediaSession, audioEngine, services } = device;
	const updateCount = mediaSession.stateUpdateCount;
	audioEngine.advance(20_000);
	services.playback.seek(45_000);
	expect(mediaSession.stateUpdateCount - updateCount).toBeLessThan(4);
	expect(mediaSession.positionMs).toBe(45_000);
});

test("clearing the queue removes the controls", async () => {
	device.services.playback.clearQueue();
	await waitUntil(() => device.mediaSession.metadata === null);
	expect(device.mediaSession.status).toBeNull();
});
