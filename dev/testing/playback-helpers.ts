import type { RequestHandler } from "express";
import type { PlaybackStatus } from "~/core/platform/media-session";
import type { PlaybackNotice } from "~/core/playback/playback-mode";
import type { FakeFile } from "../servers/fake-library";
import type { RecordedRequest, RemoteProvider } from "../servers/fake-providers-server";
import { createFakeFile } from "./audio-fixtures";
import { connectFakeSource, listSongs, scanPhoneFiles } from "./connect-fake-source";
import { runFfmpeg } from "./encoded-audio";
import type { TestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

/** Adds files to a source of the launched app, and returns their track ids in order. */
export async function addFiles(
	device: TestDevice,
	provider: RemoteProvider | "local",
	files: FakeFile[],
): Promise<number[]> {
	await (provider === "local"
		? scanPhoneFiles(device, files)
		: connectFakeSource(device, provider, files));
	const tracks = await listSongs(device.services);
	return files.map((file) => tracks.find((track) => track.title === file.tags?.title)?.id ?? -1);
}

/** Adds one MP3 for each character of `titles`. */
export async function addTracks(
	device: TestDevice,
	provider: RemoteProvider | "local",
	titles: string,
	durationMs = 12_000,
): Promise<number[]> {
	const files = [...titles].map((title) => createFakeFile(`Music/${title}.mp3`, { durationMs }));
	return addFiles(device, provider, await Promise.all(files));
}

/** Encodes silence with ffmpeg, in the container that the extension of `fileName` names. */
export async function createEncodedFile(
	fileName: string,
	{ codec, durationMs }: { codec: string; durationMs: number },
): Promise<FakeFile> {
	const options = `-f lavfi -i anullsrc=r=8000:cl=mono -t ${durationMs / 1000} -c:a ${codec}`;
	const file = await createFakeFile(`Music/${fileName}`);
	const tags = file.tags && { ...file.tags, durationMs, codec };
	return { ...file, tags, bytes: runFfmpeg(options, fileName) };
}

export function getCurrentTitle(device: TestDevice): string | null {
	return device.services.playback.nowPlaying.get()?.title ?? null;
}

/** The titles in play order, joined. */
export async function getQueueTitles(device: TestDevice): Promise<string> {
	const { library, playback } = device.services;
	const tracks = await library.getTracks([...playback.queue.get().trackIds]);
	return tracks.map((track) => track.title).join("");
}

export async function waitUntilPlaying(device: TestDevice, title?: string): Promise<void> {
	await waitUntil(
		() =>
			device.audioEngine.audiblePlayer !== null &&
			device.services.playback.status.get() === "playing" &&
			(title === undefined || getCurrentTitle(device) === title),
	);
}

export async function waitUntilPaused(device: TestDevice): Promise<void> {
	await waitUntil(() => device.services.playback.status.get() === "paused");
}

/**
 * Moves the clock past retry delays until playback has `status`. FakeClock.skipDelays would also
 * skip the stall timeout of a player that is still loading.
 */
export async function skipRetryDelaysUntil(
	device: TestDevice,
	status: PlaybackStatus,
): Promise<void> {
	await waitUntil(() => {
		if (device.audioEngine.openPlayers.length === 0) {
			device.clock.advance(1000);
		}
		return device.services.playback.status.get() === status;
	});
}

export async function waitUntilPreloaded(device: TestDevice): Promise<void> {
	await waitUntil(() =>
		device.audioEngine.openPlayers.some((player) => player.state === "ready" && !player.shouldPlay),
	);
}

/** Waits until `title` plays, and plays it until it ends or its source fails. */
export async function playToEnd(device: TestDevice, title?: string): Promise<void> {
	await waitUntilPlaying(device, title);
	device.audioEngine.advance(3_600_000);
}

/** The returned array receives "code title cause" for each later notice. */
export function collectNotices(device: TestDevice): string[] {
	const notices: string[] = [];
	device.services.playback.notice.subscribe((notice: PlaybackNotice | null) => {
		notices.push(`${notice?.code} ${notice?.track.title} ${notice?.cause}`);
	});
	return notices;
}

/** Runs `handler` in place of the next `requestCount` Subsonic content requests. */
export function interceptStreams(
	device: TestDevice,
	requestCount: number,
	handler: RequestHandler,
): void {
	let remainingCount = requestCount;
	device.server.interceptor = (request, response, next) =>
		isStreamRequest(request) && remainingCount-- > 0 ? handler(request, response, next) : next();
}

function isStreamRequest(request: Pick<RecordedRequest, "url">): boolean {
	return request.url.includes("/rest/stream");
}
