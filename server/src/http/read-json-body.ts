import { BadRequestException, PayloadTooLargeException } from "@nestjs/common";
import type { Request } from "express";
import getRawBody, { type RawBodyError } from "raw-body";

export interface JsonBody {
	text: string;
	value: unknown;
}

/**
 * Reads a UTF-8 JSON body of at most `limitBytes`. Express's own parser is not used because it
 * drains an oversized upload before it answers, and its syntax errors quote the body.
 */
export async function readJsonBody(request: Request, limitBytes: number): Promise<JsonBody> {
	const bytes = await getRawBody(request, {
		length: request.headers["content-length"],
		limit: limitBytes,
	}).catch((error: RawBodyError) => {
		request.resume();
		throw error.type === "entity.too.large"
			? new PayloadTooLargeException(`Request body exceeds the limit of ${limitBytes} bytes`)
			: new BadRequestException("Request body is incomplete");
	});
	try {
		const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
		return { text, value: text === "" ? undefined : JSON.parse(text) };
	} catch {
		throw new BadRequestException("Request body is not valid UTF-8 JSON");
	}
}
