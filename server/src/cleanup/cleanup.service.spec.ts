import { expect, it } from "vitest";
import { signIn } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";
import { CleanupService } from "./cleanup.service.js";

const server = useTestServer();

it("deletes expired sessions and keeps the others", async () => {
	await signIn(server);
	await server.database.query("UPDATE sessions SET expires_at = now()");
	const user = await signIn(server);

	await server.app.get(CleanupService).deleteExpiredRows();

	expect(await server.database.query("SELECT 1 FROM sessions")).toHaveLength(1);
	await server.http.get("/entitlement").set(user.headers).expect(200);
});
