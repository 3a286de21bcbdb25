import { Heart } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Track } from "~/core/models/track";
import { playHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { formatArtist } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useIsShortWindow } from "~/theme/use-is-short-window";

const MAXIMUM_FONT_SCALE = 1.5;

interface CoverHeadingProps {
	title: string;
	subtitle: string;
	/** An IconButton. */
	trailing: ReactNode;
}

/** The title and subtitle under a large cover. */
export function CoverHeading({ title, subtitle, trailing }: CoverHeadingProps): ReactElement {
	const isShortWindow = useIsShortWindow();
	return (
		<View style={styles.heading}>
			<View style={styles.texts}>
				<Text
					role="heading"
					variant={isShortWindow ? "section" : "resourceTitle"}
					color="onCover"
					numberOfLines={2}
					maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
				>
					{title}
				</Text>
				<Text
					variant={isShortWindow ? "callout" : "body"}
					color="onCoverSecondary"
					numberOfLines={1}
					maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
				>
					{subtitle}
				</Text>
			</View>
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

export function TrackHeading({ track }: { track: Track }): ReactElement {
	const { t } = useTranslation("player");
	const { library } = useServices();
	const toggleFavorite = (): void => {
		playHaptic("selection");
		runAction(() => library.setFavorite(track.id, !track.isFavorite));
	};
	return (
		<CoverHeading
			title={track.title}
			subtitle={formatArtist(track.artist)}
			trailing={
				<IconButton
					icon={Heart}
					size={26}
					color="onCover"
					isFilled={track.isFavorite}
					label={t(track.isFavorite ? "removeFavorite" : "addFavorite")}
					onPress={toggleFavorite}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: { flexDirection: "row", alignItems: "center", gap: theme.space(1) },
	texts: { flex: 1, gap: 2 },
	// Aligns the icon, instead of its touch target, with the cover's edge.
	trailing: { marginRight: -theme.space(1) },
}));
