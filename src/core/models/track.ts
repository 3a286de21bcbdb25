import type { AudioFormat } from "./audio-format";
import type { SourceKind } from "./source";

export type DownloadState = "none" | "queued" | "downloading" | "done" | "failed";

/** The seven tags that the user can edit. */
export interface EditableTags {
	title: string;
	artist: string | null;
	album: string | null;
	albumArtist: string | null;
	genre: string | null;
	year: number | null;
	trackNumber: number | null;
}

/** Tags as a file or a listing states them. An absent or blank value is null. */
export interface SourceTags extends Omit<EditableTags, "title"> {
	title: string | null;
	discNumber: number | null;
	isCompilation: boolean;
	/** 0 when unknown. */
	durationMs: number;
	/** Lowercase, such as "alac" or "opus". */
	codec: string | null;
}

/** What a source client needs to find a track's audio. */
export interface TrackLocator {
	remoteId: string;
	/** A second provider id, where the audio is not addressed by `remoteId`. */
	contentId: string | null;
	format: AudioFormat;
	sizeBytes: number | null;
}

export interface Track extends EditableTags, TrackLocator {
	id: number;
	sourceId: string;
	sourceKind: SourceKind;
	path: string;
	discNumber: number | null;
	durationMs: number;
	codec: string | null;
	albumKey: string | null;
	/** Empty when the track has no artist. */
	artistKey: string;
	/** The custom cover, else the source's. CoverService resolves it. */
	coverRef: string | null;
	hasCustomCover: boolean;
	lyricsId: string | null;
	downloadState: DownloadState;
	/** The FileSystem path of the finished download. */
	localPath: string | null;
	/** A phone file or a finished download. */
	isAvailableOffline: boolean;
	/** False while the track is missing from its source and has no download. */
	isListed: boolean;
	playCount: number;
	lastPlayedAt: number | null;
	isFavorite: boolean;
	addedAt: number;
	hasEditedTags: boolean;
}

export interface Album {
	key: string;
	title: string;
	albumArtist: string | null;
	artistKey: string;
	year: number | null;
	coverRef: string | null;
	trackCount: number;
	durationMs: number;
}

export interface Artist {
	key: string;
	name: string;
	coverRef: string | null;
	trackCount: number;
}

export function isTrackPlayable(track: Track, isOnline: boolean): boolean {
	return track.isListed && (isOnline || track.isAvailableOffline);
}
