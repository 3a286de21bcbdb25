import type { LyricLine } from "~/core/models/lyrics";
import type { SourceDirectory } from "~/core/models/source";
import type { TrackLocator } from "~/core/models/track";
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
import { SubsonicApi, subsonicCredentialSchema } from "./subsonic-api";
import { fetchLibrary, readDirectory } from "./subsonic-directories";
import { listSubsonicTracks } from "./subsonic-listing";
import { fetchSubsonicLyrics } from "./subsonic-lyrics";

/** Serves Navidrome too. It adapts to what the server reports, not to the chosen provider. */
export class SubsonicClient extends MediaServerClient {
	constructor(private readonly context: ServerClientContext) {
		super();
	}

	async listDirectories(parent: SourceDirectory | null): Promise<SourceDirectory[]> {
		const api = await this.createApi();
		const library = await fetchLibrary(api);
		if (parent === null) {
			return library.roots;
		}
		return library.hasRealDirectories ? (await readDirectory(api, parent)).directories : [];
	}

	protected async *fetchTrackPages(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncGenerator<ListingPage> {
		yield* listSubsonicTracks(await this.createApi(), directory, options);
	}

	async resolveStreamRequest(
		track: TrackLocator,
		{ maxBitrateKbps, startMs = 0 }: StreamOptions = {},
	): Promise<StreamRequest> {
		const api = await this.createApi();
		const id = track.remoteId;
		if (maxBitrateKbps === undefined) {
			return createOriginalRequest(api.buildUrl("stream", { id, format: "raw" }));
		}
		const canSeek = api.credential.extensions.includes("transcodeOffset");
		const offsetSeconds = canSeek ? Math.floor(startMs / 1000) : 0;
		const url = api.buildUrl("stream", {
			id,
			format: "mp3",
			maxBitRate: maxBitrateKbps,
			timeOffset: offsetSeconds || undefined,
		});
		return { url, headers: {}, isTranscoded: true, startMs: offsetSeconds * 1000 };
	}

	async fetchCover(coverId: string): Promise<Uint8Array> {
		const api = await this.createApi();
		return api.requestBytes("getCoverArt", { id: coverId, size: COVER_SIZE_PIXELS });
	}

	async fetchLyrics(lyricsId: string): Promise<LyricLine[]> {
		return fetchSubsonicLyrics(await this.createApi(), lyricsId).catch(convertNotFoundToEmptyList);
	}

	private async createApi(): Promise<SubsonicApi> {
		const { platform, baseUrl, credentialStore } = this.context;
		const credential = await readCredential(credentialStore, subsonicCredentialSchema);
		return new SubsonicApi(platform, baseUrl, credential);
	}
}
