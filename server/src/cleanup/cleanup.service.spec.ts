import { expect, it } from "vitest";
import { createEmail, requestCode, signIn } from "../../test/sign-in.js";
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

it.each(["sign_in_codes", "rate_limit_windows"])(
	"deletes the expired rows of %s",
	async (table) => {
		await requestCode(server, createEmail());
		const expiredRows = await server.database.query(
			`UPDATE ${table} SET expires_at = now() RETURNING 1`,
		);
		expect(expiredRows).not.toHaveLength(0);

		await server.app.get(CleanupService).deleteExpiredRows();

		expect(await server.database.query(`SELECT 1 FROM ${table}`)).toEqual([]);
	},
);
