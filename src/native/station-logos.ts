import { Asset } from "expo-asset";
import type { StationLogos } from "~/core/platform/station-logos";
import { GENERIC_STATION_LOGO, STATION_LOGOS } from "../../assets/stations";

export const stationLogos: StationLogos = {
	async getLogoUri(stationId) {
		const { name, type, hash, uri } = Asset.fromModule(
			STATION_LOGOS.get(stationId) ?? GENERIC_STATION_LOGO,
		);
		// In an Android release, fromModule reports a drawable's name as an image's local URI. A new
		// Asset copies the drawable to a file, which the system can load.
		const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
		return asset.localUri ?? asset.uri;
	},
};
