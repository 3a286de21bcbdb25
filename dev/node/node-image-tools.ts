import { fileURLToPath } from "node:url";
import { colord } from "colord";
import sharp from "sharp";
import type { ImageTools } from "~/core/platform/image-tools";
import type { NodeFileSystem } from "./node-file-system";

export class NodeImageTools implements ImageTools {
	/** What the user picks and crops in the system's image picker; null cancels it. */
	pickedImageUri: string | null = null;

	constructor(private readonly fileSystem: NodeFileSystem) {}

	async saveJpeg(sourceUri: string, destinationPath: string, maxWidth: number): Promise<void> {
		await sharp(fileURLToPath(sourceUri))
			.resize({ width: maxWidth, withoutEnlargement: true })
			.jpeg({ quality: 85 })
			.toFile(this.fileSystem.resolvePath(destinationPath));
	}

	async extractColors(uri: string): Promise<string[]> {
		const { dominant, channels } = await sharp(fileURLToPath(uri)).toColorspace("srgb").stats();
		const [r = 0, g = r, b = r] = channels.map((channel) => channel.mean);
		return [colord(dominant).toHex(), colord({ r, g, b }).toHex()];
	}

	async pickSquareImage(): Promise<string | null> {
		return this.pickedImageUri;
	}
}
