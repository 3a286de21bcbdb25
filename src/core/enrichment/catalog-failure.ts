import { ApiError } from "../api/api-client";

export type CatalogFailure =
	| "notConfigured"
	| "offline"
	| "unreachable"
	| "rateLimited"
	| "busy"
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

/** Returns why no request can be sent now, or null. */
export function getUnavailableReason(
	apiUrl: string | null,
	isOnline: boolean,
): "notConfigured" | "offline" | null {
	if (apiUrl === null) {
		return "notConfigured";
	}
	return isOnline ? null : "offline";
}

/** `isOnline` tells a phone without a network from a server that does not answer. */
export function classifyFailure(error: unknown, isOnline: boolean): CatalogFailure {
	if (error instanceof CatalogError) {
		return error.failure;
	}
	if (!(error instanceof ApiError)) {
		return "unknown";
	}
	if (error.reason === "notConfigured") {
		return "notConfigured";
	}
	if (error.rejection === null) {
		return isOnline ? "unreachable" : "offline";
	}
	return error.rejection.code === "IDENTIFICATION_UNAVAILABLE"
		? "identificationUnavailable"
		: (FAILURE_BY_STATUS[error.rejection.status] ?? "unknown");
}
