import { sendBody } from "@dev/servers/send-content";
import {
	addFiles,
	addTracks,
	collectNotices,
	createEncodedFile,
	interceptStreams,
	playToEnd,
	skipRetryDelaysUntil,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import type { PlaybackController } from "./playback-controller";

const DURATION_MS = 240_000;
const getDevice = useTestDevice();
let device: TestDevice;
let playback: PlaybackController;
let notices: string[];

beforeEach(async () => {
	device = getDevice();
	({ playback } = await device.launch());
	notices = collectNotices(device);
});

async function playUntil(positionMs: number, provider: "navidrome" | "dropbox"): Promise<void> {
	playback.playTracks(await addTracks(device, provider, "A", DURATION_MS));
	await waitUntilPlaying(device, "A");
	device.audioEngine.advance(positionMs);
}

async function expectPlaybackAt(positionMs: number): Promise<void> {
	await waitUntilPlaying(device);
	device.audioEngine.advance(250);
	expect(Math.abs(playback.positionMs.get() - positionMs)).toBeLessThan(1500);
	expect(notices).toEqual([]);
}

function getFirstBytes(fraction: number): Uint8Array {
	const bytes = device.server.getLibrary("navidrome").files[0]?.bytes as Uint8Array;
	return bytes.subarray(0, bytes.length * fraction);
}

describe("a dropped connection", () => {
	test("at 180 s of 240 s resumes at 180 s, and one play is counted", async () => {
		const trackIds = await addTracks(device, "navidrome", "A", DURATION_MS);
		interceptStreams(device, 1, (_request, response, next) => {
			response.locals.contentFaults = { resetAfterBytes: getFirstBytes(0.75).length };
			next();
		});
		playback.playTracks(trackIds);
		await playToEnd(device);
		await expectPlaybackAt(180_000);
		await playToEnd(device);
		await waitUntil(() => playback.nowPlaying.get()?.track?.playCount);
		expect(await device.services.history.countPlayEvents()).toBe(1);
	});

	test("that looks like the end resumes at the same position", async () => {
		const trackIds = await addTracks(device, "navidrome", "A", DURATION_MS);
		interceptStreams(device, 1, (_request, response) => sendBody(response, getFirstBytes(0.75)));
		playback.playTracks(trackIds);
		await playToEnd(device);
		await expectPlaybackAt(180_000);
	});

	test("is retried with delays while the server is unreachable", async () => {
		await playUntil(60_000, "navidrome");
		interceptStreams(device, 5, (request) => request.socket.destroy());
		await device.audioEngine.audiblePlayer?.reconnect();
		await skipRetryDelaysUntil(device, "playing");
		await expectPlaybackAt(60_000);
	});

	test("stops at its position with a notice when the server stays unreachable", async () => {
		await playUntil(60_000, "navidrome");
		device.server.faults.isUnreachable = true;
		await device.audioEngine.audiblePlayer?.reconnect();
		await skipRetryDelaysUntil(device, "paused");
		expect([playback.positionMs.get(), ...notices]).toEqual([
			60_000,
			"nothingPlayable A unreachable",
		]);
	});
});

describe("a stall", () => {
	test("shows buffering until audio arrives again", async () => {
		await playUntil(10_000, "navidrome");
		const statuses: string[] = [];
		playback.status.subscribe((status) => statuses.push(status));
		await device.audioEngine.audiblePlayer?.reconnect();
		expect(statuses).toEqual(["buffering", "playing"]);
	});

	test("without an error is reloaded at the same position after the timeout", async () => {
		await playUntil(10_000, "navidrome");
		device.audioEngine.audiblePlayer?.stall();
		device.clock.advance(30_000);
		await expectPlaybackAt(10_000);
	});

	test("is reloaded on a network change, with timers stopped", async () => {
		await playUntil(10_000, "navidrome");
		device.clock.stopTimers();
		device.audioEngine.audiblePlayer?.stall();
		device.networkMonitor.networkType.set("cellular");
		await expectPlaybackAt(10_000);
	});

	test("without a network waits, and resumes when the network returns", async () => {
		await playUntil(10_000, "navidrome");
		device.clock.stopTimers();
		device.networkMonitor.networkType.set("none");
		const setTimer = jest.spyOn(device.clock, "setTimer");
		await device.audioEngine.audiblePlayer?.reconnect();
		await waitUntil(() => setTimer.mock.calls.length > 1);
		expect(playback.status.get()).toBe("buffering");
		device.networkMonitor.networkType.set("cellular");
		await expectPlaybackAt(10_000);
	});
});

test("a network change does not interrupt audio that is buffered", async () => {
	await playUntil(10_000, "navidrome");
	const player = device.audioEngine.audiblePlayer;
	device.networkMonitor.networkType.set("cellular");
	expect(device.audioEngine.audiblePlayer).toBe(player);
});

test("a link that expired during a pause is replaced, at the same position", async () => {
	await playUntil(60_000, "dropbox");
	const player = device.audioEngine.audiblePlayer;
	playback.pause();
	device.server.getProvider("dropbox").expireTokens();
	playback.play();
	await player?.reconnect();
	await expectPlaybackAt(60_000);
	expect(device.audioEngine.audiblePlayer?.source.url).not.toBe(player?.source.url);
});

test("a failure during a pause causes no request until play", async () => {
	await playUntil(60_000, "navidrome");
	const player = device.audioEngine.audiblePlayer;
	playback.pause();
	player?.emit({ type: "failed" });
	expect([playback.status.get(), device.audioEngine.openPlayers]).toEqual(["paused", []]);
	playback.play();
	await expectPlaybackAt(60_000);
});

test("audio that is shorter than its listed duration ends after one retry", async () => {
	const trackIds = await addTracks(device, "navidrome", "A", DURATION_MS);
	const file = device.server.getLibrary("navidrome").files[0];
	Object.assign(file ?? {}, { bytes: getFirstBytes(0.5) });
	interceptStreams(device, 1, (_request, response) => sendBody(response, getFirstBytes(1)));
	playback.playTracks(trackIds);
	await playToEnd(device);
	await waitUntilPlaying(device);
	device.audioEngine.audiblePlayer?.emit({ type: "ended" });
	expect([playback.status.get(), ...notices]).toEqual(["paused"]);
});

describe("a transcode without a length or ranges", () => {
	async function playTranscode(provider: "navidrome" | "subsonic"): Promise<void> {
		const file = await createEncodedFile("A.aiff", { codec: "pcm_s8", durationMs: DURATION_MS });
		playback.playTracks(await addFiles(device, provider, [file]));
		await waitUntilPlaying(device, "A");
		device.audioEngine.advance(1000);
	}

	test("shows 4:00 and continues at 120 s through the server's offset", async () => {
		await playTranscode("navidrome");
		playback.seek(120_000);
		await expectPlaybackAt(120_000);
		expect(device.audioEngine.audiblePlayer?.source.url).toContain("timeOffset=120");
		expect(playback.nowPlaying.get()?.durationMs).toBe(DURATION_MS);
	});

	test("continues at 120 s from a cached file when the server has no offset", async () => {
		await playTranscode("subsonic");
		playback.seek(120_000);
		await expectPlaybackAt(120_000);
		expect(device.audioEngine.audiblePlayer?.source.url).toMatch(/^file:/);
		expect(playback.nowPlaying.get()?.durationMs).toBeCloseTo(DURATION_MS, -3);
	});

	test("follows the last of two quick seeks", async () => {
		await playTranscode("navidrome");
		playback.seek(200_000);
		await waitUntil(() => device.audioEngine.openPlayers.length > 0);
		playback.seek(150_000);
		await expectPlaybackAt(150_000);
	});
});
