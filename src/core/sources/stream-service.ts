import type { AxiosResponse } from "axios";
import { LOCAL_SOURCE_ID } from "../models/source";
import type { TrackLocator } from "../models/track";
import type { Platform } from "../platform";
import type { ByteRange } from "../platform/file-system";
import { CancelledError } from "../utilities/async";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { mapStorageError } from "./local/local-driver";
import type { SourceClient, StreamOptions, StreamRequest } from "./source-client";
import { hasSourceErrorCode, SourceError } from "./source-error";
import { SourceHttp, type SourceRequest } from "./source-http";
import type { SourceService } from "./source-service";

const PROBE_RANGE: ByteRange = { offset: 0, length: 2 };
const PROBE_TIMEOUT_MS = 10_000;
const MAX_ERROR_BODY_BYTES = 200_000;
const ERROR_CONTENT_TYPE_PATTERN = /html|json|xml/i;

export interface SourceTrack extends TrackLocator {
	sourceId: string;
}

export interface VerifiedStream {
	request: StreamRequest;
	/** Null for a transcode, and when the source does not state it. */
	sizeBytes: number | null;
}

interface RangeOptions extends Pick<SourceRequest, "signal" | "timeout" | "onDownloadProgress"> {
	/** An earlier request for the same track, whose link is used again. */
	request?: StreamRequest;
}

interface ContentResponse {
	request: StreamRequest;
	response: AxiosResponse<ArrayBuffer>;
}

function getTotalSize(response: AxiosResponse<ArrayBuffer>): number | null {
	if (response.status !== 206) {
		return response.data.byteLength;
	}
	return Number(String(response.headers["content-range"]).split("/")[1]) || null;
}

/** Reaches a track's audio on any source. */
export class StreamService {
	private readonly http: SourceHttp;

	constructor(private readonly dependencies: { platform: Platform; sources: SourceService }) {
		this.http = new SourceHttp(dependencies.platform);
	}

	canTranscode(track: Pick<SourceTrack, "sourceId">): boolean {
		const { sources } = this.dependencies;
		return !!sources.getSource(track.sourceId) && sources.getClient(track.sourceId).canTranscode;
	}

	/** Makes no content request. For a phone track the URL is the file's URI. */
	resolve(track: SourceTrack, options?: StreamOptions): Promise<StreamRequest> {
		return this.dependencies.sources.useClient(track.sourceId, (client) =>
			client.resolveStreamRequest(track, options),
		);
	}

	/** Resolves the request and proves that it works, since the player's errors have no status. */
	async verify(track: SourceTrack, options?: StreamOptions): Promise<VerifiedStream> {
		const { sources } = this.dependencies;
		if (track.sourceId === LOCAL_SOURCE_ID) {
			await this.openFile(track).read(PROBE_RANGE);
			return { request: await this.resolve(track), sizeBytes: track.sizeBytes };
		}
		const probe = await sources.useClient(track.sourceId, (client) =>
			this.probeOriginal(client, track),
		);
		await sources.saveStatus(track.sourceId, "connected");
		const isTranscoded = options?.maxBitrateKbps !== undefined && this.canTranscode(track);
		return probe && !isTranscoded
			? { request: probe.request, sizeBytes: getTotalSize(probe.response) }
			: { request: await this.resolve(track, options), sizeBytes: null };
	}

	/** Reads the original file in ranges. One content link serves all reads until it expires. */
	openFile(track: SourceTrack, signal?: AbortSignal): RandomAccessFile {
		const { platform, sources } = this.dependencies;
		const sizeBytes = track.sizeBytes ?? 0;
		if (track.sourceId === LOCAL_SOURCE_ID) {
			return {
				sizeBytes,
				read: (range) => mapStorageError(platform.musicStorage.readBytes(track.remoteId, range)),
			};
		}
		let previous: ContentResponse | undefined;
		return {
			sizeBytes,
			read: async (range) => {
				if (range.length === 0 || range.offset >= sizeBytes) {
					return new Uint8Array();
				}
				// Status 200 means that the source ignored Range and has sent the whole file.
				if (previous?.response.status !== 200) {
					const request = previous?.request;
					previous = await sources.useClient(track.sourceId, (client) =>
						this.requestRange(client, track, range, { request, signal }),
					);
				}
				const start = previous.response.status === 200 ? range.offset : 0;
				return new Uint8Array(previous.response.data).subarray(start, start + range.length);
			},
		};
	}

	/** Returns null for a source that ignores Range: its long body proves the request, and is cut. */
	private async probeOriginal(
		client: SourceClient,
		track: TrackLocator,
	): Promise<ContentResponse | null> {
		const controller = new AbortController();
		try {
			return await this.requestRange(client, track, PROBE_RANGE, {
				timeout: PROBE_TIMEOUT_MS,
				signal: controller.signal,
				onDownloadProgress: ({ loaded }) => {
					if (loaded > MAX_ERROR_BODY_BYTES) {
						controller.abort();
					}
				},
			});
		} catch (error) {
			if (error instanceof CancelledError) {
				return null;
			}
			throw error;
		}
	}

	/** A refused request is repeated once with a new link and, after a 401, a new token. */
	private async requestRange(
		client: SourceClient,
		track: TrackLocator,
		range: ByteRange,
		{ request, ...limits }: RangeOptions,
	): Promise<ContentResponse> {
		const sendRequest = async (streamRequest: StreamRequest): Promise<ContentResponse> => {
			const lastByteIndex = range.offset + range.length - 1;
			const response = await this.http.send<ArrayBuffer>({
				url: streamRequest.url,
				headers: { ...streamRequest.headers, Range: `bytes=${range.offset}-${lastByteIndex}` },
				responseType: "arraybuffer",
				...limits,
			});
			const contentType = String(response.headers["content-type"]);
			if (ERROR_CONTENT_TYPE_PATTERN.test(contentType)) {
				// An error inside HTTP 200: an API call tells whether the credential is its cause.
				await client.listDirectories(null);
				throw new SourceError("invalidResponse", `The audio has content type "${contentType}".`);
			}
			return { request: streamRequest, response };
		};
		const firstRequest = request ?? (await client.resolveStreamRequest(track));
		try {
			return await sendRequest(firstRequest);
		} catch (error) {
			if (!hasSourceErrorCode(error, "unauthorized", "notFound", "invalidResponse")) {
				throw error;
			}
			const shouldRenewCredential = hasSourceErrorCode(error, "unauthorized");
			return sendRequest(await client.resolveStreamRequest(track, { shouldRenewCredential }));
		}
	}
}
