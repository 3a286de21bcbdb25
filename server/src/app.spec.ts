import { readFile } from "node:fs/promises";
import { expect, it } from "vitest";
import { useTestServer } from "../test/use-test-server.js";
import { createOpenApiDocument } from "./openapi/create-openapi-document.js";

const server = useTestServer();

it.each([
	["malformed JSON", "/auth/request-code", "{", 400, "BAD_REQUEST"],
	["an empty body", "/auth/request-code", "", 400, "BAD_REQUEST"],
	["a JSON array", "/auth/request-code", "[]", 400, "BAD_REQUEST"],
	["a JSON string", "/auth/request-code", '"text"', 400, "BAD_REQUEST"],
	[
		"deep nesting",
		"/auth/request-code",
		`{"email":${"[".repeat(1000)}${"]".repeat(1000)}}`,
		400,
		"BAD_REQUEST",
	],
	["a body above 2 KB", "/auth/request-code", " ".repeat(2049), 413, "PAYLOAD_TOO_LARGE"],
	["an unknown route", "/unknown", "{}", 404, "NOT_FOUND"],
])("answers %s in the common error shape", async (_name, path, body, statusCode, code) => {
	const response = await server.http.post(path).type("json").send(body).expect(statusCode);
	expect(response.body).toEqual({ statusCode, code, message: expect.any(String) });
});

it("sets security headers", async () => {
	const { headers } = await server.http.get("/health");
	expect(headers["x-content-type-options"]).toBe("nosniff");
	expect(headers["x-powered-by"]).toBeUndefined();
});

it("has no dev routes", async () => {
	await server.http.put("/dev/entitlement").expect(404);
	await server.http.get("/dev/mail").expect(404);
});

it("matches the committed openapi.json", async () => {
	const committed = await readFile(new URL("../openapi.json", import.meta.url), "utf8");
	expect(JSON.parse(committed)).toEqual(await createOpenApiDocument());
});
