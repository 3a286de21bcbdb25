import type { Database } from "../database/database";
import type { Album, Artist, Track } from "../models/track";
import { ALBUM_COLUMNS, ARTIST_COLUMNS, readTracks } from "./library-rows";
import { createSortKey, parseSearchWords } from "./search-text";
import { formatOfflineFilter } from "./track-lists";

const DEFAULT_RESULT_LIMIT = 100;
const MAX_QUERY_LENGTH = 200;
/** Sorts after every other character, so that it ends a prefix range. */
const LAST_CHARACTER = "\u{10FFFF}";

export interface SearchOptions {
	isOfflineOnly?: boolean;
	/** The most results in each group. */
	limit?: number;
}

export interface SearchResults {
	tracks: Track[];
	albums: Album[];
	artists: Artist[];
}

interface SearchTarget {
	table: string;
	condition: string;
	idColumn: string;
	titleColumn: string;
	searchColumn: string;
}

interface ParsedSearch extends Required<SearchOptions> {
	prefix: string;
	words: string[];
}

interface Match<Id> {
	id: Id;
	titleKey: string;
}

const TRACKS: SearchTarget = {
	table: "tracks INDEXED BY tracks_by_title",
	condition: "is_listed = 1",
	idColumn: "id",
	titleColumn: "title_key",
	searchColumn: "search_key",
};
const ALBUMS: SearchTarget = {
	table: "albums INDEXED BY albums_by_title",
	condition: "TRUE",
	idColumn: "key",
	titleColumn: "title_key",
	searchColumn: "search_key",
};
const ARTISTS: SearchTarget = {
	table: "artists",
	condition: "TRUE",
	idColumn: "key",
	titleColumn: "key",
	searchColumn: "key",
};

/** Substring search. Titles that start with the query rank first, then titles that contain it. */
export class SearchService {
	private readonly database: Database;

	constructor(dependencies: { database: Database }) {
		this.database = dependencies.database;
	}

	async search(query: string, options: SearchOptions = {}): Promise<SearchResults> {
		const boundedQuery = query.slice(0, MAX_QUERY_LENGTH);
		const search: ParsedSearch = {
			isOfflineOnly: options.isOfflineOnly ?? false,
			limit: options.limit ?? DEFAULT_RESULT_LIMIT,
			prefix: createSortKey(boundedQuery),
			// The longest word is the most selective, so it is tested first.
			words: parseSearchWords(boundedQuery).sort((left, right) => right.length - left.length),
		};
		if (search.words.length === 0) {
			return { tracks: [], albums: [], artists: [] };
		}
		const [trackIds, albumKeys, artistKeys] = await Promise.all([
			this.findIds<number>(TRACKS, search),
			this.findIds<string>(ALBUMS, search),
			this.findIds<string>(ARTISTS, search),
		]);
		return {
			tracks: await readTracks(this.database, trackIds),
			albums: await this.readByKeys<Album>("albums", ALBUM_COLUMNS, albumKeys),
			artists: await this.readByKeys<Artist>("artists", ARTIST_COLUMNS, artistKeys),
		};
	}

	/** Each query stops at the limit, and together they scan the index at most once. */
	private async findIds<Id>(target: SearchTarget, search: ParsedSearch): Promise<Id[]> {
		const { prefix, words, limit } = search;
		const findMatches = (condition: string, parameters: string[]): Promise<Match<Id>[]> =>
			this.database.queryAll(
				`SELECT ${target.idColumn} AS id, ${target.titleColumn} AS titleKey FROM ${target.table}
				WHERE ${target.condition} AND ${formatOfflineFilter(search.isOfflineOnly)} AND ${condition}
				ORDER BY ${target.titleColumn} LIMIT ?`,
				[...parameters, limit],
			);
		const findWords = (column: string, firstTitleKey: string): Promise<Match<Id>[]> =>
			findMatches(
				[`${target.titleColumn} >= ?`, ...words.map(() => `instr(${column}, ?)`)].join(" AND "),
				[firstTitleKey, ...words],
			);

		const prefixMatches = await findMatches(`${target.titleColumn} BETWEEN ? AND ?`, [
			prefix,
			prefix + LAST_CHARACTER,
		]);
		const allMatches = prefixMatches.length < limit ? await findWords(target.searchColumn, "") : [];
		// Where the limit ended that scan, the rest of the index can still hold title matches.
		const lastMatch = allMatches[limit - 1];
		const titleMatches = [
			...allMatches.filter((match) => words.every((word) => match.titleKey.includes(word))),
			...(lastMatch ? await findWords(target.titleColumn, lastMatch.titleKey) : []),
		];
		const rankedIds = [...prefixMatches, ...titleMatches, ...allMatches].map((match) => match.id);
		return [...new Set(rankedIds)].slice(0, limit);
	}

	private readByKeys<Row>(table: string, columns: string, keys: string[]): Promise<Row[]> {
		return this.database.queryAll(
			`SELECT ${columns} FROM (SELECT key AS rank, value FROM json_each(?))
			CROSS JOIN ${table} ON key = value ORDER BY rank`,
			[JSON.stringify(keys)],
		);
	}
}
