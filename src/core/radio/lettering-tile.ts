import curatedRecords from "./curated-stations.json";
import type { Station } from "./station";

/** A station's logo as text on a diagonal gradient. The bundled logos are rendered from it. */
export interface LetteringTile {
	text: string;
	colors: readonly [start: string, end: string];
	/** The font size divided by the tile's width. */
	fontScale: number;
}

/** White text has a contrast of at least 3:1 on the middle of each. */
const TILE_GRADIENTS: readonly LetteringTile["colors"][] = [
	["#e6007e", "#8a0450"],
	["#f09a1a", "#b35400"],
	["#2f7399", "#14344a"],
	["#4a4746", "#111010"],
	["#2f9460", "#12452c"],
	["#e8352a", "#8c1511"],
	["#c9a800", "#756200"],
	["#00a884", "#005742"],
	["#8257d6", "#3a2170"],
	["#ff7043", "#b3264a"],
	["#2f80ed", "#16338f"],
	["#b8743f", "#5e2f1a"],
	["#12a5c4", "#0b5478"],
	["#c247c9", "#5c1f8a"],
	["#7ba628", "#2f5c17"],
	["#f0567a", "#8f1d4d"],
	["#5c6be0", "#231f6b"],
];

const MAX_FONT_SCALE = 0.3;
/** The `fontScale` at which one character, of Rubik's wider ones, fills the text's share of a tile. */
const SINGLE_CHARACTER_FONT_SCALE = 1.16;
const MAX_WHOLE_WORD_LENGTH = 5;
const MAX_INITIAL_COUNT = 3;
const GENERIC_WORD_PATTERN = /^(?:r[aá]dio|fm|am|the|la|le|de)$/i;

export function createLetteringTile(text: string, gradientIndex: number): LetteringTile {
	return {
		text,
		colors: TILE_GRADIENTS[gradientIndex % TILE_GRADIENTS.length] as LetteringTile["colors"],
		fontScale: Math.min(MAX_FONT_SCALE, SINGLE_CHARACTER_FONT_SCALE / [...text].length),
	};
}

/** Returns the first distinctive word of `name` when it is short, else the initials. */
function abbreviateName(name: string): string {
	const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ["Radio"];
	const keyword = words.find((word) => !GENERIC_WORD_PATTERN.test(word)) ?? words[0];
	if ([...keyword].length <= MAX_WHOLE_WORD_LENGTH) {
		return keyword;
	}
	const initials = words.slice(0, MAX_INITIAL_COUNT).map(([initial]) => initial);
	return initials.join("").toUpperCase();
}

export function getStationTile({ id, name }: Pick<Station, "id" | "name">): LetteringTile {
	const curatedIndex = curatedRecords.findIndex((record) => record.id === id);
	const curatedRecord = curatedRecords[curatedIndex];
	if (curatedRecord) {
		// Consecutive gradients differ, which keeps neighbors in the grid apart.
		return createLetteringTile(curatedRecord.logoText, curatedIndex);
	}
	const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
	return createLetteringTile(abbreviateName(name), checksum);
}
