import { colord } from "colord";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { Track } from "~/core/models/track";
import { useCoverColors } from "~/state/covers";
import { getCoverGradient, getFallbackGradient } from "~/theme/cover-colors";

/** In percent. Keeps the edges of a black cover visible against its own gradient. */
const MINIMUM_LIGHTNESS = 26;

function raiseLightness(color: string): string {
	const hsl = colord(color).toHsl();
	return colord({ ...hsl, l: Math.max(hsl.l, MINIMUM_LIGHTNESS) }).toHex();
}

/** Fills its parent with a gradient on which the `onCover` colors are legible. */
export function CoverBackdrop({ colors }: { colors: readonly string[] }): ReactElement {
	const { theme } = useUnistyles();
	const gradient = useMemo(() => getCoverGradient(colors.map(raiseLightness)), [colors]);
	return (
		<LinearGradient
			colors={[...gradient, theme.colors.coverBackground]}
			locations={[0, 0.6, 1]}
			style={StyleSheet.absoluteFill}
		/>
	);
}

export function TrackBackdrop({ track }: { track: Track }): ReactElement {
	const coverColors = useCoverColors(track.coverRef);
	const fallbackKey = track.albumKey ?? track.title;
	return (
		<CoverBackdrop
			colors={track.coverRef === null ? getFallbackGradient(fallbackKey) : coverColors}
		/>
	);
}
