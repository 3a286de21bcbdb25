import { emailSchema, extractSignInCode } from "./sign-in-input";

test.each([
	["123", "123"],
	["123 456", "123456"],
	[" 012345\n", "012345"],
	["1234567", "123456"],
	["Valid for 10 minutes: 987654.", "987654"],
	["abc", ""],
])("the code in %j is %j", (text, expectedCode) => {
	expect(extractSignInCode(text)).toBe(expectedCode);
});

test.each([
	["111111408215", "408215"],
	["1111114", "4"],
	["111111 ", "111111"],
	["11111", "11111"],
])("after the code 111111, the code in %j is %j", (text, expectedCode) => {
	expect(extractSignInCode(text, "111111")).toBe(expectedCode);
});

test("an email address loses its case and surrounding spaces", () => {
	expect(emailSchema.parse(" Zoë+Music@Example.com ")).toBe("zoë+music@example.com");
});

test.each(["", "zoe", "zoe@", "zoe@example", "zoe@example..com", "a b@example.com"])(
	"%j is not an email address",
	(text) => {
		expect(emailSchema.safeParse(text).success).toBe(false);
	},
);
