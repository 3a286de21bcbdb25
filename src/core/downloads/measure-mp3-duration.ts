import { readInteger } from "../tags/bytes";
import { ID3_HEADER_LENGTH, parseId3Header } from "../tags/id3-layout";
import { type FrameSpan, readMpegFrame } from "../tags/mpeg-frames";
import type { RandomAccessFile } from "../utilities/random-access-file";

const BLOCK_BYTE_COUNT = 256_000;

function readFrameOrTag(header: Uint8Array): FrameSpan | null {
	const id3Header = parseId3Header(header);
	return id3Header
		? { byteCount: id3Header.endOffset, seconds: 0 }
		: readMpegFrame(readInteger(header, 0, 4));
}

/**
 * Sums the frames of an encoder's output up to the first other data. A tag reader would trust the
 * Xing header, which states the full duration in a truncated file too.
 */
export async function measureMp3DurationMs(file: RandomAccessFile): Promise<number> {
	let durationMs = 0;
	let offset = 0;
	while (offset + ID3_HEADER_LENGTH <= file.sizeBytes) {
		const block = await file.read({ offset, length: BLOCK_BYTE_COUNT });
		let index = 0;
		do {
			const span = readFrameOrTag(block.subarray(index, index + ID3_HEADER_LENGTH));
			if (span === null) {
				return durationMs;
			}
			durationMs += span.seconds * 1000;
			index += span.byteCount;
		} while (index + ID3_HEADER_LENGTH <= block.length);
		offset += index;
	}
	return durationMs;
}
