import { ArrowCircleDown, Warning2 } from "iconsax-react-nativejs";
import { SOURCE_ICONS } from "~/components/sources/source-icons";
import type { Track } from "~/core/models/track";
import type { IconProps } from "~/primitives/icon";

export const TRACK_STATE_ICONS = {
	local: { icon: SOURCE_ICONS.local, color: "secondaryText" },
	cloud: { icon: SOURCE_ICONS.cloud, color: "secondaryText" },
	server: { icon: SOURCE_ICONS.server, color: "secondaryText" },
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
