import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";

export class InvalidCodeException extends ApiException {
	constructor() {
		super(HttpStatus.UNAUTHORIZED, "INVALID_CODE", "Code is incorrect, expired or already used");
	}
}
