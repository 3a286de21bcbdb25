import { parseLyrics } from "~/core/lyrics/parse-lyrics";
import { getBaseName, getExtension } from "~/core/utilities/paths";
import { type CatalogIndex, type FakeTrack, getAlbumArtist, getAlbumId } from "./fake-catalog";

function describeStreams(track: FakeTrack): object[] {
	const audioStream = { streamType: 2, codec: track.tags.codec };
	const lyricsStream = { streamType: 4, key: `/library/streams/${track.id}`, format: "lrc" };
	return track.lyricsText ? [audioStream, lyricsStream] : [audioStream];
}

/** A listing omits the streams, which only the track's own record has. */
export function describeTrack(track: FakeTrack, index: CatalogIndex, hasStreams = false): object {
	const { id, tags } = track;
	const albumId = getAlbumId(track);
	const albumArtist = getAlbumArtist(track);
	const cover = tags.album === null ? undefined : index.albumsById.get(albumId)?.cover;
	const container = getExtension(track.path);
	const part = {
		id,
		key: `/library/parts/${id}/${Math.floor(track.modifiedAt / 1000)}/file.${container}`,
		file: `/${track.path}`,
		size: track.bytes.length,
		Stream: hasStreams ? describeStreams(track) : undefined,
	};
	return {
		ratingKey: String(id),
		key: `/library/metadata/${id}`,
		parentRatingKey: albumId,
		type: "track",
		title: tags.title ?? getBaseName(track.path),
		parentTitle: tags.album ?? "[Unknown Album]",
		grandparentTitle: albumArtist ?? "[Unknown Artist]",
		originalTitle: tags.artist === albumArtist ? undefined : (tags.artist ?? undefined),
		index: tags.trackNumber ?? undefined,
		parentIndex: tags.discNumber ?? undefined,
		duration: tags.durationMs,
		thumb: track.cover && `/library/metadata/${id}/thumb/${track.cover.length}`,
		parentThumb: cover && `/library/metadata/${albumId}/thumb/${cover.length}`,
		Media: [{ id, container, audioCodec: tags.codec ?? undefined, Part: [part] }],
	};
}

export function describeAlbum([albumId, track]: [string, FakeTrack]): object {
	const { album, year, genre } = track.tags;
	return {
		ratingKey: albumId,
		key: `/library/metadata/${albumId}/children`,
		type: "album",
		title: album ?? "[Unknown Album]",
		year: year ?? undefined,
		Genre: genre ? [{ tag: genre }] : undefined,
	};
}

export function describeLyrics(lyricsText: string): object {
	const Line = parseLyrics(lyricsText).map(({ timeMs, text }) => ({
		startOffset: timeMs ?? undefined,
		Span: text ? [{ text }] : undefined,
	}));
	return { size: 1, Lyrics: [{ provider: "com.plexapp.agents.localmedia", Line }] };
}
