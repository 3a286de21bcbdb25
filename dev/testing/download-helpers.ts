import type { Request, RequestHandler } from "express";
import type { Services } from "~/core/create-services";
import { CACHE_DIRECTORY } from "~/core/downloads/cache-store";
import { DOWNLOADS_DIRECTORY } from "~/core/downloads/download-files";
import type { FailureCause } from "~/core/downloads/transfer-error";
import { TRANSFERS_DIRECTORY } from "~/core/downloads/transfer-task";
import type { DownloadState, Track } from "~/core/models/track";
import type { FakeFile } from "../servers/fake-library";
import type { RemoteProvider } from "../servers/fake-providers-server";
import { type AudioFixtureOptions, createFakeFile } from "./audio-fixtures";
import { connectFakeSource, listSongs } from "./connect-fake-source";
import type { TestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

export interface RemoteSong {
	id: number;
	track: Track;
	file: FakeFile;
}

export type RemoteSongs<Titles extends string[]> = { [Index in keyof Titles]: RemoteSong };

/** Launches the app with one source that holds a song for each title. */
export async function launchWithRemoteSongs<const Titles extends string[]>(
	device: TestDevice,
	titles: Titles,
	{ provider = "navidrome", ...options }: AudioFixtureOptions & { provider?: RemoteProvider } = {},
): Promise<RemoteSongs<Titles>> {
	const files = await Promise.all(
		titles.map((title) => createFakeFile(`Music/${title}.mp3`, options)),
	);
	await device.launch();
	await connectFakeSource(device, provider, files);
	const tracksByTitle = new Map(
		(await listSongs(device.services)).map((song) => [song.title, song]),
	);
	return files.map((file, index) => {
		const track = tracksByTitle.get(titles[index] as string) as Track;
		return { id: track.id, track, file };
	}) as RemoteSongs<Titles>;
}

export async function waitUntilDownloadsEnd(services: Services): Promise<void> {
	await waitUntil(
		async () =>
			(await services.downloads.getSummary()).pendingCount === 0 &&
			services.downloads.progress.get().size === 0,
	);
}

/** Resolves when each track is `done` or `failed`. */
export async function downloadTracks(services: Services, trackIds: number[]): Promise<void> {
	await services.downloads.enqueue(trackIds);
	await waitUntilDownloadsEnd(services);
}

export async function getDownloadStates(
	services: Services,
	trackIds: number[],
): Promise<DownloadState[]> {
	return (await services.library.getTracks(trackIds)).map((track) => track.downloadState);
}

export async function findFailureCause(
	downloads: Services["downloads"],
	trackId: number,
): Promise<FailureCause | null> {
	const items = await downloads.listItems({ offset: 0, limit: 1000 });
	return items.find((item) => item.track.id === trackId)?.failureCause ?? null;
}

export async function readDownload(
	device: TestDevice,
	trackId: number,
): Promise<Uint8Array | null> {
	const track = await device.services.library.getTrack(trackId);
	return track?.localPath ? device.fileSystem.readBytes(track.localPath) : null;
}

/** The paths of all downloads, cached copies and partial files. */
export async function listAudioPaths(device: TestDevice): Promise<string[]> {
	const paths: string[] = [];
	for (const directory of [DOWNLOADS_DIRECTORY, CACHE_DIRECTORY, TRANSFERS_DIRECTORY]) {
		const files = await device.fileSystem.listFiles(directory);
		paths.push(...files.map((file) => `${directory}/${file.name}`));
	}
	return paths;
}

/** A downloader task's request to a media server, as opposed to the probes before it. */
export function isTransferRequest(request: Request): boolean {
	return /\/stream/.test(request.path) && !/^bytes=0-\d$/.test(request.headers.range ?? "");
}

export function interceptTransfers(device: TestDevice, handler: RequestHandler): void {
	device.server.interceptor = (request, response, next) =>
		isTransferRequest(request) ? handler(request, response, next) : next();
}

/** Starts the song's download, and resolves when its transfer stalls after `byteCount` bytes. */
export async function startStalledDownload(
	device: TestDevice,
	song: RemoteSong,
	byteCount: number,
): Promise<void> {
	interceptTransfers(device, (_request, response) => {
		device.server.interceptor = null;
		response.set("Content-Length", String(song.file.bytes.length));
		response.write(song.file.bytes.subarray(0, byteCount));
	});
	await device.services.downloads.enqueue([song.id]);
	await waitUntil(() => device.services.downloads.progress.get().get(song.id));
}

export interface HeldTransfers {
	/** Resolves when `transferCount` transfers have reached the server. */
	waitForCount(transferCount: number): Promise<void>;
	/** Answers the held transfers, and stops holding new ones. */
	release(): void;
}

/** Keeps the server from answering transfers, so that a test can act while they run. */
export function holdTransfers(device: TestDevice): HeldTransfers {
	const continuations: (() => void)[] = [];
	interceptTransfers(device, (_request, _response, next) => continuations.push(next));
	return {
		waitForCount: async (transferCount) => {
			await waitUntil(() => continuations.length >= transferCount);
		},
		release: () => {
			device.server.interceptor = null;
			for (const continueRequest of continuations) {
				continueRequest();
			}
		},
	};
}
