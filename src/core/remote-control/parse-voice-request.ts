import { parseSearchWords } from "../library/search-text";
import { MEDIA_KINDS, type MediaKind, type VoiceRequest } from "./protocol";
import type { VoiceVocabulary } from "./remote-labels";

/** One reading of a request. The texts are lowercase words without accents or punctuation. */
export interface Interpretation {
	name: string;
	artist: string;
	kind: MediaKind | undefined;
	isShuffled: boolean;
}

export interface ParsedVoiceRequest {
	/** Set when the request names no title, such as "shuffle my favorites". */
	collectionKind: "anyMusic" | "favorites" | "downloads" | null;
	isShuffled: boolean;
	/** The most literal first, since a title can contain a keyword ("Stand by Me"). */
	interpretations: Interpretation[];
}

function normalizeText(text: string): string {
	return parseSearchWords(text).join(" ");
}

function removePrefix(text: string, phrases: string[]): string {
	const phrase = phrases.find((candidate) => `${text} `.startsWith(`${candidate} `));
	return phrase ? text.slice(phrase.length).trim() : text;
}

function removeSuffix(text: string, phrases: string[]): string {
	const phrase = phrases.find((candidate) => ` ${text}`.endsWith(` ${candidate}`));
	return phrase ? text.slice(0, -phrase.length).trim() : text;
}

function removeAffixes(text: string, phrases: string[]): string {
	return removeSuffix(removePrefix(text, phrases), phrases);
}

/** Reads "the album X", "my X playlist" and "songs by X". */
function listKindReadings(reading: Interpretation, vocabulary: VoiceVocabulary): Interpretation[] {
	const text = removePrefix(reading.name, vocabulary.stopWords);
	return MEDIA_KINDS.map((kind) => ({
		...reading,
		kind,
		name: removeAffixes(text, vocabulary.kinds[kind]),
	})).filter(({ name }) => name !== text);
}

/** The last separator precedes the artist, as in "Stand by Me by Ben E. King". */
function listArtistReadings(
	reading: Interpretation,
	vocabulary: VoiceVocabulary,
): Interpretation[] {
	const words = reading.name.split(" ");
	const index = words.findLastIndex((word) => vocabulary.artistSeparators.includes(word));
	const name = words.slice(0, index).join(" ");
	return index > 0 ? [{ ...reading, name, artist: words.slice(index + 1).join(" ") }] : [];
}

export function parseVoiceRequest(
	request: VoiceRequest,
	vocabulary: VoiceVocabulary,
): ParsedVoiceRequest {
	const artist = normalizeText(request.artist ?? "");
	const query = normalizeText(request.query);
	const literal: Interpretation = {
		...(query === "" && artist !== ""
			? { name: artist, artist: "", kind: "artist" }
			: { name: query, artist: request.kind === "artist" ? "" : artist, kind: request.kind }),
		isShuffled: request.isShuffled ?? false,
	};
	const text = removeSuffix(removePrefix(literal.name, vocabulary.prefixes), vocabulary.suffixes);
	const name = removeAffixes(text, vocabulary.shuffle);
	const isShuffled = literal.isShuffled || name !== text;
	const subject = removePrefix(name, vocabulary.stopWords);
	const collectionKind = (["anyMusic", "favorites", "downloads"] as const).find(
		(kind) => name === "" || vocabulary[kind].includes(subject),
	);

	const stripped = { ...literal, name, isShuffled };
	const readings = [
		{ ...literal, name: text },
		stripped,
		...listKindReadings(stripped, vocabulary),
	];
	const interpretations = [
		literal,
		...readings,
		...readings.flatMap((reading) => listArtistReadings(reading, vocabulary)),
	].filter((reading) => reading.name !== "");
	return { collectionKind: collectionKind ?? null, isShuffled, interpretations };
}
