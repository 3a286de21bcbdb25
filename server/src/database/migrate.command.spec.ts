import { expect, it } from "vitest";
import { runEntry } from "../../test/processes.js";
import { useTestServer } from "../../test/use-test-server.js";

const server = useTestServer();

it("loads the curated stations from the build into a database that is up to date", async () => {
	const { DATABASE_URL } = server.environment;
	expect(await runEntry("dist/database/migrate.command.js", { DATABASE_URL })).toMatchObject({
		exitCode: 0,
		stdout: expect.stringMatching(/^Database is up to date, with \d+ curated stations\n$/),
	});
	const { body } = await server.http.get("/radio/search").query({ q: "radio" }).expect(200);
	expect(body).not.toHaveLength(0);
});
