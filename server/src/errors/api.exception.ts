import { HttpException, type HttpStatus } from "@nestjs/common";

/** An HTTP error whose `code` is more specific than the name of its status. */
export class ApiException extends HttpException {
	constructor(
		status: HttpStatus,
		readonly code: string,
		message: string,
		cause?: unknown,
	) {
		super(message, status, { cause });
	}
}
