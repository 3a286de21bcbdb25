import type { DownloadService } from "../downloads/download-service";
import type { StreamCache } from "../downloads/stream-cache";
import type { LibraryService } from "../library/library-service";
import type { AudioFormat } from "../models/audio-format";
import type { Track } from "../models/track";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import { createOriginalRequest } from "../sources/create-original-request";
import type { StreamOptions, StreamRequest } from "../sources/source-client";
import { SourceError } from "../sources/source-error";
import type { StreamService } from "../sources/stream-service";
import type { ReadonlyValue } from "../utilities/observable-value";
import { canPlayFormat, getCopyFormat, getTrackFormat } from "./format-support";

const TRANSCODE_BITRATE_KBPS = 320;

export interface ResolvedAudio extends StreamRequest {
	isLocalFile: boolean;
}

export interface ResolveOptions {
	startMs: number;
	/**
	 * How a track without a local copy is obtained. "verifiedStream" probes the link first, which
	 * renews a credential or names the failure. "cachedFile" waits for the whole file.
	 */
	strategy: "stream" | "verifiedStream" | "cachedFile";
	signal: AbortSignal;
}

export interface TrackResolverDependencies {
	platform: Pick<Platform, "configuration" | "fileSystem" | "audioDecoder">;
	networkType: ReadonlyValue<NetworkType>;
	library: Pick<LibraryService, "getTrack">;
	streams: Pick<StreamService, "resolve" | "verify" | "canTranscode">;
	streamCache: Pick<StreamCache, "getCachedPath" | "fetch" | "getOrCreateDerivedFile">;
	downloads: Pick<DownloadService, "reportMissingFile">;
}

/** Finds audio that the phone can decode: the download, else the cached copy, else the stream. */
export class TrackResolver {
	constructor(private readonly dependencies: TrackResolverDependencies) {}

	async resolve(trackId: number, options: ResolveOptions): Promise<ResolvedAudio> {
		const { library } = this.dependencies;
		// The row is read again, because a download can finish or be deleted between two attempts.
		const track = await library.getTrack(trackId);
		if (track === null) {
			throw new SourceError("notFound", `No track has trackId=${trackId}.`);
		}
		const copyPath = await this.findCopyPath(track);
		if (copyPath !== null) {
			return this.resolveCopy(track, copyPath);
		}
		if (track.sourceKind === "local") {
			const { url } = await this.resolveRequest(track, options, {});
			return this.resolveFile(track, url, getTrackFormat(track));
		}
		return this.resolveRemoteTrack(track, options);
	}

	private async findCopyPath(track: Track): Promise<string | null> {
		const { platform, downloads, streamCache } = this.dependencies;
		if (track.localPath !== null) {
			if (await platform.fileSystem.getFileInfo(track.localPath)) {
				return track.localPath;
			}
			await downloads.reportMissingFile(track.id);
		}
		return track.sourceKind === "local" ? null : streamCache.getCachedPath(track);
	}

	private async resolveRemoteTrack(track: Track, options: ResolveOptions): Promise<ResolvedAudio> {
		const { platform, networkType, streams, streamCache } = this.dependencies;
		if (networkType.get() === "none") {
			throw new SourceError("unreachable", `trackId=${track.id} has no local copy while offline.`);
		}
		const isSupported = canPlayFormat(getTrackFormat(track), platform.configuration);
		if (options.strategy === "cachedFile" || !(isSupported || streams.canTranscode(track))) {
			return this.resolveCopy(track, await streamCache.fetch(track, options.signal));
		}
		const streamOptions: StreamOptions = isSupported
			? {}
			: { maxBitrateKbps: TRANSCODE_BITRATE_KBPS, startMs: options.startMs };
		return { ...(await this.resolveRequest(track, options, streamOptions)), isLocalFile: false };
	}

	private async resolveRequest(
		track: Track,
		{ strategy }: ResolveOptions,
		streamOptions: StreamOptions,
	): Promise<StreamRequest> {
		const { streams } = this.dependencies;
		return strategy === "verifiedStream"
			? (await streams.verify(track, streamOptions)).request
			: streams.resolve(track, streamOptions);
	}

	private resolveCopy(track: Track, path: string): Promise<ResolvedAudio> {
		const uri = this.dependencies.platform.fileSystem.getUri(path);
		return this.resolveFile(track, uri, getCopyFormat(track, path));
	}

	private async resolveFile(
		track: Track,
		uri: string,
		format: AudioFormat,
	): Promise<ResolvedAudio> {
		const isSupported = canPlayFormat(format, this.dependencies.platform.configuration);
		const url = isSupported ? uri : await this.decodeFile(track, uri);
		return { ...createOriginalRequest(url), isLocalFile: true };
	}

	private async decodeFile(track: Track, sourceUri: string): Promise<string> {
		const { platform, streamCache } = this.dependencies;
		const path = await streamCache.getOrCreateDerivedFile(track, "wav", (destinationPath) =>
			platform.audioDecoder.decodeToWav(sourceUri, platform.fileSystem.getUri(destinationPath)),
		);
		return platform.fileSystem.getUri(path);
	}
}
