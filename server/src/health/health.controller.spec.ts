import { expect, it } from "vitest";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();

it("reports ok when the database answers", async () => {
	const response = await server.http.get("/health").expect(200);
	expect(response.body).toEqual({ status: "ok" });
});
