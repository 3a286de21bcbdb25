import { expect, it } from "@jest/globals";
import { getTransportErrorCode } from "./transport-error-code";

it.each([
	["timeout", "ETIMEDOUT"],
	["Connection reset", "ECONNRESET"],
	["unexpected end of stream on http://music.example/...", "ECONNRESET"],
	["The network connection was lost.", "ECONNRESET"],
	["Trust anchor for certification path not found.", null],
])('gives the message "%s" the code %s', (responseText, expectedCode) => {
	expect(getTransportErrorCode({ responseType: "", responseText })).toBe(expectedCode);
});

it("does not read the response text of a binary request", () => {
	const request = {
		responseType: "arraybuffer" as const,
		get responseText(): string {
			throw new Error("responseText is unavailable for responseType arraybuffer.");
		},
	};
	expect(getTransportErrorCode(request)).toBeNull();
});
