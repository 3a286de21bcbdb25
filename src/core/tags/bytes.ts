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
