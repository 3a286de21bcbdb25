import type { AudioFormat } from "../models/audio-format";
import type { Track } from "../models/track";
import type { FileSystem } from "../platform/file-system";
import { readTags } from "../tags/read-tags";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { measureMp3DurationMs } from "./measure-mp3-duration";
import { TransferError } from "./transfer-error";
import { getPartialPath, type TransferTask } from "./transfer-task";

const HEAD_BYTE_COUNT = 256;
/** HTML, XML or JSON, after an optional UTF-8 byte order mark. */
const DOCUMENT_START_PATTERN = /^(\xef\xbb\xbf)?\s*[<{[]/;
/** Servers round a track's duration, and estimate it for some formats. */
const DURATION_TOLERANCE_MS = 3000;

export interface VerifiedFile {
	path: string;
	format: AudioFormat;
	sizeBytes: number;
}

async function rejectDocument(file: RandomAccessFile): Promise<void> {
	const head = await file.read({ offset: 0, length: HEAD_BYTE_COUNT });
	if (DOCUMENT_START_PATTERN.test(String.fromCharCode(...head))) {
		throw new TransferError("notAudio", "The response body is an HTML, XML or JSON document.");
	}
}

function rejectOtherSize(sizeBytes: number, expectedSizeBytes: number | null): void {
	if (expectedSizeBytes !== null && sizeBytes !== expectedSizeBytes) {
		throw new TransferError("incomplete", `Received ${sizeBytes} of ${expectedSizeBytes} bytes.`);
	}
}

function rejectShortAudio(durationMs: number, expectedDurationMs: number): void {
	if (durationMs === 0) {
		throw new TransferError("notAudio", "The response body holds no audio.");
	}
	if (durationMs < expectedDurationMs - DURATION_TOLERANCE_MS) {
		throw new TransferError("incomplete", `Received ${durationMs} of ${expectedDurationMs} ms.`);
	}
}

function readDurationMs(file: RandomAccessFile, format: AudioFormat): Promise<number> {
	return readTags(file, format).then(
		({ tags }) => tags.durationMs,
		() => 0,
	);
}

/** Rejects with TransferError unless the task's partial file holds the whole of `track`. */
export async function verifyTransfer(
	fileSystem: FileSystem,
	track: Track,
	task: TransferTask,
	contentLength: number | null,
): Promise<VerifiedFile> {
	const path = getPartialPath(task.id);
	const sizeBytes = (await fileSystem.getFileInfo(path))?.sizeBytes ?? 0;
	if (sizeBytes === 0) {
		throw new TransferError("incomplete", "The transfer produced no data.");
	}
	const file: RandomAccessFile = { sizeBytes, read: (range) => fileSystem.readBytes(path, range) };
	await rejectDocument(file);
	rejectOtherSize(sizeBytes, contentLength);

	const originalSizeBytes = task.originalSizeBytes ?? track.sizeBytes;
	// A server without a working transcoder answers a transcode request with the original.
	if (task.bitrateKbps !== null && sizeBytes !== originalSizeBytes) {
		rejectShortAudio(await measureMp3DurationMs(file), track.durationMs);
		return { path, format: "mp3", sizeBytes };
	}
	rejectOtherSize(sizeBytes, originalSizeBytes);
	// The scan accepted a file of the listed size. Any other has to prove that it is audio.
	if (sizeBytes !== track.sizeBytes) {
		rejectShortAudio(await readDurationMs(file, track.format), track.durationMs);
	}
	return { path, format: track.format, sizeBytes };
}
