import type { ZodType } from "zod";
import { parseStoredJson } from "../utilities/stored-value";
import type { CredentialStore } from "./source-client";
import { SourceError } from "./source-error";

/** Rejects with "unauthorized" for a damaged credential, which a new sign-in replaces. */
export async function readCredential<Credential>(
	credentialStore: CredentialStore,
	schema: ZodType<Credential>,
): Promise<Credential> {
	const credential = parseStoredJson(await credentialStore.read(), schema);
	if (credential === null) {
		throw new SourceError("unauthorized", "The stored credential is invalid.");
	}
	return credential;
}
