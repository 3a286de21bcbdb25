import type { RandomAccessFile } from "../utilities/random-access-file";
import { readInteger } from "./bytes";
import { readId3Header } from "./id3-layout";

const SAMPLE_COUNT = 4;
const SAMPLE_LENGTH = 32 * 1024;
const HEAD_LENGTH = 8 * 1024;
/** Arbitrary data holds single sync words, but practically never this many frames in a row. */
const MIN_RUN_FRAME_COUNT = 4;

const ADTS_SAMPLE_RATES = [
	96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const MPEG1_SAMPLE_RATES = [44100, 48000, 32000];
const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG1_LAYER3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's version field: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATE_DIVISORS = [4, 0, 2, 1];

export interface FrameSpan {
	byteCount: number;
	seconds: number;
}

interface FrameRun extends FrameSpan {
	frameCount: number;
}

/** Tells an MP3 or raw AAC stream from other data, in which the parser finds stray sync words. */
export async function hasMpegFrames(file: RandomAccessFile): Promise<boolean> {
	const head = await file.read({ offset: await getAudioOffset(file), length: HEAD_LENGTH });
	const isVeryShort = head.length < HEAD_LENGTH && measureRun(head, 0).frameCount > 0;
	return isVeryShort || findRun(head) !== null || (await estimateMpegSeconds(file)) > 0;
}

/** Extrapolates the duration of an MP3 or raw AAC stream from a few samples. 0 without frames. */
export async function estimateMpegSeconds(file: RandomAccessFile): Promise<number> {
	const audioOffset = await getAudioOffset(file);
	const sectionLength = (file.sizeBytes - audioOffset) / SAMPLE_COUNT;
	const sectionSeconds: number[] = [];
	for (let index = 0; index < SAMPLE_COUNT; index++) {
		const offset = audioOffset + Math.floor(sectionLength * (index + 0.5));
		const run = findRun(await file.read({ offset, length: SAMPLE_LENGTH }));
		if (run) {
			sectionSeconds.push((run.seconds / run.byteCount) * sectionLength);
		}
	}
	const totalSeconds = sectionSeconds.reduce((sum, seconds) => sum + seconds, 0);
	return (totalSeconds * SAMPLE_COUNT) / Math.max(sectionSeconds.length, 1);
}

async function getAudioOffset(file: RandomAccessFile): Promise<number> {
	return (await readId3Header(file))?.endOffset ?? 0;
}

function findRun(bytes: Uint8Array): FrameRun | null {
	for (let offset = bytes.indexOf(0xff); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
		const run = measureRun(bytes, offset);
		if (run.frameCount >= MIN_RUN_FRAME_COUNT) {
			return run;
		}
	}
	return null;
}

function measureRun(bytes: Uint8Array, offset: number): FrameRun {
	const run = { frameCount: 0, byteCount: 0, seconds: 0 };
	let frame = readFrame(bytes, offset);
	while (frame) {
		run.frameCount += 1;
		run.byteCount += frame.byteCount;
		run.seconds += frame.seconds;
		frame = readFrame(bytes, offset + run.byteCount);
	}
	return run;
}

function readFrame(bytes: Uint8Array, offset: number): FrameSpan | null {
	if (bytes[offset] !== 0xff || offset + 7 > bytes.length) {
		return null;
	}
	const header = readInteger(bytes, offset, 4);
	const isAdts = ((header >>> 16) & 0xfff6) === 0xfff0;
	return isAdts ? readAdtsFrame(bytes, offset) : readMpegFrame(header);
}

function readAdtsFrame(bytes: Uint8Array, offset: number): FrameSpan | null {
	const sampleRate = ADTS_SAMPLE_RATES[(readInteger(bytes, offset + 2, 1) >> 2) & 0xf];
	const byteCount = (readInteger(bytes, offset + 3, 3) >> 5) & 0x1fff;
	return sampleRate && byteCount > 7 ? { byteCount, seconds: 1024 / sampleRate } : null;
}

/** `header` is the first four bytes of a layer II or III frame. Returns null for other data. */
export function readMpegFrame(header: number): FrameSpan | null {
	if (header >>> 21 !== 0x7ff) {
		return null;
	}
	const divisor = SAMPLE_RATE_DIVISORS[(header >>> 19) & 3];
	const layer = 4 - ((header >>> 17) & 3);
	const mpeg1Bitrates = layer === 2 ? MPEG1_LAYER2_KBPS : MPEG1_LAYER3_KBPS;
	const kbps = (divisor === 1 ? mpeg1Bitrates : MPEG2_KBPS)[(header >>> 12) & 0xf];
	const mpeg1SampleRate = MPEG1_SAMPLE_RATES[(header >>> 10) & 3];
	if (!divisor || !kbps || !mpeg1SampleRate || (layer !== 2 && layer !== 3)) {
		return null;
	}
	const sampleRate = mpeg1SampleRate / divisor;
	const sampleCount = layer === 3 && divisor > 1 ? 576 : 1152;
	const paddingLength = (header >>> 9) & 1;
	return {
		byteCount: Math.floor((sampleCount * kbps * 125) / sampleRate) + paddingLength,
		seconds: sampleCount / sampleRate,
	};
}
