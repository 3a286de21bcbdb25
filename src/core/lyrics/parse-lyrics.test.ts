import fc from "fast-check";
import { formatLyrics } from "./format-lyrics";
import { MAX_LYRICS_LENGTH, parseLyrics, parseLyricsFile } from "./parse-lyrics";

const LRC = "[00:01.00]Café\n[00:02.50]灯り\n";
const LINES = [
	{ timeMs: 1000, text: "Café" },
	{ timeMs: 2500, text: "灯り" },
];

test("repeats a line for each of its timestamps, in time order", () => {
	expect(parseLyrics("[00:10.00][00:30.00]Chorus\n[00:20.00]Verse")).toEqual([
		{ timeMs: 10_000, text: "Chorus" },
		{ timeMs: 20_000, text: "Verse" },
		{ timeMs: 30_000, text: "Chorus" },
	]);
});

test.each([
	["[01:02]", 62_000],
	["[01:02.5]", 62_500],
	["[01:02.05]", 62_050],
	["[01:02.005]", 62_005],
	["[1:02:50]", 62_500],
	["[01:02,50]", 62_500],
	["[100:00.00]", 6_000_000],
])("reads the timestamp %s as %d ms", (timestamp, timeMs) => {
	expect(parseLyrics(` ${timestamp} Line `)).toEqual([{ timeMs, text: "Line" }]);
});

test.each([
	["+500", 500],
	["-500", 1500],
	["2000", 0],
])("offset %s moves a line from 1000 to %d ms", (offset, timeMs) => {
	expect(parseLyrics(`[00:01.00]Line\n[offset:${offset}]`)).toEqual([{ timeMs, text: "Line" }]);
});

test("leaves header tags out of synced lyrics", () => {
	expect(parseLyrics(`[ar:Inés]\n[length: 03:20]\n[tagger:x]\n\n${LRC}`)).toEqual(LINES);
});

test.each(["<00:01.00> One <00:01.40> two <00:02.00>", "One [00:01.40]two[00:02.00]"])(
	"removes the word timings of %s",
	(text) => {
		expect(parseLyrics(`[00:01.00]${text}`)).toEqual([{ timeMs: 1000, text: "One two" }]);
	},
);

test("keeps a timestamp without text as a pause", () => {
	expect(parseLyrics(`${LRC}[00:09.00]`)).toEqual([...LINES, { timeMs: 9000, text: "" }]);
});

test.each(["\r\n", "\r"])("accepts the line ending %j", (lineEnding) => {
	expect(parseLyrics(LRC.replaceAll("\n", lineEnding))).toEqual(LINES);
});

test("keeps section labels and one empty line between verses in plain lyrics", () => {
	const texts = ["[Verse: Ana]", "One", "", "Two"];

	expect(parseLyrics("[ti:Song]\n\n[Verse: Ana]\nOne\n\n\n\nTwo\n")).toEqual(
		texts.map((text) => ({ timeMs: null, text })),
	);
});

test.each(["", " \n ", "[ar:Inés]", "[00:01.00]"])("gives no lines for %j", (text) => {
	expect(parseLyrics(text)).toEqual([]);
});

test.each([
	["UTF-8", Buffer.from(LRC)],
	["UTF-8 with a byte order mark", Buffer.from(`\ufeff${LRC}`)],
	["UTF-16", Buffer.from(`\ufeff${LRC}`, "utf16le")],
])("reads a file in %s", (_, bytes) => {
	expect(parseLyricsFile(bytes)).toEqual(LINES);
});

test("gives no lines above the length limit, also when repetition exceeds it", () => {
	expect(parseLyrics("a".repeat(MAX_LYRICS_LENGTH + 1))).toEqual([]);
	expect(parseLyrics("[00:01]".repeat(5000) + "a".repeat(50_000))).toEqual([]);
});

test("any bytes give lines that are all plain, or all synced and in order", () => {
	const fragment = fc.constantFrom(
		"[",
		"]",
		"<",
		">",
		":",
		".",
		"0",
		"59",
		"\n",
		"\r",
		"[00:01.5]",
		"[2:03]",
		"[offset:-",
		"[offset:900]",
	);
	const text = fc.array(fc.oneof(fragment, fc.string({ unit: "binary" })), {
		maxLength: 60,
		size: "max",
	});
	const content = fc.oneof(
		fc.uint8Array(),
		text.map((parts) => Buffer.from(parts.join(""))),
	);

	const property = fc.property(content, (bytes) => {
		const times = parseLyricsFile(bytes).map(({ timeMs }) => timeMs);
		return (
			times.every((timeMs) => timeMs === null) ||
			times.every((timeMs, index) => timeMs !== null && timeMs >= (times[index - 1] ?? 0))
		);
	});

	fc.assert(property, { seed: 3, numRuns: 2000 });
});

test("formats hundredths unless a time has milliseconds", () => {
	expect(
		formatLyrics([
			{ timeMs: 61_500, text: "One" },
			{ timeMs: 62_005, text: "Two" },
		]),
	).toBe("[01:01.50]One\n[01:02.005]Two");
});

test("formatted synced lines parse back unchanged", () => {
	const line = fc.record({ timeMs: fc.nat(10_000_000), text: fc.lorem() });

	const property = fc.property(fc.array(line), (lines) => {
		lines.sort((first, second) => first.timeMs - second.timeMs);
		expect(parseLyrics(formatLyrics(lines))).toEqual(lines);
	});

	fc.assert(property, { seed: 4 });
});
