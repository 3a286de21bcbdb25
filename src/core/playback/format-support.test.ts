import { expect, test } from "@jest/globals";
import { AUDIO_FORMATS } from "../models/audio-format";
import { canPlayFormat, getCopyFormat } from "./format-support";

test.each([
	["android", "36", ["wma", "aiff", "alac"]],
	["ios", "18.3.2", ["ogg", "opus", "wma"]],
	["ios", "18.4", ["wma"]],
	["ios", "18.10", ["wma"]],
	["ios", "26.0", ["wma"]],
] as const)("%s %s cannot play %j", (operatingSystem, operatingSystemVersion, expectedFormats) => {
	const system = { operatingSystem, operatingSystemVersion };
	expect(AUDIO_FORMATS.filter((format) => !canPlayFormat(format, system))).toEqual(expectedFormats);
});

test("a copy has the track's format unless its extension names a transcode", () => {
	const track = { format: "m4a", codec: "alac" } as const;
	expect([getCopyFormat(track, "a/1.m4a"), getCopyFormat(track, "a/1.mp3")]).toEqual([
		"alac",
		"mp3",
	]);
});
