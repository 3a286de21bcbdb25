import { readFileSync } from "node:fs";
import { cp, mkdtemp, readdir, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll } from "@jest/globals";
import { type BuildVariables, REPOSITORY_DIRECTORY, runExpo } from "./run-command";

/** dev/ is absent, so the configuration is shown to work without it. */
const PROJECT_ENTRIES = new Set([
	"app.config.ts",
	"assets",
	"index.ts",
	"modules",
	"package.json",
	"plugins",
	"src",
	"targets",
	"translations",
	"tsconfig.json",
]);

export interface PrebuiltProject {
	/** Resolves a path such as "android/app/src/main/AndroidManifest.xml". */
	getPath(relativePath: string): string;
	readText(relativePath: string): string;
}

async function copyProject(directory: string): Promise<void> {
	for (const name of await readdir(REPOSITORY_DIRECTORY)) {
		if (PROJECT_ENTRIES.has(name)) {
			await cp(join(REPOSITORY_DIRECTORY, name), join(directory, name), { recursive: true });
		}
	}
	await symlink(join(REPOSITORY_DIRECTORY, "node_modules"), join(directory, "node_modules"));
}

/** Runs `expo prebuild` in a temporary copy, once for the enclosing file or describe block. */
export function usePrebuild(
	platform: "android" | "ios",
	variables: BuildVariables = {},
): PrebuiltProject {
	let directory: string;
	beforeAll(async () => {
		directory = await mkdtemp(join(tmpdir(), "tunebrook-prebuild-"));
		await copyProject(directory);
		await runExpo(["prebuild", "--no-install", "--platform", platform], { directory, variables });
	});
	afterAll(() => rm(directory, { recursive: true, force: true }));
	return {
		getPath: (relativePath) => join(directory, relativePath),
		readText: (relativePath) => readFileSync(join(directory, relativePath), "utf8"),
	};
}
