import { waitUntilPaused, waitUntilPlaying } from "@dev/testing/playback-helpers";
import { createStation, forwardIcyMetadata, playStation } from "@dev/testing/radio-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { afterAll, beforeAll, beforeEach, expect, it } from "@jest/globals";
import type { Station } from "~/core/radio/station";
import { MOUNTS, type RunningIcecast, startIcecast } from "./icecast-server";

const getDevice = useTestDevice();
let icecast: RunningIcecast;

beforeAll(async () => {
	icecast = await startIcecast();
});

afterAll(() => icecast.close());

beforeEach(async () => {
	await getDevice().launch();
});

function createIcecastStation(path: string): Station {
	return createStation(getDevice(), "Icecast", { streamUrl: icecast.url + path });
}

it.each(Object.values(MOUNTS))("reads accented titles from %s as they change", async (mount) => {
	const device = getDevice();
	await icecast.setTitle(mount, "Inés Valcárcel - L'été à Cádiz");
	forwardIcyMetadata(await playStation(device, createIcecastStation(mount)));

	const onAir = await waitUntil(() => device.services.radio.current.get()?.onAir);
	expect(onAir).toMatchObject({ artist: "Inés Valcárcel", title: "L'été à Cádiz" });

	await icecast.setTitle(mount, "Nordlys Trio - Snøfall");
	await waitUntilPlaying(device, "Snøfall");
	expect(device.mediaSession.metadata).toMatchObject({ artist: "Nordlys Trio", album: "Icecast" });
});

it("plays the stream that Icecast's own .m3u file names", async () => {
	const player = await playStation(getDevice(), createIcecastStation(`${MOUNTS.utf8}.m3u`));
	expect(player.source.url).toBe(icecast.url + MOUNTS.utf8);
});

it("reports a mount without a source as unavailable", async () => {
	const device = getDevice();
	device.services.radio.playStation(createIcecastStation("/absent.mp3"));
	await waitUntilPaused(device);
	expect(device.services.radio.current.get()?.problem).toBe("unavailable");
});
