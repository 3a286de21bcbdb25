import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { type BuildVariables, runExpo } from "./run-command";

/** React Native ships the Hermes compiler for Linux only as an x64 program. */
export const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

export interface ExportedBundle {
	bytes: Buffer;
	/** The bundled modules, as paths from the repository with a leading slash. */
	modulePaths: string[];
}

export async function exportApp(outputDirectory: string, variables: BuildVariables): Promise<void> {
	await runExpo(
		[
			...["export", "--platform", "android", "--platform", "ios", "--source-maps"],
			...["--max-workers", "2", "--output-dir", outputDirectory],
			...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
		],
		{ variables },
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
