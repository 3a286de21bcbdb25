import { z } from "zod";

export const cloudCredentialSchema = z.object({
	accessToken: z.string(),
	refreshToken: z.string().nullable(),
	/** Null for an access token that lasts until it is revoked. */
	expiresAt: z.number().nullable(),
	/** The only host that receives the access token. */
	apiHostname: z.string(),
});

export type CloudCredential = z.infer<typeof cloudCredentialSchema>;
