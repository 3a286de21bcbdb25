import { fileURLToPath } from "node:url";
import type { INestApplicationContext } from "@nestjs/common";
import { FFMPEG_MISSING_WARNING } from "../src/catalog/import/format-import-summary.js";
import { ImportService } from "../src/catalog/import/import.service.js";

export const DEMO_CATALOG_DIRECTORY = fileURLToPath(
	new URL("../../dev/demo-library/catalog", import.meta.url),
);

export async function importDemoCatalog(app: INestApplicationContext): Promise<void> {
	const summary = await app.get(ImportService).importDirectory(DEMO_CATALOG_DIRECTORY);
	console.log(`Demo catalog: ${summary.importedCount + summary.unchangedCount} recordings`);
	if (!summary.isFfmpegAvailable) {
		console.warn(FFMPEG_MISSING_WARNING);
	}
}
