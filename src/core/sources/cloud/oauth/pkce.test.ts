import { createPkcePair } from "./pkce";

test("the pair matches the example in appendix B of RFC 7636", () => {
	const verifier = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
	expect(createPkcePair({ getRandomBytes: () => Buffer.from(verifier, "base64url") })).toEqual({
		verifier,
		challenge: "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
	});
});
