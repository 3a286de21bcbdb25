import { createHash } from "node:crypto";
import { createCoverImage, createMp3, createTagPatch } from "@dev/testing/audio-fixtures";
import { createEncodedAudio, ENCODED_DURATION_MS, runFfmpeg } from "@dev/testing/encoded-audio";
import fc from "fast-check";
import { LyricsContentType, TimestampFormat, updateBuffer } from "music-metadata";
import { AUDIO_FORMATS, type AudioFormat } from "../models/audio-format";
import type { RandomAccessFile } from "../utilities/random-access-file";
import { areBytesEqual } from "./bytes";
import { createMemoryFile } from "./memory-file";
import { type FileTags, readEmbeddedCover, readTags } from "./read-tags";

const NAMES = { title: "Café 灯", artist: "AC/DC", album: "Costa Lenta" };
const CODECS = {
	mp3: "mp3",
	flac: "flac",
	aac: "aac",
	m4a: "aac",
	ogg: "vorbis",
	opus: "opus",
	wav: "pcm",
	wma: "wma",
	aiff: "pcm",
	alac: "alac",
};
const NOISE_INPUT = "-f lavfi -i anoisesrc=duration=60:seed=1:amplitude=0.3";

function readBytes(bytes: Uint8Array, format: AudioFormat): Promise<FileTags> {
	return readTags(createMemoryFile(bytes), format);
}

async function measureRead(bytes: Uint8Array, format: AudioFormat) {
	const counts = { requestCount: 0, byteCount: 0 };
	const file: RandomAccessFile = {
		sizeBytes: bytes.length,
		read(range) {
			counts.requestCount += 1;
			counts.byteCount += range.length;
			return createMemoryFile(bytes).read(range);
		},
	};
	return { ...(await readTags(file, format)), ...counts };
}

async function createLargeCover(sizeBytes: number, color = "red"): Promise<Uint8Array> {
	const cover = new Uint8Array(sizeBytes).fill(7);
	cover.set(await createCoverImage(color));
	return cover;
}

test.each(AUDIO_FORMATS)("reads the tags, codec and duration of %s", async (format) => {
	const bytes = createEncodedAudio(format, { ...NAMES, genre: "Latin", track: 3 });

	const { tags, coverFingerprint, lyrics } = await readBytes(bytes, format);

	expect(tags).toMatchObject({ ...NAMES, genre: "Latin", trackNumber: 3, codec: CODECS[format] });
	expect(Math.abs(tags.durationMs - ENCODED_DURATION_MS)).toBeLessThan(150);
	expect({ coverFingerprint, lyrics }).toEqual({ coverFingerprint: null, lyrics: [] });
});

test("reads the album artist, year, disc number and compilation flag", async () => {
	const options = { albumArtist: "Various", year: 1999, discNumber: 2, isCompilation: true };

	expect((await readBytes(await createMp3(options), "mp3")).tags).toMatchObject(options);
});

test("gives null for absent and blank tags", async () => {
	const { tags } = await readBytes(await createMp3({ title: "  " }), "mp3");

	expect(tags).toMatchObject({ title: null, artist: null, year: null, durationMs: 3000 });
});

test("joins repeated artist tags", async () => {
	const bytes = await updateBuffer(createEncodedAudio("flac"), {
		native: { ARTIST: ["Ana", "Bo"] },
	});

	expect((await readBytes(bytes, "flac")).tags.artist).toBe("Ana;Bo");
});

test("completes an ID3v2 tag without names from the ID3v1 tag", async () => {
	const id3v1 = Buffer.from(`TAG${"Old title".padEnd(30, "\0")}Old artist`.padEnd(128, "\0"));
	const bytes = Buffer.concat([await createMp3({ genre: "Folk" }), id3v1]);

	expect((await readBytes(bytes, "mp3")).tags).toMatchObject({
		title: "Old title",
		artist: "Old artist",
	});
});

test.each(["mp3", "flac", "ogg", "opus", "m4a", "wma"] as const)(
	"reads embedded LRC with its offset from %s",
	async (format) => {
		const lyricsText = "[offset:+500]\n[00:01.00][00:03.00]Chorus\n[00:02.00]Verse";
		const bytes = await updateBuffer(createEncodedAudio(format), createTagPatch({ lyricsText }));

		expect((await readBytes(bytes, format)).lyrics).toEqual([
			{ timeMs: 500, text: "Chorus" },
			{ timeMs: 1500, text: "Verse" },
			{ timeMs: 2500, text: "Chorus" },
		]);
	},
);

test("prefers a SYLT frame to plain lyrics", async () => {
	const contentType = LyricsContentType.lyrics;
	const bytes = await updateBuffer(await createMp3(), {
		lyrics: [
			{
				contentType,
				timeStampFormat: TimestampFormat.notSynchronized,
				text: "Plain",
				syncText: [],
			},
			{
				contentType,
				timeStampFormat: TimestampFormat.milliseconds,
				syncText: [{ timestamp: 1200, text: "One line" }],
			},
		],
	});

	expect((await readBytes(bytes, "mp3")).lyrics).toEqual([{ timeMs: 1200, text: "One line" }]);
});

