import type { IAudioMetadata } from "music-metadata";
import { MAX_TAG_LENGTH, type RecordingDto } from "../catalog.dto.js";

export type RecordingTags = Omit<RecordingDto, "cover" | "lyrics">;

/** Extracts tags that the app's validation accepts. Throws when a required one is missing. */
export function readTags({ common, format }: IAudioMetadata): RecordingTags {
	if (!format.duration || !Number.isFinite(format.duration)) {
		throw new Error("The file contains no readable audio");
	}
	const title = cleanText(common.title);
	const artist = cleanText(common.getArtist()) ?? cleanText(common.albumArtist);
	if (!title || !artist) {
		throw new Error(`The ${title ? "artist" : "title"} tag is missing`);
	}
	return {
		title,
		artist,
		album: cleanText(common.album),
		albumArtist: cleanText(common.albumArtist),
		genre: cleanText(common.genres?.[0]),
		year: keepInRange(common.year, 1000, 2100),
		trackNumber: keepInRange(common.trackNumber, 1, 999),
		durationMs: Math.round(format.duration * 1000),
	};
}

function cleanText(text: string | undefined): string | null {
	return text?.replaceAll("\0", " ").trim().normalize().slice(0, MAX_TAG_LENGTH) || null;
}

function keepInRange(value: number | null | undefined, min: number, max: number): number | null {
	return value && Number.isInteger(value) && value >= min && value <= max ? value : null;
}
