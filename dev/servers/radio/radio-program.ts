import { join } from "node:path";
import { loadFakeFiles } from "../../demo/load-fake-files";
import type { FakeFile } from "../fake-library";

const MUSIC_DIRECTORY = join(__dirname, "../../demo-library/catalog");
const ID3_HEADER_BYTES = 10;
const SONGS_BEFORE_ADVERTISEMENT = 3;

export interface ProgramItem {
	streamTitle: string;
	cover: Uint8Array | null;
	/** MP3 frames. All items have the same sample rate, so they can follow each other. */
	audio: Buffer;
	durationMs: number;
}

/** Drops the ID3 tag and the Xing frame, from which a player would take the stream's length. */
function extractAudioFrames(bytes: Uint8Array): Buffer {
	const file = Buffer.from(bytes);
	const tagBytes = file.subarray(6, ID3_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0);
	const xingOffset = ID3_HEADER_BYTES + tagBytes;
	const frameSync = file.subarray(xingOffset, xingOffset + 2);
	return file.subarray(file.indexOf(frameSync, xingOffset + 2));
}

function createSongItem({ bytes, tags, cover }: FakeFile): ProgramItem {
	return {
		streamTitle: `${tags?.artist} - ${tags?.title}`,
		cover: cover ?? null,
		audio: extractAudioFrames(bytes),
		durationMs: tags?.durationMs ?? 0,
	};
}

/** The demo songs, with one advertisement break among them. */
export async function loadRadioProgram(): Promise<ProgramItem[]> {
	const files = await loadFakeFiles(MUSIC_DIRECTORY);
	const items = files.filter((file) => file.tags).map(createSongItem);
	const advertisement = {
		...(items.at(-1) as ProgramItem),
		streamTitle: "START_AD_BREAK_22000",
		cover: null,
	};
	items.splice(SONGS_BEFORE_ADVERTISEMENT, 0, advertisement);
	return items;
}
