import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";
import { getColors } from "react-native-image-colors";
import type { FileSystem } from "~/core/platform/file-system";
import type { ImageTools } from "~/core/platform/image-tools";

const JPEG_QUALITY = 0.85;

/** Releases the bitmaps at once, because the garbage collector does not see their size. */
async function saveTemporaryJpeg(sourceUri: string, maxWidth: number): Promise<string> {
	const context = ImageManipulator.manipulate(sourceUri);
	let image: ImageRef | undefined;
	try {
		image = await context.renderAsync();
		if (image.width > maxWidth) {
			image.release();
			image = await context.resize({ width: maxWidth }).renderAsync();
		}
		return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
	} finally {
		image?.release();
		context.release();
	}
}

/** iOS ignores the picker's `aspect`, and its editor can return an image that is not square. */
async function cropToCenterSquare({ uri, width, height }: ImagePickerAsset): Promise<string> {
	const sideLength = Math.min(width, height);
	const context = ImageManipulator.manipulate(uri).crop({
		originX: Math.floor((width - sideLength) / 2),
		originY: Math.floor((height - sideLength) / 2),
		width: sideLength,
		height: sideLength,
	});
	let image: ImageRef | undefined;
	try {
		image = await context.renderAsync();
		return (await image.saveAsync({ format: SaveFormat.JPEG })).uri;
	} finally {
		image?.release();
		context.release();
	}
}

export class NativeImageTools implements ImageTools {
	constructor(private readonly fileSystem: FileSystem) {}

	async saveJpeg(sourceUri: string, destinationPath: string, maxWidth: number): Promise<void> {
		const temporaryFile = new File(await saveTemporaryJpeg(sourceUri, maxWidth));
		const destination = new File(this.fileSystem.getUri(destinationPath));
		await temporaryFile.move(destination, { overwrite: true });
	}

	async extractColors(uri: string): Promise<string[]> {
		const colors = await getColors(uri);
		return colors.platform === "ios"
			? [colors.background, colors.primary, colors.secondary]
			: [colors.dominant, colors.vibrant, colors.muted];
	}

	async pickSquareImage(): Promise<string | null> {
		const result = await launchImageLibraryAsync({
			mediaTypes: "images",
			allowsEditing: true,
			aspect: [1, 1],
		});
		const asset = result.assets?.[0];
		if (!asset) {
			return null;
		}
		return asset.width === asset.height ? asset.uri : cropToCenterSquare(asset);
	}
}
