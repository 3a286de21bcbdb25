const { coreProject } = require("./dev/testing/jest-core-project");
const { createScreensProject } = require("./dev/testing/jest-screens-project");

module.exports = {
	projects: [coreProject, createScreensProject("android"), createScreensProject("ios")],
	testTimeout: 60_000,
};
