import { textEncode } from "@borewit/text-codec";
import { decode as decodeEntities } from "html-entities";

/** An ICY block holds at most 4,080 bytes. The limit also bounds the time of the title patterns. */
const MAX_TEXT_LENGTH = 2048;

/**
 * ICY declares no charset, so a player can deliver UTF-8 bytes as Latin-1 characters. Text whose
 * bytes are not valid UTF-8 is Latin-1, and is correct already.
 */
function decodeUtf8ElseLatin1(text: string): string {
	if (/[\u0100-\uffff]/.test(text)) {
		return text;
	}
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(textEncode(text, "latin1"));
	} catch {
		return text;
	}
}

/** Repairs the encoding and HTML entities, and removes control and tracking characters. */
export function cleanStreamText(text: string): string {
	return decodeEntities(decodeUtf8ElseLatin1(text).slice(0, MAX_TEXT_LENGTH), { scope: "strict" })
		.replace(/[\u200b\u2060-\u2064\ufeff]/g, "")
		.replace(/[\s\p{Cc}]+/gu, " ")
		.trim();
}
