import {
	type ArgumentsHost,
	Catch,
	type ExceptionFilter,
	HttpException,
	HttpStatus,
	Logger,
} from "@nestjs/common";
import type { Request, Response } from "express";
import { RateLimitException } from "../rate-limit/rate-limit.exceptions.js";
import { ApiException } from "./api.exception.js";
import { describeError } from "./describe-error.js";
import type { ErrorDto } from "./error.dto.js";

@Catch()
export class ErrorFilter implements ExceptionFilter {
	private readonly logger = new Logger(ErrorFilter.name);

	catch(error: unknown, host: ArgumentsHost): void {
		const request = host.switchToHttp().getRequest<Request>();
		const response = host.switchToHttp().getResponse<Response>();
		const body = toErrorDto(error);
		if (body.statusCode >= HttpStatus.INTERNAL_SERVER_ERROR) {
			// The error object itself is not logged: a database error's fields can hold row contents.
			const isUnexpected = error instanceof Error && !(error instanceof HttpException);
			const detail = isUnexpected ? error.stack : describeError(error);
			this.logger.error(`${request.method} ${request.path}: ${detail}`);
		}
		if (error instanceof RateLimitException) {
			response.setHeader("Retry-After", error.retryAfterSeconds);
		}
		response.status(body.statusCode).json(body);
	}
}

function toErrorDto(error: unknown): ErrorDto {
	const isHttpError = error instanceof HttpException;
	const statusCode = isHttpError ? error.getStatus() : HttpStatus.INTERNAL_SERVER_ERROR;
	return {
		statusCode,
		code: error instanceof ApiException ? error.code : String(HttpStatus[statusCode]),
		message: isHttpError ? error.message : "Internal server error",
	};
}
