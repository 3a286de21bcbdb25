/**
 * A cover reference names one image, and changes when the image does:
 *
 * - `embedded:SOURCE_ID:FINGERPRINT:ALBUM` is the picture inside the files of an album.
 * - `source:SOURCE_ID:COVER_ID` is a directory's image or a server's cover.
 * - `custom:HASH` is an image that the user chose.
 */
export type ParsedCoverRef =
	| { origin: "embedded"; sourceId: string }
	| { origin: "source"; sourceId: string; coverId: string }
	| { origin: "custom" };

export function createEmbeddedCoverRef(
	sourceId: string,
	albumName: string,
	fingerprint: string,
): string {
	return `embedded:${sourceId}:${fingerprint}:${albumName}`;
}

export function createSourceCoverRef(sourceId: string, coverId: string): string {
	return `source:${sourceId}:${coverId}`;
}

export function createCustomCoverRef(contentHash: string): string {
	return `custom:${contentHash}`;
}

export function parseCoverRef(coverRef: string): ParsedCoverRef {
	const [origin, sourceId = "", ...coverIdParts] = coverRef.split(":");
	if (origin === "embedded") {
		return { origin, sourceId };
	}
	if (origin === "source") {
		return { origin, sourceId, coverId: coverIdParts.join(":") };
	}
	return { origin: "custom" };
}
