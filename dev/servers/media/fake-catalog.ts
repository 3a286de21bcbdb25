import { createHash } from "node:crypto";
import type { SourceTags } from "~/core/models/track";
import { getFileName, getParentPath } from "~/core/utilities/paths";
import type { FakeFile, FakeLibrary } from "../fake-library";

/** The library of files whose path has no directory. */
const DEFAULT_ROOT_NAME = "Music";

export interface FakeTrack extends FakeFile {
	tags: SourceTags;
}

export interface FakeDirectory {
	id: string;
	name: string;
	path: string;
	children: FakeDirectory[];
	tracks: FakeTrack[];
	/** The tracks of the directory and of its descendants. */
	allTracks: FakeTrack[];
}

export interface CatalogIndex {
	/** Its children, the first path segments, are the server's libraries or music folders. */
	top: FakeDirectory;
	directoriesById: Map<string, FakeDirectory>;
	tracksById: Map<string, FakeTrack>;
	/** Each album is represented by a track, one with a cover where there is one. */
	albumsById: Map<string, FakeTrack>;
}

export function hashMd5(text: string): string {
	return createHash("md5").update(text).digest("hex");
}

/** Returns a decimal id that is above every file id and is a safe integer. */
function createNumericId(text: string): string {
	return String(Number.parseInt(`1${hashMd5(text).slice(0, 12)}`, 16));
}

export function getAlbumArtist(track: FakeTrack): string | null {
	const { albumArtist, isCompilation, artist } = track.tags;
	return albumArtist ?? (isCompilation ? "Various Artists" : artist);
}

function getAlbumKey(track: FakeTrack): string {
	return `${getAlbumArtist(track)}\n${track.tags.album}`;
}

export function getAlbumId(track: FakeTrack): string {
	return createNumericId(getAlbumKey(track));
}

function createDirectory(path: string): FakeDirectory {
	const name = getFileName(path);
	return { id: createNumericId(path), name, path, children: [], tracks: [], allTracks: [] };
}

function buildIndex(files: FakeFile[]): CatalogIndex {
	const top = createDirectory("");
	const lineagesByPath = new Map([["", [top]]]);
	const directoriesById = new Map<string, FakeDirectory>();
	const getLineage = (path: string): FakeDirectory[] => {
		let lineage = lineagesByPath.get(path);
		if (!lineage) {
			const directory = createDirectory(path);
			const ancestors = getLineage(getParentPath(path));
			ancestors[0]?.children.push(directory);
			lineage = [directory, ...ancestors];
			lineagesByPath.set(path, lineage);
			directoriesById.set(directory.id, directory);
		}
		return lineage;
	};
	const albumsByKey = new Map<string, FakeTrack>();
	for (const track of files.filter((file): file is FakeTrack => file.tags !== undefined)) {
		const lineage = getLineage(getParentPath(track.path) || DEFAULT_ROOT_NAME);
		lineage[0]?.tracks.push(track);
		for (const directory of lineage) {
			directory.allTracks.push(track);
		}
		const albumKey = getAlbumKey(track);
		if (!albumsByKey.get(albumKey)?.cover) {
			albumsByKey.set(albumKey, track);
		}
	}
	return {
		top,
		directoriesById,
		tracksById: new Map(top.allTracks.map((track) => [String(track.id), track])),
		albumsById: new Map([...albumsByKey.values()].map((track) => [getAlbumId(track), track])),
	};
}

/** What a media server has indexed of a FakeLibrary. It follows a test's changes to the files. */
export class FakeCatalog {
	private snapshots: { file: FakeFile; copy: FakeFile }[] = [];
	private index = buildIndex([]);

	constructor(private readonly library: FakeLibrary) {}

	getIndex(): CatalogIndex {
		const { files } = this.library;
		const isCurrent =
			files.length === this.snapshots.length &&
			this.snapshots.every(
				({ file, copy }, index) =>
					file === files[index] &&
					file.id === copy.id &&
					file.path === copy.path &&
					file.tags === copy.tags &&
					file.cover === copy.cover,
			);
		if (!isCurrent) {
			this.snapshots = files.map((file) => ({ file, copy: { ...file } }));
			this.index = buildIndex(files);
		}
		return this.index;
	}
}
