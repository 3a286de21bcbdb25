import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

const EXPORTED_PREVIEW_PORT = 8091;
/** The address of a running `npm run dev`, which saves the export. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`;

export default defineConfig({
	testDir: "e2e",
	testIgnore: "screenshots/**",
	fullyParallel: true,
	// The tests often wait for audio, so two workers shorten the run on two cores too.
	workers: 2,
	forbidOnly: true,
	retries: 0,
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL,
		viewport: { width: 390, height: 844 },
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: {
			executablePath: execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
			args: ["--autoplay-policy=no-user-gesture-required", "--disable-background-networking"],
		},
	},
	webServer: runningPreviewUrl
		? undefined
		: {
				command: `npx expo export dev --platform web && npx tsx e2e/support/serve-export.ts ${EXPORTED_PREVIEW_PORT}`,
				cwd: __dirname,
				url: baseURL,
				env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
				timeout: 900_000,
			},
});
