import type { Platform } from "~/core/platform";
import type { SourceConnection } from "../source-client";

export interface ServerLogin {
	/** As typed or pasted: the scheme is optional, and a web interface's path is ignored. */
	address: string;
	username: string;
	password: string;
	/** Plex only. */
	twoFactorCode?: string;
	/** The user's answer to the reason "plainPasswordConsentRequired". */
	isPlainPasswordAllowed?: boolean;
	signal?: AbortSignal;
}

export type SignInPlatform = Pick<
	Platform,
	"httpClient" | "clock" | "configuration" | "randomSource"
>;

export type ServerAccount = Omit<SourceConnection, "provider">;
