import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Station } from "~/core/radio/station";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { getCountryName, useStationPlayback } from "~/state/radio";
import { createStationLabel, StationActivityIcon } from "./station-activity";
import { StationArtwork } from "./station-artwork";
import { StationFavoriteButton } from "./station-favorite-button";

const RING_OFFSET = 4;

interface StationTileProps {
	station: Station;
	/** The list that next and previous step through. */
	stations: readonly Station[];
	size: number;
}

export function StationTile({ station, stations, size }: StationTileProps): ReactElement {
	const { t } = useTranslation("radio");
	const { current, togglePlayback } = useStationPlayback(station, stations);
	const isOn = current !== null && current.status !== "paused";
	const problem = current?.problem;
	const subtitle = problem ? t(`problems.${problem}`) : getCountryName(station.country);
	return (
		<View style={{ width: size }}>
			<Pressable
				aria-label={createStationLabel(station, subtitle, current)}
				onPress={togglePlayback}
			>
				<View>
					<StationArtwork station={station} size={size} />
					{isOn && <View style={styles.ring} />}
				</View>
				<View style={styles.texts}>
					<Text variant="label" color={current && !problem ? "accent" : "text"} numberOfLines={2}>
						{station.name}
					</Text>
					<View style={styles.subtitleLine}>
						{isOn && <StationActivityIcon isBuffering={current.status === "buffering"} />}
						<Text
							variant="secondary"
							style={styles.subtitle}
							color={problem ? "error" : undefined}
							numberOfLines={2}
						>
							{subtitle}
						</Text>
					</View>
				</View>
			</Pressable>
			<StationFavoriteButton station={station} size={18} color="onCover" style={styles.favorite} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	texts: { marginTop: theme.space(1) },
	subtitleLine: { flexDirection: "row", alignItems: "center", gap: theme.space(0.5) },
	subtitle: { flexShrink: 1 },
	ring: {
		position: "absolute",
		inset: -RING_OFFSET,
		borderWidth: 2,
		borderRadius: theme.radius.tile + RING_OFFSET / 2,
		borderColor: theme.colors.accent,
	},
	favorite: { position: "absolute", top: -theme.space(0.625), right: -theme.space(0.625) },
}));
