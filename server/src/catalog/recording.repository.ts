import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";
import type { LyricsDto, RecordingDto } from "./catalog.dto.js";
import { createArtistTitleKey, createMatchKey, removeTrackNumber } from "./match-keys.js";

export interface RecordingSummary {
	id: number;
	title: string;
	artist: string;
	album: string | null;
	durationMs: number;
}

type RecordingRow = Omit<RecordingDto, "cover"> & { id: number; jpeg: Buffer | null };

const NEIGHBOR_COUNT = 25;

@Injectable()
export class RecordingRepository {
	constructor(private readonly database: DatabaseService) {}

	/** Returns the nearest recordings by trigram distance, however distant they are. */
	findSimilar(title: string, artist = ""): Promise<RecordingSummary[]> {
		return this.database.query<RecordingSummary>(
			`SELECT id, title, artist, album, duration_ms AS "durationMs"
			FROM catalog_recordings
			WHERE id IN (
				(SELECT id FROM catalog_recordings WHERE title_key = $1 LIMIT $4)
				UNION (SELECT id FROM catalog_recordings ORDER BY title_key <-> $2 LIMIT $4)
				UNION (SELECT id FROM catalog_recordings ORDER BY artist_title_key <-> $3 LIMIT $4)
			)`,
			[
				createMatchKey(title),
				createMatchKey(removeTrackNumber(title)),
				createArtistTitleKey(artist, title),
				NEIGHBOR_COUNT,
			],
		);
	}

	async findByIds(ids: number[]): Promise<Map<number, RecordingDto>> {
		const rows = await this.database.query<RecordingRow>(
			`SELECT recording.id, title, artist, album, album_artist AS "albumArtist", genre, year,
				track_number AS "trackNumber", duration_ms AS "durationMs", cover.jpeg,
				(SELECT json_build_object('kind', kind, 'text', text)
					FROM catalog_lyrics WHERE recording_id = recording.id) AS lyrics
			FROM catalog_recordings recording
			LEFT JOIN catalog_covers cover ON cover.id = recording.cover_id
			WHERE recording.id = ANY($1)`,
			[ids],
		);
		return new Map(
			rows.map(({ id, jpeg, ...recording }) => [
				id,
				{
					...recording,
					cover: jpeg && { mimeType: "image/jpeg", base64: jpeg.toString("base64") },
				},
			]),
		);
	}

	/** Returns the lyrics of the first recording in `ids` that has any. */
	async findFirstLyrics(ids: number[]): Promise<LyricsDto | null> {
		const [lyrics] = await this.database.query<LyricsDto>(
			`SELECT kind, text FROM catalog_lyrics
			WHERE recording_id = ANY($1)
			ORDER BY array_position($1, recording_id)
			LIMIT 1`,
			[ids],
		);
		return lyrics ?? null;
	}
}
