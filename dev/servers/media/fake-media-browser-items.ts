import { parseLyrics } from "~/core/lyrics/parse-lyrics";
import { getBaseName, getExtension } from "~/core/utilities/paths";
import {
	type CatalogIndex,
	type FakeDirectory,
	type FakeTrack,
	getAlbumArtist,
	getAlbumId,
} from "./fake-catalog";

export const TICKS_PER_MS = 10_000;
export const LYRICS_STREAM_INDEX = 1;

export interface ItemQuery {
	provider: "jellyfin" | "emby";
	index: CatalogIndex;
	/** The optional fields that the request named. */
	fields: string[];
}

export function getMediaSourceId(track: FakeTrack): string {
	return `mediasource_${track.id}`;
}

function describeMediaSource(track: FakeTrack, { provider }: ItemQuery): object {
	const lyricsType = provider === "emby" ? "Subtitle" : "Lyric";
	return {
		Id: getMediaSourceId(track),
		Protocol: "File",
		Container: getExtension(track.path),
		Size: track.bytes.length,
		MediaStreams: [
			{ Type: "Audio", Index: 0, Codec: track.tags.codec ?? undefined },
			...(track.lyricsText ? [{ Type: lyricsType, Index: LYRICS_STREAM_INDEX, Codec: "lrc" }] : []),
		],
	};
}

export function describeAudioItem(track: FakeTrack, query: ItemQuery): object {
	const { tags } = track;
	const { provider, index, fields } = query;
	const albumId = tags.album === null ? undefined : getAlbumId(track);
	const albumTrack = index.albumsById.get(albumId ?? "");
	const hasYear = provider === "jellyfin" || fields.includes("ProductionYear");
	return {
		Id: String(track.id),
		Type: "Audio",
		IsFolder: false,
		Name: tags.title ?? getBaseName(track.path),
		Artists: tags.artist ? [tags.artist] : [],
		Album: tags.album ?? undefined,
		AlbumId: albumId,
		AlbumArtist: getAlbumArtist(track) ?? undefined,
		AlbumPrimaryImageTag: albumTrack?.cover && `tag${albumTrack.cover.length}`,
		ImageTags: track.cover ? { Primary: `tag${track.cover.length}` } : {},
		IndexNumber: tags.trackNumber ?? undefined,
		ParentIndexNumber: tags.discNumber ?? undefined,
		RunTimeTicks: tags.durationMs * TICKS_PER_MS,
		HasLyrics: provider === "jellyfin" ? Boolean(track.lyricsText) : undefined,
		ProductionYear: hasYear ? (tags.year ?? undefined) : undefined,
		Path: fields.includes("Path") ? `/${track.path}` : undefined,
		Genres: fields.includes("Genres") && tags.genre ? [tags.genre] : undefined,
		MediaSources: fields.includes("MediaSources") ? [describeMediaSource(track, query)] : undefined,
	};
}

export function describeDirectoryItem(directory: FakeDirectory, { fields }: ItemQuery): object {
	return {
		Id: directory.id,
		Type: "Folder",
		IsFolder: true,
		Name: directory.name,
		Path: fields.includes("Path") ? `/${directory.path}` : undefined,
	};
}

export function describeViews(index: CatalogIndex): object {
	const Items = [
		{ Id: "movies", Name: "Movies", CollectionType: "movies" },
		...index.top.children.map(({ id, name }) => ({ Id: id, Name: name, CollectionType: "music" })),
	];
	return { Items, TotalRecordCount: Items.length };
}

export function describeLyrics(lyricsText: string, provider: ItemQuery["provider"]): object {
	const lines = parseLyrics(lyricsText).map(({ timeMs, text }) => ({
		Text: text,
		Start: timeMs === null ? undefined : timeMs * TICKS_PER_MS,
	}));
	return provider === "jellyfin"
		? { Metadata: {}, Lyrics: lines }
		: { TrackEvents: lines.map(({ Text, Start }) => ({ Text, StartPositionTicks: Start ?? 0 })) };
}
