import { isDiscDirectory } from "../../library/tag-columns";
import { parseLyricsFile } from "../../lyrics/parse-lyrics";
import type { SourceDirectory } from "../../models/source";
import { throwIfCancelled } from "../../utilities/async";
import { joinPath } from "../../utilities/paths";
import type { ListingOptions, ListingPage, SourceClient } from "../source-client";
import { hasSourceErrorCode } from "../source-error";
import type { DirectoryEntry, FileTreeDriver } from "./file-tree-driver";
import { type DirectoryContent, getFileId, interpretDirectory } from "./interpret-directory";

const LISTING_CONCURRENCY = 8;
const MAX_DIRECTORY_DEPTH = 32;

interface PendingDirectory extends SourceDirectory {
	depth: number;
	inheritedCoverId: string | null;
}

function convertToDirectory(parent: SourceDirectory, entry: DirectoryEntry): SourceDirectory {
	return { id: entry.id, name: entry.name, path: joinPath(parent.path, entry.name) };
}

/** Returns null for a directory that was deleted or cannot be read. */
async function readDirectory(
	driver: FileTreeDriver,
	directory: PendingDirectory,
	signal: AbortSignal,
): Promise<DirectoryContent | null> {
	try {
		const entries = await driver.listEntries(directory.id, signal);
		return interpretDirectory(directory.path, entries, directory.inheritedCoverId);
	} catch (error) {
		if (hasSourceErrorCode(error, "notFound")) {
			return null;
		}
		throw error;
	}
}

async function* traverseTree(
	driver: FileTreeDriver,
	root: SourceDirectory,
	{ excludedDirectories, signal }: ListingOptions,
): AsyncGenerator<ListingPage> {
	const excludedIds = new Set(excludedDirectories.map((directory) => directory.id));
	const visitedIds = new Set([root.id]);
	const pendingDirectories: PendingDirectory[] = [{ ...root, depth: 0, inheritedCoverId: null }];

	async function visitDirectory(directory: PendingDirectory): Promise<ListingPage> {
		const content = await readDirectory(driver, directory, signal);
		let unreadableCount = content ? 0 : 1;
		for (const entry of content?.subdirectories ?? []) {
			if (visitedIds.has(entry.id) || directory.depth === MAX_DIRECTORY_DEPTH) {
				unreadableCount++;
			} else if (!excludedIds.has(entry.id)) {
				visitedIds.add(entry.id);
				pendingDirectories.push({
					...convertToDirectory(directory, entry),
					depth: directory.depth + 1,
					inheritedCoverId: isDiscDirectory(entry.name) ? (content?.coverId ?? null) : null,
				});
			}
		}
		const { tracks = [], unsupportedCount = 0 } = content ?? {};
		return { tracks, unsupportedCount, unreadableCount };
	}

	while (pendingDirectories.length > 0) {
		throwIfCancelled(signal);
		// Taking the newest directories descends to the first tracks quickly.
		const batch = pendingDirectories.splice(-LISTING_CONCURRENCY);
		const pages = await Promise.all(batch.map(visitDirectory));
		yield {
			tracks: pages.flatMap((page) => page.tracks),
			unsupportedCount: pages.reduce((sum, page) => sum + page.unsupportedCount, 0),
			unreadableCount: pages.reduce((sum, page) => sum + page.unreadableCount, 0),
		};
	}
}

/** Makes a source client from a tree of plain files: the phone's storage or a cloud drive. */
export function createFileTreeClient(driver: FileTreeDriver): SourceClient {
	return {
		canTranscode: driver.canTranscode,
		async listDirectories(parent) {
			if (!parent) {
				return driver.listRootDirectories();
			}
			const content = interpretDirectory(parent.path, await driver.listEntries(parent.id), null);
			return content.subdirectories
				.map((entry) => convertToDirectory(parent, entry))
				.sort((left, right) => left.name.localeCompare(right.name));
		},
		listTracks: (directory, options) => traverseTree(driver, directory, options),
		resolveStreamRequest: (track, options) => driver.resolveStreamRequest(track, options),
		fetchCover: (coverId) => driver.readFile(getFileId(coverId)),
		fetchLyrics: async (lyricsId) => parseLyricsFile(await driver.readFile(getFileId(lyricsId))),
	};
}
