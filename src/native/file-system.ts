import { Directory, File, Paths } from "expo-file-system";
import type { ByteRange, FileInfo, FileSystem } from "~/core/platform/file-system";
import { DeviceStorage } from "../../modules/device-storage";
import { encodePath } from "./file-paths";

/** expo-file-system lists, reads ranges and writes synchronously, so DeviceStorage does those. */
export class NativeFileSystem implements FileSystem {
	constructor(private readonly rootUri: string) {
		new Directory(rootUri).create({ intermediates: true, idempotent: true });
	}

	getUri(path: string): string {
		return `${this.rootUri}/${encodePath(path)}`;
	}

	async getFileInfo(path: string): Promise<FileInfo | null> {
		const file = new File(this.getUri(path));
		return file.exists
			? { name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 }
			: null;
	}

	async listFiles(directoryPath: string): Promise<FileInfo[]> {
		const uri = this.getUri(directoryPath);
		const entries = new Directory(uri).exists ? await DeviceStorage.listEntries(uri) : [];
		return entries.filter((entry) => !entry.isDirectory);
	}

	readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
		return DeviceStorage.readBytes(this.getUri(path), range?.offset ?? 0, range?.length ?? null);
	}

	writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		return DeviceStorage.writeBytes(this.getUri(path), bytes);
	}

	async createDirectory(directoryPath: string): Promise<void> {
		new Directory(this.getUri(directoryPath)).create({ intermediates: true, idempotent: true });
	}

	async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
		const destination = new File(this.getUri(destinationPath));
		await new File(this.getUri(sourcePath)).move(destination, { overwrite: true });
	}

	async deleteFile(path: string): Promise<void> {
		const file = new File(this.getUri(path));
		if (file.exists) {
			file.delete();
		}
	}

	async getFreeBytes(): Promise<number> {
		return Paths.availableDiskSpace;
	}
}
