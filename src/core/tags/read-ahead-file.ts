import type { ByteRange } from "../platform/file-system";
import type { RandomAccessFile } from "../utilities/random-access-file";

const INITIAL_READ_AHEAD_BYTES = 32 * 1024;
const MAX_READ_AHEAD_BYTES = 1024 * 1024;

interface Chunk {
	offset: number;
	bytes: Uint8Array;
}

/**
 * Turns a parser's many small reads into few reads of `file`, each of which can be an HTTP request.
 * No byte is fetched twice, and the read-ahead doubles while the reads are sequential.
 */
export class ReadAheadFile implements RandomAccessFile {
	readonly sizeBytes: number;
	/** Ascending and without overlap. */
	private readonly chunks: Chunk[] = [];
	private readAheadBytes = INITIAL_READ_AHEAD_BYTES;
	private fetchedByteCount = 0;
	private fetchedEndOffset = -1;
	private failure: { error: unknown } | null = null;

	constructor(
		private readonly file: RandomAccessFile,
		private readonly maxFetchedBytes: number,
	) {
		this.sizeBytes = file.sizeBytes;
	}

	async read(range: ByteRange): Promise<Uint8Array> {
		const bytes = new Uint8Array(
			Math.max(Math.min(range.length, this.sizeBytes - range.offset), 0),
		);
		return bytes.subarray(0, await this.readInto(bytes, range.offset));
	}

	/** Returns the number of bytes copied, which is below `target.length` at the end of the file. */
	async readInto(target: Uint8Array, offset: number): Promise<number> {
		const endOffset = Math.min(offset + target.length, this.sizeBytes);
		let position = offset;
		while (position < endOffset) {
			const chunk = this.findChunk(position) ?? (await this.fetchChunk(position, endOffset));
			const bytes = chunk.bytes.subarray(position - chunk.offset, endOffset - chunk.offset);
			if (bytes.length === 0) {
				break;
			}
			target.set(bytes, position - offset);
			position += bytes.length;
		}
		return position - offset;
	}

	/** A parser can treat a failed read as damaged content and carry on, which would hide it. */
	throwIfReadFailed(): void {
		if (this.failure) {
			throw this.failure.error;
		}
	}

	private findChunk(position: number): Chunk | undefined {
		return this.chunks.find(
			({ offset, bytes }) => offset <= position && position < offset + bytes.length,
		);
	}

	private async fetchChunk(position: number, requiredEndOffset: number): Promise<Chunk> {
		this.throwIfReadFailed();
		this.readAheadBytes =
			position === this.fetchedEndOffset
				? Math.min(this.readAheadBytes * 2, MAX_READ_AHEAD_BYTES)
				: INITIAL_READ_AHEAD_BYTES;
		const chunkIndex = this.chunks.filter((chunk) => chunk.offset < position).length;
		const previousChunk = this.chunks[chunkIndex - 1];
		const previousEndOffset = previousChunk ? previousChunk.offset + previousChunk.bytes.length : 0;
		// A small gap is fetched along, since a later read of it would cost a request of its own.
		const offset =
			position - previousEndOffset < INITIAL_READ_AHEAD_BYTES ? previousEndOffset : position;
		const endOffset = Math.min(
			Math.max(requiredEndOffset, position + this.readAheadBytes),
			this.chunks[chunkIndex]?.offset ?? this.sizeBytes,
		);
		const length = endOffset - offset;
		try {
			this.fetchedByteCount += length;
			if (this.fetchedByteCount > this.maxFetchedBytes) {
				throw new Error(`Reading the tags needs more than ${this.maxFetchedBytes} bytes.`);
			}
			const chunk = { offset, bytes: await this.file.read({ offset, length }) };
			if (chunk.bytes.length > 0) {
				this.chunks.splice(chunkIndex, 0, chunk);
			}
			this.fetchedEndOffset = endOffset;
			return chunk;
		} catch (error) {
			this.failure = { error };
			throw error;
		}
	}
}
