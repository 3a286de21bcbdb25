import { HttpException, HttpStatus } from "@nestjs/common";

export const RATE_LIMIT_MESSAGE = "Rate limit exceeded";

export class RateLimitException extends HttpException {
	constructor(readonly retryAfterSeconds: number) {
		super(RATE_LIMIT_MESSAGE, HttpStatus.TOO_MANY_REQUESTS);
	}
}
