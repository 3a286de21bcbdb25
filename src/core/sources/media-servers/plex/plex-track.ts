import { z } from "zod";
import { getFormatFromFileName } from "~/core/models/audio-format";
import type { ListedTrack } from "../../source-client";
import { idSchema, normalizeServerPath, normalizeTagText } from "../listing-items";

const partSchema = z.object({
	key: z.string(),
	file: z.string().nullish(),
	size: z.number().nullish(),
});
const mediaSchema = z.object({
	audioCodec: z.string().nullish(),
	Part: z.tuple([partSchema], z.unknown()),
});

export const plexTrackSchema = z.object({
	ratingKey: idSchema,
	parentRatingKey: idSchema.nullish(),
	title: z.string().nullish(),
	parentTitle: z.string().nullish(),
	/** The album artist. */
	grandparentTitle: z.string().nullish(),
	/** The track artist, where it differs from the album artist. */
	originalTitle: z.string().nullish(),
	index: z.number().nullish(),
	parentIndex: z.number().nullish(),
	duration: z.number().nullish(),
	thumb: z.string().nullish(),
	parentThumb: z.string().nullish(),
	Media: z.tuple([mediaSchema], z.unknown()),
});

export const plexAlbumSchema = z.object({
	ratingKey: idSchema,
	year: z.number().nullish(),
	Genre: z.array(z.object({ tag: z.string() })).nullish(),
});

export type PlexAlbum = z.infer<typeof plexAlbumSchema>;

export function convertPlexTrack(
	track: z.infer<typeof plexTrackSchema>,
	albumsByKey: Map<string, PlexAlbum>,
): ListedTrack | null {
	const [media] = track.Media;
	const [part] = media.Part;
	const path = normalizeServerPath(part.file || part.key);
	const format = getFormatFromFileName(path);
	if (format === null) {
		return null;
	}
	const album = albumsByKey.get(track.parentRatingKey ?? "");
	const albumArtist = normalizeTagText(track.grandparentTitle);
	return {
		remoteId: track.ratingKey,
		contentId: part.key,
		format,
		sizeBytes: part.size || null,
		path,
		modifiedAt: null,
		tags: {
			title: normalizeTagText(track.title),
			artist: normalizeTagText(track.originalTitle) ?? albumArtist,
			album: normalizeTagText(track.parentTitle),
			albumArtist,
			genre: normalizeTagText(album?.Genre?.[0]?.tag),
			year: album?.year || null,
			trackNumber: track.index || null,
			discNumber: track.parentIndex || null,
			isCompilation: false,
			durationMs: track.duration ?? 0,
			codec: media.audioCodec?.toLowerCase() ?? null,
		},
		coverId: track.parentThumb || track.thumb || null,
		// A listing omits streams, so it does not say whether the track has lyrics.
		lyricsId: track.ratingKey,
	};
}
