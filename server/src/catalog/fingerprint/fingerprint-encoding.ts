/** An occurrence of a landmark hash in the catalog. */
export interface Posting {
	hash: number;
	recordingId: number;
	frame: number;
}

// Both encodings use big-endian 32-bit integers, as PostgreSQL's int4send does.
const INTEGER_BYTES = 4;
const POSTING_BYTES = 3 * INTEGER_BYTES;

export function encodePeakIndices(peakIndices: number[]): Buffer {
	const bytes = Buffer.alloc(peakIndices.length * INTEGER_BYTES);
	for (const [index, peakIndex] of peakIndices.entries()) {
		bytes.writeInt32BE(peakIndex, index * INTEGER_BYTES);
	}
	return bytes;
}

export function decodePeakIndices(bytes: Uint8Array): number[] {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	const peakIndices: number[] = [];
	for (let offset = 0; offset < bytes.length; offset += INTEGER_BYTES) {
		peakIndices.push(view.getInt32(offset));
	}
	return peakIndices;
}

export function* decodePostings(bytes: Uint8Array): Generator<Posting> {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	for (let offset = 0; offset < bytes.length; offset += POSTING_BYTES) {
		yield {
			hash: view.getInt32(offset),
			recordingId: view.getInt32(offset + INTEGER_BYTES),
			frame: view.getInt32(offset + 2 * INTEGER_BYTES),
		};
	}
}
