import { parseLyrics } from "~/core/lyrics/parse-lyrics";
import { getBaseName, getExtension } from "~/core/utilities/paths";
import {
	type CatalogIndex,
	type FakeDirectory,
	type FakeTrack,
	getAlbumArtist,
	getAlbumId,
} from "./fake-catalog";

const MAX_ALBUM_PAGE_SIZE = 500;

export class SubsonicFailure extends Error {
	constructor(
		readonly code: number,
		message: string,
	) {
		super(message);
	}
}

export interface SubsonicCall {
	index: CatalogIndex;
	isOpenSubsonic: boolean;
	parameters: Record<string, string | undefined>;
}

export function requireParameter(call: SubsonicCall, name: string): string {
	const value = call.parameters[name];
	if (value === undefined) {
		throw new SubsonicFailure(10, `Required parameter "${name}" is missing.`);
	}
	return value;
}

export function requireEntry<Entry>(entries: Map<string, Entry>, id: string): Entry {
	const entry = entries.get(id);
	if (entry === undefined) {
		throw new SubsonicFailure(70, "The requested data was not found.");
	}
	return entry;
}

function describeSong(track: FakeTrack, { isOpenSubsonic }: SubsonicCall): object {
	const { tags } = track;
	const bitrateKbps = tags.codec === "alac" ? 900 : 256;
	return {
		id: String(track.id),
		isDir: false,
		title: tags.title ?? getBaseName(track.path),
		album: tags.album ?? "[Unknown Album]",
		artist: tags.artist ?? "[Unknown Artist]",
		track: tags.trackNumber ?? undefined,
		discNumber: tags.discNumber ?? undefined,
		year: tags.year ?? undefined,
		genre: tags.genre ?? undefined,
		coverArt: track.cover && `mf-${track.id}`,
		size: track.bytes.length,
		suffix: getExtension(track.path),
		duration: Math.round(tags.durationMs / 1000),
		bitRate: isOpenSubsonic ? bitrateKbps : bitrateKbps * 1000,
		path: track.path.slice(track.path.indexOf("/") + 1),
		created: new Date(track.modifiedAt).toISOString(),
		albumId: getAlbumId(track),
		type: "music",
		displayAlbumArtist: isOpenSubsonic ? (getAlbumArtist(track) ?? "[Unknown Artist]") : undefined,
	};
}

/** Servers omit an empty list. */
function describeSongs(tracks: FakeTrack[], call: SubsonicCall): object[] | undefined {
	return tracks.length > 0 ? tracks.map((track) => describeSong(track, call)) : undefined;
}

function getMusicFolder({ index, parameters }: SubsonicCall): FakeDirectory {
	const id = parameters.musicFolderId;
	return id === undefined ? index.top : requireEntry(index.directoriesById, id);
}

/** The methods that answer with JSON. Each returns the content of the envelope. */
export const SUBSONIC_METHODS: Record<string, (call: SubsonicCall) => object> = {
	ping: () => ({}),
	getMusicFolders: ({ index }) => ({
		musicFolders: {
			musicFolder: index.top.children.map(({ id, name }) => ({ id: Number(id), name })),
		},
	}),
	getIndexes: (call) => {
		const { children, tracks } = getMusicFolder(call);
		const artist = children.map(({ id, name }) => ({ id, name }));
		return { indexes: { index: [{ name: "#", artist }], child: describeSongs(tracks, call) } };
	},
	getMusicDirectory: (call) => {
		const directory = requireEntry(call.index.directoriesById, requireParameter(call, "id"));
		const child = [
			...directory.children.map(({ id, name }) => ({ id, title: name, isDir: true })),
			...(describeSongs(directory.tracks, call) ?? []),
		];
		return { directory: { id: directory.id, name: directory.name, child } };
	},
	getAlbumList2: (call) => {
		requireParameter(call, "type");
		const offset = Number(call.parameters.offset ?? 0);
		const size = Math.min(Number(call.parameters.size ?? 10), MAX_ALBUM_PAGE_SIZE);
		const album = [...call.index.albumsById]
			.slice(offset, offset + size)
			.map(([id, track]) => ({ id, name: track.tags.album, artist: getAlbumArtist(track) }));
		return { albumList2: { album: album.length > 0 ? album : undefined } };
	},
	search3: (call) => {
		const query = requireParameter(call, "query");
		// Supysonic ignores musicFolderId.
		const { allTracks } = call.isOpenSubsonic ? getMusicFolder(call) : call.index.top;
		const tracks = query ? allTracks.filter(({ tags }) => tags.title?.includes(query)) : allTracks;
		const offset = Number(call.parameters.songOffset ?? 0);
		const page = tracks.slice(offset, offset + Number(call.parameters.songCount ?? 20));
		return { searchResult3: { song: describeSongs(page, call) } };
	},
	getLyrics: ({ index, parameters: { artist, title } }) => {
		const value = index.top.allTracks.find(
			({ tags }) => tags.artist === artist && tags.title === title,
		)?.lyricsText;
		return value ? { lyrics: { artist, title, value } } : {};
	},
};

export const OPEN_SUBSONIC_METHODS: typeof SUBSONIC_METHODS = {
	...SUBSONIC_METHODS,
	getOpenSubsonicExtensions: () => ({
		openSubsonicExtensions: ["transcodeOffset", "songLyrics"].map((name) => ({
			name,
			versions: [1],
		})),
	}),
	getLyricsBySongId: (call) => {
		const track = requireEntry(call.index.tracksById, requireParameter(call, "id"));
		const line = parseLyrics(track.lyricsText ?? "").map(({ timeMs, text }) => ({
			start: timeMs ?? undefined,
			value: text,
		}));
		const lyrics = { lang: "xxx", synced: line[0]?.start !== undefined, line };
		return { lyricsList: line.length > 0 ? { structuredLyrics: [lyrics] } : {} };
	},
};
