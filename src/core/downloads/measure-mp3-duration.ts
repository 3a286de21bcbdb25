import type { RandomAccessFile } from "../utilities/random-access-file";

const BLOCK_BYTE_COUNT = 256_000;
const ID3_HEADER_BYTE_COUNT = 10;
const MPEG1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** By the header's version bits: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const SAMPLE_RATE_FACTORS = [0.25, 0, 0.5, 1];

interface Segment {
	byteCount: number;
	durationMs: number;
}

function parseLayer3Frame([sync = 0, layout = 0, rates = 0]: Uint8Array): Segment | null {
	const rateFactor = SAMPLE_RATE_FACTORS[(layout >> 3) & 3] ?? 0;
	const isMpeg1 = rateFactor === 1;
	const bitrateKbps = (isMpeg1 ? MPEG1_BITRATES_KBPS : MPEG2_BITRATES_KBPS)[rates >> 4];
	const sampleRate = (MPEG1_SAMPLE_RATES[(rates >> 2) & 3] ?? 0) * rateFactor;
	if (sync !== 0xff || (layout & 0xe6) !== 0xe2 || !bitrateKbps || !sampleRate) {
		return null;
	}
	const sampleCount = isMpeg1 ? 1152 : 576;
	const paddingByteCount = (rates >> 1) & 1;
	return {
		byteCount: Math.floor((sampleCount * bitrateKbps * 125) / sampleRate) + paddingByteCount,
		durationMs: (sampleCount * 1000) / sampleRate,
	};
}

function parseId3Tag(header: Uint8Array): Segment | null {
	if (String.fromCharCode(...header.subarray(0, 3)) !== "ID3") {
		return null;
	}
	const bodyByteCount = header.subarray(6).reduce((size, byte) => size * 128 + byte, 0);
	return { byteCount: ID3_HEADER_BYTE_COUNT + bodyByteCount, durationMs: 0 };
}

/**
 * Sums the frames of an encoder's output up to the first other data. A tag reader would trust the
 * Xing header, which states the full duration in a truncated file too.
 */
export async function measureMp3DurationMs(file: RandomAccessFile): Promise<number> {
	let durationMs = 0;
	let offset = 0;
	while (offset + ID3_HEADER_BYTE_COUNT <= file.sizeBytes) {
		const block = await file.read({ offset, length: BLOCK_BYTE_COUNT });
		let index = 0;
		do {
			const header = block.subarray(index, index + ID3_HEADER_BYTE_COUNT);
			const segment = parseLayer3Frame(header) ?? parseId3Tag(header);
			if (segment === null) {
				return durationMs;
			}
			durationMs += segment.durationMs;
			index += segment.byteCount;
		} while (index + ID3_HEADER_BYTE_COUNT <= block.length);
		offset += index;
	}
	return durationMs;
}
