import { type IAudioMetadata, type IOptions, parseFromTokenizer } from "music-metadata";
import type { AudioFormat } from "../models/audio-format";
import type { ByteRange } from "../platform/file-system";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { readAscii } from "./bytes";
import { FileTokenizer } from "./file-tokenizer";
import { findPictureRanges } from "./find-pictures";
import { estimateMpegSeconds, hasMpegFrames } from "./mpeg-frames";
import { ReadAheadFile } from "./read-ahead-file";

/** Without a separator, "AC/DC" stays one artist. */
export const BASE_PARSE_OPTIONS: IOptions = { id3v23Separator: "" };

/** Leaves room for a cover of the largest accepted size in Ogg's base64. */
const MAX_FETCHED_BYTES = 32 * 1024 * 1024;
/** Up to this size, counting every frame costs no more than sampling. */
const MAX_COUNTED_BYTES = 192 * 1024;
/** Covers a picture's own header and the bytes that its fingerprint hashes. */
const PICTURE_PREFIX_LENGTH = 2048;

export interface ParsedAudioFile {
	/** Each picture has its real length, but may hold only zeros after its first bytes. */
	metadata: IAudioMetadata;
	/** 0 when unknown. */
	durationSeconds: number;
}

/** Parses tags and duration with as few reads as the format allows. Rejects without audio. */
export async function parseAudioFile(
	source: RandomAccessFile,
	format: AudioFormat,
): Promise<ParsedAudioFile> {
	const file = new ReadAheadFile(source, MAX_FETCHED_BYTES);
	const skippedRanges = (await findPictureRanges(file)).map(({ offset, length }) => ({
		offset: offset + PICTURE_PREFIX_LENGTH,
		length: length - PICTURE_PREFIX_LENGTH,
	}));
	const parseMetadata = (options: IOptions): Promise<IAudioMetadata> =>
		runParser(file, format, skippedRanges, options);

	// Ogg states its duration only on its last page, which the `duration` option looks up.
	const isOgg = readAscii(await file.read({ offset: 0, length: 4 }), 0, 4) === "OggS";
	// The tags at the end of a file cost a request, so they are read only when they can add a name.
	let metadata = await parseMetadata({ skipPostHeaders: true, duration: isOgg });
	const { title, artist, album } = metadata.common;
	if (!isOgg && metadata.format.tagTypes.length > 0 && !(title && artist && album)) {
		metadata = await parseMetadata({});
	}

	const isMpeg = /^(MPEG|ADTS)/.test(metadata.format.container ?? "");
	if (!metadata.format.hasAudio || (isMpeg && !(await hasMpegFrames(file)))) {
		throw new Error(`The ${format} file of ${file.sizeBytes} bytes has no audio stream.`);
	}
	if (metadata.format.duration) {
		return { metadata, durationSeconds: metadata.format.duration };
	}
	if (isMpeg && file.sizeBytes > MAX_COUNTED_BYTES) {
		return { metadata, durationSeconds: await estimateMpegSeconds(file) };
	}
	const counted = await parseMetadata({ duration: true, skipCovers: true });
	return { metadata, durationSeconds: counted.format.duration ?? 0 };
}

/** Parses the tags with their complete pictures. */
export function parseWithPictures(
	source: RandomAccessFile,
	format: AudioFormat,
): Promise<IAudioMetadata> {
	return runParser(new ReadAheadFile(source, MAX_FETCHED_BYTES), format, [], {});
}

async function runParser(
	file: ReadAheadFile,
	format: AudioFormat,
	skippedRanges: ByteRange[],
	options: IOptions,
): Promise<IAudioMetadata> {
	try {
		const tokenizer = new FileTokenizer(file, format, skippedRanges);
		return await parseFromTokenizer(tokenizer, { ...BASE_PARSE_OPTIONS, ...options });
	} finally {
		file.throwIfReadFailed();
	}
}