test.each(["mp3", "flac", "m4a"] as const)(
	"skips a 500 KB cover in %s, and reads it on demand",
	async (format) => {
		const cover = await createLargeCover(500_000);
		const bytes = await updateBuffer(
			runFfmpeg(NOISE_INPUT, `audio.${format}`),
			createTagPatch({ ...NAMES, cover }),
		);

		const result = await measureRead(bytes, format);

		expect(result.coverFingerprint).not.toBeNull();
		expect(result.requestCount).toBeLessThanOrEqual(3);
		expect(result.byteCount).toBeLessThan(100_000);
		const embeddedCover = await readEmbeddedCover(createMemoryFile(bytes), format);
		expect(embeddedCover && areBytesEqual(embeddedCover, cover)).toBe(true);
	},
);

test("gives equal fingerprints only to equal covers, across formats", async () => {
	const getFingerprint = async (format: AudioFormat, color: string): Promise<string | null> => {
		const patch = createTagPatch({ cover: await createLargeCover(100_000, color) });
		return (await readBytes(await updateBuffer(createEncodedAudio(format), patch), format))
			.coverFingerprint;
	};

	expect(await getFingerprint("mp3", "red")).toBe(await getFingerprint("ogg", "red"));
	expect(await getFingerprint("mp3", "red")).not.toBe(await getFingerprint("mp3", "blue"));
});

test("reads the tags beside a 50 MB cover without fetching or offering it", async () => {
	const bytes = await createMp3({ ...NAMES, cover: await createLargeCover(50_000_000) });

	const result = await measureRead(bytes, "mp3");

	expect(result).toMatchObject({ tags: NAMES, coverFingerprint: null });
	expect(result.byteCount).toBeLessThan(100_000);
});

test.each([
	["raw AAC", "aac", "-b:a 128k"],
	["VBR MP3 without a Xing header", "mp3", "-q:a 2 -write_xing 0"],
	["CBR MP3 without an Info header", "mp3", "-b:a 128k -write_xing 0"],
	["Opus", "opus", "-b:a 160k"],
] as const)(
	"finds the duration of %s from a small part of the file",
	async (_, format, options) => {
		const result = await measureRead(
			runFfmpeg(`${NOISE_INPUT} ${options}`, `audio.${format}`),
			format,
		);

		expect(Math.abs(result.tags.durationMs - 60_000)).toBeLessThan(1200);
		expect(result.requestCount).toBeLessThanOrEqual(7);
		expect(result.byteCount).toBeLessThan(250_000);
	},
);

test.each(["flac", "m4a", "ogg"] as const)(
	"reads %s content that has an MP3 extension",
	async (format) => {
		const { tags } = await readBytes(createEncodedAudio(format, NAMES), "mp3");

		expect(tags).toMatchObject({ ...NAMES, codec: CODECS[format] });
	},
);

test.each(AUDIO_FORMATS)("rejects a file named %s that is not audio", async (format) => {
	const randomBytes = ["a", "b", "c"].map((seed) =>
		createHash("shake128", { outputLength: 50_000 }).update(seed).digest(),
	);
	const contents = [
		new Uint8Array(),
		Buffer.from("<html>Sign in</html>"),
		await createCoverImage("red"),
		...randomBytes,
	];

	for (const bytes of contents) {
		await expect(readBytes(bytes, format)).rejects.toThrow();
	}
});

test("rejects an MP3 that ends with its tag", async () => {
	const bytes = await createMp3(NAMES);

	await expect(readBytes(bytes.subarray(0, bytes.indexOf(0xff)), "mp3")).rejects.toThrow(
		"no audio",
	);
});

test.each(AUDIO_FORMATS)(
	"gives a valid duration or an error for truncated or damaged %s",
	async (format) => {
		const original = createEncodedAudio(format, NAMES);
		const damage = fc.array(fc.tuple(fc.nat(600), fc.nat(255)), { maxLength: 4 });

		const property = fc.asyncProperty(fc.nat(original.length), damage, async (length, edits) => {
			const bytes = original.slice(0, length);
			for (const [offset, value] of edits) {
				bytes[offset] = value;
			}
			const result = await readBytes(bytes, format).catch((error: Error) => error);
			return "tags" in result
				? Number.isSafeInteger(result.tags.durationMs)
				: result.message !== "";
		});

		await fc.assert(property, { seed: 2, numRuns: 40 });
	},
);

test.each([1, 2])("passes the error of read %d through unchanged", async (failingReadNumber) => {
	const file = createMemoryFile(
		await createMp3({ ...NAMES, cover: await createLargeCover(100_000) }),
	);
	const error = new Error("The connection was reset.");
	let readCount = 0;
	const read: RandomAccessFile["read"] = (range) =>
		++readCount === failingReadNumber ? Promise.reject(error) : file.read(range);

	await expect(readTags({ ...file, read }, "mp3")).rejects.toBe(error);
});
