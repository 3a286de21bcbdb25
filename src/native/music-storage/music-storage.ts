import type { ByteRange } from "~/core/platform/file-system";
import type { MusicStorage, StorageDirectory, StorageEntry } from "~/core/platform/music-storage";
import { type DeviceEntry, DeviceStorage } from "../../../modules/device-storage";

/** What differs between the systems: how access is granted, and what a location is. */
export interface DirectoryAccess {
	readonly defaultDirectory: StorageDirectory;
	pickDirectory(): Promise<StorageDirectory | null>;
	resolveUri(location: string): Promise<string>;
	/** Requires that `resolveUri(directoryLocation)` has succeeded. */
	getEntryLocation(directoryLocation: string, entry: DeviceEntry): string;
}

export class NativeMusicStorage implements MusicStorage {
	constructor(private readonly directoryAccess: DirectoryAccess) {}

	async listDefaultDirectories(): Promise<StorageDirectory[]> {
		return [this.directoryAccess.defaultDirectory];
	}

	pickDirectory(): Promise<StorageDirectory | null> {
		return this.directoryAccess.pickDirectory();
	}

	async listEntries(directoryLocation: string): Promise<StorageEntry[]> {
		const entries = await DeviceStorage.listEntries(await this.getUri(directoryLocation));
		return entries.map((entry) => ({
			location: this.directoryAccess.getEntryLocation(directoryLocation, entry),
			name: entry.name,
			isDirectory: entry.isDirectory,
			sizeBytes: entry.sizeBytes,
			modifiedAt: entry.modifiedAt,
		}));
	}

	async readBytes(fileLocation: string, range?: ByteRange): Promise<Uint8Array> {
		const uri = await this.getUri(fileLocation);
		return DeviceStorage.readBytes(uri, range?.offset ?? 0, range?.length ?? null);
	}

	getUri(location: string): Promise<string> {
		return this.directoryAccess.resolveUri(location);
	}

	async isWritable(fileLocation: string): Promise<boolean> {
		return DeviceStorage.isWritable(await this.getUri(fileLocation));
	}

	async writeBytes(fileLocation: string, bytes: Uint8Array): Promise<void> {
		await DeviceStorage.writeBytes(await this.getUri(fileLocation), bytes);
	}
}
