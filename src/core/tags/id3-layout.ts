import type { ByteRange } from "../platform/file-system";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { readAscii, readInteger } from "./bytes";

export const ID3_HEADER_LENGTH = 10;
export const ID3_UNSYNCHRONISATION_FLAG = 0x80;

const MAX_FRAME_COUNT = 1000;
const EXTENDED_HEADER_FLAG = 0x40;

export interface Id3Header {
	majorVersion: number;
	flags: number;
	/** The offset of the first byte after the tag. */
	endOffset: number;
}

export interface Id3Frame {
	id: string;
	/** Compressed, encrypted or otherwise transformed. */
	isEncoded: boolean;
	body: ByteRange;
}

/** Returns null when the file does not begin with an ID3v2 tag. */
export async function readId3Header(file: RandomAccessFile): Promise<Id3Header | null> {
	return parseId3Header(await file.read({ offset: 0, length: ID3_HEADER_LENGTH }));
}

export function parseId3Header(bytes: Uint8Array): Id3Header | null {
	if (readAscii(bytes, 0, 3) !== "ID3") {
		return null;
	}
	return {
		majorVersion: readInteger(bytes, 3, 1),
		flags: readInteger(bytes, 5, 1),
		endOffset: ID3_HEADER_LENGTH + readInteger(bytes, 6, 4, 7),
	};
}

/** Reads only the frame headers, and stops at the padding or at the first invalid header. */
export async function listId3Frames(
	file: RandomAccessFile,
	header: Id3Header,
): Promise<Id3Frame[]> {
	const fieldLength = header.majorVersion === 2 ? 3 : 4;
	const headerLength = header.majorVersion === 2 ? 6 : 10;
	// Either flag moves the frames from the offsets that their sizes give.
	if (header.flags & (ID3_UNSYNCHRONISATION_FLAG | EXTENDED_HEADER_FLAG)) {
		return [];
	}
	const frames: Id3Frame[] = [];
	let offset = ID3_HEADER_LENGTH;
	while (frames.length < MAX_FRAME_COUNT) {
		const bytes = await file.read({ offset, length: headerLength });
		const id = readAscii(bytes, 0, fieldLength);
		const length = readInteger(bytes, fieldLength, fieldLength, header.majorVersion === 4 ? 7 : 8);
		const body = { offset: offset + headerLength, length };
		offset = body.offset + length;
		if (!/^[A-Z0-9]{3,4}$/.test(id) || offset > header.endOffset) {
			break;
		}
		frames.push({ id, isEncoded: readInteger(bytes, 9, 1) !== 0, body });
	}
	return frames;
}
