import { createCoverImage, createMp3 } from "@dev/testing/audio-fixtures";
import fc from "fast-check";
import { createMemoryFile } from "../tags/memory-file";
import { measureMp3DurationMs } from "./measure-mp3-duration";

const FRAME_DURATION_MS = 24;

function measureBytes(bytes: Uint8Array): Promise<number> {
	return measureMp3DurationMs(createMemoryFile(bytes));
}

test("sums the frames after an ID3 tag, across several blocks", async () => {
	const cover = await createCoverImage("teal");
	const bytes = await createMp3({ title: "Long", cover, durationMs: 240_000 });

	expect(await measureBytes(bytes)).toBe(240_000 + FRAME_DURATION_MS);
});

test("measures a truncated file by its frames, not by its Info header", async () => {
	const bytes = await createMp3({ durationMs: 60_000 });

	expect(await measureBytes(bytes.subarray(0, bytes.length / 2))).toBeCloseTo(30_000, -2);
});

test("finds no audio in text", async () => {
	expect(await measureBytes(Buffer.from("Service temporarily unavailable"))).toBe(0);
});

test("ends with a finite duration for any bytes after a frame or tag marker", async () => {
	const prefix = fc.constantFrom([0xff, 0xfb], [0xff, 0xe3], [0x49, 0x44, 0x33]);
	await fc.assert(
		fc.asyncProperty(prefix, fc.uint8Array({ maxLength: 2000 }), async (head, body) => {
			expect(Number.isFinite(await measureBytes(Uint8Array.of(...head, ...body)))).toBe(true);
		}),
		{ seed: 3 },
	);
});
