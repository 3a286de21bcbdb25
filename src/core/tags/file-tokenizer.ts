import {
	AbstractRandomAccessTokenizer,
	EndOfStreamError,
	type INormalizedReadChunkOptions,
	type IRandomAccessFileInfo,
} from "strtok3";
import { type AudioFormat, getFileExtension } from "../models/audio-format";
import type { ByteRange } from "../platform/file-system";
import type { ReadAheadFile } from "./read-ahead-file";

/**
 * Feeds a file to music-metadata. The bytes of `skippedRanges` (ascending) are never fetched and
 * read as zeros: music-metadata loads an ID3v2 tag whole, even when it is told to skip covers.
 */
export class FileTokenizer extends AbstractRandomAccessTokenizer {
	readonly fileInfo: IRandomAccessFileInfo;

	constructor(
		private readonly file: ReadAheadFile,
		format: AudioFormat,
		private readonly skippedRanges: ByteRange[],
	) {
		super();
		// The parser goes by the content, and by the extension only when no signature matches.
		this.fileInfo = { size: file.sizeBytes, path: `audio.${getFileExtension(format)}` };
	}

	protected async readAt(
		target: Uint8Array,
		{ position, length, mayBeLess }: INormalizedReadChunkOptions,
	): Promise<number> {
		let byteCount = 0;
		for (const range of this.skippedRanges) {
			const startIndex = Math.max(range.offset - position, 0);
			const endIndex = Math.min(range.offset + range.length - position, length);
			if (startIndex < endIndex) {
				await this.file.readInto(target.subarray(byteCount, startIndex), position + byteCount);
				target.fill(0, startIndex, endIndex);
				byteCount = endIndex;
			}
		}
		byteCount += await this.file.readInto(target.subarray(byteCount, length), position + byteCount);
		if (byteCount < length && !mayBeLess) {
			throw new EndOfStreamError();
		}
		return byteCount;
	}
}
