import { readdir, readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import type { FakeFile } from "@dev/servers/fake-library";
import { formatLyrics } from "~/core/lyrics/format-lyrics";
import { parseLyricsFile } from "~/core/lyrics/parse-lyrics";
import { getFormatFromFileName } from "~/core/models/audio-format";
import { createMemoryFile } from "~/core/tags/memory-file";
import { readEmbeddedCover, readTags } from "~/core/tags/read-tags";
import { getBaseName, getParentPath, joinPath } from "~/core/utilities/paths";

/** Fixed, so that a fresh checkout does not make every file look changed. */
const MODIFIED_AT = Date.UTC(2025, 0, 1);

/** Loads a directory tree as a fake provider's files, indexed as a media server would index them. */
export async function loadFakeFiles(directory: string): Promise<FakeFile[]> {
	const entries = await readdir(directory, { recursive: true, withFileTypes: true });
	const paths = entries
		.filter((entry) => entry.isFile())
		.map((entry) => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, "/"))
		.sort();
	const files = await Promise.all(
		paths.map(async (path, index) => ({
			id: index + 1,
			path,
			bytes: new Uint8Array(await readFile(join(directory, path))),
			modifiedAt: MODIFIED_AT,
		})),
	);
	return Promise.all(files.map((file) => indexFile(file, files)));
}

async function indexFile(file: FakeFile, files: FakeFile[]): Promise<FakeFile> {
	const format = getFormatFromFileName(file.path);
	if (format === null) {
		return file;
	}
	const findSibling = (name: string): Uint8Array | undefined =>
		files.find(({ path }) => path === joinPath(getParentPath(file.path), name))?.bytes;
	const content = createMemoryFile(file.bytes);
	const { tags, lyrics } = await readTags(content, format);
	const lyricsFile = findSibling(`${getBaseName(file.path)}.lrc`);
	return {
		...file,
		tags,
		cover: (await readEmbeddedCover(content, format)) ?? findSibling("cover.jpg"),
		lyricsText: formatLyrics(lyricsFile ? parseLyricsFile(lyricsFile) : lyrics) || undefined,
	};
}
