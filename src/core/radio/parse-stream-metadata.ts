import type { StreamMetadata } from "../platform/audio-engine";
import { parseHttpUrl } from "../utilities/http-url";
import { getExtension } from "../utilities/paths";
import { cleanStreamText } from "./clean-stream-text";
import { isContentTitle, parseStreamTitle, type TitleFields } from "./parse-stream-title";

const IMAGE_EXTENSIONS = ["jpg", "jpeg", "png", "webp"];

/** The song or program that a station says it is playing. */
export interface OnAir {
	title: string;
	artist: string | null;
	coverUrl: string | null;
}

/** Stations also put pages and API addresses in the fields for the cover. */
function parseCoverUrl(text: string | null): string | null {
	const url = text === null ? null : parseHttpUrl(text);
	return url !== null && IMAGE_EXTENSIONS.includes(getExtension(url.pathname)) ? url.href : null;
}

function parseTitleFields({ icyTitle, id3Title, id3Artist }: StreamMetadata): TitleFields | null {
	const text = cleanStreamText(icyTitle ?? id3Title ?? "");
	const artist = icyTitle === null ? cleanStreamText(id3Artist ?? "") : "";
	return artist !== "" && isContentTitle(text)
		? { title: text, artist, imageUrl: null }
		: parseStreamTitle(text);
}

/**
 * Returns what is on air after a player's metadata event: null for an empty title or an
 * advertisement. An event without a title, such as an HLS timestamp, keeps the `previous` one.
 */
export function parseStreamMetadata(
	metadata: StreamMetadata,
	previous: OnAir | null,
): OnAir | null {
	const coverUrl = parseCoverUrl(metadata.icyUrl);
	if (metadata.icyTitle === null && metadata.id3Title === null) {
		return previous !== null && coverUrl !== null ? { ...previous, coverUrl } : previous;
	}
	const fields = parseTitleFields(metadata);
	if (fields === null) {
		return null;
	}
	const { title, artist, imageUrl } = fields;
	return { title, artist, coverUrl: parseCoverUrl(imageUrl) ?? coverUrl };
}
