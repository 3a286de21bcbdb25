import type { SourceClientContext } from "../source-client";
import { hasSourceErrorCode } from "../source-error";

export const CLIENT_NAME = "Tunebrook";
export const COVER_SIZE_PIXELS = 1200;

export interface ServerClientContext extends SourceClientContext {
	baseUrl: string;
}

export type QueryParameters = Record<string, string | number | boolean | undefined>;

/** Appends the defined parameters to `url`, which has no query. */
export function buildUrl(url: string, parameters: QueryParameters): string {
	const query = Object.entries(parameters)
		.flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
		.join("&");
	return query === "" ? url : `${url}?${query}`;
}

export function convertNotFoundToEmptyList(error: unknown): never[] {
	if (hasSourceErrorCode(error, "notFound")) {
		return [];
	}
	throw error;
}
