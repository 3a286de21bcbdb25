import { runMain } from "../src/commands/run-command.js";
import { dropDatabase } from "./local-database.js";

await runMain(async () => {
	// No default, so that the development database is never dropped by accident.
	const databaseUrl = process.env.DATABASE_URL;
	if (!databaseUrl) {
		throw new Error("DATABASE_URL must name the database to drop");
	}
	await dropDatabase(databaseUrl);
});
