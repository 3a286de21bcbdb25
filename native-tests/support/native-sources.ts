import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { REPOSITORY_DIRECTORY, runNode } from "./run-command";

const SOURCE_DIRECTORIES = ["modules", "plugins", "targets"];

function isNativeSource(path: string): boolean {
	return /\.(kt|swift)$/.test(path);
}

/** Returns absolute paths. */
export function listOwnSources(): string[] {
	return readdirSync(REPOSITORY_DIRECTORY)
		.filter((name) => SOURCE_DIRECTORIES.includes(name))
		.map((name) => join(REPOSITORY_DIRECTORY, name))
		.flatMap((directory) =>
			readdirSync(directory, { recursive: true, encoding: "utf8" }).map((path) =>
				join(directory, path),
			),
		)
		.filter(isNativeSource);
}

/** Returns the absolute paths of the library files that a patch changes or adds. */
export function listPatchedSources(): string[] {
	const directory = join(REPOSITORY_DIRECTORY, "patches");
	return readdirSync(directory)
		.flatMap((name) => readFileSync(join(directory, name), "utf8").split("\n"))
		.filter((line) => line.startsWith("+++ b/") && isNativeSource(line))
		.map((line) => join(REPOSITORY_DIRECTORY, line.slice("+++ b/".length)));
}

/** Returns one "path:line" for each error. */
export async function findSyntaxErrors(paths: string[]): Promise<string[]> {
	// web-tree-sitter needs dynamic imports, which Jest lacks. Optimizing the grammars takes 20 s.
	const script = join(__dirname, "print-syntax-errors.ts");
	return JSON.parse(await runNode(["--liftoff-only", "--import", "tsx", script, ...paths]));
}
