import { IcyReader } from "@dev/fakes/watch-icy-metadata";
import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";
import type { StreamMetadata } from "../platform/audio-engine";
import { type OnAir, parseStreamMetadata } from "./parse-stream-metadata";

const PREVIOUS: OnAir = { title: "Earlier", artist: "Someone", coverUrl: "https://a.test/1.jpg" };

function parseFields(fields: Partial<StreamMetadata>): OnAir | null {
	const metadata = { icyTitle: null, icyUrl: null, id3Title: null, id3Artist: null, ...fields };
	return parseStreamMetadata(metadata, PREVIOUS);
}

function readAsLatin1(text: string): string {
	return Buffer.from(text, "utf8").toString("latin1");
}

describe("titles", () => {
	it.each([
		["Artist - Title", "Artist", "Title"],
		["Artist - Title - Live", "Artist", "Title - Live"],
		["Jay-Z - Title", "Jay-Z", "Title"],
		["Artist – Title", "Artist", "Title"],
		["Artist-Title", null, "Artist-Title"],
		["News: The World Tonight", null, "News: The World Tonight"],
		[" - Title", null, "Title"],
		["Program - ", null, "Program"],
		['Artist - text="The 12" Mix" song_spot="M" MediaBaseId="1"', "Artist", 'The 12" Mix'],
		['title="Title",artist="Artist",url="song_spot=F"', "Artist", "Title"],
		["Title  By: Artist - station.example", "Artist", "Title"],
		['"Title" by Artist from "Album"', "Artist", "Title"],
		['"Title" von Artist', "Artist", "Title"],
		["ARTIST~TITLE~ALBUM~1990~~284~2026-01-01~Station", "ARTIST", "TITLE"],
		["Artist - Title https://station.example/x", "Artist", "Title"],
		["Artist - Title - www.station.example", "Artist", "Title"],
		["Artist - Title (station.example)", "Artist", "Title"],
		["Artist - Title (feat. Guest)", "Artist", "Title (feat. Guest)"],
		["Artist - Title\u200b\u2063\0\0", "Artist", "Title"],
		["Simon &amp; Garfunkel - Don&#39;t", "Simon & Garfunkel", "Don't"],
		["R&B Hour - A&copy", "R&B Hour", "A&copy"],
		["Adele - Ad Break Blues", "Adele", "Ad Break Blues"],
		["Adverts - One Chord Wonders", "Adverts", "One Chord Wonders"],
	])("reads %j as artist %j and title %j", (icyTitle, artist, title) => {
		expect(parseFields({ icyTitle })).toEqual({ artist, title, coverUrl: null });
	});

	it.each([
		"",
		" - ",
		"Advertisement",
		"Advertisement_Start_Length=30",
		"Advertisement_Stop",
		"START_AD_BREAK_6000",
		"STOP ADBREAK 1",
		"AD 2",
		' - text="Spot Block End" amgTrackId="1" length="00:00:00"',
		'Station - text="More music" song_spot="T" MediaBaseId="0"',
	])("has nothing on air for the empty title or advertisement %j", (icyTitle) => {
		expect(parseFields({ icyTitle, icyUrl: "https://a.test/advertisement.jpg" })).toBeNull();
	});
});

describe("encodings", () => {
	it.each(["Été à Noël", "Кино", "坂本龍一 🎹"])("decodes the UTF-8 bytes of %j", (title) => {
		expect(parseFields({ icyTitle: readAsLatin1(title) })?.title).toBe(title);
	});

	it.each(["Été à Noël", "Motörhead", "Кино"])("keeps the decoded text %j", (title) => {
		expect(parseFields({ icyTitle: title })?.title).toBe(title);
	});
});

describe("covers", () => {
	it.each([
		["http://a.test/cover.JPG", "http://a.test/cover.JPG"],
		["https://a.test/cover.png?size=512", "https://a.test/cover.png?size=512"],
		["https://a.test/artist", null],
		["https://a.test/api?picture=cover.jpg", null],
		["&artist=A&title=B&picture=cover.jpg", null],
		["file:///cover.jpg", null],
		["", null],
	])("reads the StreamUrl %j as the cover %j", (icyUrl, coverUrl) => {
		expect(parseFields({ icyTitle: "A - B", icyUrl })?.coverUrl).toBe(coverUrl);
	});

	it.each([
		'A - text="B" song_spot="M" amgArtworkURL="https://a.test/c.jpg" length="00:03:00"',
		'title="B",artist="A",url="https://a.test/c.jpg"',
	])("takes the cover from the attributes of %j", (icyTitle) => {
		expect(parseFields({ icyTitle })?.coverUrl).toBe("https://a.test/c.jpg");
	});

	it("adds a cover that arrives after its title", () => {
		const coverUrl = "https://a.test/2.jpg";
		expect(parseFields({ icyUrl: coverUrl })).toEqual({ ...PREVIOUS, coverUrl });
	});
});

describe("ID3", () => {
	it("keeps a title whole when the artist has its own frame", () => {
		expect(parseFields({ id3Title: "Suite - Prélude", id3Artist: "Bach" })).toMatchObject({
			title: "Suite - Prélude",
			artist: "Bach",
		});
	});

	it("splits a title that also holds the artist", () => {
		expect(parseFields({ id3Title: "A - B" })).toMatchObject({ artist: "A", title: "B" });
	});

	it("keeps the previous title after an event without one", () => {
		expect(parseFields({})).toBe(PREVIOUS);
	});
});

describe("fuzzing", () => {
	const fragments = [
		" - ",
		'"',
		'text="',
		'title="',
		"~",
		" By: ",
		" by ",
		"&#",
		"(a.",
		"www.",
		" ",
	];
	const hostileText = fc
		.array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: "binary" })), {
			size: "medium",
		})
		.map((parts) => parts.join(""));

	function expectWellFormed(onAir: OnAir | null): void {
		expect(onAir?.title).not.toBe("");
		expect(onAir?.artist).not.toBe("");
		expect(onAir?.coverUrl ?? "http://").toMatch(/^https?:\/\//);
	}

	it("gives null or a non-empty title for any fields", () => {
		const field = fc.option(hostileText);
		const metadata = fc.record({
			icyTitle: field,
			icyUrl: field,
			id3Title: field,
			id3Artist: field,
		});
		const property = fc.property(metadata, (fields) => expectWellFormed(parseFields(fields)));
		fc.assert(property, { seed: 6, numRuns: 500 });
	});

	it("gives null or a non-empty title for any bytes in an ICY block", () => {
		const property = fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
			const parts = [Buffer.of(0, 16), Buffer.from("StreamTitle='"), bytes, Buffer.from("';")];
			const events = new IcyReader(1).readChunk(Buffer.concat(parts, 2 + 256));
			expect(events).toHaveLength(1);
			expectWellFormed(parseFields(events[0] as StreamMetadata));
		});
		fc.assert(property, { seed: 7, numRuns: 1000 });
	});

	it.each(fragments)("bounds a title of 100,000 repetitions of %j", (fragment) => {
		const onAir = parseFields({ icyTitle: `"x${fragment.repeat(100_000)}` });
		expect(onAir?.title.length ?? 0).toBeLessThanOrEqual(2048);
	});
});
