import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

export class BackupNotFoundException extends ApiException {
	constructor() {
		super(HttpStatus.NOT_FOUND, "BACKUP_NOT_FOUND", "The account has no backup");
	}
}

export class BackupVersionConflictException extends ApiException {
	constructor(expectedVersion: number) {
		super(
			HttpStatus.PRECONDITION_FAILED,
			"BACKUP_VERSION_CONFLICT",
			`The stored backup does not have the expected version ${expectedVersion} (If-Match)`,
		);
	}
}
