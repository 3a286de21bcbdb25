const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /\p{M}/gu;
/** "%" and "_" are searched literally. The last three characters are typed as apostrophes. */
const PUNCTUATION_PATTERN = /(?:(?![%_])[\p{P}`´ʼ])+/gu;
const WORD_SEPARATOR_PATTERN = /[\s/\-–—]+/;

/** Letters that NFD does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
	ø: "o",
	æ: "ae",
	œ: "oe",
	ß: "ss",
	ð: "d",
	đ: "d",
	þ: "th",
	ł: "l",
	ħ: "h",
	ı: "i",
	ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

function foldLetters(text: string): string {
	const lowercaseText = text.toLowerCase();
	if (!NON_ASCII_PATTERN.test(lowercaseText)) {
		return lowercaseText;
	}
	return lowercaseText
		.normalize("NFD")
		.replace(COMBINING_MARK_PATTERN, "")
		.replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function removePunctuation(text: string): string {
	return text.replace(PUNCTUATION_PATTERN, "").replace(/\s+/g, " ").trim();
}

/** Ignores case, accents and punctuation, except in a name that is only punctuation ("!!!"). */
export function createSortKey(text: string | null): string {
	const foldedText = foldLetters(text ?? "");
	return removePunctuation(foldedText) || foldedText.trim();
}

/** The punctuation follows the words, so that a query of only punctuation also matches. */
export function createSearchKey(fields: (string | null)[]): string {
	const foldedText = foldLetters(fields.join(" "));
	const punctuationRuns = foldedText.match(PUNCTUATION_PATTERN) ?? [];
	return [removePunctuation(foldedText), ...punctuationRuns].join(" ");
}

/** Returns the substrings that a search key must all contain. */
export function parseSearchWords(query: string): string[] {
	const foldedQuery = foldLetters(query);
	const words = foldedQuery.split(WORD_SEPARATOR_PATTERN).map(removePunctuation).filter(Boolean);
	return words.length > 0 ? words : foldedQuery.split(/\s+/).filter(Boolean);
}
