import { isEmail } from "class-validator";

export function normalizeEmail(email: string): string {
	return email.trim().toLowerCase();
}

export function isValidEmail(value: unknown): value is string {
	// A quoted local part can hold separators and control characters, which SMTP would interpret.
	return typeof value === "string" && !/["\p{C}]/u.test(value) && isEmail(value);
}
