import { type ReactElement, useId, useMemo } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { getStationTile } from "~/core/radio/lettering-tile";
import { useCoverColors } from "~/state/covers";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { getScreenTint, pickAccentColor } from "~/theme/cover-colors";

function useTintColors(coverRef: string | null | undefined): readonly string[] {
	const { playback, radio } = useServices();
	const currentCoverRef = useObservable(playback.nowPlaying, (nowPlaying) => nowPlaying?.coverRef);
	const station = useObservable(radio.current, (current) => current?.station);
	const coverColors = useCoverColors(coverRef ?? currentCoverRef ?? null);
	return station && !coverRef ? getStationTile(station).colors : coverColors;
}

/** A glow from the top corner, in the color of `coverRef`, else of what is playing. */
export function ScreenTint({ coverRef }: { coverRef?: string | null }): ReactElement {
	const { theme } = useUnistyles();
	const gradientId = useId();
	const coverColors = useTintColors(coverRef);
	const tint = useMemo(
		() => getScreenTint(pickAccentColor(coverColors) ?? theme.colors.defaultTint, theme),
		[coverColors, theme],
	);
	return (
		<View aria-hidden style={styles.container}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<Defs>
					<RadialGradient id={gradientId} cx={20} cy={0} r={100} gradientUnits="userSpaceOnUse">
						<Stop offset={0} stopColor={tint} stopOpacity={1} />
						<Stop offset={0.4} stopColor={tint} stopOpacity={0.65} />
						<Stop offset={0.75} stopColor={tint} stopOpacity={0.18} />
						<Stop offset={1} stopColor={tint} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width={100} height={100} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		height: 420,
		pointerEvents: "none",
	},
});
