import { join } from "node:path";
import { expect, it } from "vitest";
import { createTestDirectory, writeSong } from "../../../test/catalog-fixtures.js";
import { AudioDecoder } from "./audio-decoder.js";
import { SAMPLE_RATE } from "./spectrogram.js";

const decoder = new AudioDecoder({});

async function createSong(): Promise<string> {
	const path = join(await createTestDirectory(), "song.flac");
	await writeSong(path, { durationSeconds: 3 });
	return path;
}

it("stops decoding at maxSeconds", async () => {
	const samples = await decoder.decodeFile(await createSong(), {
		maxSeconds: 1,
		timeoutMs: 60_000,
	});
	expect(samples).toHaveLength(SAMPLE_RATE);
});

it("ends ffmpeg at timeoutMs", async () => {
	const decoding = decoder.decodeFile(await createSong(), { maxSeconds: 3, timeoutMs: 1 });
	await expect(decoding).rejects.toThrow("timeout of 1 ms");
});
