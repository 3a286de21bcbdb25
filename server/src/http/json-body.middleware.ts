import { Injectable, type NestMiddleware } from "@nestjs/common";
import type { NextFunction, Request, Response } from "express";
import { readJsonBody } from "./read-json-body.js";

// Also bounds the nesting depth, which class-transformer traverses recursively.
const JSON_BODY_LIMIT_BYTES = 2 * 1024;

@Injectable()
export class JsonBodyMiddleware implements NestMiddleware {
	async use(request: Request, _response: Response, next: NextFunction): Promise<void> {
		if (request.is("json")) {
			request.body = (await readJsonBody(request, JSON_BODY_LIMIT_BYTES)).value;
		}
		next();
	}
}
