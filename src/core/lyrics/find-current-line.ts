import type { LyricLine } from "../models/lyrics";

/** Returns the last line whose time is at most `positionMs`; -1 before it and in plain lyrics. */
export function findCurrentLineIndex(lines: LyricLine[], positionMs: number): number {
	const nextIndex = lines.findIndex(({ timeMs }) => timeMs === null || timeMs > positionMs);
	return (nextIndex === -1 ? lines.length : nextIndex) - 1;
}
