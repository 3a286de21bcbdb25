import {
	skipRetryDelaysUntil,
	waitUntilPaused,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import { createStation, playStation } from "@dev/testing/radio-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, it } from "@jest/globals";
import type { StationProblem } from "./station-connection";

const getDevice = useTestDevice();

beforeEach(async () => {
	await getDevice().launch();
});

function getProblem(): StationProblem | null | undefined {
	return getDevice().services.radio.current.get()?.problem;
}

async function playUntilGivenUp(streamUrl: string): Promise<void> {
	const device = getDevice();
	device.services.radio.playStation(createStation(device, "One", { streamUrl }));
	await waitUntilPaused(device);
}

it("opens a new connection after a stop, so no old audio plays", async () => {
	const device = getDevice();
	const firstPlayer = await playStation(device, createStation(device, "One"));

	device.services.playback.pause();
	await waitUntil(() => device.server.radio.listenerCount === 0);
	device.services.playback.play();
	await waitUntilPlaying(device);

	expect(firstPlayer.state).toBe("released");
	expect(device.audioEngine.players).toHaveLength(2);
	expect(device.server.radio.listenerCount).toBe(1);
});

it.each(["m3u", "pls"])("plays the inner address of an .%s file", async (format) => {
	const device = getDevice();
	const streamUrl = `${device.server.radio.url}/playlists/inner.${format}`;

	const player = await playStation(device, createStation(device, "One", { streamUrl }));

	expect(player.source).toMatchObject({
		url: device.server.radio.getStreamUrl("inner"),
		isLive: true,
	});
});

it.each(["m3u", "pls"])("reports an empty .%s file as unavailable", async (format) => {
	await playUntilGivenUp(`${getDevice().server.radio.url}/playlists/empty.${format}`);
	expect(getProblem()).toBe("unavailable");
});

it("plays a playlist's second mirror when the first fails", async () => {
	const device = getDevice();
	const { radio } = device.server;
	const text = `${radio.getStreamUrl("unavailable")}\n${radio.getStreamUrl("mirror")}`;
	device.server.interceptor = ({ path }, response, next) =>
		path === "/live.m3u" ? response.send(text) : next();
	const streamUrl = `${device.server.url}/live.m3u`;

	const player = await playStation(device, createStation(device, "One", { streamUrl }));

	expect(player.source.url).toBe(radio.getStreamUrl("mirror"));
});

it("reports a stream that never loads as unavailable, and retries on play", async () => {
	const device = getDevice();
	device.server.radio.isAvailable = false;
	await playUntilGivenUp(device.server.radio.getStreamUrl("One"));
	expect(getProblem()).toBe("unavailable");

	device.server.radio.isAvailable = true;
	device.services.playback.play();
	await waitUntilPlaying(device);
	expect(getProblem()).toBeNull();
});

it("times out on a server that accepts the connection and sends nothing", async () => {
	const device = getDevice();
	device.server.interceptor = () => undefined;
	device.services.radio.playStation(createStation(device, "One"));
	await waitUntil(() => device.server.requests.length === 1);

	device.clock.advance(30_000);

	await waitUntilPaused(device);
	expect(getProblem()).toBe("unavailable");
	expect(device.audioEngine.openPlayers).toEqual([]);
});

it("reports being offline without a request, until a network connects", async () => {
	const device = getDevice();
	device.networkMonitor.networkType.set("none");
	await playUntilGivenUp(device.server.radio.getStreamUrl("One"));
	expect(getProblem()).toBe("offline");
	expect(device.audioEngine.players).toEqual([]);

	device.networkMonitor.networkType.set("wifi");
	expect(getProblem()).toBeNull();
	expect(device.services.playback.status.get()).toBe("paused");
});

it("reconnects a dropped stream without a timer", async () => {
	const device = getDevice();
	const firstPlayer = await playStation(device, createStation(device, "One"));
	device.clock.stopTimers();

	device.server.radio.dropListeners();

	await waitUntil(() => firstPlayer.state === "released");
	await waitUntilPlaying(device);
	expect(device.audioEngine.players).toHaveLength(2);
});

it("reconnects a stream that stalls without an error", async () => {
	const device = getDevice();
	const firstPlayer = await playStation(device, createStation(device, "One"));

	firstPlayer.stall();
	device.clock.advance(30_000);

	await waitUntilPlaying(device);
	expect(firstPlayer.state).toBe("released");
});

it("resumes when the network returns", async () => {
	const device = getDevice();
	await playStation(device, createStation(device, "One"));
	device.networkMonitor.networkType.set("none");
	device.server.radio.dropListeners();
	await waitUntil(() => getProblem() === "offline");

	device.networkMonitor.networkType.set("cellular");

	await waitUntilPlaying(device);
	expect(getProblem()).toBeNull();
});

it("stops retrying after nine failed reconnections", async () => {
	const device = getDevice();
	await playStation(device, createStation(device, "One"));

	device.server.radio.isAvailable = false;
	device.server.radio.dropListeners();
	await skipRetryDelaysUntil(device, "paused");

	expect(getProblem()).toBe("unavailable");
	expect(device.audioEngine.players).toHaveLength(1 + 9);
});

it("keeps reconnecting a stream that plays for a while between drops", async () => {
	const device = getDevice();
	await playStation(device, createStation(device, "One"));

	for (let dropCount = 0; dropCount < 12; dropCount++) {
		device.audioEngine.advance(20_000);
		device.audioEngine.audiblePlayer?.emit({ type: "ended" });
		await waitUntilPlaying(device);
	}

	expect(device.audioEngine.players).toHaveLength(13);
});

it("does not reconnect after a stop during the retry delay", async () => {
	const device = getDevice();
	await playStation(device, createStation(device, "One"));
	device.server.radio.isAvailable = false;
	device.server.radio.dropListeners();
	await waitUntil(() => device.audioEngine.players[1]?.state === "released");

	device.services.playback.pause();
	device.clock.advance(60_000);
	await device.services.radio.listFavorites();

	expect(device.audioEngine.openPlayers).toEqual([]);
	expect(getProblem()).toBeNull();
});
