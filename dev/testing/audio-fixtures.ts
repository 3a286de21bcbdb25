import type { FakeFile } from "@dev/servers/fake-library";
import { LyricsContentType, type TagPatch, TimestampFormat, updateBuffer } from "music-metadata";
import sharp from "sharp";
import { getBaseName } from "~/core/utilities/paths";

/** MPEG-1 layer III, 32 kbit/s, 48 kHz, mono. With empty side information it decodes to silence. */
const FRAME_HEADER = [0xff, 0xfb, 0x14, 0xc0];
const FRAME_LENGTH = 96;
const FRAME_DURATION_MS = 24;
const FRAME_DATA_OFFSET = 21;
const INFO_FRAME_AND_BYTE_COUNT_FLAGS = 3;

const DEFAULT_DURATION_MS = 3000;
const MODIFIED_AT = Date.UTC(2024, 0, 1);

export interface AudioFixtureOptions {
	title?: string;
	artist?: string;
	album?: string;
	albumArtist?: string;
	genre?: string;
	year?: number;
	trackNumber?: number;
	discNumber?: number;
	isCompilation?: boolean;
	/** The audio is a whole number of 24 ms frames, so a multiple of 3 s is exact. */
	durationMs?: number;
	/** A JPEG. */
	cover?: Uint8Array;
	/** LRC or plain text, which is embedded. */
	lyricsText?: string;
}

let lastFileId = 0;

/** Creates a silent MP3 of 4,000 bytes a second. An omitted tag is absent from the file. */
export function createMp3(options: AudioFixtureOptions = {}): Promise<Uint8Array> {
	const frames = createFrames(options.durationMs ?? DEFAULT_DURATION_MS, options.title ?? "");
	return updateBuffer(frames, createTagPatch(options), { padding: 0 });
}

/** Creates an MP3 for a fake provider. The title defaults to the file name. */
export async function createFakeFile(
	path: string,
	options: AudioFixtureOptions = {},
): Promise<FakeFile> {
	const title = options.title ?? getBaseName(path);
	lastFileId += 1;
	return {
		id: lastFileId,
		path,
		bytes: await createMp3({ ...options, title }),
		modifiedAt: MODIFIED_AT,
		tags: {
			title,
			artist: options.artist ?? null,
			album: options.album ?? null,
			albumArtist: options.albumArtist ?? null,
			genre: options.genre ?? null,
			year: options.year ?? null,
			trackNumber: options.trackNumber ?? null,
			discNumber: options.discNumber ?? null,
			isCompilation: options.isCompilation ?? false,
			durationMs: options.durationMs ?? DEFAULT_DURATION_MS,
			codec: "mp3",
		},
		cover: options.cover,
		lyricsText: options.lyricsText,
	};
}

/** Creates a square JPEG of one CSS color. */
export async function createCoverImage(color: string): Promise<Uint8Array> {
	const image = sharp({ create: { width: 64, height: 64, channels: 3, background: color } });
	return new Uint8Array(await image.jpeg().toBuffer());
}

export function createTagPatch(options: AudioFixtureOptions): TagPatch {
	const { genre, cover, lyricsText } = options;
	const lyricsEntry = {
		contentType: LyricsContentType.lyrics,
		timeStampFormat: TimestampFormat.notSynchronized,
		text: lyricsText,
		syncText: [],
	};
	return {
		title: options.title,
		artist: options.artist,
		album: options.album,
		albumArtist: options.albumArtist,
		genres: genre === undefined ? undefined : [genre],
		year: options.year,
		trackNumber: options.trackNumber,
		discNumber: options.discNumber,
		compilation: options.isCompilation,
		picture: cover && [{ format: "image/jpeg", type: "Cover (front)", data: cover }],
		lyrics: lyricsText === undefined ? undefined : [lyricsEntry],
	};
}

/** `marker` fills the frames' unused bytes, so that any range tells two fixtures apart. */
function createFrames(durationMs: number, marker: string): Uint8Array {
	const frameCount = Math.max(Math.round(durationMs / FRAME_DURATION_MS), 1);
	const frame = Buffer.alloc(FRAME_LENGTH);
	frame.set(FRAME_HEADER);
	frame.write(`#${marker}`, FRAME_DATA_OFFSET);
	const bytes = Buffer.alloc((frameCount + 1) * FRAME_LENGTH, frame);

	// The first frame is the Info header, which states the length.
	bytes.fill(0, FRAME_DATA_OFFSET, FRAME_LENGTH);
	bytes.write("Info", FRAME_DATA_OFFSET);
	bytes.writeUInt32BE(INFO_FRAME_AND_BYTE_COUNT_FLAGS, FRAME_DATA_OFFSET + 4);
	bytes.writeUInt32BE(frameCount, FRAME_DATA_OFFSET + 8);
	bytes.writeUInt32BE(bytes.length, FRAME_DATA_OFFSET + 12);
	return new Uint8Array(bytes);
}
