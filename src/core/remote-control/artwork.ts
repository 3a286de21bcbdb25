import type { RemoteServices } from "./dependencies";

const COVER_PREFIX = "cover:";
const STATION_PREFIX = "station:";

export function formatCoverArtworkId(coverRef: string | null): string | null {
	return coverRef === null ? null : COVER_PREFIX + coverRef;
}

export function formatStationArtworkId(stationId: string): string {
	return STATION_PREFIX + stationId;
}

/** Returns a local file, because neither Android Auto nor a widget loads a URL. */
export function loadArtworkUri(
	{ covers, platform }: RemoteServices,
	artworkId: string,
): Promise<string | null> {
	return artworkId.startsWith(STATION_PREFIX)
		? platform.stationLogos.getLogoUri(artworkId.slice(STATION_PREFIX.length))
		: covers.getCoverUri(artworkId.slice(COVER_PREFIX.length), "thumbnail");
}
