import { Injectable } from "@nestjs/common";
import type { StationDto } from "./station.dto.js";
import { StationRepository } from "./station.repository.js";

export const SEARCH_RESULT_LIMIT = 50;

@Injectable()
export class RadioService {
	constructor(private readonly stations: StationRepository) {}

	/**
	 * Fills the result tier by tier and stops when it is full. Ranking all matches in one statement
	 * would read much of the table for a word such as "radio".
	 */
	async searchStations(query: string): Promise<StationDto[]> {
		const stationsById = new Map<string, StationDto>();
		for (const patterns of createMatchTiers(await this.stations.normalizeName(query))) {
			for (const station of await this.stations.findMostPopular(patterns, SEARCH_RESULT_LIMIT)) {
				stationsById.set(station.id, station);
			}
			if (stationsById.size >= SEARCH_RESULT_LIMIT) {
				break;
			}
		}
		return [...stationsById.values()].slice(0, SEARCH_RESULT_LIMIT);
	}
}

/** LIKE patterns from best to worst: the whole name, its start, a word's start, all words. */
function createMatchTiers(normalizedQuery: string): string[][] {
	if (normalizedQuery === "") {
		return [];
	}
	const wordPatterns = [...new Set(normalizedQuery.split(" "))].map((word) => `%${word}%`);
	return [[normalizedQuery], [`${normalizedQuery}%`], [`% ${normalizedQuery}%`], wordPatterns];
}
