import pLimit from "p-limit";
import { createUuid } from "../utilities/identifiers";
import { deleteUnreferencedFiles } from "./delete-unreferenced-files";
import type { DownloadDependencies } from "./dependencies";

export const CACHE_DIRECTORY = "stream-cache";
export const BYTES_PER_MEGABYTE = 1_000_000;
const NEXT_USE_ORDER = "(SELECT ifnull(max(use_order), 0) + 1 FROM cached_files)";

export interface CacheKey {
	trackId: number;
	variant: string;
	sourceVersion: string;
}

type CacheStoreDependencies = Pick<
	DownloadDependencies,
	"platform" | "database" | "events" | "settings"
>;

/** The cache's files and their rows, bounded by evicting the least recently used. */
export class CacheStore {
	private readonly limitChanges = pLimit(1);

	constructor(private readonly dependencies: CacheStoreDependencies) {}

	getLimitBytes(): number {
		return this.dependencies.settings.get().cacheLimitMegabytes * BYTES_PER_MEGABYTE;
	}

	/** The key changes when a scan finds that the source file has changed. */
	async createKey(trackId: number, variant: string): Promise<CacheKey> {
		const row = await this.dependencies.database.queryFirst<{ version: string }>(
			"SELECT json_array(content_id, size_bytes, modified_at, duration_ms) AS version FROM tracks WHERE id = ?",
			[trackId],
		);
		return { trackId, variant, sourceVersion: row?.version ?? "" };
	}

	/** Marks the file as the most recently used. */
	async findPath({ trackId, variant, sourceVersion }: CacheKey): Promise<string | null> {
		const { database, platform } = this.dependencies;
		const row = await database.queryFirst<{ path: string }>(
			"SELECT path FROM cached_files WHERE track_id = ? AND variant = ? AND source_version = ?",
			[trackId, variant, sourceVersion],
		);
		if (!row || !(await platform.fileSystem.getFileInfo(row.path))) {
			return null;
		}
		await database.run(`UPDATE cached_files SET use_order = ${NEXT_USE_ORDER} WHERE path = ?`, [
			row.path,
		]);
		return row.path;
	}

	/** Takes over `temporaryPath`. A file that already has the key stays, since it can be playing. */
	addFile(key: CacheKey, temporaryPath: string, extension: string): Promise<string> {
		const { fileSystem } = this.dependencies.platform;
		return this.limitChanges(async () => {
			try {
				return (await this.findPath(key)) ?? (await this.insertFile(key, temporaryPath, extension));
			} finally {
				await fileSystem.deleteFile(temporaryPath);
				await this.removeExcess();
			}
		});
	}

	async getSizeBytes(): Promise<number> {
		const row = await this.dependencies.database.queryFirst<{ sizeBytes: number }>(
			"SELECT total(size_bytes) AS sizeBytes FROM cached_files",
		);
		return row?.sizeBytes ?? 0;
	}

	trim(): Promise<void> {
		return this.limitChanges(() => this.removeExcess());
	}

	clear(): Promise<void> {
		return this.limitChanges(async () => {
			await this.dependencies.database.run("DELETE FROM cached_files");
			await this.removeExcess();
		});
	}

	private async insertFile(key: CacheKey, sourcePath: string, extension: string): Promise<string> {
		const { fileSystem } = this.dependencies.platform;
		const path = `${CACHE_DIRECTORY}/${createUuid()}.${extension}`;
		await fileSystem.createDirectory(CACHE_DIRECTORY);
		await fileSystem.moveFile(sourcePath, path);
		const sizeBytes = (await fileSystem.getFileInfo(path))?.sizeBytes ?? 0;
		await this.dependencies.database.run(
			`INSERT OR REPLACE INTO cached_files VALUES (?, ?, ?, ?, ?, ${NEXT_USE_ORDER})`,
			[key.trackId, key.variant, key.sourceVersion, path, sizeBytes],
		);
		return path;
	}

	/** The most recently used file stays even if it exceeds the limit alone, since it is needed now. */
	private async removeExcess(): Promise<void> {
		const { database, platform, events } = this.dependencies;
		await database.run(
			`DELETE FROM cached_files WHERE path IN (
				SELECT path FROM (
					SELECT path, sum(size_bytes) OVER recency AS total_bytes, row_number() OVER recency AS rank
					FROM cached_files WINDOW recency AS (ORDER BY use_order DESC)
				) WHERE total_bytes > ? AND rank > 1
			)`,
			[this.getLimitBytes()],
		);
		const rows = await database.queryAll<{ path: string }>("SELECT path FROM cached_files");
		const paths = new Set(rows.map((row) => row.path));
		await deleteUnreferencedFiles(platform.fileSystem, CACHE_DIRECTORY, (path) => paths.has(path));
		events.emit("dataChanged", "downloads");
	}
}
