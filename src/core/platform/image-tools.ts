export interface ImageTools {
	/**
	 * Writes the image at `sourceUri` to the FileSystem path `destinationPath` as a JPEG, scaled
	 * down to at most `maxWidth` pixels. Rejects when the source is not an image.
	 */
	saveJpeg(sourceUri: string, destinationPath: string, maxWidth: number): Promise<void>;
	/** Returns hexadecimal colors, the most dominant first. */
	extractColors(uri: string): Promise<string[]>;
	/** Opens the system picker with a square crop. Returns null when the user cancels. */
	pickSquareImage(): Promise<string | null>;
}
