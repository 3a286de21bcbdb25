import { MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CoverBackdrop } from "~/components/player/cover-backdrop";
import { formatNowPlayingSubtitle } from "~/components/player/format-now-playing-subtitle";
import { CoverHeading } from "~/components/player/track-heading";
import { TransportControls } from "~/components/player/transport-controls";
import { StationFavoriteButton } from "~/components/radio/station-favorite-button";
import type { NowPlaying } from "~/core/playback/playback-mode";
import { getStationTile } from "~/core/radio/lettering-tile";
import type { RadioState } from "~/core/radio/radio-mode";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { useIsShortWindow } from "~/theme/use-is-short-window";
import { PlayerLayout } from "./player-layout";
import { ShortcutButton, ShortcutRow } from "./player-shortcuts";
import { SleepTimerButton } from "./sleep-timer-button";

interface LivePlayerProps {
	nowPlaying: NowPlaying;
	radio: RadioState;
}

export function LivePlayer({ nowPlaying, radio }: LivePlayerProps): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const hasQueue = useObservable(playback.queue, (queue) => queue.trackIds.length > 0);
	const { station } = radio;
	return (
		<PlayerLayout
			caption={t("liveRadio")}
			backdrop={<CoverBackdrop colors={getStationTile(station).colors} />}
		>
			<CoverHeading
				title={nowPlaying.title}
				subtitle={formatNowPlayingSubtitle(nowPlaying, radio)}
				trailing={<StationFavoriteButton station={station} size={26} color="onCover" />}
			/>
			<View style={styles.liveLine}>
				<View style={styles.rule} />
				{!radio.problem && (
					<Text variant="label" color="onCover" style={styles.liveLabel}>
						{t("live")}
					</Text>
				)}
				<View style={styles.rule} />
			</View>
			<TransportControls isCompact={useIsShortWindow()} canSkip={radio.canSkip} />
			<ShortcutRow>
				<SleepTimerButton />
				{hasQueue && (
					<ShortcutButton
						icon={MusicPlaylist}
						label={t("backToQueue")}
						onPress={() => {
							playback.activateQueueMode();
							playback.play();
						}}
					/>
				)}
			</ShortcutRow>
		</PlayerLayout>
	);
}

const styles = StyleSheet.create((theme) => ({
	liveLine: {
		minHeight: 32,
		flexDirection: "row",
		alignItems: "center",
	},
	rule: { flex: 1, height: 2, backgroundColor: theme.colors.onCoverTonal },
	liveLabel: { marginHorizontal: theme.space(1.5), letterSpacing: 1 },
}));
