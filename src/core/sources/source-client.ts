import type { LyricLine } from "../models/lyrics";
import type { CloudProvider, ServerProvider, SourceDirectory } from "../models/source";
import type { SourceTags, TrackLocator } from "../models/track";
import type { Platform } from "../platform";

export interface ListedTrack extends TrackLocator {
	/** "/"-separated, ending in the file name. */
	path: string;
	modifiedAt: number | null;
	/** Null makes the scanner read the tags from the file, which requires `sizeBytes`. */
	tags: SourceTags | null;
	/** For fetchCover. Tracks that share a cover should share the id; a new image needs a new id. */
	coverId: string | null;
	/** For fetchLyrics. Null when the source is known to have no lyrics for the track. */
	lyricsId: string | null;
}

export interface ListingPage {
	tracks: ListedTrack[];
	unsupportedCount: number;
	unreadableCount: number;
}

export interface ListingOptions {
	/** Directories whose content must be left out. Only descendants of the listed one apply. */
	excludedDirectories: SourceDirectory[];
	signal: AbortSignal;
}

export interface StreamOptions {
	/** Requests an MP3 transcode at this bitrate. Absent or unsupported, the original is sent. */
	maxBitrateKbps?: number;
	/** The track position at which a transcode should begin. */
	startMs?: number;
	/** Set after the content request was refused, so that a cached token is not used again. */
	shouldRenewCredential?: boolean;
}

/** A GET request for audio. It can hold credentials and expire, so it is never stored. */
export interface StreamRequest {
	url: string;
	headers: Record<string, string>;
	/** A transcode is an MP3 that may have no length and may ignore Range. */
	isTranscoded: boolean;
	/** The track position at which the content begins: 0 unless the source honors `startMs`. */
	startMs: number;
}

/** Read-only access to one source. Every method rejects with SourceError or CancelledError. */
export interface SourceClient {
	readonly canTranscode: boolean;
	/** Lists the children of `parent`, or the source's top directories for null. */
	listDirectories(parent: SourceDirectory | null): Promise<SourceDirectory[]>;
	/** Lists recursively. It ends normally only when the listing is complete. */
	listTracks(directory: SourceDirectory, options: ListingOptions): AsyncIterable<ListingPage>;
	resolveStreamRequest(track: TrackLocator, options?: StreamOptions): Promise<StreamRequest>;
	fetchCover(coverId: string): Promise<Uint8Array>;
	/** Returns no lines when the source has no lyrics. */
	fetchLyrics(lyricsId: string): Promise<LyricLine[]>;
}

/** The result of a sign-in, which SourceService.connect stores. */
export interface SourceConnection {
	provider: CloudProvider | ServerProvider;
	/** Identifies the account and server. The source id derives from it, so it must be stable. */
	accountId: string;
	displayName: string;
	baseUrl: string | null;
	/** Shown with the source, and filled in when the user reconnects. */
	username: string | null;
	/** Serialized by the provider's module. It goes only to secure storage. */
	credential: string;
}

export interface CredentialStore {
	/** Rejects with an "unauthorized" SourceError when no credential is stored. */
	read(): Promise<string>;
	write(credential: string): Promise<void>;
}

export interface SourceClientContext {
	platform: Platform;
	baseUrl: string | null;
	credentialStore: CredentialStore;
}
