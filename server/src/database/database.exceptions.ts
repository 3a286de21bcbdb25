import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

export class DatabaseUnavailableException extends ApiException {
	constructor(cause: unknown) {
		super(HttpStatus.SERVICE_UNAVAILABLE, "DATABASE_UNAVAILABLE", "Database unavailable", cause);
	}
}
