import { runCommand } from "../commands/run-command.js";
import { Configuration } from "../configuration/configuration.js";
import { RadioModule } from "../radio/radio.module.js";
import { StationImportService } from "../radio/station-import.service.js";
import { runMigrations } from "./run-migrations.js";

// The build copies the app's station list into dist/.
const CURATED_STATIONS_FILE = new URL("../radio/curated-stations.json", import.meta.url);

await runCommand({
	module: RadioModule,
	usage: "migrate",
	argumentCount: 0,
	async run(context): Promise<void> {
		for (const name of await runMigrations(context.get(Configuration).DATABASE_URL)) {
			console.log(`Applied ${name}`);
		}
		const stationCount = await context
			.get(StationImportService)
			.importCuratedStations(CURATED_STATIONS_FILE);
		console.log(`Database is up to date, with ${stationCount} curated stations`);
	},
});
