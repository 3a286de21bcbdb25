import type { Database } from "../database/database";
import { queryCount, queryIds } from "../database/query-helpers";
import type { CoreEvents } from "../events";
import { attachTracks } from "../library/library-rows";
import type { LibraryService } from "../library/library-service";
import type { PageRange } from "../models/sort";
import type { Track } from "../models/track";
import type { Platform } from "../platform";

const MAX_PLAY_EVENT_COUNT = 1000;
const LISTED_EVENTS_SQL = "play_events CROSS JOIN tracks ON tracks.id = track_id WHERE is_listed";

export interface PlayEvent {
	id: number;
	track: Track;
	playedAt: number;
	listenedMs: number;
}

interface HistoryDependencies {
	platform: Pick<Platform, "clock">;
	database: Database;
	events: CoreEvents;
	library: LibraryService;
}

export class HistoryService {
	constructor(private readonly dependencies: HistoryDependencies) {}

	/** Counts one play. A track that was removed meanwhile is ignored. */
	async recordPlay(trackId: number, listenedMs: number): Promise<void> {
		const { platform, library, events } = this.dependencies;
		const playedAt = platform.clock.now();
		await library.writeTracks(async (transaction) => {
			await transaction.run(
				"UPDATE tracks SET play_count = play_count + 1, last_played_at = ? WHERE id = ?",
				[playedAt, trackId],
			);
			await transaction.run(
				`INSERT INTO play_events (track_id, played_at, listened_ms)
				SELECT id, ?, ? FROM tracks WHERE id = ?`,
				[playedAt, Math.round(listenedMs), trackId],
			);
			await transaction.run(
				`DELETE FROM play_events
				WHERE id <= (SELECT id FROM play_events ORDER BY id DESC LIMIT 1 OFFSET ?)`,
				[MAX_PLAY_EVENT_COUNT],
			);
		});
		events.emit("dataChanged", "history");
	}

	countPlayEvents(): Promise<number> {
		return queryCount(this.dependencies.database, LISTED_EVENTS_SQL);
	}

	/** Newest first. */
	async listPlayEvents(page: PageRange): Promise<PlayEvent[]> {
		const { database } = this.dependencies;
		const rows = await database.queryAll<Omit<PlayEvent, "track"> & { trackId: number }>(
			`SELECT play_events.id, track_id AS trackId, played_at AS playedAt, listened_ms AS listenedMs
			FROM ${LISTED_EVENTS_SQL} ORDER BY play_events.id DESC LIMIT ? OFFSET ?`,
			[page.limit, page.offset],
		);
		return attachTracks(database, rows);
	}

	/** In the order of listPlayEvents. */
	listTrackIds(): Promise<number[]> {
		return queryIds(
			this.dependencies.database,
			`SELECT track_id AS id FROM ${LISTED_EVENTS_SQL} ORDER BY play_events.id DESC`,
		);
	}
}
