import pLimit from "p-limit";
import type { Database } from "../database/database";
import type { Platform } from "../platform";
import { MAX_COVER_BYTES } from "../sources/file-tree/interpret-directory";
import type { SourceService } from "../sources/source-service";
import type { SourceTrack, StreamService } from "../sources/stream-service";
import { readEmbeddedCover } from "../tags/read-tags";
import { hashText } from "../utilities/identifiers";
import { CoverFiles, type CoverSize, getCoverPath } from "./cover-files";
import { createCustomCoverRef, parseCoverRef } from "./cover-ref";

const FETCH_CONCURRENCY = 8;
/** A newer custom cover can belong to an editor that has not saved yet. */
const UNUSED_COVER_RETENTION_MS = 60 * 60_000;

interface CoverDependencies {
	platform: Pick<Platform, "fileSystem" | "imageTools" | "clock">;
	database: Database;
	sources: SourceService;
	streams: StreamService;
}

/** Fetches each cover when it is first shown, and keeps it on the phone. */
export class CoverService {
	private readonly files: CoverFiles;
	private readonly limitFetches = pLimit(FETCH_CONCURRENCY);
	private readonly pendingLoads = new Map<string, Promise<boolean>>();

	constructor(private readonly dependencies: CoverDependencies) {
		this.files = new CoverFiles(dependencies.platform);
	}

	/** Returns null while the image cannot be had. A later call tries again. */
	async getCoverUri(coverRef: string | null, size: CoverSize): Promise<string | null> {
		return coverRef !== null && (await this.loadCover(coverRef))
			? this.dependencies.platform.fileSystem.getUri(getCoverPath(coverRef, size))
			: null;
	}

	/** Returns hexadecimal colors, the most dominant first, or none without an image. */
	async getCoverColors(coverRef: string | null): Promise<string[]> {
		const uri = await this.getCoverUri(coverRef, "thumbnail");
		return uri === null ? [] : this.dependencies.platform.imageTools.extractColors(uri);
	}

	/** Returns the large JPEG. */
	async readCoverBytes(coverRef: string): Promise<Uint8Array | null> {
		return (await this.loadCover(coverRef))
			? this.dependencies.platform.fileSystem.readBytes(getCoverPath(coverRef, "large"))
			: null;
	}

	/** Stores an image, given as a URI or as bytes. Equal images get the same reference. */
	async createCustomCover(image: string | Uint8Array): Promise<string> {
		const bytes = typeof image === "string" ? await this.files.readImage(image) : image;
		const coverRef = createCustomCoverRef(hashText(bytes));
		await this.files.saveCover(coverRef, bytes);
		return coverRef;
	}

	async deleteUnusedCovers(): Promise<void> {
		const { platform, database } = this.dependencies;
		const rows = await database.queryAll<{ coverRef: string }>(
			`SELECT cover_ref AS coverRef FROM tracks WHERE cover_ref IS NOT NULL
			UNION SELECT custom_cover_ref FROM tracks WHERE custom_cover_ref IS NOT NULL`,
		);
		await this.files.deleteOtherCovers(
			rows.map((row) => row.coverRef),
			platform.clock.now() - UNUSED_COVER_RETENTION_MS,
		);
	}

	private loadCover(coverRef: string): Promise<boolean> {
		const load =
			this.pendingLoads.get(coverRef) ??
			this.storeCover(coverRef)
				// A cover is decoration: its failure shows the fallback and never fails the caller.
				.catch(() => false)
				.finally(() => this.pendingLoads.delete(coverRef));
		this.pendingLoads.set(coverRef, load);
		return load;
	}

	private async storeCover(coverRef: string): Promise<boolean> {
		if (await this.files.hasCover(coverRef)) {
			return true;
		}
		return this.limitFetches(async () => {
			const bytes = await this.fetchCover(coverRef);
			if (!bytes || bytes.length > MAX_COVER_BYTES) {
				return false;
			}
			await this.files.saveCover(coverRef, bytes);
			return true;
		});
	}

	private async fetchCover(coverRef: string): Promise<Uint8Array | null> {
		const { database, sources, streams } = this.dependencies;
		const cover = parseCoverRef(coverRef);
		if (cover.origin === "custom") {
			return null;
		}
		const status = sources.getSource(cover.sourceId)?.status;
		if (status !== "connected" && status !== "scanning") {
			return null;
		}
		if (cover.origin === "source") {
			return sources.useClient(cover.sourceId, (client) => client.fetchCover(cover.coverId));
		}
		const track = await database.queryFirst<SourceTrack>(
			`SELECT source_id AS sourceId, remote_id AS remoteId, content_id AS contentId, format,
				size_bytes AS sizeBytes
			FROM tracks WHERE cover_ref = ? AND missing_since IS NULL LIMIT 1`,
			[coverRef],
		);
		return track && readEmbeddedCover(streams.openFile(track), track.format);
	}
}
