import type { Dirent } from "node:fs";
import { readdir, realpath, stat } from "node:fs/promises";
import { join, parse } from "node:path";
import { describeError } from "../../errors/describe-error.js";

/** An audio file with the files beside it that describe the same recording. */
export interface SourceFiles {
	audioPath: string;
	lyricsPath: string | null;
	coverPath: string | null;
}

export interface ImportProblem {
	path: string;
	reason: string;
}

export interface SourceListing {
	sources: SourceFiles[];
	skipped: ImportProblem[];
}

const AUDIO_FILE_NAME = /\.(mp3|flac|aac|m4a|alac|ogg|oga|opus|wav|wma|aiff?)$/i;
const COVER_FILE_NAME = /^(cover|folder|front)\.(jpe?g|png|webp)$/i;

/** Lists `rootDirectory` recursively, following symbolic links and omitting hidden entries. */
export async function findSourceFiles(rootDirectory: string): Promise<SourceListing> {
	const listing: SourceListing = { sources: [], skipped: [] };
	const visitedDirectories = new Set<string>();

	async function visitDirectory(path: string): Promise<void> {
		const directory = await realpath(path);
		if (visitedDirectories.has(directory)) {
			return;
		}
		visitedDirectories.add(directory);
		const fileNames: string[] = [];
		for (const entry of await listVisibleEntries(directory)) {
			const entryPath = join(directory, entry.name);
			try {
				const target = entry.isSymbolicLink() ? await stat(entryPath) : entry;
				if (target.isDirectory()) {
					await visitDirectory(entryPath);
				} else if (target.isFile()) {
					fileNames.push(entry.name);
				}
			} catch (error) {
				listing.skipped.push({ path: entryPath, reason: describeError(error) });
			}
		}
		addDirectoryFiles(listing, directory, fileNames);
	}

	await visitDirectory(rootDirectory).catch((cause: unknown) => {
		throw new Error(`Cannot read the directory ${rootDirectory}`, { cause });
	});
	return listing;
}

async function listVisibleEntries(directory: string): Promise<Dirent[]> {
	const entries = await readdir(directory, { withFileTypes: true });
	return entries
		.filter(({ name }) => !name.startsWith("."))
		.sort((left, right) => left.name.localeCompare(right.name, "en"));
}

function addDirectoryFiles(listing: SourceListing, directory: string, fileNames: string[]): void {
	const paths = new Map(fileNames.map((name) => [foldFileName(name), join(directory, name)]));
	const coverName = fileNames.find((name) => COVER_FILE_NAME.test(name));
	const coverPath = coverName ? join(directory, coverName) : null;
	const sources = fileNames
		.filter((name) => AUDIO_FILE_NAME.test(name))
		.map((name) => ({
			audioPath: join(directory, name),
			lyricsPath: paths.get(foldFileName(`${parse(name).name}.lrc`)) ?? null,
			coverPath,
		}));
	const usedPaths = new Set(sources.flatMap((source) => Object.values(source)));
	for (const source of sources) {
		listing.sources.push(source);
	}
	for (const path of paths.values()) {
		if (!usedPaths.has(path)) {
			const reason = /\.lrc$/i.test(path)
				? "No audio file has the same base name"
				: "Unsupported file type";
			listing.skipped.push({ path, reason });
		}
	}
}

function foldFileName(name: string): string {
	return name.normalize().toLowerCase();
}
