import { Injectable } from "@nestjs/common";
import type { StationDto } from "./station.dto.js";
import { StationRepository } from "./station.repository.js";

@Injectable()
export class RadioService {
	constructor(private readonly stations: StationRepository) {}

	async searchStations(query: string): Promise<StationDto[]> {
		const normalizedQuery = await this.stations.normalizeName(query);
		return normalizedQuery === "" ? [] : this.stations.search(normalizedQuery);
	}
}
