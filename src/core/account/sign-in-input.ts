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

/**
 * Returns the digits of typed or pasted text, such as "123 456" or a sentence of the mail. Text
 * that follows a complete `previousCode` replaces it, because paste and autofill append.
 */
export function extractSignInCode(fieldText: string, previousCode = ""): string {
	const isAppended =
		previousCode.length === SIGN_IN_CODE_LENGTH && fieldText.startsWith(previousCode);
	const text = (isAppended && fieldText.slice(SIGN_IN_CODE_LENGTH).trim()) || fieldText;
	return (
		COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
	);
}
