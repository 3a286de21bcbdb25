import { SourceError } from "../source-error";

export type SignInFailureReason =
	| "invalidAddress"
	| "unreachable"
	| "certificate"
	| "wrongServerType"
	| "wrongCredentials"
	| "accessDenied"
	| "twoFactorRequired"
	| "wrongTwoFactorCode"
	| "plainPasswordConsentRequired"
	| "plexTvUnreachable"
	| "quickConnectDisabled"
	| "quickConnectExpired"
	| "rateLimited"
	| "serverError";

/** The failure of a sign-in to a media server. Its message never holds a URL or a credential. */
export class SignInError extends Error {
	constructor(
		readonly reason: SignInFailureReason,
		message = `The sign-in failed with reason "${reason}".`,
	) {
		super(message);
		this.name = "SignInError";
	}
}

function getFailureReason(error: SourceError): SignInFailureReason {
	switch (error.code) {
		case "unauthorized":
			return "wrongCredentials";
		case "unreachable":
			return error.details.isCertificateError ? "certificate" : "unreachable";
		case "rateLimited":
			return "rateLimited";
		default:
			return "serverError";
	}
}

/** Rethrows a SourceError as the matching SignInError, and any other error unchanged. */
export function rethrowAsSignInError(error: unknown): never {
	throw error instanceof SourceError
		? new SignInError(getFailureReason(error), error.message)
		: error;
}
