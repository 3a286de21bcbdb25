import {
	addTracks,
	getCurrentTitle,
	getQueueTitles,
	waitUntilPaused,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import { createStation, forwardIcyMetadata, playStation } from "@dev/testing/radio-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, expect, it } from "@jest/globals";
import { findCuratedStation } from "./curated-stations";
import type { Station } from "./station";

const getDevice = useTestDevice();
const FIP = findCuratedStation("fip") as Station;

beforeEach(async () => {
	await getDevice().launch();
});

it("shows a title with apostrophes whole, and the station's name after an empty title", async () => {
	const device = getDevice();
	device.server.radio.fields = { title: "Guns N' Roses - Don't Cry" };
	forwardIcyMetadata(await playStation(device, FIP));

	await waitUntilPlaying(device, "Don't Cry");
	expect(device.mediaSession.metadata).toMatchObject({ artist: "Guns N' Roses", album: "FIP" });

	device.server.radio.fields = { title: "" };
	await waitUntilPlaying(device, "FIP");
	expect(device.mediaSession.metadata).toMatchObject({ title: "FIP", artist: null });
});

it.each(["utf8", "latin1"] as const)("reads a title that is sent as %s", async (encoding) => {
	const device = getDevice();
	device.server.radio.fields = { title: "Inés - Café; Été", encoding };
	forwardIcyMetadata(await playStation(device, FIP));

	const onAir = await waitUntil(() => device.services.radio.current.get()?.onAir);

	expect(onAir).toMatchObject({ artist: "Inés", title: "Café; Été" });
});

it("shows the cover on the lock screen without timers, and the logo during an advertisement", async () => {
	const device = getDevice();
	const { radio } = device.server;
	radio.fields = { title: "A - B", url: radio.getCoverUrl(0) };
	device.clock.stopTimers();
	forwardIcyMetadata(await playStation(device, FIP));
	await waitUntilPlaying(device, "B");
	expect(device.mediaSession.metadata?.artworkUri).toBe(radio.getCoverUrl(0));

	radio.fields = { title: "START_AD_BREAK_6000" };

	await waitUntilPlaying(device, "FIP");
	expect(device.mediaSession.metadata).toMatchObject({
		artworkUri: expect.stringMatching(/^file:.*\/fip\.jpg$/),
		durationMs: null,
	});
});

it("does not carry a title over to the next station", async () => {
	const device = getDevice();
	device.server.radio.fields = { title: "A - B" };
	forwardIcyMetadata(await playStation(device, FIP));
	await waitUntilPlaying(device, "B");

	await playStation(device, createStation(device, "Two"));

	expect(getCurrentTitle(device)).toBe("Two");
});

it("steps through the list that the station was started from, and wraps around", async () => {
	const device = getDevice();
	const stations = ["One", "Two", "Three"].map((name) => createStation(device, name));
	await playStation(device, stations[1] as Station, stations);

	const titles = (["next", "next", "previous", "previous"] as const).map((type) => {
		device.mediaSession.sendCommand({ type });
		return getCurrentTitle(device);
	});

	expect(titles).toEqual(["Three", "One", "Three", "Two"]);
	await waitUntilPlaying(device, "Two");
	expect(device.audioEngine.openPlayers).toHaveLength(1);
});

it("keeps the connection on next when the list has no other station", async () => {
	const device = getDevice();
	const player = await playStation(device, FIP, [FIP]);

	device.services.playback.next();

	expect(player.isAudible).toBe(true);
	expect(device.services.radio.current.get()?.canSkip).toBe(false);
});

it("returns to the music queue at its track and position", async () => {
	const device = getDevice();
	const { playback, radio } = device.services;
	playback.playTracks(await addTracks(device, "local", "ABC"), { startIndex: 1 });
	await waitUntilPlaying(device, "B");
	device.audioEngine.advance(4000);
	await playStation(device, FIP);

	playback.activateQueueMode();
	playback.play();

	await waitUntilPlaying(device, "B");
	expect(await getQueueTitles(device)).toBe("ABC");
	expect(device.audioEngine.audiblePlayer?.positionMs).toBe(4000);
	expect(radio.current.get()).toBeNull();
	await waitUntil(() => device.server.radio.listenerCount === 0);
});

it("stops and disconnects when the sleep timer ends in the background", async () => {
	const device = getDevice();
	await playStation(device, FIP);
	device.clock.stopTimers();

	device.services.playback.sleepTimer.start(1);
	device.audioEngine.advance(70_000);

	await waitUntilPaused(device);
	expect(device.audioEngine.openPlayers).toEqual([]);
	expect((await playStation(device, FIP)).volume).toBe(1);
});

it("stops when the headphones are unplugged", async () => {
	const device = getDevice();
	await playStation(device, FIP);

	device.audioEngine.unplugHeadphones();

	expect(device.services.playback.status.get()).toBe("paused");
	expect(device.audioEngine.openPlayers).toEqual([]);
});
