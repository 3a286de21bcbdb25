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
import { PlexApi, plexCredentialSchema } from "./plex-api";
import { listMusicSections, listPlexTracks, readPlexDirectory } from "./plex-library";
import { fetchPlexLyrics } from "./plex-lyrics";

/** The "Generic" profile has no transcode target of its own. */
const MP3_TRANSCODE_TARGET =
	"add-transcode-target(type=musicProfile&context=streaming&protocol=http&container=mp3&audioCodec=mp3)";

export class PlexClient extends MediaServerClient {
	constructor(private readonly context: ServerClientContext) {
		super();
	}

	async listDirectories(parent: SourceDirectory | null): Promise<SourceDirectory[]> {
		const api = await this.createApi();
		if (parent === null) {
			return listMusicSections(api);
		}
		return (await readPlexDirectory(api, parent)).directories;
	}

	protected async *fetchTrackPages(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncGenerator<ListingPage> {
		yield* listPlexTracks(await this.createApi(), directory, options);
	}

	async resolveStreamRequest(
		track: TrackLocator,
		{ maxBitrateKbps, startMs = 0 }: StreamOptions = {},
	): Promise<StreamRequest> {
		const api = await this.createApi();
		const { headers } = api;
		if (maxBitrateKbps === undefined) {
			return createOriginalRequest(api.buildUrl(track.contentId ?? ""), headers);
		}
		const offsetSeconds = Math.floor(startMs / 1000);
		// The server ends a transcode when another one starts in the same session.
		const session = createUuid();
		const url = api.buildUrl("/music/:/transcode/universal/start.mp3", {
			path: `/library/metadata/${track.remoteId}`,
			protocol: "http",
			directPlay: 0,
			directStream: 0,
			musicBitrate: maxBitrateKbps,
			offset: offsetSeconds,
			session,
			"X-Plex-Session-Identifier": session,
			"X-Plex-Client-Profile-Extra": MP3_TRANSCODE_TARGET,
		});
		return { url, headers, isTranscoded: true, startMs: offsetSeconds * 1000 };
	}

	async fetchCover(coverId: string): Promise<Uint8Array> {
		const api = await this.createApi();
		const size = { width: COVER_SIZE_PIXELS, height: COVER_SIZE_PIXELS, upscale: 0 };
		return api.getBytes("/photo/:/transcode", { url: coverId, ...size });
	}

	async fetchLyrics(lyricsId: string): Promise<LyricLine[]> {
		return fetchPlexLyrics(await this.createApi(), lyricsId).catch(convertNotFoundToEmptyList);
	}

	private async createApi(): Promise<PlexApi> {
		const { platform, baseUrl, credentialStore } = this.context;
		const credential = await readCredential(credentialStore, plexCredentialSchema);
		return new PlexApi(platform, baseUrl, credential);
	}
}
