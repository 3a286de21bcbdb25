import { isISO31661Alpha2 } from "class-validator";
import ipaddr from "ipaddr.js";
import type { StationCategory } from "./station.dto.js";
import type { StationRecord } from "./station.repository.js";

export type RejectionReason =
	| "malformed record"
	| "invalid stationuuid"
	| "blank name"
	| "invalid or private stream URL"
	| "video stream"
	| "failed last check"
	| "already curated";

const MAX_NAME_LENGTH = 200;
const MAX_URL_LENGTH = 2048;
const MAX_POPULARITY = 1_000_000_000;

/** The first pattern that matches the tags decides. */
const CATEGORY_PATTERNS: [StationCategory, RegExp][] = [
	["news", /\b(news|not[ií]cias|notizie|nachrichten|nieuws|information|info)\b/i],
	["culture", /\b(culture|cultura|cultural|kultur|literature|drama)\b/i],
	[
		"music",
		/\b(musi[ck]a?|música|musique|pop|rock|jazz|blues|classical|country|folk|dance|disco|house|techno|trance|electronic|ambient|chillout|lounge|hits|top ?40|oldies|\d0s|metal|punk|indie|alternative|hip.?hop|rap|r&b|rnb|soul|funk|reggae|reggaeton|latin|salsa|cumbia|gospel|schlager)\b/i,
	],
];

/** Converts one record of a Radio Browser dump, in the current or the legacy format. */
export function parseRadioBrowserRecord(record: unknown): StationRecord | RejectionReason {
	if (typeof record !== "object" || record === null) {
		return "malformed record";
	}
	const getField = (name: string): string => toText(Reflect.get(record, name));
	const id = getField("stationuuid");
	const name = [...getField("name")].slice(0, MAX_NAME_LENGTH).join("");
	const streamUrl = toPublicUrl(getField("url_resolved") || getField("url"));
	if (!/^[\w-]{1,64}$/.test(id)) {
		return "invalid stationuuid";
	}
	if (name === "") {
		return "blank name";
	}
	if (streamUrl === null) {
		return "invalid or private stream URL";
	}
	if (getField("codec").includes("H.264")) {
		return "video stream";
	}
	if (getField("lastcheckok") === "0") {
		return "failed last check";
	}
	const country = getField("countrycode").toUpperCase();
	const tags = getField("tags");
	const popularity = toCount(getField("votes")) + toCount(getField("clickcount"));
	return {
		id,
		name,
		streamUrl,
		logoUrl: toPublicUrl(getField("favicon")),
		country: isISO31661Alpha2(country) ? country : "",
		category: CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(tags))?.[0] ?? "other",
		popularity: Math.min(popularity, MAX_POPULARITY),
	};
}

/** PostgreSQL rejects NUL characters and unpaired surrogates, so both are removed. */
function toText(value: unknown): string {
	const isScalar = typeof value === "string" || typeof value === "number";
	return isScalar ? `${value}`.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim() : "";
}

function toCount(text: string): number {
	return Math.max(0, Number.parseInt(text, 10) || 0);
}

/** Entries are user-submitted, and must not send a phone to an address on its own network. */
function toPublicUrl(text: string): string | null {
	if (text.length > MAX_URL_LENGTH || !URL.canParse(text)) {
		return null;
	}
	const { protocol, hostname, href } = new URL(text);
	return /^https?:$/.test(protocol) && isPublicHost(hostname) ? href : null;
}

function isPublicHost(hostname: string): boolean {
	const host = hostname.replace(/^\[|\]$|\.$/g, "");
	return ipaddr.isValid(host)
		? ipaddr.process(host).range() === "unicast"
		: host.includes(".") && !/\.(localhost|local|internal|lan|home\.arpa)$/.test(host);
}
