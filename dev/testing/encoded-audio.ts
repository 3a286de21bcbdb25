import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { encodeAudio } from "@dev/demo/encode-audio";
import { SAMPLE_RATE } from "@dev/demo/synthesize-music";
import { type AudioFormat, getFileExtension } from "~/core/models/audio-format";

export const ENCODED_DURATION_MS = 3000;

const TONE_SAMPLES = new Float32Array((SAMPLE_RATE * ENCODED_DURATION_MS) / 1000).map(
	(_, index) => Math.sin(index / 8) / 2,
);

function withTemporaryFile<Result>(name: string, work: (path: string) => Result): Result {
	const directory = mkdtempSync(join(tmpdir(), "tunebrook-audio-"));
	try {
		return work(join(directory, name));
	} finally {
		rmSync(directory, { recursive: true });
	}
}

/** Encodes a tone, tagged by ffmpeg and so independently of the code under test. */
export function createEncodedAudio(
	format: AudioFormat,
	metadata: Record<string, string | number> = {},
): Uint8Array {
	return withTemporaryFile(`audio.${getFileExtension(format)}`, (path) =>
		encodeAudio(TONE_SAMPLES, format, path, metadata),
	);
}

/** Runs ffmpeg with space-separated `options`, and returns the file that it wrote. */
export function runFfmpeg(options: string, outputName: string): Uint8Array {
	return withTemporaryFile(outputName, (path) => {
		execFileSync("ffmpeg", ["-v", "error", ...options.split(" "), path]);
		return new Uint8Array(readFileSync(path));
	});
}

/** Returns the MD5 of the samples that ffmpeg decodes. */
export function hashDecodedAudio(bytes: Uint8Array, format: AudioFormat): string {
	return withTemporaryFile(`audio.${getFileExtension(format)}`, (path) => {
		writeFileSync(path, bytes);
		const options = ["-v", "fatal", "-i", path, "-map", "0:a", "-f", "md5", "-"];
		return execFileSync("ffmpeg", options, { encoding: "utf8" });
	});
}
