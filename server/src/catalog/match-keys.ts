const UNDECOMPOSED_LETTERS: Record<string, string> = {
	æ: "ae",
	œ: "oe",
	ø: "o",
	ß: "ss",
	đ: "d",
	ð: "d",
	ł: "l",
	þ: "th",
	ı: "i",
};
const BRACKETED_GUEST_CREDIT = /[([]\s*(?:feat|ft|featuring|with)[.\s][^)\]]*[)\]]/gi;
const TRAILING_GUEST_CREDIT = /\s(?:feat[.\s]|ft[.\s]|featuring\s)[^([]*/gi;
const VERSION_SUFFIX = /(?<=\S)(?:\s*[([].*|\s[-–—]\s.*)$/;
const ADDITIONAL_ARTISTS = /(?<=\S)(?:\s*[,;]|\s(?:[&/x]|and)\s).*$/i;
const LEADING_TRACK_NUMBER = /^\s*(?:\d-)?\d{1,3}[\s._-]+(?=\S)/;

/** Folds case, accents and punctuation, and drops guest credits. */
export function createMatchKey(text: string): string {
	const folded = text
		.replaceAll("\0", " ")
		.replace(BRACKETED_GUEST_CREDIT, " ")
		.replace(TRAILING_GUEST_CREDIT, " ")
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036f]|['’`]/g, "")
		.replace(/./g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter)
		.normalize("NFC");
	const words = folded.replaceAll("&", " and ").match(/[\p{L}\p{M}\p{N}]+/gu);
	// A name that consists of symbols, such as "!!!", is its own key.
	return words?.join(" ") ?? folded.trim();
}

export function createArtistKey(artist: string): string {
	return createMatchKey(artist).replace(/^the | the$/, "");
}

export function createArtistTitleKey(artist: string, title: string): string {
	return createArtistKey(`${createMatchKey(artist)} ${createMatchKey(title)}`);
}

/** "Song (Live)" and "Song - 2011 Remaster" become "Song". */
export function removeVersionSuffix(title: string): string {
	return title.replace(VERSION_SUFFIX, "");
}

/** "A, B & C" becomes "A". */
export function removeAdditionalArtists(artist: string): string {
	return artist.replace(ADDITIONAL_ARTISTS, "");
}

/** "03 - Song" becomes "Song". An untagged track has its file name as its title. */
export function removeTrackNumber(title: string): string {
	return title.replace(LEADING_TRACK_NUMBER, "");
}
