import pLimit from "p-limit";
import type { LibraryService } from "../library/library-service";
import type { EditableTags, Track } from "../models/track";
import type { Platform } from "../platform";
import { buildTaggedFile, isWritableFormat } from "./build-tagged-file";
import { RecoverableFiles } from "./recoverable-files";
import { TagWriteError } from "./tag-write-error";

/** The old and the new file are both held in memory. */
export const MAX_WRITABLE_FILE_BYTES = 150 * 1024 * 1024;

export interface TagFileWriterDependencies {
	platform: Pick<Platform, "fileSystem" | "musicStorage">;
	library: Pick<LibraryService, "writeTracks">;
}

/** Writes tags into the user's own files on the phone. */
export class TagFileWriter {
	private readonly files: RecoverableFiles;
	private readonly limitWrites = pLimit(1);

	constructor(private readonly dependencies: TagFileWriterDependencies) {
		this.files = new RecoverableFiles(dependencies.platform);
	}

	/** False for remote files, kept downloads, read-only files and AIFF. */
	async canWrite(track: Track): Promise<boolean> {
		return (
			track.sourceKind === "local" &&
			track.localPath === null &&
			isWritableFormat(track.format) &&
			this.dependencies.platform.musicStorage.isWritable(track.remoteId)
		);
	}

	/** Writes `tags` and, if given, the JPEG `cover`. Rejects with TagWriteError. */
	write(track: Track, tags: EditableTags, cover?: Uint8Array): Promise<void> {
		return this.limitWrites(async () => {
			const { platform, library } = this.dependencies;
			const original = await this.readOriginal(track);
			const updated = await buildTaggedFile(original, track.format, tags, cover);
			// The backup needs the original's size, and the file needs what it grows by.
			const requiredBytes = Math.max(original.length, updated.length);
			if ((await platform.fileSystem.getFreeBytes()) < requiredBytes) {
				throw new TagWriteError("storageFull", `Writing needs ${requiredBytes} free bytes.`);
			}
			await this.files.replaceFile(track.remoteId, original, updated);
			await library.writeTracks(async (transaction) => {
				await transaction.run("UPDATE tracks SET size_bytes = ? WHERE id = ?", [
					updated.length,
					track.id,
				]);
			});
		});
	}

	/** Restores the originals of writes that a kill interrupted. It must finish before a scan. */
	recoverInterruptedWrites(): Promise<void> {
		return this.limitWrites(() => this.files.restoreAllFiles());
	}

	private async readOriginal(track: Track): Promise<Uint8Array> {
		if (!(await this.canWrite(track))) {
			throw new TagWriteError("notWritable", `The file of track ${track.id} is not writable.`);
		}
		if ((track.sizeBytes ?? 0) > MAX_WRITABLE_FILE_BYTES) {
			throw new TagWriteError(
				"tooLarge",
				`sizeBytes ${track.sizeBytes} exceeds ${MAX_WRITABLE_FILE_BYTES}.`,
			);
		}
		// Otherwise a file that an earlier write left incomplete would replace its own backup.
		await this.files.restoreFile(track.remoteId);
		try {
			return await this.dependencies.platform.musicStorage.readBytes(track.remoteId);
		} catch (error) {
			throw new TagWriteError("notWritable", `Reading track ${track.id} failed: ${error}`);
		}
	}
}
