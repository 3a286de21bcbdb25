import { getExtension } from "../utilities/paths";

export const AUDIO_FORMATS = [
	"mp3",
	"flac",
	"aac",
	"m4a",
	"ogg",
	"opus",
	"wav",
	"wma",
	"aiff",
	"alac",
] as const;

export type AudioFormat = (typeof AUDIO_FORMATS)[number];

const FORMAT_BY_EXTENSION = new Map<string, AudioFormat>([
	...AUDIO_FORMATS.map((format): [string, AudioFormat] => [format, format]),
	["aif", "aiff"],
]);

/** Returns null for an unsupported extension. ALAC in an ".m4a" file gives "m4a". */
export function getFormatFromFileName(fileName: string): AudioFormat | null {
	return FORMAT_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}

/** The extension by which the phone's player recognizes the container. */
export function getFileExtension(format: AudioFormat): string {
	return format === "alac" ? "m4a" : format;
}
