import { type FileHandle, open } from "node:fs/promises";
import { pipeline } from "node:stream";
import { JSONParser } from "@streamparser/json-node";

/** Streams the elements of a JSON array or the lines of JSON Lines. A malformed line is null. */
export async function* readJsonRecords(path: string): AsyncGenerator<unknown> {
	const file = await open(path);
	try {
		const { buffer, bytesRead } = await file.read({ position: 0 });
		// \s also matches a byte order mark.
		const [, padding = "", opener] =
			/^(\s*)([[{])/.exec(buffer.toString("utf8", 0, bytesRead)) ?? [];
		if (!opener) {
			throw new Error(`${path} is not an uncompressed UTF-8 JSON array or JSON Lines file`);
		}
		const start = Buffer.byteLength(padding);
		yield* opener === "[" ? readArrayElements(file, start) : readLineValues(file, start);
	} finally {
		await file.close();
	}
}

async function* readArrayElements(file: FileHandle, start: number): AsyncGenerator<unknown> {
	const parser = new JSONParser({ paths: ["$.*"], keepStack: false });
	try {
		// A failure destroys the parser, so it is thrown by the loop and the callback has no work.
		for await (const { value } of pipeline(file.createReadStream({ start }), parser, () => {})) {
			yield value;
		}
	} catch (cause) {
		throw new Error("The JSON array is truncated or malformed", { cause });
	}
}

async function* readLineValues(file: FileHandle, start: number): AsyncGenerator<unknown> {
	for await (const line of file.readLines({ start })) {
		if (line.trim() !== "") {
			yield parseLine(line);
		}
	}
}

function parseLine(line: string): unknown {
	try {
		return JSON.parse(line);
	} catch {
		return null;
	}
}
