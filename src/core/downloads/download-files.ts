import { getFileExtension } from "../models/audio-format";
import { createUuid } from "../utilities/identifiers";
import { deleteUnreferencedFiles } from "./delete-unreferenced-files";
import type { DownloadDependencies } from "./dependencies";
import type { DownloadRepository } from "./download-repository";
import type { VerifiedFile } from "./verify-transfer";

export const DOWNLOADS_DIRECTORY = "downloads";

/**
 * Keeps the downloads directory and the `done` rows in agreement. A row is written after its file
 * and cleared before it, so a kill leaves at most an unreferenced file. Calls must not overlap.
 */
export class DownloadFiles {
	constructor(
		private readonly dependencies: Pick<DownloadDependencies, "platform" | "library">,
		private readonly repository: DownloadRepository,
	) {}

	async storeFile(trackId: number, file: VerifiedFile): Promise<void> {
		const { fileSystem } = this.dependencies.platform;
		const localPath = `${DOWNLOADS_DIRECTORY}/${createUuid()}.${getFileExtension(file.format)}`;
		await fileSystem.createDirectory(DOWNLOADS_DIRECTORY);
		await fileSystem.moveFile(file.path, localPath);
		let changedCount = 0;
		try {
			const details = { localPath, sizeBytes: file.sizeBytes };
			changedCount = await this.repository.applyEvent("complete", [trackId], details);
		} finally {
			if (changedCount === 0) {
				await fileSystem.deleteFile(localPath);
			}
		}
	}

	async deleteFiles(trackIds: number[]): Promise<void> {
		const tracks = await this.dependencies.library.getTracks(trackIds);
		await this.repository.applyEvent("delete", trackIds);
		for (const { localPath } of tracks) {
			if (localPath !== null) {
				await this.dependencies.platform.fileSystem.deleteFile(localPath);
			}
		}
	}

	async resetIfMissing(trackId: number): Promise<void> {
		const { library, platform } = this.dependencies;
		const track = await library.getTrack(trackId);
		if (track?.localPath && !(await platform.fileSystem.getFileInfo(track.localPath))) {
			await this.repository.applyEvent("delete", [trackId]);
		}
	}

	/** Deletes the files that no track refers to, and resets the tracks whose file is gone. */
	async reconcile(): Promise<void> {
		const files = await this.repository.listFiles();
		const referencedPaths = new Set(files.map((file) => file.path));
		const existingPaths = await deleteUnreferencedFiles(
			this.dependencies.platform.fileSystem,
			DOWNLOADS_DIRECTORY,
			(path) => referencedPaths.has(path),
		);
		const missingFiles = files.filter((file) => !existingPaths.has(file.path));
		await this.repository.applyEvent(
			"delete",
			missingFiles.map((file) => file.trackId),
		);
	}
}
