const { availableParallelism } = require("node:os");
const { coreProject } = require("./dev/testing/jest-core-project");
const { createScreensProject } = require("./dev/testing/jest-screens-project");

module.exports = {
	projects: [coreProject, createScreensProject("android"), createScreensProject("ios")],
	testTimeout: 60_000,
	// Jest's default leaves one core free, which gives a two-core machine a single worker.
	maxWorkers: Math.max(2, availableParallelism() - 1),
	// A worker keeps memory from each file.
	workerIdleMemoryLimit: "1500MB",
};
