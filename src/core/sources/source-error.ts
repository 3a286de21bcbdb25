export type SourceErrorCode =
	"unauthorized" | "unreachable" | "notFound" | "rateLimited" | "invalidResponse";

export interface SourceErrorDetails {
	retryAfterMs?: number;
	/** A failure that the same request may not meet again, such as HTTP 503. */
	isTransient?: boolean;
	/** With "unreachable": the TLS handshake or the certificate check failed. */
	isCertificateError?: boolean;
}

/** The failure of any source operation. Its message never holds a URL or a credential. */
export class SourceError extends Error {
	constructor(
		readonly code: SourceErrorCode,
		message: string,
		readonly details: SourceErrorDetails = {},
	) {
		super(message);
		this.name = "SourceError";
	}
}

export function hasSourceErrorCode(error: unknown, ...codes: SourceErrorCode[]): boolean {
	return error instanceof SourceError && codes.includes(error.code);
}
