import type { SqlExecutor, Transaction } from "../database/database";
import { preferCuratedStation } from "./curated-stations";
import type { Station } from "./station";

export async function listFavoriteStations(executor: SqlExecutor): Promise<Station[]> {
	const stations = await executor.queryAll<Station>(
		`SELECT id, name, stream_url AS streamUrl, logo_url AS logoUrl, country, category, origin
		FROM favorite_stations ORDER BY position`,
	);
	return stations.map(preferCuratedStation);
}

/**
 * Appends those of `stations` that are not favorites yet, in order, and returns their count. The
 * caller emits `dataChanged` for "stations" after the commit.
 */
export async function mergeFavoriteStations(
	transaction: Transaction,
	stations: readonly Station[],
): Promise<number> {
	const { changeCount } = await transaction.run(
		`INSERT OR IGNORE INTO favorite_stations
			(id, name, stream_url, logo_url, country, category, origin, position)
		SELECT value ->> 'id', value ->> 'name', value ->> 'streamUrl', value ->> 'logoUrl',
			value ->> 'country', value ->> 'category', value ->> 'origin',
			key + (SELECT coalesce(max(position) + 1, 0) FROM favorite_stations)
		FROM json_each(?)`,
		[JSON.stringify(stations)],
	);
	return changeCount;
}

export async function deleteFavoriteStation(
	transaction: Transaction,
	stationId: string,
): Promise<void> {
	await transaction.run("DELETE FROM favorite_stations WHERE id = ?", [stationId]);
}

/** A `toIndex` outside the list moves the station to the nearer end. */
export async function moveFavoriteStation(
	transaction: Transaction,
	stationId: string,
	toIndex: number,
): Promise<void> {
	const stationIds = (await listFavoriteStations(transaction)).map((station) => station.id);
	const fromIndex = stationIds.indexOf(stationId);
	if (fromIndex === -1) {
		return;
	}
	stationIds.splice(fromIndex, 1);
	stationIds.splice(Math.max(toIndex, 0), 0, stationId);
	await transaction.run(
		`UPDATE favorite_stations SET position = ordered.key
		FROM json_each(?) AS ordered WHERE ordered.value = favorite_stations.id`,
		[JSON.stringify(stationIds)],
	);
}
