import type { ByteRange, FileInfo } from "./file-system";

export interface StorageDirectory {
	/** Opaque, and stable across launches and app updates. */
	location: string;
	name: string;
}

export interface StorageEntry extends FileInfo {
	/** Opaque, and stable across launches and app updates. */
	location: string;
	isDirectory: boolean;
}

/** The user's own directories on the phone. */
export interface MusicStorage {
	/** Android's Music directory, or the app's Documents directory on iOS. */
	listDefaultDirectories(): Promise<StorageDirectory[]>;
	/** Opens the system picker and persists the grant. Returns null when the user cancels. */
	pickDirectory(): Promise<StorageDirectory | null>;
	/** Rejects when the directory is absent or unreadable. */
	listEntries(directoryLocation: string): Promise<StorageEntry[]>;
	readBytes(fileLocation: string, range?: ByteRange): Promise<Uint8Array>;
	/** A URI for the player. It is valid until the next launch. */
	getUri(fileLocation: string): Promise<string>;
	isWritable(fileLocation: string): Promise<boolean>;
	/** Truncates and rewrites the file. An interruption leaves it incomplete. */
	writeBytes(fileLocation: string, bytes: Uint8Array): Promise<void>;
}
