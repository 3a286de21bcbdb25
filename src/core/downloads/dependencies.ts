import type { LibraryServices } from "../create-library-services";
import type { Platform } from "../platform";
import type { Downloader } from "../platform/downloader";

export interface DownloadDependencies
	extends Pick<
		LibraryServices,
		"database" | "events" | "settings" | "networkType" | "library" | "streams" | "covers" | "lyrics"
	> {
	platform: Pick<Platform, "configuration" | "fileSystem"> & { downloader: Downloader };
}
