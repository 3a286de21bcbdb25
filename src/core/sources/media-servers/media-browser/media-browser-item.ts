import { z } from "zod";
import { getFormatFromFileName } from "~/core/models/audio-format";
import type { ListedTrack } from "../../source-client";
import { idSchema, normalizeServerPath, normalizeTagText } from "../listing-items";
import { type MediaBrowserProvider, TICKS_PER_MS } from "./media-browser-api";

const mediaSourceSchema = z.object({
	Id: z.string(),
	Container: z.string().nullish(),
	Size: z.number().nullish(),
	MediaStreams: z
		.array(z.object({ Type: z.string(), Codec: z.string().nullish(), Index: z.number() }))
		.nullish(),
});

export const audioItemSchema = z.object({
	Id: idSchema,
	Name: z.string().nullish(),
	Path: z.string().nullish(),
	Artists: z.array(z.string()).nullish(),
	Album: z.string().nullish(),
	AlbumId: idSchema.nullish(),
	AlbumArtist: z.string().nullish(),
	AlbumPrimaryImageTag: z.string().nullish(),
	ImageTags: z.object({ Primary: z.string().nullish() }).nullish(),
	Genres: z.array(z.string()).nullish(),
	ProductionYear: z.number().nullish(),
	IndexNumber: z.number().nullish(),
	ParentIndexNumber: z.number().nullish(),
	RunTimeTicks: z.number().nullish(),
	HasLyrics: z.boolean().nullish(),
	MediaSources: z.array(mediaSourceSchema).nullish(),
});

type AudioItem = z.infer<typeof audioItemSchema>;

/** The id is "itemId/imageTag". The tag changes with the image. */
function getCoverId(item: AudioItem): string | null {
	if (item.AlbumId && item.AlbumPrimaryImageTag) {
		return `${item.AlbumId}/${item.AlbumPrimaryImageTag}`;
	}
	return item.ImageTags?.Primary ? `${item.Id}/${item.ImageTags.Primary}` : null;
}

/** The id is the path of the lyrics on the server. Emby serves them as a subtitle stream. */
function getLyricsId(item: AudioItem, provider: MediaBrowserProvider): string | null {
	if (provider === "jellyfin") {
		return item.HasLyrics ? `/Audio/${item.Id}/Lyrics` : null;
	}
	const source = item.MediaSources?.[0];
	const stream = source?.MediaStreams?.find(({ Type }) => Type === "Subtitle");
	return source && stream
		? `/Items/${item.Id}/${source.Id}/Subtitles/${stream.Index}/Stream.js`
		: null;
}

export function convertAudioItem(
	item: AudioItem,
	provider: MediaBrowserProvider,
): ListedTrack | null {
	const source = item.MediaSources?.[0];
	const path = item.Path ? normalizeServerPath(item.Path) : `${item.Id}.${source?.Container}`;
	const format = getFormatFromFileName(path);
	if (format === null) {
		return null;
	}
	return {
		remoteId: item.Id,
		contentId: null,
		format,
		sizeBytes: source?.Size || null,
		path,
		modifiedAt: null,
		tags: {
			title: normalizeTagText(item.Name),
			artist: normalizeTagText(item.Artists?.join(", ")),
			album: normalizeTagText(item.Album),
			albumArtist: normalizeTagText(item.AlbumArtist),
			genre: normalizeTagText(item.Genres?.[0]),
			year: item.ProductionYear || null,
			trackNumber: item.IndexNumber || null,
			discNumber: item.ParentIndexNumber || null,
			isCompilation: false,
			durationMs: Math.round((item.RunTimeTicks ?? 0) / TICKS_PER_MS),
			codec:
				source?.MediaStreams?.find(({ Type }) => Type === "Audio")?.Codec?.toLowerCase() ?? null,
		},
		coverId: getCoverId(item),
		lyricsId: getLyricsId(item, provider),
	};
}
