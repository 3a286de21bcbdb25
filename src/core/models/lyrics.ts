export interface LyricLine {
	/** Null in plain lyrics. */
	timeMs: number | null;
	text: string;
}

export type LyricsOrigin = "user" | "file" | "online";

export interface Lyrics {
	kind: "synced" | "plain";
	origin: LyricsOrigin;
	lines: LyricLine[];
}
