import { z } from "zod";
import type { SecureStore } from "../platform/stores";
import { parseStoredJson } from "../utilities/stored-value";

const SESSION_KEY = "account.session";

const sessionSchema = z.object({ email: z.string(), token: z.string(), expiresAt: z.number() });

export type Session = z.infer<typeof sessionSchema>;

export async function readSession(secureStore: SecureStore): Promise<Session | null> {
	// Listening needs no account, so an unreadable keychain must not stop the launch.
	const text = await secureStore.get(SESSION_KEY).catch(() => null);
	return parseStoredJson(text, sessionSchema);
}

export function writeSession(secureStore: SecureStore, session: Session | null): Promise<void> {
	return session
		? secureStore.set(SESSION_KEY, JSON.stringify(session))
		: secureStore.remove(SESSION_KEY);
}
