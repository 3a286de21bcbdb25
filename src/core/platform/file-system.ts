export interface ByteRange {
	offset: number;
	length: number;
}

export interface FileInfo {
	name: string;
	sizeBytes: number;
	modifiedAt: number;
}

/**
 * The app's private files, which the phone's system backup excludes. Paths are relative to the
 * storage root, because the iOS app directory changes on update.
 */
export interface FileSystem {
	/** A URI for the player, the downloader and images. It is valid until the next launch. */
	getUri(path: string): string;
	getFileInfo(path: string): Promise<FileInfo | null>;
	/** Lists the files directly in `directoryPath`. An absent directory has none. */
	listFiles(directoryPath: string): Promise<FileInfo[]>;
	/** Returns fewer bytes than `range.length` at the end of the file. */
	readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
	/** Replaces the file. The parent directory must exist. */
	writeBytes(path: string, bytes: Uint8Array): Promise<void>;
	/** Creates the parents too, and accepts an existing directory. */
	createDirectory(directoryPath: string): Promise<void>;
	/** Replaces a file at `destinationPath`. */
	moveFile(sourcePath: string, destinationPath: string): Promise<void>;
	/** Accepts an absent file. */
	deleteFile(path: string): Promise<void>;
	getFreeBytes(): Promise<number>;
}
