import { sha256 } from "@noble/hashes/sha2";
import { fromByteArray } from "base64-js";
import type { RandomSource } from "../../../platform/device";

const VERIFIER_BYTE_COUNT = 32;

export interface PkcePair {
	verifier: string;
	challenge: string;
}

function encodeBase64Url(bytes: Uint8Array): string {
	return fromByteArray(bytes).replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
}

/** Creates a verifier and its S256 challenge, as RFC 7636 defines them. */
export function createPkcePair(randomSource: RandomSource): PkcePair {
	const verifier = encodeBase64Url(randomSource.getRandomBytes(VERIFIER_BYTE_COUNT));
	return { verifier, challenge: encodeBase64Url(sha256(verifier)) };
}
