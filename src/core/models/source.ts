export const CLOUD_PROVIDERS = ["googleDrive", "dropbox", "oneDrive", "box", "pCloud"] as const;
export const SERVER_PROVIDERS = ["jellyfin", "emby", "plex", "navidrome", "subsonic"] as const;

export type CloudProvider = (typeof CLOUD_PROVIDERS)[number];
export type ServerProvider = (typeof SERVER_PROVIDERS)[number];
export type Provider = "local" | CloudProvider | ServerProvider;
export type SourceKind = "local" | "cloud" | "server";
export type SourceStatus = "connected" | "needsAuth" | "unreachable" | "scanning";

/** The phone's own source, which always exists. */
export const LOCAL_SOURCE_ID = "local";

export interface ScanCounts {
	importedCount: number;
	/** Files whose extension is not a supported format, apart from covers and lyrics. */
	unsupportedCount: number;
	/** Corrupt or unreadable files and directories. */
	unreadableCount: number;
}

export interface Source {
	id: string;
	kind: SourceKind;
	provider: Provider;
	displayName: string;
	baseUrl: string | null;
	username: string | null;
	status: SourceStatus;
	/** The end of the last complete scan. */
	lastScanAt: number | null;
	/** Live during a scan, and afterwards the summary of the last complete scan. */
	scanCounts: ScanCounts;
	/** Whether the last scan failed although the source was reachable and signed in. */
	hasScanError: boolean;
}

export interface SourceDirectory {
	/** The provider's id for the directory. */
	id: string;
	name: string;
	/** The names from the source's root, joined by "/". */
	path: string;
}

/** The user's choice for a directory. It also holds for descendants that have no choice. */
export interface ScanDirectory extends SourceDirectory {
	isIncluded: boolean;
}

export function isCloudProvider(provider: string): provider is CloudProvider {
	return CLOUD_PROVIDERS.some((candidate) => candidate === provider);
}

export function getSourceKind(provider: Provider): SourceKind {
	if (provider === "local") {
		return "local";
	}
	return isCloudProvider(provider) ? "cloud" : "server";
}
