import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs ffmpeg and returns its standard output. */
export async function runFfmpeg(...ffmpegArguments: string[]): Promise<Buffer> {
	const { stdout } = await promisify(execFile)(
		"ffmpeg",
		["-nostdin", "-y", "-loglevel", "error", ...ffmpegArguments],
		{ encoding: "buffer", maxBuffer: 64 * 1024 * 1024 },
	);
	return stdout;
}
