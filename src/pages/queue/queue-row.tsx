import { VolumeHigh } from "iconsax-react-nativejs";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/cover/library-covers";
import { getTrackState, TRACK_STATE_ICONS } from "~/components/library/track-state";
import { ListRow, ListRowSkeleton } from "~/components/list-row";
import { isTrackPlayable } from "~/core/models/track";
import { playHaptic } from "~/primitives/haptics";
import { Icon } from "~/primitives/icon";
import { showToast } from "~/primitives/toast";
import { useIsOnline } from "~/state/device";
import { formatArtist, formatDuration, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useBatchedTrack } from "~/state/use-batched-track";
import { removeEntry, showEntryMenu } from "./queue-actions";
import { SwipeToRemove } from "./swipe-to-remove";

interface QueueRowProps {
	entryId: number;
	trackId: number;
	isCurrent: boolean;
	height: number;
	dragHandle: ReactElement;
}

export function QueueRow({
	entryId,
	trackId,
	isCurrent,
	height,
	dragHandle,
}: QueueRowProps): ReactElement {
	const { t } = useTranslation(["player", "library"]);
	const { playback } = useServices();
	const isOnline = useIsOnline();
	const { data: track, isPending } = useBatchedTrack(trackId);
	const title = track?.title ?? t("queue.missingTrack");
	const remove = useCallback((): void => {
		playHaptic("drop");
		removeEntry(playback, entryId, title);
	}, [playback, entryId, title]);
	const swipeOffset = useSharedValue(0);
	const rowStyle = [styles.row, isCurrent && styles.currentRow, { height }];
	if (isPending) {
		return (
			<View style={rowStyle}>
				<ListRowSkeleton />
			</View>
		);
	}

	const isPlayable = Boolean(track && isTrackPlayable(track, isOnline));
	const artist = track ? formatArtist(track.artist) : undefined;
	const playEntry = (): void => {
		if (swipeOffset.get() !== 0) {
			return;
		}
		if (isPlayable) {
			playback.playQueueEntry(entryId);
		} else {
			showToast(track ? t("library:unplayable", { title }) : title, { isError: true });
		}
	};
	return (
		<SwipeToRemove offsetX={swipeOffset} onRemove={remove}>
			<View style={rowStyle}>
				<ListRow
					isSingleLine
					title={title}
					subtitle={joinDetails(artist, track?.durationMs && formatDuration(track.durationMs))}
					subtitleIcon={
						isCurrent ? (
							<Icon icon={VolumeHigh} size={14} color="accent" isFilled />
						) : (
							track && <Icon {...TRACK_STATE_ICONS[getTrackState(track)]} size={14} />
						)
					}
					leading={track && <TrackCover track={track} />}
					trailing={dragHandle}
					isActive={isCurrent}
					isDimmed={!isPlayable}
					aria-label={[title, artist, isCurrent && t("library:trackState.current")]
						.filter(Boolean)
						.join(", ")}
					accessibilityActions={[{ name: "remove", label: t("queue.remove") }]}
					onAccessibilityAction={remove}
					onPress={playEntry}
					onLongPress={track ? () => showEntryMenu(playback, entryId, track) : undefined}
				/>
			</View>
		</SwipeToRemove>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { justifyContent: "center" },
	currentRow: { backgroundColor: theme.colors.tonal },
}));
