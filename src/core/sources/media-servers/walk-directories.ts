import type { SourceDirectory } from "~/core/models/source";
import type { ListingOptions } from "../source-client";
import { SourceError } from "../source-error";

const MAX_CONCURRENT_DIRECTORY_COUNT = 6;
const MAX_DIRECTORY_COUNT = 200_000;

export interface DirectoryContent {
	directories: SourceDirectory[];
	/** The directory's own tracks, not validated. */
	items: unknown[];
}

/** Yields the track items below `root`, at the cost of one request for each directory. */
export async function* walkDirectories(
	root: SourceDirectory,
	options: ListingOptions,
	readDirectory: (directory: SourceDirectory) => Promise<DirectoryContent>,
): AsyncGenerator<unknown[]> {
	const skippedIds = new Set([root, ...options.excludedDirectories].map(({ id }) => id));
	// A stack reaches the first tracks sooner than a queue, which reads every artist first.
	const pendingDirectories = [root];
	while (pendingDirectories.length > 0) {
		const batch = pendingDirectories.splice(-MAX_CONCURRENT_DIRECTORY_COUNT);
		const contents = await Promise.all(batch.map(readDirectory));
		for (const directory of contents.flatMap((content) => content.directories)) {
			if (!skippedIds.has(directory.id)) {
				skippedIds.add(directory.id);
				pendingDirectories.push(directory);
			}
		}
		if (skippedIds.size > MAX_DIRECTORY_COUNT) {
			throw new SourceError(
				"invalidResponse",
				`The listing did not end after ${MAX_DIRECTORY_COUNT} directories.`,
			);
		}
		yield contents.flatMap((content) => content.items);
	}
}
