import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Services } from "~/core/create-services";
import type { Track } from "~/core/models/track";
import { i18n } from "~/i18n";
import { Text } from "~/primitives/text";
import {
	formatArtist,
	formatBytes,
	formatCount,
	formatDate,
	formatDuration,
	formatSourceName,
} from "~/state/format";
import { TrackCover } from "../cover/library-covers";
import { getTrackState } from "../library/track-state";
import { SheetBody, SheetHeader } from "../sheets/sheet-parts";
import { openSheet } from "../sheets/sheet-stack";

const t = i18n.getFixedT(null, "library");

export function showTrackDetails({ sources }: Services, track: Track): void {
	const source = sources.list.get().find((candidate) => candidate.id === track.sourceId);
	const details = [
		["source", source && formatSourceName(source)],
		["availability", t(`trackState.${getTrackState(track)}`)],
		["format", track.format.toUpperCase()],
		["size", track.sizeBytes && formatBytes(track.sizeBytes)],
		["duration", track.durationMs && formatDuration(track.durationMs)],
		["album", track.album],
		["albumArtist", track.albumArtist],
		["genre", track.genre],
		["year", track.year],
		["plays", formatCount(track.playCount)],
		["added", formatDate(track.addedAt)],
		["file", track.path],
	] as const;
	openSheet(t("menu.details"), () => (
		<>
			<SheetHeader
				title={track.title}
				subtitle={formatArtist(track.artist)}
				leading={<TrackCover track={track} />}
			/>
			<SheetBody>
				{details
					.filter(([, value]) => value)
					.map(([name, value]) => (
						<View key={name} accessible style={styles.row}>
							<Text variant="callout" color="secondaryText">
								{t(`details.${name}`)}
							</Text>
							<Text variant="callout" style={styles.value}>
								{value}
							</Text>
						</View>
					))}
			</SheetBody>
		</>
	));
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", gap: theme.space(3) },
	value: { flex: 1, textAlign: "right" },
}));
