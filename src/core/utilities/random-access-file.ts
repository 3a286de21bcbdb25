import type { ByteRange } from "../platform/file-system";

/** A local or remote file that is read in ranges. */
export interface RandomAccessFile {
	sizeBytes: number;
	/** Returns fewer bytes than `range.length` at the end of the file. */
	read(range: ByteRange): Promise<Uint8Array>;
}
