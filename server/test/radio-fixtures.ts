import { randomUUID } from "node:crypto";

/** Returns a record in the Radio Browser format. */
export function createDirectoryRecord(name: string, overrides: object = {}): object {
	const stationuuid = randomUUID();
	return {
		stationuuid,
		name,
		url: `https://radio.example/${stationuuid}.pls`,
		url_resolved: `https://radio.example/${stationuuid}`,
		favicon: "https://radio.example/logo.png",
		tags: "jazz,live",
		countrycode: "FR",
		codec: "MP3",
		lastcheckok: 1,
		votes: 0,
		clickcount: 0,
		...overrides,
	};
}
