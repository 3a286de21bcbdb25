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
		// Expo's Babel preset leaves import() to Metro, and Jest cannot run it.
		transform: { [`/node_modules/(${esModulePackages.join("|")})/.+\\.js$`]: "@swc/jest" },
		transformIgnorePatterns: [
			`/node_modules/(?!(.*/node_modules/)?(${transformedPackages}))`,
			"/node_modules/react-native-reanimated/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
	};
}

module.exports = { createScreensProject };
