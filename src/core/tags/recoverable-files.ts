import { textDecode, textEncode } from "@borewit/text-codec";
import { z } from "zod";
import type { Platform } from "../platform";
import { hashText } from "../utilities/identifiers";
import { getBaseName } from "../utilities/paths";
import { parseStoredJson } from "../utilities/stored-value";
import { areBytesEqual } from "./bytes";
import { TagWriteError } from "./tag-write-error";

const BACKUP_DIRECTORY = "tag-writes";
const JOURNAL_SCHEMA = z.object({ location: z.string() });

const getBackupPath = (backupId: string): string => `${BACKUP_DIRECTORY}/${backupId}.original`;
const getJournalPath = (backupId: string): string => `${BACKUP_DIRECTORY}/${backupId}.json`;

/**
 * Rewrites the user's files, which the platforms cannot replace atomically. The order is backup,
 * journal, file, then deleting the journal: a valid journal means that the backup is complete and
 * that the file may not be. Calls must not overlap.
 */
export class RecoverableFiles {
	constructor(private readonly platform: Pick<Platform, "fileSystem" | "musicStorage">) {}

	async replaceFile(location: string, original: Uint8Array, updated: Uint8Array): Promise<void> {
		const backupId = hashText(location);
		try {
			await this.createBackup(backupId, location, original);
			await this.writeVerified(location, updated);
			await this.platform.fileSystem.deleteFile(getJournalPath(backupId));
		} catch (error) {
			await this.restoreFile(location);
			throw new TagWriteError("writeFailed", `Writing ${updated.length} bytes failed: ${error}`);
		}
		await this.deleteBackup(backupId);
	}

	/** Undoes an unfinished write of the file, if there is one. */
	restoreFile(location: string): Promise<void> {
		return this.restoreBackup(hashText(location));
	}

	/** A backup that cannot be restored now, for example without the permission, is kept. */
	async restoreAllFiles(): Promise<void> {
		const files = await this.platform.fileSystem.listFiles(BACKUP_DIRECTORY);
		for (const backupId of new Set(files.map(({ name }) => getBaseName(name)))) {
			await this.restoreBackup(backupId).catch((error: Error) => console.warn(error.message));
		}
	}

	private async createBackup(backupId: string, location: string, bytes: Uint8Array): Promise<void> {
		const { fileSystem } = this.platform;
		await fileSystem.createDirectory(BACKUP_DIRECTORY);
		await fileSystem.writeBytes(getBackupPath(backupId), bytes);
		await fileSystem.writeBytes(getJournalPath(backupId), textEncode(JSON.stringify({ location })));
	}

	private async restoreBackup(backupId: string): Promise<void> {
		const { fileSystem, musicStorage } = this.platform;
		try {
			const location = await this.readJournal(backupId);
			if (location !== null) {
				const original = await fileSystem.readBytes(getBackupPath(backupId));
				if (!areBytesEqual(await musicStorage.readBytes(location), original)) {
					await this.writeVerified(location, original);
				}
			}
			await this.deleteBackup(backupId);
		} catch (error) {
			throw new TagWriteError("restorePending", `Restoring backup ${backupId} failed: ${error}`);
		}
	}

	private async readJournal(backupId: string): Promise<string | null> {
		const { fileSystem } = this.platform;
		if ((await fileSystem.getFileInfo(getJournalPath(backupId))) === null) {
			return null;
		}
		const text = textDecode(await fileSystem.readBytes(getJournalPath(backupId)));
		return parseStoredJson(text, JOURNAL_SCHEMA)?.location ?? null;
	}

	private async writeVerified(location: string, bytes: Uint8Array): Promise<void> {
		const { musicStorage } = this.platform;
		await musicStorage.writeBytes(location, bytes);
		if (!areBytesEqual(await musicStorage.readBytes(location), bytes)) {
			throw new Error(`The file differs from the ${bytes.length} bytes that were written.`);
		}
	}

	private async deleteBackup(backupId: string): Promise<void> {
		await this.platform.fileSystem.deleteFile(getJournalPath(backupId));
		await this.platform.fileSystem.deleteFile(getBackupPath(backupId));
	}
}
