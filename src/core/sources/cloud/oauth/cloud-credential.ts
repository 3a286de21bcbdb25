import { z } from "zod";
import { SourceError } from "../../source-error";

const credentialSchema = z.object({
	accessToken: z.string(),
	refreshToken: z.string().nullable(),
	/** Null for an access token that lasts until it is revoked. */
	expiresAt: z.number().nullable(),
	/** The only host that receives the access token. */
	apiHostname: z.string(),
});

export type CloudCredential = z.infer<typeof credentialSchema>;

export function parseCredential(text: string): CloudCredential {
	try {
		return credentialSchema.parse(JSON.parse(text));
	} catch {
		throw new SourceError("unauthorized", "The stored credential is not a cloud credential.");
	}
}
