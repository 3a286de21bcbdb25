import { Next } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { NowPlaying } from "~/core/playback/playback-mode";
import { IconButton } from "~/primitives/icon-button";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { usePlayedFraction } from "~/state/playback";
import { useCurrentStation } from "~/state/radio";
import { useServices } from "~/state/services";
import { formatNowPlayingSubtitle } from "../player/format-now-playing-subtitle";
import { NowPlayingArtwork } from "../player/now-playing-artwork";
import { PlayPauseButton } from "../player/play-pause-button";

const COVER_SIZE = 44;
const MAXIMUM_FONT_SCALE = 1.4;

interface MiniPlayerBarProps {
	nowPlaying: NowPlaying;
	onOpen: () => void;
	/** Names the accessibility action that replaces the drag. */
	moveLabel: string;
	onMove: () => void;
}

export function MiniPlayerBar({
	nowPlaying,
	onOpen,
	moveLabel,
	onMove,
}: MiniPlayerBarProps): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const radio = useCurrentStation();
	const subtitle = formatNowPlayingSubtitle(nowPlaying, radio);
	const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAXIMUM_FONT_SCALE };
	return (
		<View style={styles.bar}>
			<Pressable
				aria-label={t("open", { name: [nowPlaying.title, subtitle].filter(Boolean).join(", ") })}
				accessibilityActions={[{ name: "move", label: moveLabel }]}
				onAccessibilityAction={onMove}
				onPress={onOpen}
				style={styles.main}
			>
				<NowPlayingArtwork size={COVER_SIZE} />
				<View style={styles.texts}>
					<Text {...textProps} variant="label">
						{nowPlaying.title}
					</Text>
					<View style={styles.subtitleLine}>
						{radio && !radio.problem && (
							<Text {...textProps} variant="caption" color="accent">
								{t("live")}
							</Text>
						)}
						<Text
							{...textProps}
							variant="secondary"
							color={radio?.problem ? "error" : "secondaryText"}
							style={styles.subtitle}
						>
							{subtitle}
						</Text>
					</View>
				</View>
			</Pressable>
			<PlayPauseButton />
			{(!radio || radio.canSkip) && (
				<IconButton icon={Next} isFilled label={t("next")} onPress={() => playback.next()} />
			)}
			{!radio && <ProgressLine />}
		</View>
	);
}

function ProgressLine(): ReactElement {
	const fraction = usePlayedFraction();
	return (
		<View style={styles.progressTrack}>
			<View style={[styles.progressFill, { width: `${fraction * 100}%` }]} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: theme.space(0.5),
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surface,
		boxShadow: theme.shadow.floating,
	},
	main: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		padding: theme.space(1),
		paddingRight: theme.space(0.5),
	},
	texts: { flex: 1 },
	subtitleLine: { flexDirection: "row", alignItems: "baseline", gap: theme.space(0.75) },
	subtitle: { flex: 1 },
	progressTrack: {
		position: "absolute",
		left: theme.space(1),
		right: theme.space(1),
		bottom: 0,
		pointerEvents: "none",
	},
	progressFill: { height: 2, borderRadius: 1, backgroundColor: theme.colors.accent },
}));
