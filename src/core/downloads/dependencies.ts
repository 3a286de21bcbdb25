import type { LibraryServices } from "../create-library-services";
import type { Platform } from "../platform";

export interface DownloadDependencies
	extends Pick<
		LibraryServices,
		"database" | "events" | "settings" | "networkType" | "library" | "streams" | "covers" | "lyrics"
	> {
	platform: Pick<Platform, "configuration" | "downloader" | "fileSystem">;
}
