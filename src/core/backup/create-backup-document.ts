import { fromByteArray } from "base64-js";
import type { CoverService } from "../covers/cover-service";
import type { Database, Transaction } from "../database/database";
import type { Platform } from "../platform";
import { listFavoriteStations } from "../radio/favorite-stations";
import type { Settings } from "../settings/settings";
import { throwIfCancelled } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import { appendToGroup } from "./append-to-group";
import type { SerializedBackup } from "./backup-api";
import {
	BACKUP_FORMAT_VERSION,
	type BackupCover,
	type BackupDocument,
	type BackupPlaylist,
	type BackupSource,
	type BackupTrack,
	backupSettingsSchema,
} from "./backup-document";
import { BackupError } from "./backup-error";

/** The server's limit. */
export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;
const BASE64_EXPANSION = 4 / 3;

export interface DocumentDependencies {
	platform: Pick<Platform, "clock">;
	database: Database;
	settings: ReadonlyValue<Settings>;
	covers: Pick<CoverService, "readCoverBytes">;
}

type LibrarySnapshot = Pick<
	BackupDocument,
	"sources" | "tracks" | "playlists" | "favoriteTrackIndexes" | "stations"
> & { trackIndexesByCoverRef: Map<string, number[]> };

interface TrackRow extends BackupTrack {
	id: number;
	isFavorite: number;
	coverRef: string | null;
}

/** Tracks that are missing from their source are included, because they can return. */
const TRACKS_SQL = `
SELECT id, source_id AS sourceId, remote_id AS remoteId, title, ifnull(artist, '') AS artist,
	ifnull(album, '') AS album, duration_ms AS durationMs, is_favorite AS isFavorite,
	custom_cover_ref AS coverRef
FROM tracks
WHERE is_favorite = 1 OR custom_cover_ref IS NOT NULL OR id IN (SELECT track_id FROM playlist_items)
ORDER BY id`;

const PLAYLISTS_SQL = `
SELECT id, name, sort_mode AS sortMode, created_at AS createdAt, updated_at AS updatedAt,
	(SELECT json_group_array(track_id ORDER BY position) FROM playlist_items
		WHERE playlist_id = playlists.id) AS trackIds
FROM playlists ORDER BY rowid`;

async function readPlaylists(
	transaction: Transaction,
	tracks: readonly TrackRow[],
): Promise<BackupPlaylist[]> {
	const indexesById = new Map(tracks.map((track, index) => [track.id, index]));
	const rows = await transaction.queryAll<
		Omit<BackupPlaylist, "trackIndexes"> & { trackIds: string }
	>(PLAYLISTS_SQL);
	return rows.map(({ trackIds, ...playlist }) => ({
		...playlist,
		trackIndexes: (JSON.parse(trackIds) as number[]).flatMap((id) => indexesById.get(id) ?? []),
	}));
}

async function readSnapshot(transaction: Transaction): Promise<LibrarySnapshot> {
	const rows = await transaction.queryAll<TrackRow>(TRACKS_SQL);
	const trackIndexesByCoverRef = new Map<string, number[]>();
	for (const [index, { coverRef }] of rows.entries()) {
		if (coverRef !== null) {
			appendToGroup(trackIndexesByCoverRef, coverRef, index);
		}
	}
	return {
		sources: await transaction.queryAll<BackupSource>(
			"SELECT id, provider, display_name AS displayName FROM sources ORDER BY rowid",
		),
		tracks: rows.map(({ sourceId, remoteId, title, artist, album, durationMs }) => ({
			sourceId,
			remoteId,
			title,
			artist,
			album,
			durationMs,
		})),
		playlists: await readPlaylists(transaction, rows),
		favoriteTrackIndexes: rows.flatMap((row, index) => (row.isFavorite ? index : [])),
		stations: await listFavoriteStations(transaction),
		trackIndexesByCoverRef,
	};
}

function assertWithinLimit(sizeBytes: number): void {
	if (sizeBytes > MAX_BACKUP_BYTES) {
		throw new BackupError("tooLarge", `sizeBytes=${sizeBytes} exceeds ${MAX_BACKUP_BYTES}.`);
	}
}

/** Stops reading at the limit, and encodes only afterwards, so that a refusal is quick. */
async function readCovers(
	covers: DocumentDependencies["covers"],
	trackIndexesByCoverRef: Map<string, number[]>,
	signal: AbortSignal | undefined,
): Promise<BackupCover[]> {
	const images: { trackIndexes: number[]; bytes: Uint8Array }[] = [];
	let totalBytes = 0;
	for (const [coverRef, trackIndexes] of trackIndexesByCoverRef) {
		throwIfCancelled(signal);
		const bytes = await covers.readCoverBytes(coverRef);
		if (bytes?.length) {
			totalBytes += bytes.length;
			assertWithinLimit(Math.floor(totalBytes * BASE64_EXPANSION));
			images.push({ trackIndexes, bytes });
		}
	}
	return images.map(({ trackIndexes, bytes }) => ({ trackIndexes, base64: fromByteArray(bytes) }));
}

export async function createBackupDocument(
	{ platform, database, settings, covers }: DocumentDependencies,
	signal?: AbortSignal,
): Promise<BackupDocument> {
	// The transaction keeps a running scan from changing the rows between the queries.
	const { trackIndexesByCoverRef, ...snapshot } = await database.runTransaction(readSnapshot);
	return {
		formatVersion: BACKUP_FORMAT_VERSION,
		createdAt: Math.floor(platform.clock.now()),
		...snapshot,
		settings: backupSettingsSchema.parse(settings.get()),
		covers: await readCovers(covers, trackIndexesByCoverRef, signal),
	};
}

/** Throws a BackupError with the code "tooLarge" above MAX_BACKUP_BYTES. */
export function serializeBackupDocument(document: BackupDocument): SerializedBackup {
	const text = JSON.stringify(document);
	const sizeBytes = new TextEncoder().encode(text).length;
	assertWithinLimit(sizeBytes);
	return { text, sizeBytes };
}
