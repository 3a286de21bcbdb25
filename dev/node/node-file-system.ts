import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, stat, statfs, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import type { ByteRange, FileInfo, FileSystem } from "~/core/platform/file-system";
import { readFileBytes } from "./node-files";

export class NodeFileSystem implements FileSystem {
	constructor(public rootDirectory: string) {}

	getUri(path: string): string {
		return pathToFileURL(this.resolvePath(path)).href;
	}

	async getFileInfo(path: string): Promise<FileInfo | null> {
		const stats = await stat(this.resolvePath(path)).catch(() => null);
		return stats?.isFile()
			? { name: basename(path), sizeBytes: stats.size, modifiedAt: Math.round(stats.mtimeMs) }
			: null;
	}

	async listFiles(directoryPath: string): Promise<FileInfo[]> {
		const directory = this.resolvePath(directoryPath);
		const names = existsSync(directory) ? await readdir(directory) : [];
		const files = await Promise.all(
			names.map((name) => this.getFileInfo(join(directoryPath, name))),
		);
		return files.filter((file) => file !== null);
	}

	readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
		return readFileBytes(this.resolvePath(path), range);
	}

	writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		return writeFile(this.resolvePath(path), bytes);
	}

	async createDirectory(directoryPath: string): Promise<void> {
		await mkdir(this.resolvePath(directoryPath), { recursive: true });
	}

	moveFile(sourcePath: string, destinationPath: string): Promise<void> {
		return rename(this.resolvePath(sourcePath), this.resolvePath(destinationPath));
	}

	deleteFile(path: string): Promise<void> {
		return rm(this.resolvePath(path), { force: true });
	}

	async getFreeBytes(): Promise<number> {
		const stats = await statfs(this.rootDirectory);
		return stats.bavail * stats.bsize;
	}

	resolvePath(path: string): string {
		return join(this.rootDirectory, join("/", path));
	}
}
