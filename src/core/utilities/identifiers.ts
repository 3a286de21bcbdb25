import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";
import uuid from "react-native-uuid";

export function createUuid(): string {
	return uuid.v4();
}

/** Returns 32 hexadecimal characters that are safe in file names and keychain keys. */
export function hashText(text: string | Uint8Array): string {
	return bytesToHex(sha256(text).subarray(0, 16));
}
