import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import { sendBody } from "../send-content";

const MAX_TRANSCODE_BYTES = 256 * 1024 * 1024;
const PNG_FIRST_BYTE = 0x89;

export function getQueryText(request: Request, name: string): string | undefined {
	const value = request.query[name];
	return typeof value === "string" ? value : undefined;
}

export function sendCover(response: Response, cover: Uint8Array): void {
	response.type(cover[0] === PNG_FIRST_BYTE ? "png" : "jpeg").send(Buffer.from(cover));
}

/** Sends an MP3 transcode as servers do: chunked, without a length, and ignoring Range. */
export async function sendTranscode(
	response: Response,
	bytes: Uint8Array,
	options: { bitrateKbps: number; startSeconds: number },
): Promise<void> {
	// ffmpeg must seek in an MP4 input, so it cannot read from a pipe.
	const directory = await mkdtemp(join(tmpdir(), "tunebrook-transcode-"));
	try {
		const inputPath = join(directory, "input");
		await writeFile(inputPath, bytes);
		const inputArguments = ["-v", "error", "-ss", String(options.startSeconds), "-i", inputPath];
		const outputArguments = ["-vn", "-b:a", `${options.bitrateKbps}k`, "-f", "mp3", "-"];
		const { stdout } = await promisify(execFile)(
			"ffmpeg",
			[...inputArguments, ...outputArguments],
			{
				encoding: "buffer",
				maxBuffer: MAX_TRANSCODE_BYTES,
			},
		);
		response.type("audio/mpeg").set("Accept-Ranges", "none");
		sendBody(response, stdout);
	} catch (error) {
		response.status(500).type("text").send(`The transcode failed: ${error}`);
	} finally {
		await rm(directory, { recursive: true });
	}
}
