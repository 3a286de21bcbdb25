import { createCoverImage, createMp3, createTagPatch } from "@dev/testing/audio-fixtures";
import { createEncodedAudio, hashDecodedAudio, runFfmpeg } from "@dev/testing/encoded-audio";
import { parseBuffer, updateBuffer } from "music-metadata";
import { AUDIO_FORMATS, type AudioFormat } from "../models/audio-format";
import type { EditableTags, SourceTags } from "../models/track";
import { buildTaggedFile, isWritableFormat } from "./build-tagged-file";
import { encodeInteger } from "./bytes";
import { createMemoryFile } from "./memory-file";
import { readEmbeddedCover, readTags } from "./read-tags";

const WRITABLE_FORMATS = AUDIO_FORMATS.filter(isWritableFormat);
const OLD_METADATA = {
	title: "Old",
	artist: "Old artist",
	album: "Old album",
	genre: "Folk",
	track: 1,
};
const NEW_TAGS: EditableTags = {
	title: "Café 灯",
	artist: "AC/DC",
	album: "Costa Lenta",
	albumArtist: "Inés",
	genre: "Latin",
	year: 2022,
	trackNumber: 7,
};
const CLEARED_TAGS: EditableTags = {
	title: "Only",
	artist: null,
	album: null,
	albumArtist: null,
	genre: null,
	year: null,
	trackNumber: null,
};

async function readTagValues(bytes: Uint8Array, format: AudioFormat): Promise<SourceTags> {
	return (await readTags(createMemoryFile(bytes), format)).tags;
}

async function createLegacyMp3(
	majorVersion: number,
	flags: number,
	body: string,
): Promise<Uint8Array> {
	const audio = runFfmpeg("-f lavfi -i sine=duration=2 -id3v2_version 0", "audio.mp3");
	const header = [
		...Buffer.from("ID3"),
		majorVersion,
		0,
		flags,
		...encodeInteger(body.length, 4, 7),
	];
	return new Uint8Array([...header, ...Buffer.from(body, "latin1"), ...audio]);
}

function createV22Frame(id: string, body: string): string {
	return `${id}${String.fromCharCode(...encodeInteger(body.length, 3))}${body}`;
}

describe.each(WRITABLE_FORMATS)("%s", (format) => {
	let original: Uint8Array;
	beforeAll(async () => {
		const patch = createTagPatch({
			discNumber: 2,
			lyricsText: "La la",
			cover: await createCoverImage("red"),
		});
		original = await updateBuffer(createEncodedAudio(format, OLD_METADATA), {
			...patch,
			composers: ["Bo"],
		});
	});

	test("writes the seven tags and the cover, and the audio decodes as before", async () => {
		const cover = await createCoverImage("blue");

		const updated = await buildTaggedFile(original, format, NEW_TAGS, cover);

		expect(await readTagValues(updated, format)).toMatchObject({ ...NEW_TAGS });
		expect(await readEmbeddedCover(createMemoryFile(updated), format)).toEqual(cover);
		expect(hashDecodedAudio(updated, format)).toBe(hashDecodedAudio(original, format));
	});

	test("keeps the other tags and the cover", async () => {
		const { common } = await parseBuffer(await buildTaggedFile(original, format, NEW_TAGS));

		expect(common).toMatchObject({ composers: ["Bo"], discNumber: 2, lyrics: [{ text: "La la" }] });
		expect(common.picture?.map(({ data }) => data)).toEqual([await createCoverImage("red")]);
	});

	test("removes cleared tags", async () => {
		const updated = await buildTaggedFile(original, format, CLEARED_TAGS);

		expect(await readTagValues(updated, format)).toMatchObject({ ...CLEARED_TAGS });
	});
});

test("keeps the full date and the track total when their tags are not edited", async () => {
	const original = createEncodedAudio("flac", { title: "Old", date: "2001-05-17", track: "3/12" });

	const updated = await buildTaggedFile(original, "flac", {
		...CLEARED_TAGS,
		year: 2001,
		trackNumber: 4,
	});

	expect((await parseBuffer(updated)).common).toMatchObject({
		date: "2001-05-17",
		trackNumber: 4,
		trackTotal: 12,
	});
});

