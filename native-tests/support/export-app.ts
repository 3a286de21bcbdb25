import { mkdir, readdir, readFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type BuildVariables, runExpo } from "./run-command";

/** React Native ships the Hermes compiler for Linux only as an x64 program. */
export const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

/** Metro's cache is in TMPDIR and holds inlined build variables, so real builds must not share it. */
const CACHE_DIRECTORY = join(tmpdir(), "tunebrook-test-export");

export interface ExportedBundle {
	bytes: Buffer;
	/** The bundled modules, as paths from the repository with a leading slash. */
	modulePaths: string[];
}

export async function exportApp(outputDirectory: string, variables: BuildVariables): Promise<void> {
	await mkdir(CACHE_DIRECTORY, { recursive: true });
	await runExpo(
		[
			...["export", "--platform", "android", "--platform", "ios", "--source-maps"],
			...["--max-workers", "2", "--output-dir", outputDirectory],
			...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
		],
		{ variables: { ...variables, TMPDIR: CACHE_DIRECTORY } },
	);
}

export async function readBundle(
	outputDirectory: string,
	platform: string,
): Promise<ExportedBundle> {
	const directory = join(outputDirectory, "_expo/static/js", platform);
	const [bundleName = "", sourceMapName = ""] = (await readdir(directory)).sort();
	const sourceMap = JSON.parse(await readFile(join(directory, sourceMapName), "utf8"));
	return { bytes: await readFile(join(directory, bundleName)), modulePaths: sourceMap.sources };
}
