import { FakeLyricsApi } from "@dev/servers/backend/fake-lyrics-api";
import { allowLoopbackOrigins, listenOnLoopback } from "@dev/servers/listen";
import express from "express";
import { test as appTest } from "./fixtures";

/** Adds a fake lyrics API as the app's server. */
export const test = appTest.extend<{ lyricsApi: FakeLyricsApi }>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	lyricsApi: ({}, use) => use(new FakeLyricsApi()),

	apiUrl: async ({ lyricsApi }, use) => {
		const server = await listenOnLoopback(express().use(allowLoopbackOrigins, lyricsApi.router));
		await use(server.url);
		await server.close();
	},
});
