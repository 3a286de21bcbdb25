import { findCurrentLineIndex } from "./find-current-line";
import { parseLyrics } from "./parse-lyrics";

test.each([
	[999, -1],
	[1000, 0],
	[1999, 0],
	[2000, 1],
	[99_000, 1],
])("at %d ms the current line has index %d", (positionMs, expectedIndex) => {
	expect(findCurrentLineIndex(parseLyrics("[00:01]One\n[00:02]Two"), positionMs)).toBe(
		expectedIndex,
	);
});

test("plain lyrics have no current line", () => {
	expect(findCurrentLineIndex(parseLyrics("One\nTwo"), 5000)).toBe(-1);
});
