import type { BackupDocument, BackupSource, BackupTrack } from "./backup-document";
import { type LibraryTrack, selectMatches } from "./match-tracks";

/** The counts describe what the library now holds of the backup, whether or not it was new. */
export interface RestoreReport {
	playlistCount: number;
	favoriteCount: number;
	stationCount: number;
	coverCount: number;
	/** Covers that are not images, or that could not be written. */
	failedCoverCount: number;
	unmatchedTracks: BackupTrack[];
	/** The sources of the unmatched tracks, the one with the most first. */
	unmatchedSources: UnmatchedSource[];
}

export interface UnmatchedSource extends BackupSource {
	trackCount: number;
}

export function isRestoreComplete(report: RestoreReport): boolean {
	return report.unmatchedTracks.length === 0 && report.failedCoverCount === 0;
}

/** `storedCovers` are the covers of `document` whose files were written. */
export function createRestoreReport(
	document: BackupDocument,
	matches: ReadonlyMap<number, LibraryTrack>,
	storedCovers: readonly { trackIndexes: number[] }[],
): RestoreReport {
	const unmatchedTracks = document.tracks.filter((_track, index) => !matches.has(index));
	const countsBySourceId = new Map<string, number>();
	for (const { sourceId } of unmatchedTracks) {
		countsBySourceId.set(sourceId, (countsBySourceId.get(sourceId) ?? 0) + 1);
	}
	const favorites = selectMatches(document.favoriteTrackIndexes, matches);
	return {
		playlistCount: document.playlists.length,
		favoriteCount: new Set(favorites.map((track) => track.trackId)).size,
		stationCount: document.stations.length,
		coverCount: storedCovers.filter((cover) =>
			cover.trackIndexes.some((index) => matches.has(index)),
		).length,
		failedCoverCount: document.covers.length - storedCovers.length,
		unmatchedTracks,
		unmatchedSources: document.sources
			.map((source) => ({ ...source, trackCount: countsBySourceId.get(source.id) ?? 0 }))
			.filter((source) => source.trackCount > 0)
			.sort((left, right) => right.trackCount - left.trackCount),
	};
}
