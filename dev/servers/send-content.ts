import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { setTimeout as delay } from "node:timers/promises";
import type { Request, Response } from "express";
import { getExtension } from "~/core/utilities/paths";

const CHUNK_BYTES = 8192;

/** Faults for one response. A middleware sets them as `response.locals.contentFaults`. */
export interface ContentFaults {
	bytesPerSecond?: number;
	/** Destroys the connection after this many bytes of the body. */
	resetAfterBytes?: number;
}

async function* generateChunks(
	body: Uint8Array,
	faults: ContentFaults,
): AsyncGenerator<Uint8Array> {
	const sentBytes = body.subarray(0, faults.resetAfterBytes);
	const chunkBytes = faults.bytesPerSecond ? CHUNK_BYTES : sentBytes.length;
	for (let offset = 0; offset < sentBytes.length; offset += chunkBytes) {
		yield sentBytes.subarray(offset, offset + chunkBytes);
		if (faults.bytesPerSecond) {
			await delay((chunkBytes / faults.bytesPerSecond) * 1000);
		}
	}
	if (sentBytes.length < body.length) {
		// The delay lets the socket flush the bytes before the reset.
		await delay(20);
		throw new Error(`Connection reset after resetAfterBytes=${faults.resetAfterBytes}.`);
	}
}

/** Sends a chunked body without a length, as a first transcode does. */
export function sendBody(response: Response, body: Uint8Array): void {
	const chunks = generateChunks(body, response.locals.contentFaults ?? {});
	pipeline(Readable.from(chunks), response).catch(() => response.destroy());
}

/** Sends a file with its length and content type, and honors a Range header. */
export function sendContent(
	request: Request,
	response: Response,
	file: { path: string; bytes: Uint8Array },
): void {
	const sizeBytes = file.bytes.length;
	const ranges = request.range(sizeBytes);
	if (ranges === -1) {
		response.status(416).set("Content-Range", `bytes */${sizeBytes}`).end();
		return;
	}
	const range = Array.isArray(ranges) ? ranges[0] : undefined;
	const body = range ? file.bytes.subarray(range.start, range.end + 1) : file.bytes;
	if (range) {
		response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${sizeBytes}`);
	}
	response.type(getExtension(file.path));
	response.set({ "Accept-Ranges": "bytes", "Content-Length": String(body.length) });
	sendBody(response, body);
}
