import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;

/** Accepts non-ASCII addresses, as the server does. */
export const emailSchema = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(/^[^\s@"]+@[^\s@".]+(\.[^\s@".]+)+$/);

const COMPLETE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the digits of typed or pasted text, such as "123 456" or a sentence of the mail. */
export function extractSignInCode(text: string): string {
	return (
		COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
	);
}
