import type { INestApplicationContext } from "@nestjs/common";
import { StationImportService } from "../src/radio/station-import.service.js";

/** Loads the curated stations from their source file, as `npm run migrate` does from the build. */
export async function importCuratedStations(app: INestApplicationContext): Promise<void> {
	await app
		.get(StationImportService)
		.importCuratedStations(new URL("../../src/core/radio/curated-stations.json", import.meta.url));
}
