import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import type { AudioFormat } from "~/core/models/audio-format";
import { SAMPLE_RATE } from "./synthesize-music";

/** Low rates keep the whole demo library under 8 MB. */
const ENCODER_ARGUMENTS: Record<AudioFormat, string> = {
	mp3: "-c:a libmp3lame -q:a 7",
	aac: "-c:a aac -b:a 32k -write_id3v2 1",
	m4a: "-c:a aac -b:a 32k -movflags +faststart",
	ogg: "-c:a libvorbis -q:a 0",
	opus: "-c:a libopus -b:a 20k",
	wma: "-c:a wmav2 -b:a 32k",
	flac: "-c:a flac -ar 11025 -sample_fmt s16",
	alac: "-c:a alac -ar 11025 -sample_fmt s16p -f ipod",
	wav: "-c:a pcm_s16le -ar 11025",
	aiff: "-c:a pcm_s16be -ar 11025 -write_id3v2 1",
};

/** Encodes `samples` with ffmpeg to `outputPath`, and returns the file. `metadata` has ffmpeg's keys. */
export function encodeAudio(
	samples: Float32Array,
	format: AudioFormat,
	outputPath: string,
	metadata: Record<string, string | number | undefined> = {},
): Uint8Array {
	const metadataArguments = Object.entries(metadata)
		.filter(([, value]) => value !== undefined)
		.flatMap(([key, value]) => ["-metadata", `${key}=${value}`]);
	const options = `-v error -y -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - -bitexact ${ENCODER_ARGUMENTS[format]}`;
	execFileSync("ffmpeg", [...options.split(" "), ...metadataArguments, outputPath], {
		input: samples,
	});
	return new Uint8Array(readFileSync(outputPath));
}
