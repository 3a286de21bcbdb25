import { expect, it } from "vitest";
import { createDirectoryRecord } from "../../test/radio-fixtures.js";
import { parseRadioBrowserRecord } from "./radio-browser-record.js";

it.each([
	[{ name: " \tBrook\0 FM\ud800 " }, { name: "Brook FM" }],
	[{ url_resolved: "", url: "http://radio.example/a" }, { streamUrl: "http://radio.example/a" }],
	[{ favicon: "" }, { logoUrl: null }],
	[{ favicon: "http://192.168.1.1/logo.png" }, { logoUrl: null }],
	[{ countrycode: "de" }, { country: "DE" }],
	[{ countrycode: "ZZ" }, { country: "" }],
	[{ tags: "pop,Nachrichten" }, { category: "news" }],
	[{ tags: "kultur,jazz" }, { category: "culture" }],
	[{ tags: "classic rock,80s" }, { category: "music" }],
	[{ tags: "" }, { category: "other" }],
	[{ votes: "12", clickcount: "3", lastcheckok: "1" }, { popularity: 15 }],
	[{ votes: -4, clickcount: null }, { popularity: 0 }],
	[{ votes: 1e15 }, { popularity: 1_000_000_000 }],
])("converts %j to %j", (fields, expected) => {
	expect(parseRadioBrowserRecord(createDirectoryRecord("Brook", fields))).toMatchObject(expected);
});

it.each([
	[{ stationuuid: undefined }, "invalid stationuuid"],
	[{ name: "  " }, "blank name"],
	[{ codec: "AAC,H.264" }, "video stream"],
	[{ lastcheckok: 0 }, "failed last check"],
])("rejects %j as %s", (fields, reason) => {
	expect(parseRadioBrowserRecord(createDirectoryRecord("Brook", fields))).toBe(reason);
});

it.each([
	"not a URL",
	"file:///music.mp3",
	"http://localhost:8000/live",
	"http://127.0.0.1/live",
	"http://2130706433/live",
	"http://10.0.0.5/live",
	"http://[::1]/live",
	"http://[::ffff:192.168.0.2]/live",
	"http://player.local./live",
])("rejects the stream URL %s", (url) => {
	const record = createDirectoryRecord("Brook", { url_resolved: url });
	expect(parseRadioBrowserRecord(record)).toBe("invalid or private stream URL");
});
