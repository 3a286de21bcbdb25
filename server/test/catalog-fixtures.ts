import { mkdir, mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { runFfmpeg } from "./run-ffmpeg.js";

interface SongOptions {
	/** Selects the melody. */
	seed?: number;
	durationSeconds?: number;
	/** By ffmpeg's metadata keys. */
	tags?: Record<string, string>;
	outputArguments?: string[];
}

/** Creates a directory that is removed after the current test. */
export async function createTestDirectory(): Promise<string> {
	const directory = await realpath(await mkdtemp(join(tmpdir(), "tunebrook-catalog-")));
	onTestFinished(() => rm(directory, { recursive: true }));
	return directory;
}

/** Returns an ffmpeg source that plays pseudorandom plucked notes in three voices. */
export function createMelodySource(seed: number, durationSeconds: number): string {
	const voices = [3, 4, 7].map((notesPerSecond, index) => {
		const semitone = `floor(mod(43758.5*abs(sin(floor(t*${notesPerSecond})*12.9898+${seed * 7 + index})),18))`;
		const frequency = `${330 * 2 ** index}*pow(2,${semitone}/12)`;
		return `0.2*exp(-4*mod(t*${notesPerSecond},1))*sin(2*PI*t*${frequency})`;
	});
	return `aevalsrc='${voices.join("+")}':s=16000:d=${durationSeconds}`;
}

/** Writes a synthesized song in the format that the extension of `path` implies. */
export async function writeSong(path: string, options: SongOptions = {}): Promise<void> {
	const { seed = 1, durationSeconds = 2, outputArguments = [] } = options;
	const tags = options.tags ?? { title: "Tide", artist: "Mara" };
	await mkdir(dirname(path), { recursive: true });
	await runFfmpeg(
		...["-f", "lavfi", "-i", createMelodySource(seed, durationSeconds)],
		...Object.entries(tags).flatMap(([key, value]) => ["-metadata", `${key}=${value}`]),
		...outputArguments,
		path,
	);
}

export async function writeImage(path: string, width: number, height: number): Promise<void> {
	await sharp({ create: { width, height, channels: 3, background: "teal" } }).toFile(path);
}
