import type { RandomAccessFile } from "../utilities/random-access-file";

export function createMemoryFile(bytes: Uint8Array): RandomAccessFile {
	return {
		sizeBytes: bytes.length,
		read: async ({ offset, length }) => bytes.subarray(offset, offset + length),
	};
}
