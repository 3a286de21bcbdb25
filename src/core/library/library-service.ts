import type { Database, Transaction } from "../database/database";
import { formatOrder, queryCount, queryIds } from "../database/query-helpers";
import type { CoreEvents } from "../events";
import type { PageRange, Sort, SortField } from "../models/sort";
import type { Album, Artist, EditableTags, Track } from "../models/track";
import { editableTagsSchema } from "./editable-tags-schema";
import { ALBUM_COLUMNS, ARTIST_COLUMNS, readTracks } from "./library-rows";
import { refreshCollections } from "./refresh-collections";
import { createTagValues, TAG_COLUMNS, type TagContext } from "./tag-columns";
import { buildTrackListSql, formatOfflineFilter, type TrackList } from "./track-lists";

export interface AlbumList {
	sort: Sort;
	isOfflineOnly: boolean;
}

const ALBUM_SORT_COLUMNS: Record<SortField, string[]> = {
	title: ["title_key", "key"],
	artist: ["artist_key", "year", "key"],
	dateAdded: ["added_at", "key"],
	playCount: ["play_count", "key"],
	year: ["year", "key"],
};

/** SQLite reads a negative LIMIT as no limit. */
const WHOLE_LIST: PageRange = { offset: 0, limit: -1 };

/** Reads and edits the tracks, albums and artists of all sources. */
export class LibraryService {
	private readonly database: Database;
	private readonly events: CoreEvents;

	constructor(dependencies: { database: Database; events: CoreEvents }) {
		this.database = dependencies.database;
		this.events = dependencies.events;
	}

	/** Every write to the tracks table goes through here, so that albums and artists follow it. */
	async writeTracks<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
		const result = await this.database.runTransaction(async (transaction) => {
			const workResult = await work(transaction);
			await refreshCollections(transaction);
			return workResult;
		});
		this.events.emit("dataChanged", "tracks");
		return result;
	}

	async getTrack(trackId: number): Promise<Track | null> {
		const [track] = await this.getTracks([trackId]);
		return track ?? null;
	}

	/** Returns the tracks in the order of `trackIds`, without those that do not exist. */
	getTracks(trackIds: readonly number[]): Promise<Track[]> {
		return readTracks(this.database, trackIds);
	}

	async countTracks(list: TrackList): Promise<number> {
		if (list.kind === "songs") {
			const row = await this.database.queryFirst<{ trackCount: number }>(
				"SELECT iif(?, offline_count, listed_count) AS trackCount FROM track_counts",
				[Number(list.isOfflineOnly)],
			);
			return row?.trackCount ?? 0;
		}
		const { from, parameters } = buildTrackListSql(list);
		return queryCount(this.database, from, parameters);
	}

	listTrackIds(list: TrackList, page: PageRange = WHOLE_LIST): Promise<number[]> {
		const { from, order, parameters } = buildTrackListSql(list);
		return queryIds(this.database, `SELECT id FROM ${from} ORDER BY ${order} LIMIT ? OFFSET ?`, [
			...parameters,
			page.limit,
			page.offset,
		]);
	}

	async listTracks(list: TrackList, page: PageRange = WHOLE_LIST): Promise<Track[]> {
		return this.getTracks(await this.listTrackIds(list, page));
	}

	countAlbums(list: Pick<AlbumList, "isOfflineOnly">): Promise<number> {
		return queryCount(this.database, `albums WHERE ${formatOfflineFilter(list.isOfflineOnly)}`);
	}

	listAlbums(list: AlbumList, page: PageRange = WHOLE_LIST): Promise<Album[]> {
		const order = formatOrder(ALBUM_SORT_COLUMNS[list.sort.field], list.sort.isDescending);
		return this.database.queryAll(
			`SELECT ${ALBUM_COLUMNS} FROM albums WHERE ${formatOfflineFilter(list.isOfflineOnly)}
			ORDER BY ${order} LIMIT ? OFFSET ?`,
			[page.limit, page.offset],
		);
	}

	getAlbum(albumKey: string): Promise<Album | null> {
		return this.database.queryFirst(`SELECT ${ALBUM_COLUMNS} FROM albums WHERE key = ?`, [
			albumKey,
		]);
	}

	getArtist(artistKey: string): Promise<Artist | null> {
		return this.database.queryFirst(`SELECT ${ARTIST_COLUMNS} FROM artists WHERE key = ?`, [
			artistKey,
		]);
	}

	countArtists(list: { isOfflineOnly: boolean }): Promise<number> {
		return queryCount(this.database, `artists WHERE ${formatOfflineFilter(list.isOfflineOnly)}`);
	}

	listArtists(list: { isOfflineOnly: boolean }, page: PageRange = WHOLE_LIST): Promise<Artist[]> {
		return this.database.queryAll(
			`SELECT ${ARTIST_COLUMNS} FROM artists WHERE ${formatOfflineFilter(list.isOfflineOnly)}
			ORDER BY key LIMIT ? OFFSET ?`,
			[page.limit, page.offset],
		);
	}

	/** The artist's own albums, newest first, then those that the artist appears on. */
	listArtistAlbums(artistKey: string): Promise<Album[]> {
		return this.database.queryAll(
			`SELECT ${ALBUM_COLUMNS} FROM albums WHERE artist_key = ?1
				OR key IN (SELECT album_key FROM tracks WHERE artist_key = ?1 AND is_listed = 1)
			ORDER BY artist_key != ?1, year DESC, title_key`,
			[artistKey],
		);
	}

	async setFavorite(trackId: number, isFavorite: boolean): Promise<void> {
		await this.writeTracks((transaction) =>
			transaction.run("UPDATE tracks SET is_favorite = ? WHERE id = ?", [
				Number(isFavorite),
				trackId,
			]),
		);
	}

	/** `coverRef` comes from CoverService.createCustomCover; null restores the source's cover. */
	async setCustomCover(trackIds: number[], coverRef: string | null): Promise<void> {
		await this.writeTracks((transaction) =>
			transaction.run(
				"UPDATE tracks SET custom_cover_ref = ? WHERE id IN (SELECT value FROM json_each(?))",
				[coverRef, JSON.stringify(trackIds)],
			),
		);
	}

	/** Rejects invalid tags with a ZodError. A rescan keeps the saved tags. */
	async saveTags(trackId: number, tags: EditableTags): Promise<void> {
		const validTags = editableTagsSchema.parse(tags);
		await this.writeTracks(async (transaction) => {
			const context = await transaction.queryFirst<TagContext>(
				`SELECT source_id AS sourceId, path, source_tags ->> 'isCompilation' AS isCompilation
				FROM tracks WHERE id = ?`,
				[trackId],
			);
			if (!context) {
				throw new Error(`No track has id ${trackId}.`);
			}
			const assignments = TAG_COLUMNS.map((column) => `${column} = ?`).join(", ");
			await transaction.run(`UPDATE tracks SET ${assignments}, has_edited_tags = 1 WHERE id = ?`, [
				...createTagValues(validTags, context),
				trackId,
			]);
		});
	}
}
