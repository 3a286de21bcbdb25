import { z } from "zod";
import { getFormatFromFileName } from "~/core/models/audio-format";
import { joinPath } from "~/core/utilities/paths";
import type { ListedTrack } from "../../source-client";
import { idSchema, normalizeServerPath, normalizeTagText } from "../listing-items";
import { createLyricsId } from "./subsonic-lyrics";

/** The protocol names no codec. Stereo AAC stays below this bitrate, and ALAC music above it. */
const MIN_ALAC_BITRATE_KBPS = 400;
/** Supysonic states the bitrate in bit/s, and other servers in kbit/s. */
const MAX_BITRATE_KBPS = 20_000;

/** Old servers send a title such as "1979" as a number. */
const tagTextSchema = z.union([z.string(), z.number()]).nullish();

export const songSchema = z.object({
	id: idSchema,
	title: tagTextSchema,
	artist: tagTextSchema,
	album: tagTextSchema,
	albumId: idSchema.nullish(),
	displayAlbumArtist: z.string().nullish(),
	genre: tagTextSchema,
	year: z.number().nullish(),
	track: z.number().nullish(),
	discNumber: z.number().nullish(),
	duration: z.number().nullish(),
	bitRate: z.number().nullish(),
	size: z.number().nullish(),
	suffix: z.string().nullish(),
	path: z.string().nullish(),
	coverArt: idSchema.nullish(),
});

export const albumSchema = z.object({ id: idSchema, artist: tagTextSchema });

type Song = z.infer<typeof songSchema>;

export interface SongContext {
	/** The name of the music folder, to which a song's path is relative. */
	rootName: string;
	hasSongLyrics: boolean;
	/** For servers whose songs do not name their album artist. */
	artistsByAlbumId: Map<string, string | null>;
	/** Filled during the listing, because servers give each song its own cover id. */
	coverIdsByAlbumId: Map<string, string>;
}

function isAlac(song: Song): boolean {
	const bitrate = song.bitRate ?? 0;
	return (bitrate > MAX_BITRATE_KBPS ? bitrate / 1000 : bitrate) >= MIN_ALAC_BITRATE_KBPS;
}

function getSharedCoverId({ albumId, coverArt }: Song, context: SongContext): string | null {
	if (!albumId) {
		return coverArt || null;
	}
	if (coverArt && !context.coverIdsByAlbumId.has(albumId)) {
		context.coverIdsByAlbumId.set(albumId, coverArt);
	}
	return context.coverIdsByAlbumId.get(albumId) ?? null;
}

export function convertSong(song: Song, context: SongContext): ListedTrack | null {
	const path = song.path ? normalizeServerPath(song.path) : `${song.id}.${song.suffix}`;
	const format = getFormatFromFileName(song.suffix ? `song.${song.suffix}` : path);
	if (format === null) {
		return null;
	}
	const title = normalizeTagText(song.title);
	const artist = normalizeTagText(song.artist);
	const album = normalizeTagText(song.album);
	const albumArtist = song.displayAlbumArtist ?? context.artistsByAlbumId.get(song.albumId ?? "");
	return {
		remoteId: song.id,
		contentId: null,
		format,
		sizeBytes: song.size && song.size > 0 ? song.size : null,
		path: joinPath(context.rootName, path),
		modifiedAt: null,
		tags: {
			title,
			artist,
			album,
			albumArtist: normalizeTagText(albumArtist),
			genre: normalizeTagText(song.genre),
			year: song.year || null,
			trackNumber: song.track || null,
			discNumber: song.discNumber || null,
			isCompilation: false,
			durationMs: Math.round((song.duration ?? 0) * 1000),
			codec: format === "m4a" && isAlac(song) ? "alac" : null,
		},
		// Songs without an album share one placeholder album, but not a cover.
		coverId: album === null ? song.coverArt || null : getSharedCoverId(song, context),
		lyricsId: createLyricsId({ id: song.id, artist, title }, context.hasSongLyrics),
	};
}
