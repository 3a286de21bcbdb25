import type { LibraryServices } from "../create-library-services";
import { formatDownloadFilter } from "../library/track-lists";
import { runInBackground } from "../utilities/async";

type CoverRefreshDependencies = Pick<LibraryServices, "database" | "sources" | "covers">;

async function fetchDownloadCovers(
	{ database, covers }: CoverRefreshDependencies,
	sourceId: string,
): Promise<void> {
	const rows = await database.queryAll<{ coverRef: string | null }>(
		`SELECT DISTINCT cover_ref AS coverRef FROM tracks
			WHERE ${formatDownloadFilter("done")} AND +source_id = ?`,
		[sourceId],
	);
	for (const { coverRef } of rows) {
		await covers.getCoverUri(coverRef, "large");
	}
}

/** A scan can change the cover reference of a download, whose new cover must exist offline too. */
export function startCoverRefresh(dependencies: CoverRefreshDependencies): void {
	let previousSources = dependencies.sources.list.get();
	dependencies.sources.list.subscribe((sources) => {
		for (const { id, lastScanAt } of sources) {
			if (previousSources.some((source) => source.id === id && source.lastScanAt !== lastScanAt)) {
				runInBackground("Fetching the covers of downloads", fetchDownloadCovers(dependencies, id));
			}
		}
		previousSources = sources;
	});
}
