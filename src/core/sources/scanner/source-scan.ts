import pLimit from "p-limit";
import type { Database } from "../../database/database";
import type { CoreEvents } from "../../events";
import type { LibraryService } from "../../library/library-service";
import type { ScanCounts } from "../../models/source";
import type { Platform } from "../../platform";
import { readTags } from "../../tags/read-tags";
import { CancelledError, throwIfCancelled } from "../../utilities/async";
import type { ListedTrack, ListingPage, SourceClient } from "../source-client";
import { hasSourceErrorCode } from "../source-error";
import type { SourceService } from "../source-service";
import type { StreamService } from "../stream-service";
import { mergeMovedTracks } from "./moved-tracks";
import {
	isStoredTrackCurrent,
	markMissingTracks,
	readStoredTracks,
	type ScannedTrack,
	type StoredTrack,
	storeTracks,
} from "./track-store";

/** Each batch is one transaction. Small ones show tracks early and keep JavaScript responsive. */
const LISTED_TAGS_BATCH_SIZE = 250;
const FILE_TAGS_BATCH_SIZE = 64;
const FILE_READ_CONCURRENCY = 16;

export interface ScanDependencies {
	platform: Pick<Platform, "clock">;
	database: Database;
	events: CoreEvents;
	library: LibraryService;
	sources: SourceService;
	streams: StreamService;
}

/** One pass over the included directories of one source. */
export class SourceScan {
	private readonly listedRemoteIds = new Set<string>();
	private readonly limitFileReads = pLimit(FILE_READ_CONCURRENCY);
	private pendingWrite: Promise<void> = Promise.resolve();
	private readonly counts: ScanCounts = {
		importedCount: 0,
		unsupportedCount: 0,
		unreadableCount: 0,
	};

	constructor(
		private readonly dependencies: ScanDependencies,
		private readonly sourceId: string,
		private readonly signal: AbortSignal,
	) {}

	async run(client: SourceClient): Promise<void> {
		await this.importDirectories(client).finally(() => this.pendingWrite);
		throwIfCancelled(this.signal);
		await this.finishListing();
	}

	private async importDirectories(client: SourceClient): Promise<void> {
		const directories = await this.dependencies.sources.getScanDirectories(this.sourceId);
		for (const directory of directories.filter(({ isIncluded }) => isIncluded)) {
			// A descendant with its own choice is either excluded or listed in its own turn.
			const excludedDirectories = directories.filter(({ id }) => id !== directory.id);
			const pages = client.listTracks(directory, { excludedDirectories, signal: this.signal });
			for await (const page of pages) {
				await this.importPage(page);
			}
		}
	}

	private async importPage(page: ListingPage): Promise<void> {
		this.counts.unsupportedCount += page.unsupportedCount;
		this.counts.unreadableCount += page.unreadableCount;
		const tracks = page.tracks.filter(({ remoteId }) => {
			const isFirstListing = !this.listedRemoteIds.has(remoteId);
			this.listedRemoteIds.add(remoteId);
			return isFirstListing;
		});
		const hasListedTags = tracks.every((track) => track.tags);
		const batchSize = hasListedTags ? LISTED_TAGS_BATCH_SIZE : FILE_TAGS_BATCH_SIZE;
		for (let offset = 0; offset < tracks.length; offset += batchSize) {
			await this.importBatch(tracks.slice(offset, offset + batchSize));
		}
	}

	private async importBatch(batch: ListedTrack[]): Promise<void> {
		const remoteIds = batch.map((track) => track.remoteId);
		const storedTracks = await readStoredTracks(
			this.dependencies.database,
			this.sourceId,
			remoteIds,
		);
		const results = await Promise.all(
			batch.map((listed) => this.resolveTags(listed, storedTracks.get(listed.remoteId))),
		).finally(() => this.limitFileReads.clearQueue());
		const scannedTracks = results.filter((track) => track !== null);
		const changedTracks = scannedTracks.filter((track) => {
			const stored = storedTracks.get(track.listed.remoteId);
			return !stored || !isStoredTrackCurrent(this.sourceId, stored, track);
		});
		this.counts.unreadableCount += batch.length - scannedTracks.length;
		// SQLite has its own thread, so the next batch is prepared while this one is stored.
		await this.pendingWrite;
		throwIfCancelled(this.signal);
		this.pendingWrite = this.storeBatch(changedTracks, scannedTracks.length);
		// The next await of pendingWrite reports its failure.
		this.pendingWrite.catch(() => undefined);
	}

	private async storeBatch(changedTracks: ScannedTrack[], importedCount: number): Promise<void> {
		const { platform, library, sources } = this.dependencies;
		if (changedTracks.length > 0) {
			await library.writeTracks((transaction) =>
				storeTracks(transaction, this.sourceId, changedTracks, platform.clock.now()),
			);
		}
		this.counts.importedCount += importedCount;
		sources.publishChanges(this.sourceId, { scanCounts: { ...this.counts } });
	}

	private async resolveTags(
		listed: ListedTrack,
		stored: StoredTrack | undefined,
	): Promise<ScannedTrack | null> {
		if (listed.tags) {
			return { listed, tags: listed.tags };
		}
		if (stored?.sizeBytes === listed.sizeBytes && stored.modifiedAt === listed.modifiedAt) {
			return { listed, tags: JSON.parse(stored.tagsJson) };
		}
		return this.limitFileReads(() => this.readFileTags(listed));
	}

	/** Returns null for a file that is corrupt or unreadable. A failure of the source rejects. */
	private async readFileTags(listed: ListedTrack): Promise<ScannedTrack | null> {
		throwIfCancelled(this.signal);
		const track = { ...listed, sourceId: this.sourceId };
		try {
			const file = this.dependencies.streams.openFile(track, this.signal);
			const { tags, coverFingerprint, lyrics } = await readTags(file, listed.format);
			return { listed, tags: { ...tags, coverFingerprint }, embeddedLyrics: lyrics };
		} catch (error) {
			if (
				error instanceof CancelledError ||
				hasSourceErrorCode(error, "unauthorized", "unreachable", "rateLimited")
			) {
				throw error;
			}
			return null;
		}
	}

	private async finishListing(): Promise<void> {
		const { platform, library, events } = this.dependencies;
		const now = platform.clock.now();
		const { importedCount, unsupportedCount, unreadableCount } = this.counts;
		const survivingIds = await library.writeTracks(async (transaction) => {
			await markMissingTracks(transaction, this.sourceId, this.listedRemoteIds, now);
			const movedIds = await mergeMovedTracks(transaction, this.sourceId);
			await transaction.run(
				`UPDATE sources SET status = 'connected', is_scan_pending = 0, last_scan_at = ?,
					imported_count = ?, unsupported_count = ?, unreadable_count = ?,
					last_scanned_track_id = (SELECT ifnull(max(id), 0) FROM tracks)
				WHERE id = ?`,
				[now, importedCount, unsupportedCount, unreadableCount, this.sourceId],
			);
			return movedIds;
		});
		if (survivingIds.size > 0) {
			events.emit("tracksMerged", survivingIds);
			events.emit("tracksRemoved");
		}
	}
}
