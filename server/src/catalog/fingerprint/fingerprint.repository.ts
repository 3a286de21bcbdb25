import { Injectable } from "@nestjs/common";
import { DatabaseService, type Queryable } from "../../database/database.service.js";
import type { Fingerprint } from "./fingerprint.js";
import { encodePeakIndices } from "./fingerprint-encoding.js";

/** Bounds a query's time and memory. A hash that is this common says little about a recording. */
const MAX_POSTINGS_PER_HASH = 500;

/** Results stay encoded, so that a worker thread and not the event loop iterates over them. */
@Injectable()
export class FingerprintRepository {
	constructor(private readonly database: DatabaseService) {}

	async insertFingerprint(
		transaction: Queryable,
		recordingId: number,
		{ landmarks, peakIndices }: Fingerprint,
	): Promise<void> {
		await transaction.query(
			"INSERT INTO catalog_fingerprints (recording_id, peaks) VALUES ($1, $2)",
			[recordingId, encodePeakIndices(peakIndices)],
		);
		await transaction.query(
			`INSERT INTO catalog_landmarks (hash, recording_id, frame)
			SELECT hash, $1, frame FROM unnest($2::integer[], $3::integer[]) AS landmark (hash, frame)
			ORDER BY hash`,
			[recordingId, landmarks.map(({ hash }) => hash), landmarks.map(({ frame }) => frame)],
		);
	}

	/** Returns the input of `decodePostings`. */
	async findEncodedPostings(hashes: number[]): Promise<Uint8Array> {
		const { postings } = await this.database.queryOne<{ postings: Buffer }>(
			`SELECT coalesce(
				string_agg(int4send(query.hash) || int4send(recording_id) || int4send(frame), ''), ''
			) AS postings
			FROM unnest($1::integer[]) AS query (hash), LATERAL (
				SELECT recording_id, frame FROM catalog_landmarks WHERE hash = query.hash LIMIT $2
			) AS posting`,
			[hashes, MAX_POSTINGS_PER_HASH],
		);
		return postings;
	}

	/** Returns the input of `decodePeakIndices`, by recording id. */
	async findEncodedPeaks(recordingIds: number[]): Promise<Map<number, Uint8Array>> {
		const rows = await this.database.query<{ id: number; peaks: Buffer }>(
			"SELECT recording_id AS id, peaks FROM catalog_fingerprints WHERE recording_id = ANY($1)",
			[recordingIds],
		);
		return new Map(rows.map(({ id, peaks }) => [id, peaks]));
	}
}
