import { Injectable } from "@nestjs/common";
import { DatabaseService, type Queryable } from "../../database/database.service.js";
import type { LyricsDto } from "../catalog.dto.js";
import type { Fingerprint } from "../fingerprint/fingerprint.js";
import { FingerprintRepository } from "../fingerprint/fingerprint.repository.js";
import { createArtistTitleKey, createMatchKey } from "../match-keys.js";
import type { Cover } from "./read-cover.js";
import type { RecordingTags } from "./read-tags.js";

export interface ImportedRecording {
	sourcePath: string;
	sourceVersion: string;
	tags: RecordingTags;
	cover: Cover | null;
	lyrics: LyricsDto | null;
	fingerprint: Fingerprint | null;
}

interface ImportState {
	sourceVersion: string;
	hasFingerprint: boolean;
}

const DUPLICATE_DURATION_TOLERANCE_MS = 1000;

@Injectable()
export class ImportRepository {
	constructor(
		private readonly database: DatabaseService,
		private readonly fingerprints: FingerprintRepository,
	) {}

	async findImportState(sourcePath: string): Promise<ImportState | undefined> {
		const [state] = await this.database.query<ImportState>(
			`SELECT source_version AS "sourceVersion",
				EXISTS (SELECT FROM catalog_fingerprints WHERE recording_id = id) AS "hasFingerprint"
			FROM catalog_recordings WHERE source_path = $1`,
			[sourcePath],
		);
		return state;
	}

	/** Returns the path of another file from which the same recording was imported. */
	async findDuplicatePath(sourcePath: string, tags: RecordingTags): Promise<string | undefined> {
		const [duplicate] = await this.database.query<{ path: string }>(
			`SELECT source_path AS path FROM catalog_recordings
			WHERE source_path <> $1 AND title_key = $2 AND title = $3 AND artist = $4
				AND album IS NOT DISTINCT FROM $5 AND track_number IS NOT DISTINCT FROM $6
				AND abs(duration_ms - $7) <= $8`,
			[
				sourcePath,
				createMatchKey(tags.title),
				tags.title,
				tags.artist,
				tags.album,
				tags.trackNumber,
				tags.durationMs,
				DUPLICATE_DURATION_TOLERANCE_MS,
			],
		);
		return duplicate?.path;
	}

	/** Atomically replaces whatever was imported from the same path or from `previousPath`. */
	saveRecording(recording: ImportedRecording, previousPath?: string): Promise<void> {
		const { cover, lyrics, fingerprint } = recording;
		return this.database.runTransaction(async (transaction) => {
			await transaction.query("DELETE FROM catalog_recordings WHERE source_path IN ($1, $2)", [
				recording.sourcePath,
				previousPath,
			]);
			if (cover) {
				await transaction.query(
					"INSERT INTO catalog_covers (id, jpeg) VALUES ($1, $2) ON CONFLICT DO NOTHING",
					[cover.id, cover.jpeg],
				);
			}
			const id = await insertRecording(transaction, recording);
			if (lyrics) {
				await transaction.query(
					"INSERT INTO catalog_lyrics (recording_id, kind, text) VALUES ($1, $2, $3)",
					[id, lyrics.kind, lyrics.text],
				);
			}
			if (fingerprint) {
				await this.fingerprints.insertFingerprint(transaction, id, fingerprint);
			}
		});
	}

	async deleteUnusedCovers(): Promise<void> {
		await this.database.query(
			`DELETE FROM catalog_covers cover
			WHERE NOT EXISTS (SELECT FROM catalog_recordings WHERE cover_id = cover.id)`,
		);
	}
}

async function insertRecording(
	transaction: Queryable,
	{ tags, cover, sourcePath, sourceVersion }: ImportedRecording,
): Promise<number> {
	const [row] = await transaction.query<{ id: number }>(
		`INSERT INTO catalog_recordings (title, artist, album, album_artist, genre, year, track_number,
			duration_ms, cover_id, title_key, artist_title_key, source_path, source_version)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
		RETURNING id`,
		[
			tags.title,
			tags.artist,
			tags.album,
			tags.albumArtist,
			tags.genre,
			tags.year,
			tags.trackNumber,
			tags.durationMs,
			cover?.id,
			createMatchKey(tags.title),
			createArtistTitleKey(tags.artist, tags.title),
			sourcePath,
			sourceVersion,
		],
	);
	if (!row) {
		throw new Error(`INSERT returned no id for sourcePath ${sourcePath}`);
	}
	return row.id;
}
