import { type ApiServer, startApiServer } from "./api-server";
import { test as baseTest, expect } from "./fixtures";

const SERVER_START_TIMEOUT_MS = 300_000;

/** The base fixtures, with the app pointed at a real server that the worker's tests share. */
export const test = baseTest.extend<object, { apiServer: ApiServer }>({
	apiServer: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
		async ({}, use) => {
			const server = await startApiServer();
			await use(server);
			await server.close();
		},
		{ scope: "worker", timeout: SERVER_START_TIMEOUT_MS },
	],
	apiUrl: ({ apiServer }, use) => use(apiServer.url),
});

export { expect };
