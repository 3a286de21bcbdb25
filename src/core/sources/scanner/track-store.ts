import { createEmbeddedCoverRef, createSourceCoverRef } from "../../covers/cover-ref";
import type { SqlExecutor } from "../../database/database";
import { createTagValues, TAG_COLUMNS } from "../../library/tag-columns";
import type { LyricLine } from "../../models/lyrics";
import type { SourceTags } from "../../models/track";
import type { SqlValue } from "../../platform/sql-database";
import { getBaseName } from "../../utilities/paths";
import type { ListedTrack } from "../source-client";

/** The content of `tracks.source_tags`. */
export interface StoredTags extends SourceTags {
	coverFingerprint?: string | null;
}

export interface ScannedTrack {
	listed: ListedTrack;
	tags: StoredTags;
	/** Present when the file was read in this scan. */
	embeddedLyrics?: LyricLine[];
}

export interface StoredTrack {
	remoteId: string;
	contentId: string | null;
	path: string;
	sizeBytes: number | null;
	modifiedAt: number | null;
	coverRef: string | null;
	lyricsId: string | null;
	tagsJson: string;
	missingSince: number | null;
}

/** The columns that describe the source's file, whatever the user has edited. */
const FILE_COLUMNS = [
	"remote_id",
	"content_id",
	"path",
	"format",
	"codec",
	"size_bytes",
	"modified_at",
	"duration_ms",
	"disc_number",
	"cover_ref",
	"lyrics_id",
	"source_tags",
] as const;

/** Takes the file from the row named `incoming`, and its tags unless the user has edited them. */
export function formatFileAssignments(incoming: string): string {
	return [
		...FILE_COLUMNS.map((column) => `${column} = ${incoming}.${column}`),
		...TAG_COLUMNS.map(
			(column) =>
				`${column} = iif(tracks.has_edited_tags, tracks.${column}, ${incoming}.${column})`,
		),
		"missing_since = NULL",
	].join(", ");
}

const SCANNED_COLUMNS = [...FILE_COLUMNS, ...TAG_COLUMNS];
/** Materializing parses each row once; `value ->> N` would parse it for every column. */
const UPSERT_TRACKS_SQL = `
WITH rows AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?3))
INSERT INTO tracks (source_id, added_at, ${SCANNED_COLUMNS.join(", ")})
SELECT ?1, ?2, ${SCANNED_COLUMNS.map((_, index) => `fields ->> '$[${index}]'`).join(", ")}
FROM rows WHERE TRUE
ON CONFLICT (source_id, remote_id) DO UPDATE SET ${formatFileAssignments("excluded")}`;

function getCoverRef(sourceId: string, { listed, tags }: ScannedTrack): string | null {
	if (tags.coverFingerprint) {
		return createEmbeddedCoverRef(sourceId, tags.album ?? listed.path, tags.coverFingerprint);
	}
	return listed.coverId === null ? null : createSourceCoverRef(sourceId, listed.coverId);
}

function createRowValues(sourceId: string, track: ScannedTrack): SqlValue[] {
	const { listed, tags } = track;
	return [
		listed.remoteId,
		listed.contentId,
		listed.path,
		listed.format === "m4a" && tags.codec === "alac" ? "alac" : listed.format,
		tags.codec,
		listed.sizeBytes,
		listed.modifiedAt,
		Math.round(tags.durationMs),
		tags.discNumber,
		getCoverRef(sourceId, track),
		listed.lyricsId,
		JSON.stringify(tags),
		...createTagValues(
			{ ...tags, title: tags.title ?? getBaseName(listed.path) },
			{ sourceId, path: listed.path, isCompilation: tags.isCompilation },
		),
	];
}

export function isStoredTrackCurrent(
	sourceId: string,
	stored: StoredTrack,
	track: ScannedTrack,
): boolean {
	const { listed } = track;
	return (
		stored.missingSince === null &&
		stored.contentId === listed.contentId &&
		stored.path === listed.path &&
		stored.sizeBytes === listed.sizeBytes &&
		stored.modifiedAt === listed.modifiedAt &&
		stored.lyricsId === listed.lyricsId &&
		stored.coverRef === getCoverRef(sourceId, track) &&
		stored.tagsJson === JSON.stringify(track.tags)
	);
}

export async function readStoredTracks(
	executor: SqlExecutor,
	sourceId: string,
	remoteIds: string[],
): Promise<Map<string, StoredTrack>> {
	const rows = await executor.queryAll<StoredTrack>(
		`SELECT remote_id AS remoteId, content_id AS contentId, path, size_bytes AS sizeBytes,
			modified_at AS modifiedAt, cover_ref AS coverRef, lyrics_id AS lyricsId,
			source_tags AS tagsJson, missing_since AS missingSince
		FROM tracks WHERE source_id = ? AND remote_id IN (SELECT value FROM json_each(?))`,
		[sourceId, JSON.stringify(remoteIds)],
	);
	return new Map(rows.map((row) => [row.remoteId, row]));
}

/** Lyrics that were fetched from a sibling file or a server have a lyrics_id, and are kept. */
async function replaceEmbeddedLyrics(
	executor: SqlExecutor,
	sourceId: string,
	tracks: ScannedTrack[],
): Promise<void> {
	const entries = tracks.map((track) => [track.listed.remoteId, track.embeddedLyrics]);
	const parameters = [JSON.stringify(entries), sourceId];
	const joinSql = "json_each(?) CROSS JOIN tracks ON source_id = ? AND remote_id = value ->> 0";
	await executor.run(
		`DELETE FROM lyrics WHERE origin = 'file' AND lyrics_id IS NULL
			AND track_id IN (SELECT tracks.id FROM ${joinSql})`,
		parameters,
	);
	await executor.run(
		`INSERT OR IGNORE INTO lyrics (track_id, origin, lines)
		SELECT tracks.id, 'file', value -> 1 FROM ${joinSql} WHERE json_array_length(value -> 1) > 0`,
		parameters,
	);
}

export async function storeTracks(
	executor: SqlExecutor,
	sourceId: string,
	tracks: ScannedTrack[],
	addedAt: number,
): Promise<void> {
	const rows = tracks.map((track) => createRowValues(sourceId, track));
	await executor.run(UPSERT_TRACKS_SQL, [sourceId, addedAt, JSON.stringify(rows)]);
	const readTracks = tracks.filter((track) => track.embeddedLyrics);
	if (readTracks.length > 0) {
		await replaceEmbeddedLyrics(executor, sourceId, readTracks);
	}
}

/** Call it only after a complete listing. */
export async function markMissingTracks(
	executor: SqlExecutor,
	sourceId: string,
	listedRemoteIds: Set<string>,
	now: number,
): Promise<void> {
	await executor.run(
		`UPDATE tracks SET missing_since = ? WHERE source_id = ?
			AND remote_id NOT IN (SELECT value FROM json_each(?)) AND missing_since IS NULL`,
		[now, sourceId, JSON.stringify([...listedRemoteIds])],
	);
}
