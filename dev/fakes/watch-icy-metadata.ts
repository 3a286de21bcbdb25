import type { StreamMetadata } from "~/core/platform/audio-engine";

const BLOCK_UNIT_BYTES = 16;

/** Values are not escaped, so one ends at `';` or at the end of the block. */
function readField(block: string, name: string): string | null {
	return new RegExp(`${name}='(.*?)'(?:;|\\0*$)`, "s").exec(block)?.[1] ?? null;
}

/** Splits an ICY response body into its metadata blocks, as a phone's player does. */
export class IcyReader {
	private audioBytesLeft: number;
	private blockBytesLeft = 0;
	private block = "";

	constructor(private readonly intervalBytes: number) {
		this.audioBytesLeft = intervalBytes;
	}

	/** Returns one Latin-1 character for each byte of a value, and leaves decoding to the core. */
	readChunk(chunk: Uint8Array): StreamMetadata[] {
		const events: StreamMetadata[] = [];
		for (const byte of chunk) {
			if (this.blockBytesLeft > 0) {
				this.block += String.fromCharCode(byte);
				this.blockBytesLeft -= 1;
				if (this.blockBytesLeft === 0) {
					const icyTitle = readField(this.block, "StreamTitle");
					const icyUrl = readField(this.block, "StreamUrl");
					events.push({ icyTitle, icyUrl, id3Title: null, id3Artist: null });
				}
			} else if (this.audioBytesLeft > 0) {
				this.audioBytesLeft -= 1;
			} else {
				this.block = "";
				this.blockBytesLeft = byte * BLOCK_UNIT_BYTES;
				this.audioBytesLeft = this.intervalBytes;
			}
		}
		return events;
	}
}

async function readIcyMetadata(
	url: string,
	listener: (metadata: StreamMetadata) => void,
	signal: AbortSignal,
): Promise<void> {
	const response = await fetch(url, { headers: { "Icy-MetaData": "1" }, signal });
	const intervalBytes = Number(response.headers.get("icy-metaint"));
	if (!intervalBytes) {
		return response.body?.cancel();
	}
	const reader = new IcyReader(intervalBytes);
	const write = (chunk: Uint8Array): void => {
		for (const metadata of reader.readChunk(chunk)) {
			listener(metadata);
		}
	};
	await response.body?.pipeTo(new WritableStream({ write }));
}

/** Supplies the metadata events of a phone's player over a second connection, until `signal` aborts. */
export function watchIcyMetadata(
	url: string,
	listener: (metadata: StreamMetadata) => void,
	signal: AbortSignal,
): void {
	// The audio connection fails for the same cause, and the player reports that.
	readIcyMetadata(url, listener, signal).catch(() => undefined);
}
