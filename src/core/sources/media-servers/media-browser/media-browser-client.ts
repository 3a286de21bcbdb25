import { type ZodType, z } from "zod";
import type { LyricLine } from "~/core/models/lyrics";
import type { SourceDirectory } from "~/core/models/source";
import type { TrackLocator } from "~/core/models/track";
import { createUuid } from "~/core/utilities/identifiers";
import { createOriginalRequest } from "../../create-original-request";
import { readCredential } from "../../read-credential";
import type {
	ListingOptions,
	ListingPage,
	StreamOptions,
	StreamRequest,
} from "../../source-client";
import { MediaServerClient } from "../media-server-client";
import {
	COVER_SIZE_PIXELS,
	convertNotFoundToEmptyList,
	type ServerClientContext,
} from "../server-requests";
import {
	MediaBrowserApi,
	type MediaBrowserProvider,
	mediaBrowserCredentialSchema,
	TICKS_PER_MS,
} from "./media-browser-api";
import { MediaBrowserLibrary } from "./media-browser-library";

function createLyricLines(lines: { text: string; startTicks?: number | null }[]): LyricLine[] {
	// Emby gives every line of plain lyrics the start 0.
	const isSynced = lines.some(({ startTicks }) => startTicks);
	return lines.map(({ text, startTicks }) => ({
		timeMs: isSynced ? Math.round((startTicks ?? 0) / TICKS_PER_MS) : null,
		text,
	}));
}

const textSchema = z.string().default("");
const LYRICS_SCHEMAS: Record<MediaBrowserProvider, ZodType<LyricLine[]>> = {
	jellyfin: z
		.object({ Lyrics: z.array(z.object({ Text: textSchema, Start: z.number().nullish() })) })
		.transform(({ Lyrics }) =>
			createLyricLines(Lyrics.map((line) => ({ text: line.Text, startTicks: line.Start }))),
		),
	emby: z
		.object({
			TrackEvents: z.array(
				z.object({ Text: textSchema, StartPositionTicks: z.number().nullish() }),
			),
		})
		.transform(({ TrackEvents }) =>
			createLyricLines(
				TrackEvents.map((line) => ({ text: line.Text, startTicks: line.StartPositionTicks })),
			),
		),
};

export class MediaBrowserClient extends MediaServerClient {
	constructor(
		private readonly provider: MediaBrowserProvider,
		private readonly context: ServerClientContext,
	) {
		super();
	}

	async listDirectories(parent: SourceDirectory | null): Promise<SourceDirectory[]> {
		const { library } = await this.openSession();
		return parent === null ? library.listRoots() : library.listChildren(parent);
	}

	protected async *fetchTrackPages(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncGenerator<ListingPage> {
		const { library } = await this.openSession();
		yield* library.listTracks(directory, options);
	}

	async resolveStreamRequest(
		track: TrackLocator,
		{ maxBitrateKbps, startMs = 0 }: StreamOptions = {},
	): Promise<StreamRequest> {
		const { api } = await this.openSession();
		const { headers } = api;
		const path = `/Audio/${encodeURIComponent(track.remoteId)}/stream`;
		if (maxBitrateKbps === undefined) {
			return createOriginalRequest(api.buildUrl(path, { Static: true }), headers);
		}
		const url = api.buildUrl(`${path}.mp3`, {
			AudioCodec: "mp3",
			AudioBitRate: maxBitrateKbps * 1000,
			MaxAudioChannels: 2,
			StartTimeTicks: Math.round(startMs * TICKS_PER_MS),
			DeviceId: api.session.deviceId,
			// Within one play session, the server resends its first transcode whatever the start.
			PlaySessionId: createUuid(),
		});
		return { url, headers, isTranscoded: true, startMs };
	}

	async fetchCover(coverId: string): Promise<Uint8Array> {
		const { api } = await this.openSession();
		const [itemId, Tag] = coverId.split("/");
		return api.getBytes(`/Items/${itemId}/Images/Primary`, { Tag, MaxWidth: COVER_SIZE_PIXELS });
	}

	async fetchLyrics(lyricsId: string): Promise<LyricLine[]> {
		const { api } = await this.openSession();
		const schema = LYRICS_SCHEMAS[this.provider];
		return api.getJson(lyricsId, {}, schema).catch(convertNotFoundToEmptyList);
	}

	private async openSession(): Promise<{ api: MediaBrowserApi; library: MediaBrowserLibrary }> {
		const { platform, baseUrl, credentialStore } = this.context;
		const credential = await readCredential(credentialStore, mediaBrowserCredentialSchema);
		const api = new MediaBrowserApi(platform, { provider: this.provider, baseUrl, ...credential });
		return { api, library: new MediaBrowserLibrary(api, credential.userId) };
	}
}
