import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import type { AudioDecoder } from "~/core/platform/audio-decoder";

/** Needs ffmpeg on the PATH. */
export class NodeAudioDecoder implements AudioDecoder {
	async decodeToWav(sourceUri: string, destinationUri: string): Promise<void> {
		const input = ["-nostdin", "-loglevel", "error", "-i", fileURLToPath(sourceUri)];
		const output = ["-vn", "-c:a", "pcm_s16le", "-f", "wav", "-y", fileURLToPath(destinationUri)];
		await promisify(execFile)("ffmpeg", [...input, ...output]);
	}
}
