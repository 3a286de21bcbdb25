import type { Services } from "../create-services";
import type { Platform } from "../platform";
import type { RemoteLabels } from "./remote-labels";

export type RemoteServices = Pick<
	Services,
	| "database"
	| "events"
	| "networkType"
	| "library"
	| "search"
	| "playlists"
	| "covers"
	| "playback"
	| "radio"
> & { platform: Pick<Platform, "stationLogos"> };

export interface RemoteDependencies extends RemoteServices {
	labels: RemoteLabels;
}

export function isOffline({ networkType }: RemoteServices): boolean {
	return networkType.get() === "none";
}
