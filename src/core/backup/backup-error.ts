export type BackupErrorCode = "tooLarge" | "newerFormat" | "invalidDocument" | "notFound" | "busy";

export class BackupError extends Error {
	constructor(
		readonly code: BackupErrorCode,
		message: string,
	) {
		super(message);
		this.name = "BackupError";
	}
}
