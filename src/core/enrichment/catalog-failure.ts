import { ApiError } from "../api/api-client";

export type CatalogFailure =
	| "notConfigured"
	| "offline"
	| "unreachable"
	| "rateLimited"
	| "busy"
	| "serverError"
	| "identificationUnavailable"
	| "undecodableAudio"
	| "microphoneDenied"
	| "recordingFailed"
	| "unknown";

export class CatalogError extends Error {
	constructor(
		readonly failure: CatalogFailure,
		options?: ErrorOptions,
	) {
		super(`The catalog operation failed with "${failure}".`, options);
		this.name = "CatalogError";
	}
}

const FAILURE_BY_STATUS: Record<number, CatalogFailure> = {
	413: "undecodableAudio",
	422: "undecodableAudio",
	429: "rateLimited",
	503: "busy",
};

export function classifyFailure(error: unknown): CatalogFailure {
	if (error instanceof CatalogError) {
		return error.failure;
	}
	if (!(error instanceof ApiError)) {
		return "unknown";
	}
	if (error.rejection === null) {
		return error.reason === "notConfigured" || error.reason === "offline"
			? error.reason
			: "unreachable";
	}
	return error.rejection.code === "IDENTIFICATION_UNAVAILABLE"
		? "identificationUnavailable"
		: (FAILURE_BY_STATUS[error.rejection.status] ?? "serverError");
}
