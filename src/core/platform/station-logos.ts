/** The logos that ship with the app, for surfaces that take a URI: the lock screen and the car. */
export interface StationLogos {
	/** Returns a generic logo when none is bundled for `stationId`. */
	getLogoUri(stationId: string): Promise<string>;
}
