import type { ZodType } from "zod";
import type { CredentialStore, SourceClientContext } from "../source-client";
import { hasSourceErrorCode, SourceError } from "../source-error";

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

/** Rejects with "unauthorized" for a damaged credential, which a new sign-in replaces. */
export async function readCredential<Credential>(
	credentialStore: CredentialStore,
	schema: ZodType<Credential>,
): Promise<Credential> {
	const text = await credentialStore.read();
	try {
		return schema.parse(JSON.parse(text));
	} catch {
		throw new SourceError("unauthorized", "The stored credential is invalid.");
	}
}

export function convertNotFoundToEmptyList(error: unknown): never[] {
	if (hasSourceErrorCode(error, "notFound")) {
		return [];
	}
	throw error;
}
