import { readFile } from "node:fs/promises";
import { Injectable } from "@nestjs/common";
import { parseRadioBrowserRecord, type RejectionReason } from "./radio-browser-record.js";
import type { StationDto } from "./station.dto.js";
import { type StationRecord, StationRepository } from "./station.repository.js";

export interface ImportSummary {
	importedCount: number;
	removedCount: number;
	rejectedCounts: Map<RejectionReason, number>;
}

const BATCH_SIZE = 2000;
// The largest PostgreSQL integer: a curated station outranks every equally good directory match.
const CURATED_POPULARITY = 2 ** 31 - 1;
// Removal is by age, so that one partial file cannot empty the directory.
const STALE_STATION_AGE_DAYS = 7;

@Injectable()
export class StationImportService {
	constructor(private readonly stations: StationRepository) {}

	/** Makes the table's curated stations equal to those in `file`, and returns their count. */
	async importCuratedStations(file: URL): Promise<number> {
		const curated: Omit<StationDto, "logoUrl">[] = JSON.parse(await readFile(file, "utf8"));
		await this.stations.upsert(
			curated.map((station) => ({ ...station, logoUrl: null, popularity: CURATED_POPULARITY })),
			"curated",
		);
		await this.stations.deleteCuratedExcept(curated.map((station) => station.id));
		return curated.length;
	}

	/** Commits batch by batch, so searches continue and an interrupted import can be rerun. */
	async importDirectory(
		records: AsyncIterable<unknown> | Iterable<unknown>,
		onProgress?: (importedCount: number) => void,
	): Promise<ImportSummary> {
		const curatedUrls = new Set(await this.stations.listCuratedStreamUrls());
		const rejectedCounts = new Map<RejectionReason, number>();
		const batch: StationRecord[] = [];
		let importedCount = 0;

		const saveBatch = async (): Promise<void> => {
			importedCount += batch.length;
			await this.stations.upsert(batch.splice(0), "directory");
			onProgress?.(importedCount);
		};

		for await (const record of records) {
			const station = parseRadioBrowserRecord(record);
			if (typeof station === "string" || curatedUrls.has(station.streamUrl)) {
				const reason = typeof station === "string" ? station : "already curated";
				rejectedCounts.set(reason, (rejectedCounts.get(reason) ?? 0) + 1);
			} else if (batch.push(station) === BATCH_SIZE) {
				await saveBatch();
			}
		}
		if (batch.length > 0) {
			await saveBatch();
		}
		const removedCount =
			importedCount > 0
				? await this.stations.deleteStaleDirectoryStations(STALE_STATION_AGE_DAYS)
				: 0;
		await this.stations.vacuumTable();
		return { importedCount, removedCount, rejectedCounts };
	}
}
