import type { Database, Transaction } from "../database/database";
import { formatOrder, queryIds } from "../database/query-helpers";
import type { CoreEvents } from "../events";
import { attachTracks } from "../library/library-rows";
import { createSortKey } from "../library/search-text";
import type { PageRange, Sort } from "../models/sort";
import type { Platform } from "../platform";
import { createUuid } from "../utilities/identifiers";
import {
	type Playlist,
	type PlaylistItem,
	type PlaylistSortMode,
	playlistNameSchema,
} from "./playlist";
import {
	appendPlaylistItems,
	formatItemOrder,
	LISTED_ITEMS_SQL,
	PLAYLIST_SORT_COLUMNS,
	queryPlaylists,
} from "./playlist-queries";

interface PlaylistDependencies {
	platform: Pick<Platform, "clock">;
	database: Database;
	events: CoreEvents;
}

export class PlaylistService {
	constructor(private readonly dependencies: PlaylistDependencies) {}

	listPlaylists(sort: Sort): Promise<Playlist[]> {
		return queryPlaylists(this.dependencies.database, {
			condition: "TRUE",
			order: formatOrder(PLAYLIST_SORT_COLUMNS[sort.field], sort.isDescending),
			parameters: [],
		});
	}

	/** The playlists whose name contains all of `words`, which come from parseSearchWords. */
	findPlaylists(words: string[]): Promise<Playlist[]> {
		return queryPlaylists(this.dependencies.database, {
			condition: "NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(name_key, value) = 0)",
			order: formatOrder(PLAYLIST_SORT_COLUMNS.title, false),
			parameters: [JSON.stringify(words)],
		});
	}

	async getPlaylist(playlistId: string): Promise<Playlist | null> {
		const [playlist] = await queryPlaylists(this.dependencies.database, {
			condition: "playlists.id = ?",
			order: "name_key",
			parameters: [playlistId],
		});
		return playlist ?? null;
	}

	async listItems(playlistId: string, page: PageRange): Promise<PlaylistItem[]> {
		const { database } = this.dependencies;
		const rows = await database.queryAll<{ id: number; position: number; trackId: number }>(
			`SELECT playlist_items.id, position, track_id AS trackId FROM ${LISTED_ITEMS_SQL}
			ORDER BY ${await this.readItemOrder(playlistId)} LIMIT ? OFFSET ?`,
			[playlistId, page.limit, page.offset],
		);
		return attachTracks(database, rows);
	}

	/** In the order of listItems. */
	async listTrackIds(playlistId: string): Promise<number[]> {
		const order = await this.readItemOrder(playlistId);
		return queryIds(
			this.dependencies.database,
			`SELECT track_id AS id FROM ${LISTED_ITEMS_SQL} ORDER BY ${order}`,
			[playlistId],
		);
	}

	/** Returns the new playlist's id. Rejects an invalid name with a ZodError. */
	async createPlaylist(name: string, trackIds: readonly number[] = []): Promise<string> {
		const validName = playlistNameSchema.parse(name);
		const playlistId = createUuid();
		await this.writePlaylist(playlistId, async (transaction) => {
			await transaction.run(
				`INSERT INTO playlists (id, name, name_key, created_at, updated_at)
				VALUES (?1, ?2, ?3, ?4, ?4)`,
				[playlistId, validName, createSortKey(validName), this.dependencies.platform.clock.now()],
			);
			await appendPlaylistItems(transaction, playlistId, trackIds);
		});
		return playlistId;
	}

	async renamePlaylist(playlistId: string, name: string): Promise<void> {
		const validName = playlistNameSchema.parse(name);
		await this.writePlaylist(playlistId, (transaction) =>
			transaction.run("UPDATE playlists SET name = ?, name_key = ? WHERE id = ?", [
				validName,
				createSortKey(validName),
				playlistId,
			]),
		);
	}

	setSortMode(playlistId: string, sortMode: PlaylistSortMode): Promise<void> {
		return this.writePlaylist(playlistId, (transaction) =>
			transaction.run("UPDATE playlists SET sort_mode = ? WHERE id = ?", [sortMode, playlistId]),
		);
	}

	deletePlaylist(playlistId: string): Promise<void> {
		return this.writePlaylist(playlistId, (transaction) =>
			transaction.run("DELETE FROM playlists WHERE id = ?", [playlistId]),
		);
	}

	addTracks(playlistId: string, trackIds: readonly number[]): Promise<void> {
		return this.writePlaylist(playlistId, (transaction) =>
			appendPlaylistItems(transaction, playlistId, trackIds),
		);
	}

	removeItem(playlistId: string, itemId: number): Promise<void> {
		return this.writePlaylist(playlistId, (transaction) =>
			transaction.run("DELETE FROM playlist_items WHERE id = ? AND playlist_id = ?", [
				itemId,
				playlistId,
			]),
		);
	}

	/** Undoes removeItem. */
	restoreItem(playlistId: string, item: PlaylistItem): Promise<void> {
		return this.writePlaylist(playlistId, async (transaction) => {
			await transaction.run(
				"UPDATE playlist_items SET position = position + 1 WHERE playlist_id = ? AND position >= ?",
				[playlistId, item.position],
			);
			await transaction.run(
				"INSERT INTO playlist_items (playlist_id, track_id, position) VALUES (?, ?, ?)",
				[playlistId, item.track.id, item.position],
			);
		});
	}

	/** The indexes count the listed items in the custom order. */
	moveItem(playlistId: string, fromIndex: number, toIndex: number): Promise<void> {
		return this.writePlaylist(playlistId, (transaction) =>
			transaction.run(
				`WITH listed AS (SELECT position FROM ${LISTED_ITEMS_SQL} ORDER BY position),
				move AS MATERIALIZED (SELECT
					(SELECT position FROM listed LIMIT 1 OFFSET ?2) AS origin,
					(SELECT position FROM listed LIMIT 1 OFFSET ?3) AS destination)
				UPDATE playlist_items
				SET position = iif(position = origin, destination, position + sign(origin - destination))
				FROM move WHERE playlist_id = ?1
					AND position BETWEEN min(origin, destination) AND max(origin, destination)`,
				[playlistId, fromIndex, toIndex],
			),
		);
	}

	private async readItemOrder(playlistId: string): Promise<string> {
		const row = await this.dependencies.database.queryFirst<{ sortMode: PlaylistSortMode }>(
			"SELECT sort_mode AS sortMode FROM playlists WHERE id = ?",
			[playlistId],
		);
		return formatItemOrder(row?.sortMode ?? "custom");
	}

	private async writePlaylist(
		playlistId: string,
		work: (transaction: Transaction) => Promise<unknown>,
	): Promise<void> {
		const { platform, database, events } = this.dependencies;
		await database.runTransaction(async (transaction) => {
			await work(transaction);
			await transaction.run("UPDATE playlists SET updated_at = ? WHERE id = ?", [
				platform.clock.now(),
				playlistId,
			]);
		});
		events.emit("dataChanged", "playlists");
	}
}
