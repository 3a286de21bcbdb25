import type { LyricLine } from "~/core/models/lyrics";
import type { SourceDirectory } from "~/core/models/source";
import type { TrackLocator } from "~/core/models/track";
import type {
	ListingOptions,
	ListingPage,
	SourceClient,
	StreamOptions,
	StreamRequest,
} from "../source-client";
import { hasSourceErrorCode } from "../source-error";

/** What the clients of all media servers share. */
export abstract class MediaServerClient implements SourceClient {
	readonly canTranscode = true;

	abstract listDirectories(parent: SourceDirectory | null): Promise<SourceDirectory[]>;
	abstract resolveStreamRequest(
		track: TrackLocator,
		options?: StreamOptions,
	): Promise<StreamRequest>;
	abstract fetchCover(coverId: string): Promise<Uint8Array>;
	abstract fetchLyrics(lyricsId: string): Promise<LyricLine[]>;

	/** Every excluded directory in `options` is a descendant of `directory`. */
	protected abstract fetchTrackPages(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncIterable<ListingPage>;

	async *listTracks(
		directory: SourceDirectory,
		options: ListingOptions,
	): AsyncGenerator<ListingPage> {
		const excludedDirectories = options.excludedDirectories.filter(({ path }) =>
			path.startsWith(`${directory.path}/`),
		);
		try {
			yield* this.fetchTrackPages(directory, { ...options, excludedDirectories });
		} catch (error) {
			if (!hasSourceErrorCode(error, "notFound") || !(await this.isDirectoryDeleted(directory))) {
				throw error;
			}
			yield { tracks: [], unsupportedCount: 0, unreadableCount: 1 };
		}
	}

	/** A proxy can answer 404 while its server is down, so the top directories must load first. */
	private async isDirectoryDeleted(directory: SourceDirectory): Promise<boolean> {
		const roots = await this.listDirectories(null);
		if (directory.path === directory.name) {
			return !roots.some((root) => root.id === directory.id);
		}
		return this.listDirectories(directory).then(
			() => false,
			(error: unknown) => hasSourceErrorCode(error, "notFound"),
		);
	}
}
