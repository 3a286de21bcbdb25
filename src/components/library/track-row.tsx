import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isTrackPlayable, type Track } from "~/core/models/track";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { useIsOnline } from "~/state/device";
import { formatArtist, formatDuration, joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { playCollectionFrom, type TrackCollection } from "~/state/track-collection";
import { useObservable } from "~/state/use-observable";
import { TrackCover } from "../cover/library-covers";
import { ListRow, type ListRowProps, MenuButton } from "../list-row";
import { showTrackMenu, type TrackMenuOptions } from "../menus/track-menu";
import { DownloadRingButton } from "./download-ring-button";
import { getTrackState, isDownloadPending, TRACK_STATE_ICONS } from "./track-state";

interface TrackRowProps {
	track: Track;
	/** A tap queues `collection` and plays from `index`. */
	collection: TrackCollection;
	index: number;
	/** Follows the artist, such as "31 MB". */
	note?: string;
	menuOptions?: TrackMenuOptions;
}

/** Returns the behavior that every layout of a track's row shares. */
function useTrackRowProps({
	track,
	collection,
	index,
	note,
	menuOptions,
}: TrackRowProps): ListRowProps {
	const { t } = useTranslation("library");
	const services = useServices();
	const isPlayable = isTrackPlayable(track, useIsOnline());
	const isCurrent = useObservable(
		services.playback.nowPlaying,
		(nowPlaying) => nowPlaying?.mode === "queue" && nowPlaying.track?.id === track.id,
	);
	const state = t(`trackState.${isPlayable ? getTrackState(track) : "unavailableOffline"}`);
	const openMenu = (): void => showTrackMenu(services, track, menuOptions);
	return {
		title: track.title,
		"aria-label": [
			track.title,
			formatArtist(track.artist),
			note,
			state,
			isCurrent && t("trackState.current"),
		]
			.filter(Boolean)
			.join(", "),
		isActive: isCurrent,
		isDimmed: !isPlayable,
		onPress: () =>
			isPlayable
				? playCollectionFrom(services, collection, track.id, index)
				: showToast(t("unplayable", { title: track.title }), { isError: true }),
		onLongPress: openMenu,
		trailing: isDownloadPending(track) ? (
			<DownloadRingButton name={track.title} trackIds={[track.id]} />
		) : (
			<MenuButton name={track.title} onPress={openMenu} />
		),
	};
}

export function TrackRow(props: TrackRowProps): ReactElement {
	const { track, note } = props;
	return (
		<ListRow
			{...useTrackRowProps(props)}
			leading={<TrackCover track={track} />}
			subtitleIcon={<Icon {...TRACK_STATE_ICONS[getTrackState(track)]} size={14} />}
			subtitle={joinDetails(formatArtist(track.artist), note)}
		/>
	);
}

/** Shows the track number in place of the cover, and the artist only when it is not the album's. */
export function AlbumTrackRow({
	albumArtist,
	...props
}: TrackRowProps & { albumArtist: string | null }): ReactElement {
	const { track } = props;
	const state = getTrackState(track);
	return (
		<ListRow
			{...useTrackRowProps(props)}
			prefix={
				<Text variant="callout" color="secondaryText" isTabular style={styles.number}>
					{track.trackNumber ?? "–"}
				</Text>
			}
			subtitle={track.artist === albumArtist ? undefined : formatArtist(track.artist)}
			detail={
				<View style={styles.detail}>
					{(state === "downloaded" || state === "failed") && (
						<Icon {...TRACK_STATE_ICONS[state]} size={16} />
					)}
					{track.durationMs > 0 && (
						<Text variant="callout" color="secondaryText" isTabular>
							{formatDuration(track.durationMs)}
						</Text>
					)}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	number: { minWidth: 20 },
	detail: { flexDirection: "row", alignItems: "center", gap: theme.space(1) },
}));
