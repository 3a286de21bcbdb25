import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer, type TestServer } from "../../test/test-server.js";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

it("reports ok when the database answers", async () => {
	const response = await server.http.get("/health").expect(200);
	expect(response.body).toEqual({ status: "ok" });
});
