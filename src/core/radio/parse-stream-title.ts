export interface TitleFields {
	title: string;
	artist: string | null;
	/** A candidate for the cover, which can also be a page or an API address. */
	imageUrl: string | null;
}

const ADVERTISEMENT_PATTERN =
	/^(?:advert(?:isement)?(?:$|[_:])|(?:(?:start|stop|end)[ _])?ad[ _]?break(?:$|[_ ]\d)|ad \d$)/i;
const SITE_SUFFIX_PATTERN =
	/ (?:[-|] )?(?:(?:https?:\/\/|www\.)\S+|\((?:[a-z\d-]+\.)+[a-z]{2,}\))$/;

/** Tried in order. Each has the groups `artist` and `title`. */
const TITLE_PATTERNS = [
	/^(?<artist>[^~]*)~(?<title>[^~]+)~[^~]*~/,
	/^"(?<title>[^"]+)" (?:by|von) (?<artist>.+?)(?: from ".*")?$/,
	/^(?<title>.+?) By: (?<artist>.+?)(?: - \S+\.\S+)?$/,
	/^(?:(?<artist>.*?) )??[-–—] (?<title>.+)$/,
];

function readAttribute(text: string, name: string): string | null {
	// Quotes are not escaped, so a value ends only before another attribute or at the end.
	const pattern = new RegExp(`(?:^|[ ,])${name}="(.*?)"(?=[ ,]+\\w+=|[ ,]*$)`);
	return pattern.exec(text)?.[1]?.trim() || null;
}

/** `Artist - text="Title" song_spot="M" amgArtworkURL="…"`, where only "M" and "F" mark songs. */
function parseIheartTitle(text: string): TitleFields | null {
	const title = readAttribute(text, "text");
	const spotType = readAttribute(text, "song_spot") ?? "M";
	if (title === null || title.startsWith("Spot Block") || !["M", "F"].includes(spotType)) {
		return null;
	}
	const artist = text.slice(0, text.indexOf('- text="')).trim() || null;
	return { title, artist, imageUrl: readAttribute(text, "amgArtworkURL") };
}

/** `title="Title",artist="Artist",url="…"` */
function parseAttributeTitle(text: string): TitleFields | null {
	const title = readAttribute(text, "title");
	return title === null
		? null
		: { title, artist: readAttribute(text, "artist"), imageUrl: readAttribute(text, "url") };
}

function parsePlainTitle(text: string): TitleFields {
	const groups = TITLE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
	return {
		title: groups?.title?.trim() || text.replace(/ -$/, ""),
		artist: groups?.artist?.trim() || null,
		imageUrl: null,
	};
}

/** Whether `title` is something to show, and not padding or an advertisement's marker. */
export function isContentTitle(title: string): boolean {
	return /[^\s\-–—_.~|]/.test(title) && !ADVERTISEMENT_PATTERN.test(title);
}

/** `text` is a cleaned StreamTitle. Returns null when it names no song or program. */
export function parseStreamTitle(text: string): TitleFields | null {
	if (text.includes('- text="')) {
		return parseIheartTitle(text);
	}
	if (/^(?:title|artist)="/.test(text)) {
		return parseAttributeTitle(text);
	}
	return isContentTitle(text) ? parsePlainTitle(text.replace(SITE_SUFFIX_PATTERN, "")) : null;
}
