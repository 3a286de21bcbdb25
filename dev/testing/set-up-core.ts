import { isUint8Array } from "node:util/types";
import { expect } from "@jest/globals";

// Jest's own comparison visits each byte through an iterator, and tests compare whole audio files.
expect.addEqualityTesters([
	(left: unknown, right: unknown) =>
		isUint8Array(left) && isUint8Array(right) ? Buffer.compare(left, right) === 0 : undefined,
]);
