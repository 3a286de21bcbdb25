import { chooseBitrateKbps } from "./choose-bitrate";

const LOSSLESS_TRACK = { sizeBytes: 30_000_000, durationMs: 240_000 };
const TRACK_AT_128_KBPS = { sizeBytes: 3_840_000, durationMs: 240_000 };

test.each([
	["original", null],
	["high", 320],
	["medium", 192],
	["low", 128],
] as const)("quality %s of a lossless track requests bitrate %s", (quality, expectedKbps) => {
	expect(chooseBitrateKbps(LOSSLESS_TRACK, quality, true)).toBe(expectedKbps);
});

test("keeps an original that is no larger than its transcode would be", () => {
	expect(chooseBitrateKbps(TRACK_AT_128_KBPS, "medium", true)).toBeNull();
});

test("transcodes a format that the phone cannot decode at any quality", () => {
	expect(chooseBitrateKbps(TRACK_AT_128_KBPS, "original", false)).toBe(320);
	expect(chooseBitrateKbps(TRACK_AT_128_KBPS, "medium", false)).toBe(192);
});
