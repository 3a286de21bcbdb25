import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { addTracks } from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { expect, test } from "@jest/globals";
import fc from "fast-check";
import type { Services } from "../create-services";
import { getCurrentTrackId } from "./queue";

type Command = (services: Services, value: number) => unknown;

const getDevice = useTestDevice();

function createCommands(device: TestDevice, trackIds: number[]): Record<string, Command> {
	const getEntryId = ({ playback }: Services, index: number): number =>
		playback.queue.get().entryIds[index] ?? -1;
	return {
		playTracks: ({ playback }, startIndex) => playback.playTracks(trackIds, { startIndex }),
		togglePlayback: ({ playback }) => playback.togglePlayback(),
		next: ({ playback }) => playback.next(),
		previous: ({ playback }) => playback.previous(),
		seek: ({ playback }, seconds) => playback.seek(seconds * 1000),
		playNext: ({ playback }, index) => playback.playNext(trackIds.slice(index, index + 1)),
		playEntry: (services, index) => services.playback.playQueueEntry(getEntryId(services, index)),
		remove: (services, index) => services.playback.removeQueueEntry(getEntryId(services, index)),
		move: (services, index) => services.playback.moveQueueEntry(getEntryId(services, index), 1),
		cycleRepeatMode: ({ playback }) => playback.cycleRepeatMode(),
		clearQueue: ({ playback }) => playback.clearQueue(),
		openSamples: ({ samples }) => void samples.open(),
		closeSamples: ({ samples }) => samples.close(),
		playToEnd: () => device.audioEngine.audiblePlayer && device.audioEngine.advance(10_000),
		interrupt: () => device.audioEngine.interrupt(),
		endInterruption: () => device.audioEngine.endInterruption(),
		yieldToEventLoop: () => yieldToEventLoop(),
		waitUntilSettled: () => waitUntilSettled(device),
		relaunch: () => device.relaunch(),
	};
}

/** Settled means that the status, the shown track and the audible file all agree. */
function waitUntilSettled(device: TestDevice): Promise<boolean> {
	return waitUntil(() => {
		const { playback } = device.services;
		const shown = playback.nowPlaying.get();
		const audibleUrl = device.audioEngine.audiblePlayer?.source.url;
		const isQueueShown = (shown?.track?.id ?? null) === getCurrentTrackId(playback.queue.get());
		const isAudioShown =
			playback.status.get() === "paused"
				? audibleUrl === undefined
				: audibleUrl?.endsWith(`/${shown?.title}.mp3`);
		return isAudioShown === true && (isQueueShown || playback.mode.get().kind !== "queue");
	}, 10_000);
}

test("after any commands and relaunches, only the shown track is audible", async () => {
	const device = getDevice();
	await device.launch();
	const [a, b, c] = await addTracks(device, "local", "ABC", 6000);
	const [r, s] = await addTracks(device, "navidrome", "RS", 6000);
	device.networkMonitor.networkType.set("none");
	const commands = createCommands(device, [r, a, b, s, c] as number[]);
	const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(commands)), fc.nat(5)), {
		minLength: 5,
		maxLength: 30,
	});
	const property = fc.asyncProperty(steps, async (sequence) => {
		for (const [name, value] of sequence) {
			const result = commands[name]?.(device.services, value);
			// Awaiting a synchronous command would let the previous one's loading finish first.
			if (result instanceof Promise) {
				await result;
			}
			expect(device.audioEngine.openPlayers.length).toBeLessThanOrEqual(2);
		}
		await waitUntilSettled(device);
	});
	await fc.assert(property, { seed: 1, numRuns: 150, endOnFailure: true });
});
