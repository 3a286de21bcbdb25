import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LightStatusBar } from "~/components/player/light-status-bar";
import { NothingPlayingPage } from "~/components/player/nothing-playing-page";
import { goBack } from "~/components/screen/navigation";
import { useNowPlaying } from "~/state/playback";
import { useCurrentStation } from "~/state/radio";
import { DismissibleView } from "./dismissible-view";
import { LivePlayer } from "./live-player";
import { TrackPlayer } from "./track-player";

export function PlayerPage(): ReactElement {
	const { t } = useTranslation("player");
	const nowPlaying = useNowPlaying();
	const radio = useCurrentStation();
	if (!nowPlaying) {
		return <NothingPlayingPage title={t("title")} />;
	}
	return (
		<DismissibleView onDismiss={goBack}>
			<LightStatusBar />
			{nowPlaying.track ? (
				<TrackPlayer track={nowPlaying.track} />
			) : (
				radio && <LivePlayer nowPlaying={nowPlaying} radio={radio} />
			)}
		</DismissibleView>
	);
}
