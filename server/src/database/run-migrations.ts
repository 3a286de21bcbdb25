import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Applies the pending SQL files in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
	const migrations = await runner({
		databaseUrl,
		dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
		direction: "up",
		migrationsTable: "migrations",
		singleTransaction: true,
		advisoryLockMode: "wait",
		// Failures are thrown, and the caller reports the applied names.
		log: () => {},
	});
	return migrations.map((migration) => migration.name);
}
