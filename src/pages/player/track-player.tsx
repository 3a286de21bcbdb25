import { router } from "expo-router";
import { MessageText1, MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showTrackMenu } from "~/components/menus/track-menu";
import { TrackBackdrop } from "~/components/player/cover-backdrop";
import { formatQueueContext } from "~/components/player/format-queue-context";
import { SeekBar } from "~/components/player/seek-bar";
import { TrackHeading } from "~/components/player/track-heading";
import { TransportControls } from "~/components/player/transport-controls";
import { dismissAndOpen } from "~/components/screen/navigation";
import type { Track } from "~/core/models/track";
import { MoreGlyph } from "~/primitives/glyphs";
import { IconButton } from "~/primitives/icon-button";
import { joinDetails } from "~/state/format";
import { useIsBuffering } from "~/state/playback";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { useIsShortWindow } from "~/theme/use-is-short-window";
import { RepeatButton, ShuffleButton } from "./play-order-buttons";
import { PlayerLayout } from "./player-layout";
import { ShortcutButton, ShortcutRow } from "./player-shortcuts";
import { SleepTimerButton } from "./sleep-timer-button";

function getDelivery(track: Track): "local" | "downloaded" | "streaming" {
	if (track.downloadState === "done") {
		return "downloaded";
	}
	return track.isAvailableOffline ? "local" : "streaming";
}

export function TrackPlayer({ track }: { track: Track }): ReactElement {
	const { t } = useTranslation(["player", "lyrics", "common"]);
	const services = useServices();
	const context = useObservable(services.playback.queue, (queue) => queue.context);
	const delivery = useIsBuffering() ? t("buffering") : t(`delivery.${getDelivery(track)}`);
	return (
		<PlayerLayout
			caption={formatQueueContext(context)}
			backdrop={<TrackBackdrop track={track} />}
			menuButton={
				<IconButton
					icon={MoreGlyph}
					color="onCover"
					label={t("common:actions.moreFor", { name: track.title })}
					onPress={() => showTrackMenu(services, track, { openPage: dismissAndOpen })}
				/>
			}
		>
			<View>
				<TrackHeading track={track} />
				<SeekBar caption={joinDetails(track.format.toUpperCase(), delivery)} />
			</View>
			<TransportControls
				isCompact={useIsShortWindow()}
				leading={<ShuffleButton />}
				trailing={<RepeatButton />}
			/>
			<ShortcutRow>
				<ShortcutButton
					icon={MessageText1}
					label={t("lyrics:title")}
					onPress={() => router.navigate("/lyrics")}
				/>
				<SleepTimerButton />
				<ShortcutButton
					icon={MusicPlaylist}
					label={t("queue.title")}
					onPress={() => router.navigate("/queue")}
				/>
			</ShortcutRow>
		</PlayerLayout>
	);
}
