import { HttpStatus, Injectable } from "@nestjs/common";
import { ApiException } from "../errors/api.exception.js";
import type { LookupResultDto, LyricsDto, RecordingQueryDto } from "./catalog.dto.js";
import {
	hasCompetingArtist,
	isAmbiguous,
	type RankedRecording,
	rankRecordings,
} from "./rank-recordings.js";
import { RecordingRepository } from "./recording.repository.js";

const MAX_MATCH_COUNT = 3;

@Injectable()
export class CatalogService {
	constructor(private readonly recordings: RecordingRepository) {}

	async lookUpRecording(query: RecordingQueryDto): Promise<LookupResultDto> {
		const ranking = (await this.findRanking(query)).slice(0, MAX_MATCH_COUNT);
		const recordings = await this.recordings.findByIds(ranking.map(({ id }) => id));
		const matches = ranking.flatMap(({ id, score }) => {
			const recording = recordings.get(id);
			return recording ? [{ ...recording, score }] : [];
		});
		return { matches, ambiguous: isAmbiguous(ranking) };
	}

	async getLyrics(query: RecordingQueryDto): Promise<LyricsDto> {
		const ranking = await this.findRanking(query);
		const ids = ranking.filter(({ artist }) => artist === ranking[0]?.artist).map(({ id }) => id);
		const lyrics = hasCompetingArtist(ranking) ? null : await this.recordings.findFirstLyrics(ids);
		if (!lyrics) {
			const message = `The catalog has no lyrics for title "${query.title}"`;
			throw new ApiException(HttpStatus.NOT_FOUND, "LYRICS_NOT_FOUND", message);
		}
		return lyrics;
	}

	private async findRanking(query: RecordingQueryDto): Promise<RankedRecording[]> {
		return rankRecordings(query, await this.recordings.findSimilar(query.title, query.artist));
	}
}
