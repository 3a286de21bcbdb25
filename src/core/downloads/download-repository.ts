import { queryIds } from "../database/query-helpers";
import { formatDownloadFilter } from "../library/track-lists";
import type { PageRange } from "../models/sort";
import { LOCAL_SOURCE_ID } from "../models/source";
import type { DownloadState } from "../models/track";
import type { SqlValue } from "../platform/sql-database";
import { parseStoredJson } from "../utilities/stored-value";
import type { DownloadDependencies } from "./dependencies";
import { DOWNLOAD_TRANSITIONS, type DownloadEvent } from "./download-transitions";
import type { FailureCause } from "./transfer-error";
import { type TransferTask, transferTaskSchema } from "./transfer-task";

export interface DownloadRow {
	trackId: number;
	failureCause: FailureCause | null;
	/** Null until the download is done. */
	sizeBytes: number | null;
}

export interface StateTotal {
	state: DownloadState;
	trackCount: number;
	sizeBytes: number;
}

interface TransitionDetails {
	failureCause?: FailureCause;
	localPath?: string;
	sizeBytes?: number;
}

export interface IdFilter {
	sourceId?: string;
	failureCause?: FailureCause;
	limit?: number;
}

/** The SQL for the download columns of the tracks table. */
export class DownloadRepository {
	constructor(private readonly dependencies: Pick<DownloadDependencies, "database" | "library">) {}

	/**
	 * The only writer of download_state, apart from a rescan's merge. Returns the number of tracks
	 * that changed. A track of the phone's source is never enqueued.
	 */
	async applyEvent(
		event: DownloadEvent,
		trackIds: number[],
		details: TransitionDetails = {},
	): Promise<number> {
		if (trackIds.length === 0) {
			return 0;
		}
		const { from, to } = DOWNLOAD_TRANSITIONS[event];
		return this.dependencies.library.writeTracks(async (transaction) => {
			const last = await transaction.queryFirst<{ position: number | null }>(
				"SELECT max(download_position) AS position FROM tracks WHERE download_position IS NOT NULL",
			);
			const parameters: SqlValue[] = [
				to,
				details.localPath ?? null,
				details.sizeBytes ?? null,
				details.failureCause ?? null,
				event === "enqueue" ? (last?.position ?? 0) + 1 : null,
				JSON.stringify(trackIds),
				JSON.stringify(from),
				LOCAL_SOURCE_ID,
			];
			const changedRows = await transaction.queryAll(
				`UPDATE tracks SET
					download_state = ?1, local_path = ?2, download_size_bytes = ?3,
					download_failure_cause = ?4, download_task = NULL,
					download_position = iif(?1 = 'none', NULL, ifnull(?5 + item.key, download_position))
				FROM json_each(?6) AS item
				WHERE tracks.id = item.value
					AND download_state IN (SELECT value FROM json_each(?7))
					AND (?1 != 'queued' OR source_id != ?8)
				RETURNING 1`,
				parameters,
			);
			return changedRows.length;
		});
	}

	/** No list or album shows the task, so this write needs no rebuild and no event. */
	async saveTask(trackId: number, task: TransferTask): Promise<void> {
		await this.dependencies.database.run(
			"UPDATE tracks SET download_task = ? WHERE id = ? AND download_state = 'downloading'",
			[JSON.stringify(task), trackId],
		);
	}

	async listStartedTasks(): Promise<{ trackId: number; task: TransferTask | null }[]> {
		const rows = await this.dependencies.database.queryAll<{ id: number; task: string | null }>(
			`SELECT id, download_task AS task FROM tracks
			WHERE ${formatDownloadFilter("downloading")}`,
		);
		return rows.map((row) => ({
			trackId: row.id,
			task: parseStoredJson(row.task, transferTaskSchema),
		}));
	}

	/** In queue order. The state is a literal, so that SQLite can choose a partial index. */
	listTrackIds(
		state: Exclude<DownloadState, "none">,
		{ sourceId, failureCause, limit = -1 }: IdFilter = {},
	): Promise<number[]> {
		return queryIds(
			this.dependencies.database,
			`SELECT id FROM tracks
			WHERE download_position IS NOT NULL AND download_state = '${state}'
				AND (?1 IS NULL OR source_id = ?1) AND (?2 IS NULL OR download_failure_cause = ?2)
			ORDER BY download_position LIMIT ?3`,
			[sourceId ?? null, failureCause ?? null, limit],
		);
	}

	listFiles(): Promise<{ trackId: number; path: string }[]> {
		return this.dependencies.database.queryAll(
			`SELECT id AS trackId, local_path AS path FROM tracks
			WHERE ${formatDownloadFilter("done")}`,
		);
	}

	/** Running, waiting and failed downloads in queue order, then finished ones by title. */
	listRows(page: PageRange): Promise<DownloadRow[]> {
		return this.dependencies.database.queryAll(
			`SELECT id AS trackId, download_failure_cause AS failureCause, download_size_bytes AS sizeBytes
			FROM tracks WHERE download_state != 'none'
			ORDER BY
				CASE download_state WHEN 'downloading' THEN 0 WHEN 'queued' THEN 1 WHEN 'failed' THEN 2 ELSE 3 END,
				iif(download_state = 'done', title_key, download_position), id
			LIMIT ? OFFSET ?`,
			[page.limit, page.offset],
		);
	}

	listStateTotals(): Promise<StateTotal[]> {
		return this.dependencies.database.queryAll(
			`SELECT download_state AS state, count(*) AS trackCount, total(download_size_bytes) AS sizeBytes
			FROM tracks WHERE download_state != 'none' GROUP BY download_state`,
		);
	}
}
