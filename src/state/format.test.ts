import { expect, it } from "@jest/globals";
import {
	formatBytes,
	formatCount,
	formatDuration,
	formatRelativeTime,
	formatTotalDuration,
} from "./format";

it.each([
	[-500, "0:00"],
	[247_900, "4:07"],
	[3_723_000, "1:02:03"],
])("formats a position of %d ms as %s", (durationMs, expected) => {
	expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
	[42_000, "42 sec"],
	[2_460_000, "41 min"],
	[3_590_000, "1 h"],
	[7_500_000, "2 h 5 min"],
])("formats a total of %d ms as %s", (durationMs, expected) => {
	expect(formatTotalDuration(durationMs)).toBe(expected);
});

it.each([
	[0, "0 KB"],
	[999_999, "1 MB"],
	[31_200_000, "31 MB"],
	[999_900_000, "1 GB"],
	[2_400_000_000, "2.4 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
	expect(formatBytes(byteCount)).toBe(expected);
});

it("groups the digits of a count", () => {
	expect(formatCount(12_408)).toBe("12,408");
});

it.each([
	[-5_000, "just now"],
	[300_000, "5 min ago"],
	[7_200_000, "2 h ago"],
	[90_000_000, "yesterday"],
	[900_000_000, "Jan 10, 2026"],
])("formats an age of %d ms as %s", (elapsedMs, expected) => {
	const timestamp = new Date(2026, 0, 10, 12).getTime();
	expect(formatRelativeTime(timestamp, timestamp + elapsedMs)).toBe(expected);
});
