import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { StyleSheet as NativeStyleSheet } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getStationTile } from "~/core/radio/lettering-tile";
import type { Station } from "~/core/radio/station";
import { parseHttpUrl } from "~/core/utilities/http-url";
import { Text } from "~/primitives/text";
import { FADE_DURATION_MS } from "~/theme/motion";
import { STATION_LOGOS } from "../../../assets/stations";
import { CoverFrame, ROW_COVER_SIZE } from "../cover/cover";

interface StationArtworkProps {
	station: Station;
	/** The cover of what is on air, which replaces the logo. */
	coverUrl?: string | null;
	size?: number;
	hasShadow?: boolean;
}

/** Shows the first that loads of the cover, the station's logo and a lettering tile. */
export function StationArtwork({
	station,
	coverUrl = null,
	size = ROW_COVER_SIZE,
	hasShadow,
}: StationArtworkProps): ReactElement {
	const [failedSources, setFailedSources] = useState<readonly (string | number)[]>([]);
	const [loadedSource, setLoadedSource] = useState<string | number | null>(null);
	const logoUrl = parseHttpUrl(station.logoUrl ?? "")?.href;
	const logo = STATION_LOGOS.get(station.id) ?? logoUrl;
	const source = [coverUrl, logo].find((entry) => entry && !failedSources.includes(entry));
	return (
		<CoverFrame size={size} hasShadow={hasShadow}>
			<LetteringTile station={station} size={size} />
			{source && (
				<Image
					source={source}
					recyclingKey={station.id}
					accessibilityLabel=""
					contentFit={source === logoUrl ? "contain" : "cover"}
					transition={FADE_DURATION_MS}
					onLoad={() => setLoadedSource(source)}
					onError={() => setFailedSources((sources) => [...sources, source])}
					style={[
						NativeStyleSheet.absoluteFill,
						source === logoUrl && source === loadedSource && OPAQUE_BACKGROUND,
					]}
				/>
			)}
		</CoverFrame>
	);
}

/** Directory logos are often transparent or not square, and are drawn for white pages. */
const OPAQUE_BACKGROUND = { backgroundColor: "white" };

function LetteringTile({ station, size }: { station: Station; size: number }): ReactElement {
	const { text, colors, fontScale } = getStationTile(station);
	return (
		<>
			<LinearGradient
				colors={colors}
				start={[0, 0]}
				end={[1, 1]}
				style={NativeStyleSheet.absoluteFill}
			/>
			<Text
				variant="screenTitle"
				color="onCover"
				allowFontScaling={false}
				numberOfLines={1}
				style={styles.lettering(size * fontScale)}
			>
				{text}
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	lettering: (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.3 }),
});
