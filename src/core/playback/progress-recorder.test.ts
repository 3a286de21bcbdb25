import { addTracks, playToEnd, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { expect, jest, test } from "@jest/globals";

const getDevice = useTestDevice();

/** Returns the `listenedMs` of each play that is recorded from now on. */
function watchPlays(): () => number[] {
	const recordPlay = jest.spyOn(getDevice().services.history, "recordPlay");
	return () => recordPlay.mock.calls.map(([, listenedMs]) => listenedMs);
}

async function startTrack(durationMs: number): Promise<() => number[]> {
	const { playback } = await getDevice().launch();
	playback.playTracks(await addTracks(getDevice(), "local", "A", durationMs));
	await waitUntilPlaying(getDevice(), "A");
	return watchPlays();
}

test.each([
	[60_000, 30_000],
	[600_000, 240_000],
])("a track of %d ms counts once, after %d ms", async (durationMs, thresholdMs) => {
	const listPlays = await startTrack(durationMs);
	getDevice().audioEngine.advance(thresholdMs - 500);
	expect(listPlays()).toEqual([]);
	await playToEnd(getDevice());
	expect(listPlays()).toEqual([expect.closeTo(thresholdMs, -3)]);
});

test("seeking forward does not count as listening, in small steps either", async () => {
	const listPlays = await startTrack(60_000);
	for (let positionMs = 3000; positionMs < 60_000; positionMs += 3000) {
		getDevice().services.playback.seek(positionMs);
		getDevice().audioEngine.advance(250);
	}
	await playToEnd(getDevice());
	expect(listPlays()).toEqual([]);
});

test("seeking back after the threshold does not count again", async () => {
	const listPlays = await startTrack(60_000);
	getDevice().audioEngine.advance(40_000);
	getDevice().services.playback.seek(0);
	await playToEnd(getDevice());
	expect(listPlays()).toHaveLength(1);
});

test("each repetition counts", async () => {
	const listPlays = await startTrack(9000);
	getDevice().services.playback.setRepeatMode("one");
	await playToEnd(getDevice());
	await playToEnd(getDevice());
	expect(listPlays()).toHaveLength(2);
});

test.each([20_000, 31_000])(
	"a play that is killed at %d ms and resumed counts once",
	async (positionMs) => {
		await startTrack(60_000);
		const device = getDevice();
		const recordPlay = jest.spyOn(device.services.history, "recordPlay");
		device.audioEngine.advance(positionMs);
		await Promise.all(recordPlay.mock.results.map((result) => result.value));
		const { playback, history } = await device.relaunch();
		const earlierPlayCount = await history.countPlayEvents();
		const listPlays = watchPlays();
		playback.play();
		await playToEnd(device);
		expect(earlierPlayCount + listPlays().length).toBe(1);
	},
);
