import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { StationLogos } from "~/core/platform/station-logos";
import { findCuratedStation } from "~/core/radio/curated-stations";

const LOGO_DIRECTORY = join(__dirname, "../../assets/stations");

export const nodeStationLogos: StationLogos = {
	async getLogoUri(stationId) {
		const name = findCuratedStation(stationId)?.id ?? "generic";
		return pathToFileURL(join(LOGO_DIRECTORY, `${name}.jpg`)).href;
	},
};