test("keeps a back cover when the front cover is replaced", async () => {
	const [front, back, replacement] = [
		await createCoverImage("red"),
		await createCoverImage("green"),
		await createCoverImage("blue"),
	];
	const original = await updateBuffer(await createMp3(), {
		picture: [
			{ format: "image/jpeg", type: "Cover (back)", description: "Back", data: back },
			{ format: "image/jpeg", type: "Cover (front)", data: front },
		],
	});

	const { common } = await parseBuffer(
		await buildTaggedFile(original, "mp3", NEW_TAGS, replacement),
	);

	expect(common.picture?.map(({ data }) => data)).toEqual([replacement, back]);
});

test("edits ID3v2.3 in its own version and keeps user-defined frames", async () => {
	const original = runFfmpeg(
		"-f lavfi -i sine=duration=2 -id3v2_version 3 -metadata SHELF=B4",
		"audio.mp3",
	);

	const updated = await buildTaggedFile(original, "mp3", NEW_TAGS);

	expect((await parseBuffer(updated)).native["ID3v2.3"]).toContainEqual({
		id: "TXXX:SHELF",
		value: "B4",
	});
	expect(hashDecodedAudio(updated, "mp3")).toBe(hashDecodedAudio(original, "mp3"));
});

test("upgrades ID3v2.2 with its comment, picture and user-defined frames", async () => {
	const cover = await createCoverImage("red");
	const frames = [
		createV22Frame("TT2", "\0Old"),
		createV22Frame("COM", "\0eng\0Ripped in 2003"),
		createV22Frame("TXX", "\0SHELF\0B4"),
		createV22Frame("PIC", `\0JPG\x03\0${Buffer.from(cover).toString("latin1")}`),
	];
	const original = await createLegacyMp3(2, 0, frames.join(""));

	const updated = await buildTaggedFile(original, "mp3", NEW_TAGS);

	expect((await parseBuffer(updated)).common).toMatchObject({
		title: NEW_TAGS.title,
		comments: [{ text: "Ripped in 2003" }],
		customTags: [{ name: "SHELF", value: "B4" }],
		picture: [{ format: "image/jpeg", data: cover }],
	});
	expect(hashDecodedAudio(updated, "mp3")).toBe(hashDecodedAudio(original, "mp3"));
});

test("edits an unsynchronised ID3v2.3 tag", async () => {
	const original = await createLegacyMp3(3, 0x80, "TCOM\0\0\0\x03\0\0\0\xff\0\xe9");

	const { common } = await parseBuffer(await buildTaggedFile(original, "mp3", NEW_TAGS));

	expect(common).toMatchObject({ title: NEW_TAGS.title, composers: ["ÿé"] });
});

test("a cleared tag does not come back from the ID3v1 tag", async () => {
	const original = runFfmpeg(
		"-f lavfi -i sine=duration=2 -write_id3v1 1 -metadata artist=Old -metadata genre=Folk -metadata track=2",
		"audio.mp3",
	);

	const updated = await buildTaggedFile(original, "mp3", CLEARED_TAGS);

	expect(await readTagValues(updated, "mp3")).toMatchObject({ ...CLEARED_TAGS });
});

test.each([
	["AIFF", "aiff", async () => createEncodedAudio("aiff")],
	[
		"an ID3v2.2 frame that has no later equivalent",
		"mp3",
		() => createLegacyMp3(2, 0, createV22Frame("XYZ", "data")),
	],
	["a truncated M4A", "m4a", async () => createEncodedAudio("m4a").subarray(0, 5000)],
	["a file that is not audio", "mp3", async () => Buffer.from("<html></html>")],
] as const)("refuses %s", async (_, format, createBytes) => {
	await expect(buildTaggedFile(await createBytes(), format, NEW_TAGS)).rejects.toMatchObject({
		code: "unsupportedFile",
	});
});
