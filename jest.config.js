const { coreProject } = require("./dev/testing/jest-core-project");

module.exports = { projects: [coreProject], testTimeout: 60_000 };
