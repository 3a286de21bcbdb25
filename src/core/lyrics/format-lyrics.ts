import type { LyricLine } from "../models/lyrics";

/** Returns the text for the editor, which parseLyrics reads back as the same lines. */
export function formatLyrics(lines: LyricLine[]): string {
	return lines
		.map(({ timeMs, text }) => (timeMs === null ? text : `[${formatTimestamp(timeMs)}]${text}`))
		.join("\n");
}

/** "mm:ss.xx", with a third decimal only where the time needs it. */
function formatTimestamp(timeMs: number): string {
	const minutes = String(Math.floor(timeMs / 60_000)).padStart(2, "0");
	const seconds = ((timeMs % 60_000) / 1000).toFixed(3).padStart(6, "0");
	return `${minutes}:${seconds.replace(/0$/, "")}`;
}
