import { downloadTracks } from "@dev/testing/download-helpers";
import {
	addFiles,
	addTracks,
	createEncodedFile,
	waitUntilPlaying,
} from "@dev/testing/playback-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, expect, test } from "@jest/globals";
import { CLOUD_PROVIDERS, SERVER_PROVIDERS } from "../models/source";
import type { Track } from "../models/track";

const getDevice = useTestDevice();
let device: TestDevice;

beforeEach(async () => {
	device = getDevice();
	await device.launch();
});

async function playAndGetUrl(trackIds: number[]): Promise<string | undefined> {
	device.services.playback.playTracks(trackIds);
	await waitUntilPlaying(device);
	return device.audioEngine.audiblePlayer?.source.url;
}

async function getFirstTrack(trackIds: number[]): Promise<Track> {
	return (await device.services.library.getTracks(trackIds))[0] as Track;
}

test.each([...CLOUD_PROVIDERS, ...SERVER_PROVIDERS])(
	"a %s track streams, also after its tokens and links expired",
	async (provider) => {
		const trackIds = await addTracks(device, provider, "A");
		expect(await playAndGetUrl(trackIds)).toContain(device.server.url);
		device.server.getProvider(provider).expireTokens();
		expect(await playAndGetUrl(trackIds)).toContain(device.server.url);
	},
);

test("a cached copy is preferred to the stream, and a download to both", async () => {
	const trackIds = await addTracks(device, "navidrome", "A");
	const cachedPath = await device.services.streamCache.fetch(await getFirstTrack(trackIds));
	expect(await playAndGetUrl(trackIds)).toBe(device.fileSystem.getUri(cachedPath));
	await downloadTracks(device.services, trackIds);
	const { localPath } = await getFirstTrack(trackIds);
	expect(await playAndGetUrl(trackIds)).toBe(device.fileSystem.getUri(localPath ?? ""));
});

test("a download whose file is gone streams, and is reset to none", async () => {
	const trackIds = await addTracks(device, "navidrome", "A");
	await downloadTracks(device.services, trackIds);
	await device.fileSystem.deleteFile((await getFirstTrack(trackIds)).localPath ?? "");
	expect(await playAndGetUrl(trackIds)).toContain(device.server.url);
	expect((await getFirstTrack(trackIds)).downloadState).toBe("none");
});

test.each([
	["A.wma", "wmav2", "local"],
	["A.aiff", "pcm_s16be", "local"],
	["A.m4a", "alac", "local"],
	["A.wma", "wmav2", "dropbox"],
] as const)("%s with codec %s from %s is decoded into the cache", async (name, codec, provider) => {
	const file = await createEncodedFile(name, { codec, durationMs: 3000 });
	expect(await playAndGetUrl(await addFiles(device, provider, [file]))).toMatch(/^file:.*\.wav$/);
});

test("an undecodable format streams as a transcode where the server has a transcoder", async () => {
	const file = await createEncodedFile("A.wma", { codec: "wmav2", durationMs: 3000 });
	expect(await playAndGetUrl(await addFiles(device, "navidrome", [file]))).toContain("format=mp3");
});

test.each(["dropbox", "navidrome"] as const)(
	"a WMA download from %s plays offline",
	async (provider) => {
		const file = await createEncodedFile("A.wma", { codec: "wmav2", durationMs: 3000 });
		const trackIds = await addFiles(device, provider, [file]);
		await downloadTracks(device.services, trackIds);
		device.networkMonitor.networkType.set("none");
		expect(await playAndGetUrl(trackIds)).toMatch(provider === "dropbox" ? /\.wav$/ : /\.mp3$/);
	},
);
