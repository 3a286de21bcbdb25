import swc from "unplugin-swc";
import { defineConfig } from "vitest/config";

export default defineConfig({
	// Nest's dependency injection needs decorator metadata, which Vitest's own transform omits.
	plugins: [swc.vite()],
	test: {
		include: ["{src,test,dev}/**/*.spec.ts"],
		globalSetup: "test/build-server.ts",
		// Loading Nest costs more than most files' tests. Each file has its own server and database.
		isolate: false,
		// Worker threads inherit this loader, which lets them run TypeScript sources.
		execArgv: ["--import", "@swc-node/register/esm-register"],
		maxWorkers: 2,
		testTimeout: 120_000,
		hookTimeout: 120_000,
	},
});
