import { getFileExtension } from "../models/audio-format";
import type { Track } from "../models/track";
import { subscribeToSetting } from "../settings/subscribe-to-setting";
import { runInBackground, throwIfCancelled } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import { CacheStore } from "./cache-store";
import type { DownloadDependencies } from "./dependencies";
import type { WaitReason } from "./network-policy";
import type { TransferService } from "./transfer-service";

const STREAM_VARIANT = "stream";
/** Keeps two prefetched files from evicting the one that is playing. */
const MAX_PREFETCH_SHARE_OF_LIMIT = 1 / 3;

export interface StreamCacheDependencies
	extends Pick<DownloadDependencies, "platform" | "database" | "events" | "settings"> {
	transfers: TransferService;
	waitReason: ReadonlyValue<WaitReason | null>;
}

interface RunningPrefetch {
	track: Track;
	controller: AbortController;
	completion: Promise<unknown>;
}

/** Temporary copies of remote tracks. A returned path's extension names the file's real format. */
export class StreamCache {
	private readonly store: CacheStore;
	/** The requested tracks that have not been attempted to the end, the running one included. */
	private pendingTracks: Track[] = [];
	private runningPrefetch: RunningPrefetch | null = null;

	constructor(private readonly dependencies: StreamCacheDependencies) {
		this.store = new CacheStore(dependencies);
	}

	start(): void {
		const { events, settings, waitReason } = this.dependencies;
		const trimInBackground = (): void => runInBackground("Trimming the cache", this.store.trim());
		trimInBackground();
		events.on("tracksRemoved", trimInBackground);
		subscribeToSetting(settings, "cacheLimitMegabytes", trimInBackground);
		waitReason.subscribe(() => this.synchronizePrefetch());
	}

	async getCachedPath(track: Track): Promise<string | null> {
		return this.store.findPath(await this.store.createKey(track.id, STREAM_VARIANT));
	}

	/** Replaces the previous request. The tracks are copied in order, when the network allows it. */
	prefetch(tracks: Track[]): void {
		const maxSizeBytes = this.store.getLimitBytes() * MAX_PREFETCH_SHARE_OF_LIMIT;
		this.pendingTracks = tracks.filter(
			(track) => !track.isAvailableOffline && (track.sizeBytes ?? 0) <= maxSizeBytes,
		);
		this.synchronizePrefetch();
	}

	/** Copies a remote track now, on any network. Rejects with SourceError, TransferError or CancelledError. */
	async fetch(track: Track, signal = new AbortController().signal): Promise<string> {
		const running = this.runningPrefetch;
		if (running?.track.id === track.id) {
			const abortPrefetch = (): void => running.controller.abort();
			signal.addEventListener("abort", abortPrefetch);
			await running.completion;
			signal.removeEventListener("abort", abortPrefetch);
		}
		return this.copyTrack(track, true, signal);
	}

	/** `create` writes the file, such as a decoded copy of `track`, to the FileSystem path that it is given. */
	async getOrCreateDerivedFile(
		track: Track,
		extension: string,
		create: (destinationPath: string) => Promise<void>,
	): Promise<string> {
		const key = await this.store.createKey(track.id, extension);
		const cachedPath = await this.store.findPath(key);
		if (cachedPath !== null) {
			return cachedPath;
		}
		const temporaryPath = await this.dependencies.transfers.createTemporaryPath(extension);
		try {
			await create(temporaryPath);
		} catch (error) {
			await this.dependencies.platform.fileSystem.deleteFile(temporaryPath);
			throw error;
		}
		return this.store.addFile(key, temporaryPath, extension);
	}

	getSizeBytes(): Promise<number> {
		return this.store.getSizeBytes();
	}

	/** Downloads lie in another directory, and stay. */
	clear(): Promise<void> {
		this.prefetch([]);
		return this.store.clear();
	}

	private async copyTrack(track: Track, isUrgent: boolean, signal: AbortSignal): Promise<string> {
		const { transfers } = this.dependencies;
		const key = await this.store.createKey(track.id, STREAM_VARIANT);
		const cachedPath = await this.store.findPath(key);
		if (cachedPath !== null) {
			return cachedPath;
		}
		throwIfCancelled(signal);
		try {
			const file = await transfers.transferTrack(track, { quality: "original", isUrgent, signal });
			return await this.store.addFile(key, file.path, getFileExtension(file.format));
		} finally {
			transfers.acknowledgeEndedTasks();
		}
	}

	private synchronizePrefetch(): void {
		const tracks = this.dependencies.waitReason.get() === null ? this.pendingTracks : [];
		const running = this.runningPrefetch;
		if (running && !tracks.some((track) => track.id === running.track.id)) {
			running.controller.abort();
		} else if (!running && tracks[0]) {
			this.startPrefetch(tracks[0]);
		}
	}

	/** A failure is not reported: the track is streamed when its turn comes. */
	private startPrefetch(track: Track): void {
		const controller = new AbortController();
		const copying = this.copyTrack(track, false, controller.signal);
		const completion = Promise.allSettled([copying]).then(() => {
			this.runningPrefetch = null;
			if (!controller.signal.aborted) {
				this.pendingTracks = this.pendingTracks.filter(({ id }) => id !== track.id);
			}
			this.synchronizePrefetch();
		});
		this.runningPrefetch = { track, controller, completion };
	}
}
