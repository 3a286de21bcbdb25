const path = require("node:path");

const moduleNameMapper = {
	"^~/(.*)$": "<rootDir>/src/$1",
	"^@dev/(.*)$": "<rootDir>/dev/$1",
};

/** Packages that ship only ES modules, which Jest must transform. */
const esModulePackages = [
	"@borewit/text-codec",
	"@tokenizer",
	"media-typer",
	"music-metadata",
	"p-limit",
	"strtok3",
	"token-types",
	"win-guid",
	"yocto-queue",
];

/** Tests without React: every ".test.ts" file. */
const coreProject = {
	displayName: "core",
	rootDir: path.resolve(__dirname, "../.."),
	roots: ["<rootDir>/src", "<rootDir>/dev"],
	testEnvironment: "node",
	setupFilesAfterEnv: ["<rootDir>/dev/testing/set-up-core.ts"],
	testMatch: ["**/*.test.ts"],
	moduleNameMapper,
	transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
	transformIgnorePatterns: [
		`/node_modules/(?!(.*/node_modules/)?(${esModulePackages.join("|")})/)`,
	],
};

module.exports = { coreProject, esModulePackages, moduleNameMapper };
