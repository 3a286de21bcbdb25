const { coreProject } = require("../dev/testing/jest-core-project");

module.exports = {
	...coreProject,
	displayName: "interop",
	roots: ["<rootDir>/interop"],
	testTimeout: 120_000,
};
