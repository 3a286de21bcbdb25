import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { DemoAlbum, DemoTrack } from "@dev/demo/demo-album";
import { encodeAudio } from "@dev/demo/encode-audio";
import { PHONE_ALBUMS } from "@dev/demo/phone-albums";
import { PROVIDER_ALBUMS } from "@dev/demo/provider-albums";
import { renderCover } from "@dev/demo/render-cover";
import { synthesizeMusic } from "@dev/demo/synthesize-music";
import { type AudioFixtureOptions, createTagPatch } from "@dev/testing/audio-fixtures";
import { updateBuffer } from "music-metadata";
import { type AudioFormat, getFileExtension } from "~/core/models/audio-format";

const OUTPUT_DIRECTORY = join(__dirname, "../demo-library");
const DEFAULT_DURATION_SECONDS = 22;
const MAX_FILE_TITLE_LENGTH = 36;

/** The phone has this track only as an untagged file, which song identification can name. */
const UNTAGGED_TRACK: DemoTrack = { title: "Faro" };
const UNTAGGED_PATH = "phone/Music/Unsorted/track07";

/** `basePath` has no extension. */
async function writeAudioFile(
	basePath: string,
	samples: Float32Array,
	format: AudioFormat,
	tags: AudioFixtureOptions,
): Promise<void> {
	const path = join(OUTPUT_DIRECTORY, `${basePath}.${getFileExtension(format)}`);
	await mkdir(dirname(path), { recursive: true });
	if (format === "aiff") {
		// music-metadata does not write AIFF.
		const { title, artist, album, albumArtist, genre, year, trackNumber } = tags;
		const metadata = { title, artist, album, genre, album_artist: albumArtist };
		encodeAudio(samples, format, path, { ...metadata, date: year, track: trackNumber });
	} else {
		await writeFile(
			path,
			await updateBuffer(encodeAudio(samples, format, path), createTagPatch(tags)),
		);
	}
}

async function writeSiblingFile(
	path: string,
	content: Uint8Array | string | undefined,
): Promise<void> {
	if (content !== undefined) {
		await writeFile(join(OUTPUT_DIRECTORY, path), content);
	}
}

function describeTrack(
	album: DemoAlbum,
	track: DemoTrack,
	trackNumber: number,
): AudioFixtureOptions {
	return {
		title: track.title,
		artist: track.artist ?? album.artist,
		album: album.title,
		albumArtist: album.artist,
		genre: album.genre,
		year: album.year,
		trackNumber,
		discNumber: track.discNumber,
		isCompilation: track.artist === undefined ? undefined : true,
	};
}

/** File names are ASCII, because file systems and Git disagree on Unicode normalization. */
function toFileName(text: string): string {
	const asciiText = text.replaceAll("ø", "o").replaceAll("ð", "d").normalize("NFD");
	return asciiText
		.replace(/[^\w &,-]/g, "")
		.slice(0, MAX_FILE_TITLE_LENGTH)
		.trim();
}

function getBasePath(parentDirectory: string, tags: AudioFixtureOptions): string {
	return join(
		parentDirectory,
		toFileName(`${tags.albumArtist}`),
		toFileName(`${tags.album}`),
		tags.discNumber === undefined ? "" : `Disc ${tags.discNumber}`,
		`${String(tags.trackNumber).padStart(2, "0")} ${toFileName(`${tags.title}`)}`,
	);
}

function synthesizeTrack(track: DemoTrack): Float32Array {
	return synthesizeMusic(track.title, track.durationSeconds ?? DEFAULT_DURATION_SECONDS);
}

async function writeCatalogTrack(track: DemoTrack, tags: AudioFixtureOptions): Promise<void> {
	const basePath = getBasePath("catalog", tags);
	await writeAudioFile(basePath, synthesizeTrack(track), "mp3", tags);
	await writeSiblingFile(`${basePath}.lrc`, track.lyricsFile ?? track.embeddedLyrics);
}

async function writeAlbum(album: DemoAlbum): Promise<void> {
	const cover = await renderCover(album);
	for (const [index, track] of album.tracks.entries()) {
		const discTracks = album.tracks.filter(({ discNumber }) => discNumber === track.discNumber);
		const tags = describeTrack(album, track, discTracks.indexOf(track) + 1);
		const basePath = getBasePath(album.parentDirectory, tags);
		const storedTags = album.isIncomplete
			? { ...tags, genre: undefined, year: undefined }
			: {
					...tags,
					cover: album.hasEmbeddedCover ? cover : undefined,
					lyricsText: track.embeddedLyrics,
				};
		await writeAudioFile(basePath, synthesizeTrack(track), track.format ?? "mp3", storedTags);
		await writeSiblingFile(`${basePath}.lrc`, track.lyricsFile);
		if (!album.isIncomplete && !album.hasEmbeddedCover) {
			await writeSiblingFile(join(dirname(basePath), "cover.jpg"), cover);
		}
		if (index < (album.catalogTrackCount ?? 0)) {
			await writeCatalogTrack(track, { ...tags, cover });
		}
	}
}

async function writeUntaggedTrack(album: DemoAlbum): Promise<void> {
	await writeAudioFile(UNTAGGED_PATH, synthesizeTrack(UNTAGGED_TRACK), "mp3", {});
	const tags = describeTrack(album, UNTAGGED_TRACK, album.tracks.length + 1);
	await writeCatalogTrack(UNTAGGED_TRACK, { ...tags, cover: await renderCover(album) });
}

async function generateDemoLibrary(): Promise<void> {
	await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
	for (const album of [...PHONE_ALBUMS, ...PROVIDER_ALBUMS]) {
		await writeAlbum(album);
	}
	await writeUntaggedTrack(PHONE_ALBUMS[0] as DemoAlbum);
}

void generateDemoLibrary();
