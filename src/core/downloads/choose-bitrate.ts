import type { Track } from "../models/track";
import type { Settings } from "../settings/settings";

export type DownloadQuality = Settings["downloadQuality"];

export const QUALITY_BITRATES_KBPS = { high: 320, medium: 192, low: 128 } as const;

/** For a source that can transcode. Returns null when the original file should be transferred. */
export function chooseBitrateKbps(
	track: Pick<Track, "sizeBytes" | "durationMs">,
	quality: DownloadQuality,
	isDecodable: boolean,
): number | null {
	if (quality === "original") {
		return isDecodable ? null : QUALITY_BITRATES_KBPS.high;
	}
	const bitrateKbps = QUALITY_BITRATES_KBPS[quality];
	const isOriginalSmaller =
		track.sizeBytes !== null && track.sizeBytes <= estimateSizeBytes(track, bitrateKbps);
	return isDecodable && isOriginalSmaller ? null : bitrateKbps;
}

export function estimateSizeBytes(track: Pick<Track, "durationMs">, bitrateKbps: number): number {
	return Math.round((track.durationMs * bitrateKbps) / 8);
}
