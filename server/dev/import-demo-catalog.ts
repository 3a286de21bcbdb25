import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { INestApplicationContext } from "@nestjs/common";
import { FFMPEG_MISSING_WARNING } from "../src/catalog/import/format-import-summary.js";
import { ImportService } from "../src/catalog/import/import.service.js";

const DEMO_LIBRARY_DIRECTORY = fileURLToPath(new URL("../../dev/demo-library", import.meta.url));

export async function importDemoCatalog(app: INestApplicationContext): Promise<void> {
	const catalogDirectory = join(DEMO_LIBRARY_DIRECTORY, "catalog");
	const directory = existsSync(catalogDirectory) ? catalogDirectory : DEMO_LIBRARY_DIRECTORY;
	const summary = await app.get(ImportService).importDirectory(directory);
	console.log(`Demo catalog: ${summary.importedCount + summary.unchangedCount} recordings`);
	if (!summary.isFfmpegAvailable) {
		console.warn(FFMPEG_MISSING_WARNING);
	}
}
