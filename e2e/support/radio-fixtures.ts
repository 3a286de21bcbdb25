import { createFakeRadioSearch } from "@dev/servers/backend/fake-radio-search";
import { allowLoopbackOrigins, listenOnLoopback } from "@dev/servers/listen";
import { createDirectoryStations } from "@dev/servers/radio/directory-stations";
import type { Locator, Page } from "@playwright/test";
import express, { type Express } from "express";
import { test as appTest } from "./fixtures";

/** Adds a fake station directory as the app's server. */
export const test = appTest.extend<{ directoryApp: Express }>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	directoryApp: ({}, use) => use(express().use(allowLoopbackOrigins)),

	apiUrl: async ({ directoryApp }, use) => {
		const server = await listenOnLoopback(directoryApp);
		await use(server.url);
		await server.close();
	},

	app: async ({ app, backend, directoryApp }, use) => {
		directoryApp.use(createFakeRadioSearch(createDirectoryStations(backend.server.radio)));
		await use(app);
	},
});

/** A tile's or row's label is "name, subtitle, activity". */
export function getStation(page: Page, name: string): Locator {
	return page.locator(`[role=button][aria-label^=${JSON.stringify(`${name}, `)}]`).first();
}
