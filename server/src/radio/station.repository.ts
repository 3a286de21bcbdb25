import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";
import type { StationDto, StationOrigin } from "./station.dto.js";

export interface StationRecord extends StationDto {
	popularity: number;
}

export const STATION_COLUMNS = `id, name, stream_url AS "streamUrl", logo_url AS "logoUrl",
	country, category`;

@Injectable()
export class StationRepository {
	constructor(private readonly database: DatabaseService) {}

	async normalizeName(name: string): Promise<string> {
		const { normalizedName } = await this.database.queryOne<{ normalizedName: string }>(
			`SELECT normalize_station_name($1) AS "normalizedName"`,
			[name],
		);
		return normalizedName;
	}

	/** Returns the most popular stations whose normalized name matches every LIKE pattern. */
	findMostPopular(patterns: string[], limit: number): Promise<StationDto[]> {
		// LIKE ALL would be shorter, but cannot use the trigram index.
		const condition = patterns.map((_, index) => `search_name LIKE $${index + 2}`).join(" AND ");
		// The subquery needs only columns that the popularity index covers.
		return this.database.query<StationDto>(
			`SELECT ${STATION_COLUMNS} FROM stations
			WHERE id IN (SELECT id FROM stations WHERE ${condition} ORDER BY popularity DESC, id LIMIT $1)
			ORDER BY popularity DESC, id`,
			[limit, ...patterns],
		);
	}

	/** Rows are written in id order, so that concurrent imports cannot deadlock. */
	async upsert(stations: StationRecord[], origin: StationOrigin): Promise<void> {
		await this.database.query(
			`INSERT INTO stations (id, name, search_name, stream_url, logo_url, country, category,
				popularity, origin, imported_at)
			SELECT DISTINCT ON (id) id, name, normalize_station_name(name), "streamUrl", "logoUrl",
				country, category, popularity, $2, now()
			FROM json_to_recordset($1) AS station (id text, name text, "streamUrl" text,
				"logoUrl" text, country text, category text, popularity integer)
			ORDER BY id
			ON CONFLICT (id) DO UPDATE SET name = excluded.name, search_name = excluded.search_name,
				stream_url = excluded.stream_url, logo_url = excluded.logo_url,
				country = excluded.country, category = excluded.category,
				popularity = excluded.popularity, imported_at = excluded.imported_at
			WHERE stations.origin = excluded.origin`,
			[JSON.stringify(stations), origin],
		);
	}

	async listCuratedStreamUrls(): Promise<string[]> {
		const rows = await this.database.query<{ streamUrl: string }>(
			`SELECT stream_url AS "streamUrl" FROM stations WHERE origin = 'curated'`,
		);
		return rows.map((row) => row.streamUrl);
	}

	async deleteCuratedExcept(retainedIds: string[]): Promise<void> {
		await this.database.query("DELETE FROM stations WHERE origin = 'curated' AND id <> ALL ($1)", [
			retainedIds,
		]);
	}

	async deleteStaleDirectoryStations(maxAgeDays: number): Promise<number> {
		const rows = await this.database.query(
			`DELETE FROM stations
			WHERE origin = 'directory' AND imported_at < now() - make_interval(days => $1) RETURNING 1`,
			[maxAgeDays],
		);
		return rows.length;
	}

	/** Refreshes the planner's statistics and the visibility map that index-only scans need. */
	async vacuumTable(): Promise<void> {
		await this.database.query("VACUUM (ANALYZE) stations");
	}
}
