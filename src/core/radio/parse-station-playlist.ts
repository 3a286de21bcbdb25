import { parseHttpUrl } from "../utilities/http-url";

const PLS_ENTRY_PATTERN = /^File\d+\s*=(.+)/i;
/** A path without spaces or markup. Anything else without a scheme is an error page's text. */
const RELATIVE_ENTRY_PATTERN = /^[\w%~-]*[./][\w%~./?=&;-]+$/;
const ABSOLUTE_ENTRY_PATTERN = /^https?:\/\//i;

/** HLS shares the M3U syntax, but lists segments or variants that only the player can follow. */
export function isHlsPlaylist(text: string): boolean {
	return /^#EXT-X-/m.test(text);
}

/** Returns the distinct HTTP(S) entries of an M3U or PLS file, in order. */
export function parseStationPlaylist(text: string, playlistUrl: string): string[] {
	const urls = text
		.split(/[\r\n]+/)
		.map((line) => (PLS_ENTRY_PATTERN.exec(line.trim())?.[1] ?? line).trim())
		.filter((entry) => ABSOLUTE_ENTRY_PATTERN.test(entry) || RELATIVE_ENTRY_PATTERN.test(entry))
		.flatMap((entry) => parseHttpUrl(entry, playlistUrl)?.href ?? []);
	return [...new Set(urls)];
}
