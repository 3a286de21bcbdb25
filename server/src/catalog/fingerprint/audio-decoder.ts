import { type ExecFileException, execFile } from "node:child_process";
import { Inject, Injectable } from "@nestjs/common";
import { IsString } from "class-validator";
import {
	ENVIRONMENT,
	type Environment,
	parseEnvironment,
} from "../../configuration/environment.js";
import { SAMPLE_RATE } from "./spectrogram.js";

export class FfmpegUnavailableError extends Error {}
export class UndecodableAudioError extends Error {}

class DecoderConfiguration {
	@IsString()
	readonly FFMPEG_PATH: string = "ffmpeg";
}

interface DecodeLimits {
	maxSeconds: number;
	timeoutMs: number;
}

// The whitelists exclude playlist formats, which would make ffmpeg open other files or URLs.
const UPLOAD_INPUT_ARGUMENTS = [
	["-protocol_whitelist", "cache,pipe"],
	["-format_whitelist", "mov,matroska,ogg,wav,aac"],
	["-codec_whitelist", "aac,opus,pcm_s16le,pcm_s24le,pcm_f32le"],
	// `cache:` makes the pipe seekable, which an M4A file with a trailing moov atom needs.
	["-read_ahead_limit", "-1", "-i", "cache:pipe:0"],
].flat();

const FILE_INPUT_ARGUMENTS = [
	["-protocol_whitelist", "file"],
	["-format_whitelist", "mp3,flac,aac,mov,ogg,wav,asf,aiff"],
].flat();

/** Decodes audio to mono samples at SAMPLE_RATE, in an ffmpeg process. */
@Injectable()
export class AudioDecoder {
	private readonly ffmpegPath: string;

	constructor(@Inject(ENVIRONMENT) environment: Environment) {
		this.ffmpegPath = parseEnvironment(DecoderConfiguration, environment).FFMPEG_PATH;
	}

	decodeUpload(audio: Buffer, limits: DecodeLimits): Promise<Int16Array> {
		return this.decode(UPLOAD_INPUT_ARGUMENTS, limits, audio);
	}

	decodeFile(path: string, limits: DecodeLimits): Promise<Int16Array> {
		return this.decode([...FILE_INPUT_ARGUMENTS, "-i", `file:${path}`], limits);
	}

	isAvailable(): Promise<boolean> {
		return new Promise((resolve) => {
			execFile(this.ffmpegPath, ["-version"], (error) => resolve(!error));
		});
	}

	private decode(
		inputArguments: string[],
		{ maxSeconds, timeoutMs }: DecodeLimits,
		input?: Buffer,
	): Promise<Int16Array> {
		const ffmpegArguments = [
			["-nostdin", "-loglevel", "fatal", "-threads", "1"],
			inputArguments,
			["-map", "0:a:0", "-t", `${maxSeconds}`, "-ac", "1", "-ar", `${SAMPLE_RATE}`],
			["-f", "s16le", "pipe:1"],
		].flat();
		const maxBuffer = (maxSeconds + 1) * SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT;
		return new Promise((resolve, reject) => {
			const child = execFile(
				this.ffmpegPath,
				ffmpegArguments,
				{ encoding: "buffer", maxBuffer, timeout: timeoutMs, killSignal: "SIGKILL" },
				(error, output) =>
					error
						? reject(toDecodeError(error, timeoutMs))
						: resolve(new Int16Array(new Uint8Array(output).buffer)),
			);
			// ffmpeg may exit before it has read the input; its exit status reports the outcome.
			child.stdin?.on("error", () => undefined).end(input);
		});
	}
}

function toDecodeError(error: ExecFileException, timeoutMs: number): Error {
	if (error.syscall?.startsWith("spawn")) {
		return new FfmpegUnavailableError("Cannot start ffmpeg", { cause: error });
	}
	return new UndecodableAudioError(
		error.killed
			? `Decoding exceeded the timeout of ${timeoutMs} ms`
			: "The data is damaged or not in a supported audio format",
	);
}
