import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { expect, test as serverTest } from "./server-fixtures";

const SONG_PATH = resolve(__dirname, "../../dev/demo-library/phone/Music/Unsorted/track07.mp3");

/** The server fixtures, in a browser whose microphone hears the demo library's untagged track. */
export const test = serverTest.extend({
	launchOptions: [
		async ({ launchOptions }, use) => {
			const directory = mkdtempSync(join(tmpdir(), "tunebrook-microphone-"));
			const wavPath = join(directory, "song.wav");
			execFileSync("ffmpeg", [
				"-v",
				"error",
				"-ss",
				"3",
				"-i",
				SONG_PATH,
				"-ar",
				"48000",
				"-ac",
				"1",
				wavPath,
			]);
			await use({
				...launchOptions,
				args: [
					...(launchOptions.args ?? []),
					"--use-fake-ui-for-media-stream",
					"--use-fake-device-for-media-stream",
					`--use-file-for-fake-audio-capture=${wavPath}`,
				],
			});
			rmSync(directory, { recursive: true });
		},
		{ scope: "worker" },
	],
});

export { expect };
