import type { Platform } from "../platform";
import { createUuid, hashText } from "../utilities/identifiers";

export type CoverSize = "thumbnail" | "large";

const COVERS_DIRECTORY = "covers";
const MAX_WIDTHS: Record<CoverSize, number> = { thumbnail: 400, large: 1000 };

export function getCoverPath(coverRef: string, size: CoverSize): string {
	return `${COVERS_DIRECTORY}/${hashText(coverRef)}-${size}.jpg`;
}

/** Stores each cover as two JPEG files. A file appears under its name only when it is complete. */
export class CoverFiles {
	constructor(private readonly platform: Pick<Platform, "fileSystem" | "imageTools">) {}

	/** The thumbnail is written last, so it marks a complete cover. */
	async hasCover(coverRef: string): Promise<boolean> {
		const thumbnailPath = getCoverPath(coverRef, "thumbnail");
		return (await this.platform.fileSystem.getFileInfo(thumbnailPath)) !== null;
	}

	/** Rejects when `bytes` is not an image. */
	saveCover(coverRef: string, bytes: Uint8Array): Promise<void> {
		const { fileSystem, imageTools } = this.platform;
		return this.useTemporaryPath(async (originalPath) => {
			await fileSystem.writeBytes(originalPath, bytes);
			for (const size of ["large", "thumbnail"] as const) {
				await this.useTemporaryPath(async (resizedPath) => {
					await imageTools.saveJpeg(fileSystem.getUri(originalPath), resizedPath, MAX_WIDTHS[size]);
					await fileSystem.moveFile(resizedPath, getCoverPath(coverRef, size));
				});
			}
		});
	}

	/** Returns the image at `uri` as a JPEG of the large size. */
	readImage(uri: string): Promise<Uint8Array> {
		return this.useTemporaryPath(async (path) => {
			await this.platform.imageTools.saveJpeg(uri, path, MAX_WIDTHS.large);
			return this.platform.fileSystem.readBytes(path);
		});
	}

	/** Deletes the files last written before `modifiedBefore`, apart from those of `keptRefs`. */
	async deleteOtherCovers(keptRefs: string[], modifiedBefore: number): Promise<void> {
		const { fileSystem } = this.platform;
		const keptHashes = new Set(keptRefs.map((coverRef) => hashText(coverRef)));
		for (const file of await fileSystem.listFiles(COVERS_DIRECTORY)) {
			const [hash = ""] = file.name.split("-");
			if (!keptHashes.has(hash) && file.modifiedAt < modifiedBefore) {
				await fileSystem.deleteFile(`${COVERS_DIRECTORY}/${file.name}`);
			}
		}
	}

	private async useTemporaryPath<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
		const { fileSystem } = this.platform;
		const path = `${COVERS_DIRECTORY}/temporary-${createUuid()}.jpg`;
		await fileSystem.createDirectory(COVERS_DIRECTORY);
		try {
			return await work(path);
		} finally {
			await fileSystem.deleteFile(path);
		}
	}
}
