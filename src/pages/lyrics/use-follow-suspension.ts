import { useEffect, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { useServices } from "~/state/services";

export const FOLLOW_RESUME_DELAY_MS = 3000;

interface FollowSuspension {
	isFollowing: boolean;
	resumeFollowing: () => void;
	scrollHandlers: Pick<ScrollViewProps, "onScrollBeginDrag" | "onScrollEndDrag">;
}

/** Following stops while the user scrolls, and resumes a moment after the finger lifts. */
export function useFollowSuspension(): FollowSuspension {
	const { clock } = useServices().platform;
	const [phase, setPhase] = useState<"following" | "dragging" | "released">("following");
	useEffect(() => {
		if (phase === "released") {
			return clock.setTimer(() => setPhase("following"), FOLLOW_RESUME_DELAY_MS);
		}
	}, [clock, phase]);
	return {
		isFollowing: phase === "following",
		resumeFollowing: () => setPhase("following"),
		scrollHandlers: {
			onScrollBeginDrag: () => setPhase("dragging"),
			onScrollEndDrag: () => setPhase("released"),
		},
	};
}
