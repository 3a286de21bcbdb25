import type { ApiSchemas } from "~/core/api/api-client";
import type { FakeRadio } from "./fake-radio";

/** Search results that all match "jazz", with the defects of a real directory's entries. */
export function createDirectoryStations(radio: FakeRadio): ApiSchemas["StationDto"][] {
	const createStation = (
		id: string,
		name: string,
		changes: Partial<ApiSchemas["StationDto"]>,
	): ApiSchemas["StationDto"] => ({
		id,
		name,
		streamUrl: radio.getStreamUrl(id),
		logoUrl: null,
		country: "",
		category: "music",
		...changes,
	});
	return [
		createStation("harbor", "Harbor Jazz", { country: "NL", logoUrl: radio.getCoverUrl(0) }),
		createStation("broken-logo", "Rádio Jazz Atlântico", {
			country: "PT",
			logoUrl: `${radio.url}/missing.png`,
		}),
		createStation("playlist", "Midnight Jazz Lounge – Smooth Classics All Night (AAC 128k)", {
			country: "US",
			streamUrl: `${radio.url}/playlists/midnight.pls`,
		}),
		createStation("unavailable", "Silent Jazz FM", { country: "ZZ", category: "other" }),
		createStation("cyrillic", "Джаз Хвиля Jazz", {
			country: "UA",
			category: "culture",
			streamUrl: radio.getStreamUrl("endless.m3u"),
		}),
	];
}
