import type { MediaKind } from "./protocol";

export type ListName =
	| "library"
	| "playlists"
	| "radio"
	| "albums"
	| "artists"
	| "favorites"
	| "downloads"
	| "recentlyPlayed"
	| "songs"
	| "music"
	| "news"
	| "culture";

export type RemoteErrorCode =
	"noMatch" | "noOfflineMatch" | "emptyList" | "nothingToPlay" | "radioOffline" | "unavailable";

/** Each value lists the spoken phrases of one meaning. */
export interface VoiceVocabulary {
	/** Ignored before a request, such as "play". */
	prefixes: string[];
	/** Ignored after a request, such as the app's name. */
	suffixes: string[];
	/** Ignored when names are compared, such as "the". */
	stopWords: string[];
	shuffle: string[];
	/** Separates a title from its artist. */
	artistSeparators: string[];
	anyMusic: string[];
	favorites: string[];
	downloads: string[];
	kinds: Record<MediaKind, string[]>;
}

/** Text in the user's language. The caller supplies it, because the core holds none. */
export interface RemoteLabels {
	shuffle: string;
	nothingPlaying: string;
	nothingPlayingHint: string;
	unknownArtist: string;
	vocabulary: VoiceVocabulary;
	getListTitle(name: ListName): string;
	formatSongCount(count: number): string;
	/** The numbers are 1-based and inclusive. */
	formatRange(firstNumber: number, lastNumber: number): string;
	formatError(code: RemoteErrorCode, query: string): string;
}

export class RemoteError extends Error {
	constructor(
		readonly code: RemoteErrorCode,
		readonly query = "",
	) {
		super(`The remote command failed with code=${code}.`);
		this.name = "RemoteError";
	}
}
