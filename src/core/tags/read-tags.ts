import type { AudioFormat } from "../models/audio-format";
import type { LyricLine } from "../models/lyrics";
import type { SourceTags } from "../models/track";
import { hashText } from "../utilities/identifiers";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { readAscii } from "./bytes";
import { interpretCover, interpretLyrics, interpretTags } from "./interpret-tags";
import { parseAudioFile, parseWithPictures } from "./parse-audio-file";

const FINGERPRINT_SAMPLE_LENGTH = 1024;

export interface FileTags {
	tags: SourceTags;
	/** Equal for equal pictures. Null without an embedded cover. */
	coverFingerprint: string | null;
	lyrics: LyricLine[];
}

/**
 * Reads everything but the cover's bytes. Rejects when the file is corrupt or is not audio; an
 * error from `file.read` passes through unchanged.
 */
export async function readTags(file: RandomAccessFile, format: AudioFormat): Promise<FileTags> {
	const { metadata, durationSeconds } = await parseAudioFile(file, format);
	const cover = interpretCover(metadata.common);
	return {
		tags: interpretTags(metadata, durationSeconds),
		coverFingerprint: cover && createFingerprint(cover),
		lyrics: interpretLyrics(metadata),
	};
}

export async function readEmbeddedCover(
	file: RandomAccessFile,
	format: AudioFormat,
): Promise<Uint8Array | null> {
	return interpretCover((await parseWithPictures(file, format)).common);
}

function createFingerprint(cover: Uint8Array): string {
	return hashText(`${cover.length}:${readAscii(cover, 0, FINGERPRINT_SAMPLE_LENGTH)}`);
}
