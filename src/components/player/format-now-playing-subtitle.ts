import type { NowPlaying } from "~/core/playback/playback-mode";
import type { RadioState } from "~/core/radio/radio-mode";
import { i18n } from "~/i18n";
import { formatArtist, joinDetails } from "~/state/format";
import { getCountryName } from "~/state/radio";

/** Returns the line under the title. `radio` is null for a track. */
export function formatNowPlayingSubtitle(
	{ artist, album }: NowPlaying,
	radio: RadioState | null,
): string {
	if (!radio) {
		return formatArtist(artist);
	}
	if (radio.problem) {
		return i18n.t(`radio:problems.${radio.problem}`);
	}
	return joinDetails(artist, album) || getCountryName(radio.station.country);
}
