import { beforeAll } from "vitest";
import type { Environment } from "../src/configuration/environment.js";
import { startTestServer, type TestServer } from "./test-server.js";

/** Returns a server that is started before the enclosing suite and closed after it. */
export function useTestServer(overrides?: Environment): TestServer {
	const server = {} as TestServer;
	beforeAll(async () => {
		Object.assign(server, await startTestServer(overrides));
		return server.close;
	});
	return server;
}
