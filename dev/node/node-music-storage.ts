import { readdir, realpath, stat, writeFile } from "node:fs/promises";
import { basename, join, posix, relative } from "node:path";
import { pathToFileURL } from "node:url";
import type { ByteRange } from "~/core/platform/file-system";
import type { MusicStorage, StorageDirectory, StorageEntry } from "~/core/platform/music-storage";
import { readFileBytes } from "./node-files";

/** A real directory as the phone's storage. A location is a path from `rootDirectory`. */
export class NodeMusicStorage implements MusicStorage {
	/** What the user picks in the system's directory picker; null cancels it. */
	pickedLocation: string | null = null;
	isReadOnly = false;

	constructor(
		readonly rootDirectory: string,
		private readonly defaultLocation: string,
	) {}

	async listDefaultDirectories(): Promise<StorageDirectory[]> {
		return [this.describeDirectory(this.defaultLocation)];
	}

	async pickDirectory(): Promise<StorageDirectory | null> {
		return this.pickedLocation === null ? null : this.describeDirectory(this.pickedLocation);
	}

	async listEntries(directoryLocation: string): Promise<StorageEntry[]> {
		const names = await readdir(this.resolvePath(directoryLocation));
		return Promise.all(names.sort().map((name) => this.describeEntry(directoryLocation, name)));
	}

	readBytes(fileLocation: string, range?: ByteRange): Promise<Uint8Array> {
		return readFileBytes(this.resolvePath(fileLocation), range);
	}

	async getUri(fileLocation: string): Promise<string> {
		return pathToFileURL(this.resolvePath(fileLocation)).href;
	}

	async isWritable(): Promise<boolean> {
		return !this.isReadOnly;
	}

	async writeBytes(fileLocation: string, bytes: Uint8Array): Promise<void> {
		if (this.isReadOnly) {
			throw new Error(`The file at location "${fileLocation}" is read-only.`);
		}
		await writeFile(this.resolvePath(fileLocation), bytes);
	}

	resolvePath(location: string): string {
		return join(this.rootDirectory, join("/", location));
	}

	private describeDirectory(location: string): StorageDirectory {
		return { location, name: basename(this.resolvePath(location)) };
	}

	private async describeEntry(directoryLocation: string, name: string): Promise<StorageEntry> {
		const location = posix.join(directoryLocation, name);
		// A broken link is listed as an empty file, which the scanner counts as unreadable.
		const stats = await stat(this.resolvePath(location)).catch(() => null);
		const isDirectory = stats?.isDirectory() ?? false;
		return {
			location: isDirectory ? await this.resolveLinks(location) : location,
			name,
			isDirectory,
			sizeBytes: stats?.size ?? 0,
			modifiedAt: Math.round(stats?.mtimeMs ?? 0),
		};
	}

	/** A link to a directory inside the storage gets that directory's location. */
	private async resolveLinks(location: string): Promise<string> {
		const target = relative(
			await realpath(this.rootDirectory),
			await realpath(this.resolvePath(location)),
		);
		return target.startsWith("..") ? location : target || ".";
	}
}
