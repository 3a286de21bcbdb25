import { getFormatFromFileName } from "../../models/audio-format";
import { getBaseName, getExtension, joinPath } from "../../utilities/paths";
import type { ListedTrack } from "../source-client";
import type { DirectoryEntry } from "./file-tree-driver";

export const MAX_COVER_BYTES = 20 * 1024 * 1024;
const MAX_LYRICS_FILE_BYTES = 1024 * 1024;
/** In order of preference. */
const COVER_BASE_NAMES = ["cover", "folder", "front"];
const COVER_EXTENSIONS = ["jpg", "jpeg", "png", "webp"];
/** Made by operating systems. Other names can start with a dot: "...And Justice for All". */
const SYSTEM_ENTRY_PATTERN =
	/^(?:\._|\.ds_store$|\.nomedia$|\.trash|\.pending-|\.thumbnails$|@eadir$|__macosx$|thumbs\.db$|desktop\.ini$)/i;

export interface DirectoryContent {
	tracks: ListedTrack[];
	subdirectories: DirectoryEntry[];
	coverId: string | null;
	unsupportedCount: number;
}

/** The size and time make the id change with the content, which invalidates cached copies. */
function createVersionedId(file: DirectoryEntry): string {
	return `${file.sizeBytes}-${file.modifiedAt}:${file.id}`;
}

export function getFileId(versionedId: string): string {
	return versionedId.slice(versionedId.indexOf(":") + 1);
}

function getComparableBaseName(file: DirectoryEntry): string {
	return getBaseName(file.name).normalize().toLowerCase();
}

function findCover(files: DirectoryEntry[]): DirectoryEntry | undefined {
	const images = files.filter(
		(file) =>
			COVER_EXTENSIONS.includes(getExtension(file.name)) && file.sizeBytes <= MAX_COVER_BYTES,
	);
	return COVER_BASE_NAMES.flatMap((baseName) =>
		images.filter((image) => getComparableBaseName(image) === baseName),
	)[0];
}

/** Pairs each audio file of a directory with its cover and its ".lrc" file. */
export function interpretDirectory(
	directoryPath: string,
	entries: DirectoryEntry[],
	inheritedCoverId: string | null,
): DirectoryContent {
	const userEntries = entries.filter((entry) => !SYSTEM_ENTRY_PATTERN.test(entry.name));
	const files = userEntries.filter((entry) => !entry.isDirectory);
	const cover = findCover(files);
	const coverId = cover ? createVersionedId(cover) : inheritedCoverId;
	const lyricsFiles = files.filter(
		(file) => getExtension(file.name) === "lrc" && file.sizeBytes <= MAX_LYRICS_FILE_BYTES,
	);
	const lyricsIdByBaseName = new Map(
		lyricsFiles.map((file) => [getComparableBaseName(file), createVersionedId(file)]),
	);
	const tracks = files.flatMap((file): ListedTrack[] => {
		const format = getFormatFromFileName(file.name);
		if (!format) {
			return [];
		}
		return [
			{
				remoteId: file.id,
				contentId: null,
				path: joinPath(directoryPath, file.name),
				format,
				sizeBytes: file.sizeBytes,
				modifiedAt: file.modifiedAt,
				tags: file.tags ?? null,
				coverId,
				lyricsId: lyricsIdByBaseName.get(getComparableBaseName(file)) ?? null,
			},
		];
	});
	return {
		tracks,
		subdirectories: userEntries.filter((entry) => entry.isDirectory),
		coverId,
		unsupportedCount: files.length - tracks.length - lyricsFiles.length - (cover ? 1 : 0),
	};
}
