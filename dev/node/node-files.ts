import { open, readFile } from "node:fs/promises";
import type { ByteRange } from "~/core/platform/file-system";

export async function readFileBytes(filePath: string, range?: ByteRange): Promise<Uint8Array> {
	if (!range) {
		return new Uint8Array(await readFile(filePath));
	}
	const handle = await open(filePath);
	try {
		const bytes = new Uint8Array(range.length);
		const { bytesRead } = await handle.read(bytes, 0, range.length, range.offset);
		return bytes.subarray(0, bytesRead);
	} finally {
		await handle.close();
	}
}
