import { ArrowCircleDown, Cloud, Driver, Mobile, Warning2 } from "iconsax-react-nativejs";
import type { Track } from "~/core/models/track";
import type { IconProps } from "~/primitives/icon";

export const TRACK_STATE_ICONS = {
	local: { icon: Mobile, color: "secondaryText" },
	cloud: { icon: Cloud, color: "secondaryText" },
	server: { icon: Driver, color: "secondaryText" },
	downloaded: { icon: ArrowCircleDown, color: "accent", isFilled: true },
	failed: { icon: Warning2, color: "error" },
} satisfies Record<string, IconProps>;

export function getTrackState(track: Track): keyof typeof TRACK_STATE_ICONS {
	if (track.downloadState === "done") {
		return "downloaded";
	}
	return track.downloadState === "failed" ? "failed" : track.sourceKind;
}

export function isDownloadPending(track: Track): boolean {
	return track.downloadState === "queued" || track.downloadState === "downloading";
}
