import { type AudioFormat, getFileExtension, getFormatFromFileName } from "../models/audio-format";
import type { Track } from "../models/track";
import type { Configuration } from "../platform/configuration";

type OperatingSystem = Pick<Configuration, "operatingSystem" | "operatingSystemVersion">;

/** ALAC is listed because ExoPlayer plays silence, without an error, on a device that lacks it. */
const UNSUPPORTED_ON_ANDROID: readonly AudioFormat[] = ["wma", "aiff", "alac"];

function canIosPlayOgg(version: string): boolean {
	const [major = 0, minor = 0] = version.split(".").map(Number);
	return major > 18 || (major === 18 && minor >= 4);
}

export function canPlayFormat(format: AudioFormat, system: OperatingSystem): boolean {
	if (system.operatingSystem === "android") {
		return !UNSUPPORTED_ON_ANDROID.includes(format);
	}
	if (format === "ogg" || format === "opus") {
		return canIosPlayOgg(system.operatingSystemVersion);
	}
	return format !== "wma";
}

/** An ".m4a" file holds AAC or ALAC, which only its codec tells apart. */
export function getTrackFormat(track: Pick<Track, "format" | "codec">): AudioFormat {
	return track.codec === "alac" ? "alac" : track.format;
}

/** The format of a download or a cached copy, which can be a transcode of the track. */
export function getCopyFormat(track: Pick<Track, "format" | "codec">, path: string): AudioFormat {
	const isOriginal = path.endsWith(`.${getFileExtension(track.format)}`);
	return (isOriginal ? null : getFormatFromFileName(path)) ?? getTrackFormat(track);
}
