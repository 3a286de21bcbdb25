import type { AudioFormat } from "~/core/models/audio-format";

export interface DemoTrack {
	title: string;
	/** MP3 when absent. */
	format?: AudioFormat;
	/** Only in a compilation. */
	artist?: string;
	discNumber?: number;
	durationSeconds?: number;
	embeddedLyrics?: string;
	/** The text of a sibling ".lrc" file. */
	lyricsFile?: string;
}

export interface DemoAlbum {
	/** The parent of the album's directory, from the library's root. */
	parentDirectory: string;
	title: string;
	artist: string;
	genre: string;
	year: number;
	drawCover: () => string;
	labelColor: string;
	/** Otherwise the cover is a "cover.jpg" in the album's directory. */
	hasEmbeddedCover?: boolean;
	/** The copy lacks genre, year, cover and lyrics, which enrichment can add from the catalog. */
	isIncomplete?: boolean;
	/** How many of the first tracks the server's catalog has. */
	catalogTrackCount?: number;
	tracks: DemoTrack[];
}
