export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
	return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Reads a big-endian integer. ID3v2's synchsafe integers have 7 `bitsPerByte`. */
export function readInteger(
	bytes: Uint8Array,
	offset: number,
	length: number,
	bitsPerByte = 8,
): number {
	const base = 2 ** bitsPerByte;
	return bytes
		.subarray(offset, offset + length)
		.reduce((value, byte) => value * base + (byte % base), 0);
}

/** Writes a big-endian integer. ID3v2's synchsafe integers have 7 `bitsPerByte`. */
export function encodeInteger(value: number, length: number, bitsPerByte = 8): Uint8Array {
	const base = 2 ** bitsPerByte;
	return Uint8Array.from(
		{ length },
		(_, index) => Math.floor(value / base ** (length - 1 - index)) % base,
	);
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
	if (first.length !== second.length) {
		return false;
	}
	for (let index = 0; index < first.length; index++) {
		if (first[index] !== second[index]) {
			return false;
		}
	}
	return true;
}
