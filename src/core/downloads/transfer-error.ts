import type { TaskFailure } from "../platform/downloader";
import { SourceError, type SourceErrorCode } from "../sources/source-error";

export type FailureCause =
	| SourceErrorCode
	/** The transfer broke off, or the file is shorter than its source. */
	| "incomplete"
	/** The source sent something else, such as a sign-in page. */
	| "notAudio"
	| "storageFull"
	| "unexpected";

/** DownloadManager's ERROR_INSUFFICIENT_SPACE, NSFileWriteOutOfSpaceError and POSIX ENOSPC. */
const STORAGE_FULL_CODES = [1006, 640, 28];
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full/i;

const CAUSE_BY_HTTP_STATUS: Record<number, FailureCause> = {
	401: "unauthorized",
	404: "notFound",
	410: "notFound",
	429: "rateLimited",
};

/** The failure of one transfer. Its message never holds a URL or a credential. */
export class TransferError extends Error {
	constructor(
		readonly code: FailureCause,
		message: string,
	) {
		super(message);
		this.name = "TransferError";
	}
}

/** The platform's message is not kept, because it can hold the URL. */
export function convertTaskFailure({ code, message }: TaskFailure): TransferError {
	const description = `The downloader task failed with code ${code}.`;
	if (STORAGE_FULL_CODES.includes(code) || STORAGE_FULL_PATTERN.test(message)) {
		return new TransferError("storageFull", description);
	}
	const isHttpStatus = code >= 300 && code < 600;
	const cause = isHttpStatus ? (CAUSE_BY_HTTP_STATUS[code] ?? "invalidResponse") : "incomplete";
	return new TransferError(cause, description);
}

export function getFailureCause(error: unknown): FailureCause {
	if (error instanceof TransferError || error instanceof SourceError) {
		return error.code;
	}
	return STORAGE_FULL_PATTERN.test(String(error)) ? "storageFull" : "unexpected";
}
