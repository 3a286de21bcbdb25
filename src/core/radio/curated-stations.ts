import curatedRecords from "./curated-stations.json";
import type { Station, StationCategory } from "./station";

export interface StationFilter {
	category?: StationCategory | null;
	country?: string | null;
}

const CURATED_STATIONS: Station[] = curatedRecords.map(
	({ id, name, streamUrl, country, category }) => ({
		id,
		name,
		streamUrl,
		logoUrl: null,
		country,
		category: category as StationCategory,
		origin: "curated",
	}),
);

export function listCuratedStations({ category, country }: StationFilter = {}): Station[] {
	return CURATED_STATIONS.filter(
		(station) =>
			(!category || station.category === category) && (!country || station.country === country),
	);
}

export function findCuratedStation(stationId: string): Station | null {
	return CURATED_STATIONS.find((station) => station.id === stationId) ?? null;
}

/** Stream addresses change, and the bundled record is newer than a stored or restored copy. */
export function preferCuratedStation(station: Station): Station {
	return findCuratedStation(station.id) ?? station;
}
