import type { DownloadDependencies } from "./dependencies";
import { DownloadService } from "./download-service";
import { createWaitReason } from "./network-policy";
import { StreamCache } from "./stream-cache";
import { TransferService } from "./transfer-service";

export interface DownloadServices {
	downloads: DownloadService;
	streamCache: StreamCache;
}

/** Returns at once. Recovery and reconciliation continue in the background. */
export function createDownloadServices(dependencies: DownloadDependencies): DownloadServices {
	const sharedDependencies = {
		...dependencies,
		transfers: new TransferService(dependencies),
		waitReason: createWaitReason(dependencies.networkType, dependencies.settings),
	};
	const downloads = new DownloadService(sharedDependencies);
	const streamCache = new StreamCache(sharedDependencies);
	downloads.start();
	streamCache.start();
	return { downloads, streamCache };
}
