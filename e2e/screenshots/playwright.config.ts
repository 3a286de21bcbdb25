import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
	...baseConfig,
	testDir: ".",
	testIgnore: [],
	outputDir: "../../test-results/screenshots",
	timeout: 600_000,
});
