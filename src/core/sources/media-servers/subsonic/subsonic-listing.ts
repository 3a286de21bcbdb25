import { z } from "zod";
import type { SourceDirectory } from "~/core/models/source";
import { collectPages } from "../../paging";
import type { ListingOptions, ListingPage } from "../../source-client";
import {
	convertTrackPages,
	itemListSchema,
	normalizeTagText,
	parseValidItems,
} from "../listing-items";
import { iterateOffsetPages } from "../offset-pager";
import { walkDirectories } from "../walk-directories";
import { type SubsonicApi, SubsonicError } from "./subsonic-api";
import {
	fetchLibrary,
	getMusicFolderId,
	readDirectory,
	type SubsonicLibrary,
} from "./subsonic-directories";
import { albumSchema, convertSong, type SongContext, songSchema } from "./subsonic-song";

const SONG_PAGE_SIZE = 1000;
/** The protocol's maximum. */
const ALBUM_PAGE_SIZE = 500;

const searchSchema = z.object({ searchResult3: z.object({ song: itemListSchema }).optional() });
const albumListSchema = z.object({ albumList2: z.object({ album: itemListSchema }).optional() });

async function fetchAlbumArtists(
	api: SubsonicApi,
	signal: AbortSignal,
): Promise<Map<string, string | null>> {
	const pages = iterateOffsetPages({
		pageSize: ALBUM_PAGE_SIZE,
		idKey: "id",
		signal,
		fetchPage: async (offset, size, pageSignal) => {
			const parameters = { type: "alphabeticalByName", offset, size };
			const body = await api.requestJson("getAlbumList2", parameters, albumListSchema, pageSignal);
			return { items: body.albumList2?.album ?? [] };
		},
	});
	const albums = parseValidItems(await collectPages(pages), albumSchema);
	return new Map(albums.map((album) => [album.id, normalizeTagText(album.artist)]));
}

function searchAllSongs(
	api: SubsonicApi,
	musicFolderId: string,
	signal: AbortSignal,
): AsyncGenerator<unknown[]> {
	const filter = { query: "", artistCount: 0, albumCount: 0, musicFolderId };
	return iterateOffsetPages({
		pageSize: SONG_PAGE_SIZE,
		idKey: "id",
		signal,
		fetchPage: async (songOffset, songCount, pageSignal) => {
			const parameters = { ...filter, songOffset, songCount };
			const body = await api.requestJson("search3", parameters, searchSchema, pageSignal);
			return { items: body.searchResult3?.song ?? [] };
		},
	});
}

/** Uses the empty search where it selects exactly the chosen songs, and else walks directories. */
async function* iterateSongs(
	api: SubsonicApi,
	library: SubsonicLibrary,
	directory: SourceDirectory,
	options: ListingOptions,
): AsyncGenerator<unknown[]> {
	const musicFolderId = getMusicFolderId(directory);
	// Supysonic ignores musicFolderId, which is harmless only when there is no other music folder.
	const isSearchExact =
		library.isOpenSubsonic || library.roots.every((root) => root.id === directory.id);
	let hasSongs = false;
	if (musicFolderId !== null && isSearchExact && options.excludedDirectories.length === 0) {
		try {
			for await (const songs of searchAllSongs(api, musicFolderId, options.signal)) {
				hasSongs = true;
				yield songs;
			}
		} catch (error) {
			// Before OpenSubsonic, a server may refuse an empty query, or match nothing with it.
			if (hasSongs || library.isOpenSubsonic || !(error instanceof SubsonicError)) {
				throw error;
			}
		}
	}
	if (!hasSongs) {
		yield* walkDirectories(directory, options, (child) =>
			readDirectory(api, child, options.signal),
		);
	}
}

export async function* listSubsonicTracks(
	api: SubsonicApi,
	directory: SourceDirectory,
	options: ListingOptions,
): AsyncGenerator<ListingPage> {
	const library = await fetchLibrary(api, options.signal);
	const root = library.roots.find(({ path }) => `${directory.path}/`.startsWith(`${path}/`));
	const context: SongContext = {
		rootName: root?.path ?? directory.path,
		hasSongLyrics: api.credential.extensions.includes("songLyrics"),
		artistsByAlbumId: library.isOpenSubsonic
			? new Map()
			: await fetchAlbumArtists(api, options.signal),
		coverIdsByAlbumId: new Map(),
	};
	const songs = iterateSongs(api, library, directory, options);
	yield* convertTrackPages(songs, songSchema, (song) => convertSong(song, context), options.signal);
}
