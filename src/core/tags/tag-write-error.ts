/** With every code but "restorePending", the file holds its original bytes. */
export type TagWriteErrorCode =
	/** The file is remote, read-only or unreadable. */
	| "notWritable"
	/** The file's layout cannot be changed without a risk to its audio or its other tags. */
	| "unsupportedFile"
	| "tooLarge"
	| "storageFull"
	| "writeFailed"
	/** The write and the restore both failed. The original is kept, and the next launch restores it. */
	| "restorePending";

export class TagWriteError extends Error {
	constructor(
		readonly code: TagWriteErrorCode,
		message: string,
	) {
		super(message);
		this.name = "TagWriteError";
	}
}
