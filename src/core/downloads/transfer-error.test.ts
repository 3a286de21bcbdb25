import { convertTaskFailure } from "./transfer-error";

test.each([
	[401, "HTTP error: 401", "unauthorized"],
	[404, "not found", "notFound"],
	[429, "HTTP error: 429", "rateLimited"],
	[500, "HTTP error: 500", "invalidResponse"],
	[-1, "unexpected end of stream", "incomplete"],
	[-1005, "The network connection was lost.", "incomplete"],
	[-1, "write failed: ENOSPC (No space left on device)", "storageFull"],
	[1006, "ERROR_INSUFFICIENT_SPACE", "storageFull"],
	[640, "Die Datei konnte nicht gesichert werden.", "storageFull"],
])("task code %d with message %p has cause %s", (code, message, expectedCause) => {
	expect(convertTaskFailure({ code, message }).code).toBe(expectedCause);
});

test("the platform's message, which can hold a credential, is not kept", () => {
	const error = convertTaskFailure({ code: -1, message: "http://nas.test/stream?t=secret" });

	expect(error.message).not.toContain("secret");
});
