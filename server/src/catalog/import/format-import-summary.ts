import type { ImportSummary } from "./import.service.js";

export const FFMPEG_MISSING_WARNING =
	"ffmpeg was not found, so new recordings have no fingerprint. Install ffmpeg and import again to make them identifiable.";

export function formatImportSummary(summary: ImportSummary): string {
	const { importedCount, unchangedCount, skipped, warnings } = summary;
	return [
		...skipped.map(({ path, reason }) => `Skipped ${path}: ${reason}`),
		...warnings.map(({ path, reason }) => `Warning for ${path}: ${reason}`),
		...(summary.isFfmpegAvailable ? [] : [FFMPEG_MISSING_WARNING]),
		`${importedCount} imported, ${unchangedCount} unchanged, ${skipped.length} skipped`,
	].join("\n");
}
