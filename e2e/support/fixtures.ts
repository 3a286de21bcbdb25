import { BACKEND_URL_STORAGE_KEY } from "@dev/preview/preview-protocol";
import { type PreviewBackend, startPreviewBackend } from "@dev/preview/start-preview-backend";
import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./app-driver";

/** Chromium logs each failed request, which tests of faults cause on purpose. */
const FAILED_REQUEST_MESSAGE = "Failed to load resource";

interface Fixtures {
	/** False leaves the phone and the providers empty. */
	hasDemoLibrary: boolean;
	/** The address of the Tunebrook server, or null for a build without one. */
	apiUrl: string | null;
	/** This test's own fake providers and phone storage. */
	backend: PreviewBackend;
	/** The test calls `app.launch()`. */
	app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
	hasDemoLibrary: [true, { option: true }],
	apiUrl: [null, { option: true }],

	backend: async ({ hasDemoLibrary, apiUrl }, use) => {
		const backend = await startPreviewBackend({ hasDemoLibrary, apiUrl });
		await use(backend);
		await backend.close();
	},

	app: async ({ page, backend }, use) => {
		const errorMessages: string[] = [];
		page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
		page.on("console", (message) => {
			if (message.type() === "error" && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
				errorMessages.push(message.text());
			}
		});
		// A running preview would reload the page whenever a source file changes.
		await page.routeWebSocket(/\/(hot|message)\b/, () => {});
		await page.addInitScript(([key, url]) => localStorage.setItem(key, url), [
			BACKEND_URL_STORAGE_KEY,
			backend.url,
		] as const);

		await use(new AppDriver(page));

		expect(errorMessages, "console errors").toEqual([]);
	},
});

export { expect };
