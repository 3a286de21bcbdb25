import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

export class MailUnavailableException extends ApiException {
	constructor(cause: unknown) {
		super(HttpStatus.SERVICE_UNAVAILABLE, "MAIL_UNAVAILABLE", "Mail could not be sent", cause);
	}
}
