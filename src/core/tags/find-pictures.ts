import type { ByteRange } from "../platform/file-system";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { readAscii, readInteger } from "./bytes";
import { listId3Frames, readId3Header } from "./id3-layout";

const MAX_SIBLING_COUNT = 64;
const FLAC_PICTURE_TYPE = 6;
const FLAC_LAST_BLOCK_FLAG = 0x80;
const MP4_PICTURE_PATH = ["moov", "udta", "meta", "ilst", "covr", "data"];

/**
 * Returns the ascending ranges of the ID3v2 frames, FLAC blocks and MP4 boxes that hold pictures,
 * by reading only their headers. Ogg and ASF pictures cannot be located without reading them.
 */
export async function findPictureRanges(file: RandomAccessFile): Promise<ByteRange[]> {
	const id3Header = await readId3Header(file);
	const id3Frames = id3Header ? await listId3Frames(file, id3Header) : [];
	const ranges = id3Frames
		.filter(({ id, isEncoded }) => (id === "APIC" || id === "PIC") && !isEncoded)
		.map(({ body }) => body);

	const offset = id3Header?.endOffset ?? 0;
	const signature = await file.read({ offset, length: 8 });
	if (readAscii(signature, 0, 4) === "fLaC") {
		ranges.push(...(await findFlacPictures(file, offset + 4)));
	} else if (readAscii(signature, 4, 4) === "ftyp") {
		const content = { offset, length: file.sizeBytes - offset };
		ranges.push(...(await findMp4Boxes(file, content, MP4_PICTURE_PATH)));
	}
	return ranges.filter((range) => range.offset + range.length <= file.sizeBytes);
}

async function findFlacPictures(file: RandomAccessFile, startOffset: number): Promise<ByteRange[]> {
	const ranges: ByteRange[] = [];
	let offset = startOffset;
	for (let index = 0; index < MAX_SIBLING_COUNT && offset < file.sizeBytes; index++) {
		const header = await file.read({ offset, length: 4 });
		const flagAndType = readInteger(header, 0, 1);
		const body = { offset: offset + 4, length: readInteger(header, 1, 3) };
		if ((flagAndType & ~FLAC_LAST_BLOCK_FLAG) === FLAC_PICTURE_TYPE) {
			ranges.push(body);
		}
		if (flagAndType & FLAC_LAST_BLOCK_FLAG) {
			break;
		}
		offset = body.offset + body.length;
	}
	return ranges;
}

/** Returns the bodies of the boxes at `path`, descending into the first match of each level. */
async function findMp4Boxes(
	file: RandomAccessFile,
	parent: ByteRange,
	[type, ...childPath]: string[],
): Promise<ByteRange[]> {
	const ranges: ByteRange[] = [];
	const endOffset = parent.offset + parent.length;
	let offset = parent.offset;
	for (let index = 0; index < MAX_SIBLING_COUNT && offset < endOffset; index++) {
		const header = await file.read({ offset, length: 16 });
		const hasLargeSize = readInteger(header, 0, 4) === 1;
		const boxLength = hasLargeSize ? readInteger(header, 8, 8) : readInteger(header, 0, 4);
		const boxType = readAscii(header, 4, 4);
		// "meta" has a version and flags before its children.
		const headerLength = (hasLargeSize ? 16 : 8) + (boxType === "meta" ? 4 : 0);
		if (boxLength < headerLength || offset + boxLength > endOffset) {
			break;
		}
		if (boxType === type) {
			const body = { offset: offset + headerLength, length: boxLength - headerLength };
			if (childPath.length > 0) {
				return findMp4Boxes(file, body, childPath);
			}
			ranges.push(body);
		}
		offset += boxLength;
	}
	return ranges;
}
