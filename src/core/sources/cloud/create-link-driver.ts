import { createOriginalRequest } from "../create-original-request";
import type { DirectoryEntry } from "../file-tree/file-tree-driver";
import { type CursorPage, collectPages, iteratePages } from "../paging";
import type { CloudApi } from "./cloud-api";
import type { CloudDriver } from "./cloud-drive";

interface LinkDriveRequests {
	fetchPage(
		api: CloudApi,
		directoryId: string,
		cursor: string | null,
		signal?: AbortSignal,
	): Promise<CursorPage<DirectoryEntry, string>>;
	fetchLink(api: CloudApi, fileId: string): Promise<string>;
}

/** For a drive that lists in pages and serves each file through a pre-authenticated link. */
export function createLinkDriver(
	api: CloudApi,
	{ fetchPage, fetchLink }: LinkDriveRequests,
): CloudDriver {
	return {
		canTranscode: false,
		listEntries: (directoryId, signal) =>
			collectPages(
				iteratePages((cursor: string | null) => fetchPage(api, directoryId, cursor, signal)),
			),
		resolveStreamRequest: async (track) =>
			createOriginalRequest(await fetchLink(api, track.remoteId)),
		readFile: async (fileId) => api.readLink(await fetchLink(api, fileId)),
	};
}
