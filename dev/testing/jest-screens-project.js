const { coreProject, esModulePackages, moduleNameMapper } = require("./jest-core-project");

/** Prefixes of the React Native packages that ship untranspiled source. */
const sourcePackagePrefixes = [
	"@expo",
	"@gorhom",
	"@react-native",
	"@shopify/flash-list",
	"expo",
	"react-native",
	"standard-navigation",
];

/** Packages without Flow types, JSX in .js files or worklets. */
const plainPackages = [
	"@expo/ui",
	"@shopify/flash-list",
	"expo-router",
	"react-native-screens",
	"react-native-svg",
	"react-native-uuid",
];

/**
 * SWC compiles what needs no Babel plugin, because it is much faster than Expo's preset.
 * That preset also leaves import() to Metro, and Jest cannot run it.
 */
function createSwcTransform(platform) {
	const packageNames = [...plainPackages, ...esModulePackages].join("|");
	const transform = {
		react: { runtime: "automatic" },
		optimizer: { simplify: false, globals: { envs: { EXPO_OS: `"${platform}"` } } },
	};
	const transformer = ["@swc/jest", { jsc: { target: "es2022", transform } }];
	return {
		[`/node_modules/(${packageNames})/.+\\.(js|tsx?)$`]: transformer,
		"/(src/core|dev/(fakes|node|servers))/.+\\.ts$": transformer,
	};
}

/** Tests of screens: every ".test.tsx" file, under the jest-expo preset of `platform`. */
function createScreensProject(platform) {
	const transformedPackages = [...sourcePackagePrefixes, ...esModulePackages].join("|");
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		rootDir: coreProject.rootDir,
		roots: coreProject.roots,
		testMatch: ["**/*.test.tsx"],
		moduleNameMapper,
		resolver: "react-native-worklets/jest/resolver.js",
		setupFiles: ["react-native-gesture-handler/jestSetup", "react-native-unistyles/mocks"],
		setupFilesAfterEnv: ["<rootDir>/dev/testing/set-up-screens.js"],
		transform: createSwcTransform(platform),
		transformIgnorePatterns: [
			`/node_modules/(?!(.*/node_modules/)?(${transformedPackages}))`,
			// Hoisting its jest.mock call would load a second copy of Reanimated.
			"/node_modules/expo-router/build/testing-library/mocks.js",
			"/node_modules/react-native-reanimated/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
	};
}

module.exports = { createScreensProject };
