const { coreProject } = require("./dev/testing/jest-core-project");
const { createScreensProject } = require("./dev/testing/jest-screens-project");

module.exports = {
	projects: [coreProject, createScreensProject("android"), createScreensProject("ios")],
	testTimeout: 60_000,
	// A worker keeps memory from each file, and on two cores one worker runs them all.
	workerIdleMemoryLimit: "1500MB",
};
