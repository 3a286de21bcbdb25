import { expect, it } from "vitest";
import { createBackupDocument, getBackup, putBackup } from "../../test/backup-fixtures.js";
import { requestCode, signIn, signInSubscriber } from "../../test/sign-in.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();

it("leaves no row of a deleted account", async () => {
	const user = await signInSubscriber(server);
	await signIn(server, user.email);
	await requestCode(server, user.email);
	await putBackup(server, user, createBackupDocument()).expect(200);

	await server.http.delete("/account").set(user.headers).expect(204);

	for (const table of ["accounts", "sessions", "sign_in_codes", "entitlements", "backups"]) {
		expect(await server.database.query(`SELECT 1 FROM ${table}`), table).toEqual([]);
	}
});

it("keeps the data of other accounts", async () => {
	const [deleted, other] = [await signInSubscriber(server), await signInSubscriber(server)];
	await putBackup(server, other, createBackupDocument()).expect(200);
	await server.http.delete("/account").set(deleted.headers).expect(204);
	await getBackup(server, other).expect(200, createBackupDocument());
});
