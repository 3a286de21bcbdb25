import { expect, it } from "@jest/globals";
import { getStationTile } from "./lettering-tile";

it.each([
	["Rádio Jazz Atlântico", "Jazz"],
	["Midnight Jazz Lounge Classics", "MJL"],
	["🎵 Джаз Хвиля", "Джаз"],
	["Radio FM", "Radio"],
	["★★★", "Radio"],
])("letters the directory station %j as %j", (name, text) => {
	expect(getStationTile({ id: "directory-id", name }).text).toBe(text);
});

it("letters a curated station with its own logo text", () => {
	expect(getStationTile({ id: "radio-paradise", name: "Radio Paradise" }).text).toBe("RP");
});
