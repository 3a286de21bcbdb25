import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { type IPicture, selectCover } from "music-metadata";
import sharp from "sharp";

export interface Cover {
	id: string;
	jpeg: Buffer;
}

const MAX_COVER_PIXELS_PER_SIDE = 800;

/** Reads the embedded cover, else the image at `coverPath`, as a JPEG small enough to inline. */
export async function readCover(
	coverPath: string | null,
	pictures: IPicture[],
): Promise<Cover | null> {
	const image = selectCover(pictures)?.data ?? (coverPath ? await readFile(coverPath) : null);
	if (!image) {
		return null;
	}
	const jpeg = await sharp(image)
		.rotate()
		.resize(MAX_COVER_PIXELS_PER_SIDE, MAX_COVER_PIXELS_PER_SIDE, {
			fit: "inside",
			withoutEnlargement: true,
		})
		.flatten({ background: "white" })
		.jpeg({ quality: 85 })
		.toBuffer();
	return { id: createHash("sha256").update(image).digest("hex"), jpeg };
}
