import type { ReactElement } from "react";
import { useNowPlaying } from "~/state/playback";
import { useCurrentStation } from "~/state/radio";
import { TrackCover } from "../cover/library-covers";
import { StationArtwork } from "../radio/station-artwork";

interface NowPlayingArtworkProps {
	size: number;
	hasShadow?: boolean;
}

export function NowPlayingArtwork(props: NowPlayingArtworkProps): ReactElement | null {
	const track = useNowPlaying()?.track;
	const radio = useCurrentStation();
	if (radio) {
		return <StationArtwork {...props} station={radio.station} coverUrl={radio.onAir?.coverUrl} />;
	}
	return track ? <TrackCover {...props} track={track} /> : null;
}
