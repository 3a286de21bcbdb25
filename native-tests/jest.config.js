const { coreProject } = require("../dev/testing/jest-core-project");

module.exports = {
	...coreProject,
	displayName: "native",
	roots: ["<rootDir>/native-tests"],
	// The production export transforms the whole app for two platforms.
	testTimeout: 1_200_000,
	maxWorkers: 2,
};
