import { toByteArray } from "base64-js";
import type { CoverService } from "../covers/cover-service";
import type { Transaction } from "../database/database";
import type { CoreEvents } from "../events";
import type { LibraryService } from "../library/library-service";
import { mergeFavoriteStations } from "../radio/favorite-stations";
import { type Settings, updateSettings } from "../settings/settings";
import { throwIfCancelled } from "../utilities/async";
import type { ObservableValue } from "../utilities/observable-value";
import { type BackupCover, type BackupDocument, backupSettingsSchema } from "./backup-document";
import { LIBRARY_TRACK_SQL, type LibraryTrack, matchTracks, selectMatches } from "./match-tracks";
import { pairTracks } from "./merge-track-lists";
import { restorePlaylists } from "./restore-playlists";
import { createRestoreReport, type RestoreReport } from "./restore-report";

export interface RestoreDependencies {
	events: CoreEvents;
	settings: ObservableValue<Settings>;
	library: Pick<LibraryService, "writeTracks">;
	covers: Pick<CoverService, "createCustomCover">;
}

interface StoredCover {
	coverRef: string;
	trackIndexes: number[];
}

/** The files come before the transaction, so that no row ever refers to an absent one. */
async function storeCovers(
	coverService: RestoreDependencies["covers"],
	covers: readonly BackupCover[],
	signal: AbortSignal | undefined,
): Promise<StoredCover[]> {
	const storedCovers: StoredCover[] = [];
	for (const { base64, trackIndexes } of covers) {
		throwIfCancelled(signal);
		try {
			const coverRef = await coverService.createCustomCover(toByteArray(base64));
			storedCovers.push({ coverRef, trackIndexes });
		} catch {
			// One damaged image must not block the playlists. The report counts it.
		}
	}
	return storedCovers;
}

/** A cover that the user chose on this phone stays. */
async function restoreCovers(
	transaction: Transaction,
	covers: readonly StoredCover[],
	matches: ReadonlyMap<number, LibraryTrack>,
): Promise<void> {
	const rows = covers.flatMap(({ coverRef, trackIndexes }) =>
		selectMatches(trackIndexes, matches).map(({ trackId }) => [trackId, coverRef]),
	);
	await transaction.run(
		`UPDATE tracks SET custom_cover_ref = cover.value ->> 1 FROM json_each(?) AS cover
		WHERE tracks.id = cover.value ->> 0 AND custom_cover_ref IS NULL`,
		[JSON.stringify(rows)],
	);
}

async function restoreFavorites(
	transaction: Transaction,
	favorites: readonly LibraryTrack[],
): Promise<void> {
	const existing = await transaction.queryAll<LibraryTrack>(
		`SELECT ${LIBRARY_TRACK_SQL} FROM tracks WHERE is_favorite = 1`,
	);
	const pairs = pairTracks(favorites, existing);
	const trackIds = favorites.flatMap(({ trackId }, index) => (pairs.has(index) ? [] : trackId));
	await transaction.run(
		"UPDATE tracks SET is_favorite = 1 WHERE id IN (SELECT value FROM json_each(?))",
		[JSON.stringify(trackIds)],
	);
}

/** Merges `document` into the library in one transaction. It removes nothing, and is idempotent. */
export async function restoreBackupDocument(
	{ events, settings, library, covers }: RestoreDependencies,
	document: BackupDocument,
	signal?: AbortSignal,
): Promise<RestoreReport> {
	const storedCovers = await storeCovers(covers, document.covers, signal);
	const report = await library.writeTracks(async (transaction) => {
		const matches = await matchTracks(transaction, document.tracks);
		await restorePlaylists(transaction, document.playlists, matches);
		await restoreFavorites(transaction, selectMatches(document.favoriteTrackIndexes, matches));
		await restoreCovers(transaction, storedCovers, matches);
		await mergeFavoriteStations(transaction, document.stations);
		throwIfCancelled(signal);
		return createRestoreReport(document, matches, storedCovers);
	});
	updateSettings(settings, backupSettingsSchema.parse({ ...settings.get(), ...document.settings }));
	events.emit("dataChanged", "playlists");
	events.emit("dataChanged", "stations");
	return report;
}
