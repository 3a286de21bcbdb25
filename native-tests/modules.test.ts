import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "@jest/globals";
import { listExpoModules } from "./support/autolinking";
import { listOwnSources } from "./support/native-sources";
import { REPOSITORY_DIRECTORY } from "./support/run-command";

const MODULES_DIRECTORY = join(REPOSITORY_DIRECTORY, "modules");
const MODULE_NAMES = readdirSync(MODULES_DIRECTORY).filter((name) => !name.startsWith("."));

function readModuleFile(moduleName: string, path: string): string {
	return readFileSync(join(MODULES_DIRECTORY, moduleName, path), "utf8");
}

function readModuleSources(moduleName: string, extension: string): string {
	return listOwnSources()
		.filter((path) => path.startsWith(join(MODULES_DIRECTORY, moduleName, "/")))
		.filter((path) => path.endsWith(extension))
		.map((path) => readFileSync(path, "utf8"))
		.join("\n");
}

describe.each([
	["android", ".kt"],
	["apple", ".swift"],
] as const)("on %s", (platform, extension) => {
	const modules = MODULE_NAMES.map((name) => ({
		name,
		config: JSON.parse(readModuleFile(name, "expo-module.config.json")),
	})).filter(({ config }) => config.platforms.includes(platform));

	it("autolinks each of our modules", async () => {
		const linkedNames = (await listExpoModules(platform)).map(({ packageName }) => packageName);
		expect(linkedNames).toEqual(expect.arrayContaining(modules.map(({ name }) => name)));
	});

	it.each(modules)("defines the classes that $name registers", ({ name, config }) => {
		const sources = readModuleSources(name, extension);
		for (const qualifiedName of config[platform].modules as string[]) {
			expect(sources).toMatch(new RegExp(`class ${qualifiedName.split(".").pop()} ?: Module`));
		}
	});

	it.each(modules)("declares every native member of $name in TypeScript", ({ name }) => {
		const definitions = readModuleSources(name, extension).matchAll(
			/\b(?:Name|Constant|Function|AsyncFunction)(?:<.*>)?\("(\w+)"\)/g,
		);
		const identifiers = readModuleFile(name, "index.ts").split(/\W+/);
		const memberNames = [...definitions].map(([, memberName]) => memberName);
		expect(memberNames).not.toHaveLength(0);
		expect(identifiers).toEqual(expect.arrayContaining(memberNames));
	});
});
