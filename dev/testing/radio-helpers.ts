import type { Station } from "~/core/radio/station";
import { watchIcyMetadata } from "../fakes/watch-icy-metadata";
import type { FakeAudioPlayer } from "../node/fake-audio-player";
import { waitUntilPlaying } from "./playback-helpers";
import type { TestDevice } from "./test-device";

/** A directory station called `name` that the fake radio serves. */
export function createStation(
	device: TestDevice,
	name: string,
	changes: Partial<Station> = {},
): Station {
	return {
		id: name,
		name,
		streamUrl: device.server.radio.getStreamUrl(name),
		logoUrl: null,
		country: "FR",
		category: "music",
		origin: "directory",
		...changes,
	};
}

/** Resolves with the station's player once it is audible. */
export async function playStation(
	device: TestDevice,
	station: Station,
	stations?: Station[],
): Promise<FakeAudioPlayer> {
	device.services.radio.playStation(station, stations);
	await waitUntilPlaying(device);
	return device.audioEngine.audiblePlayer as FakeAudioPlayer;
}

/** Makes `player` report its stream's ICY metadata, until the server closes the stream. */
export function forwardIcyMetadata(player: FakeAudioPlayer): void {
	watchIcyMetadata(
		player.source.url,
		(metadata) => player.emit({ type: "metadata", metadata }),
		new AbortController().signal,
	);
}
