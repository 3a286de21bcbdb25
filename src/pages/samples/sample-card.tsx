import { router } from "expo-router";
import { ArrowUp2 } from "iconsax-react-nativejs";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/cover/library-covers";
import { BufferingRing } from "~/components/player/buffering-ring";
import { TrackBackdrop } from "~/components/player/cover-backdrop";
import { SquareSlot } from "~/components/player/square-slot";
import { TrackHeading } from "~/components/player/track-heading";
import type { Track } from "~/core/models/track";
import { Button } from "~/primitives/button";
import { PlayGlyph } from "~/primitives/glyphs";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { useScreenInsets } from "~/state/layout";
import { useIsBuffering, useIsPaused, useNowPlaying, usePlayedFraction } from "~/state/playback";
import { useServices } from "~/state/services";
import { useBatchedTrack } from "~/state/use-batched-track";
import { useIsShortWindow } from "~/theme/use-is-short-window";

/** The page's header floats over the cards. */
export const HEADER_HEIGHT = 64;
const BADGE_DIAMETER = 72;

interface SampleCardProps {
	clipTrack: Track;
	index: number;
	isCurrent: boolean;
	height: number;
}

export const SampleCard = memo(function SampleCard({
	clipTrack,
	index,
	isCurrent,
	height,
}: SampleCardProps): ReactElement {
	const { t } = useTranslation("samples");
	const { samples, playback } = useServices();
	const insets = useScreenInsets();
	const isShortWindow = useIsShortWindow();
	const track = useBatchedTrack(clipTrack.id).data ?? clipTrack;
	const nowPlaying = useNowPlaying();
	const isPaused = useIsPaused();
	const isBuffering = useIsBuffering();
	const isSampling = isCurrent && nowPlaying?.mode === "samples";
	const isFullTrack = isCurrent && !isSampling && nowPlaying?.track?.id === track.id;
	const isAudible = (isSampling || isFullTrack) && !isPaused;
	const hasBadge = isCurrent && (!isAudible || isBuffering);
	const togglePlayback = (): void =>
		isSampling || isFullTrack ? playback.togglePlayback() : samples.selectClip(index);
	const padding = { paddingTop: insets.top + HEADER_HEIGHT, paddingBottom: insets.bottom };

	return (
		<View aria-hidden={!isCurrent} style={[styles.card, { height }, padding]}>
			<TrackBackdrop track={track} />
			<View style={styles.content(isShortWindow)}>
				<Pressable
					aria-label={t(isAudible ? "pause" : "play", { title: track.title })}
					onPress={togglePlayback}
					style={styles.cover}
				>
					<SquareSlot>
						{(size) => (
							<>
								<View style={hasBadge ? styles.dimmedCover : undefined}>
									<TrackCover track={track} size={size} hasShadow />
								</View>
								{hasBadge && <StateBadge isBuffering={isAudible} />}
							</>
						)}
					</SquareSlot>
				</Pressable>
				<TrackHeading track={track} />
				<View style={styles.progressTrack}>{(isSampling || isFullTrack) && <ProgressFill />}</View>
				{isFullTrack ? (
					<Button
						label={t("openPlayer")}
						icon={ArrowUp2}
						variant="onCoverTonal"
						onPress={() => router.navigate("/player")}
					/>
				) : (
					<Button
						label={t("playFull")}
						icon={PlayGlyph}
						variant="onCover"
						onPress={() => {
							samples.selectClip(index);
							samples.playFullTrack();
						}}
					/>
				)}
			</View>
		</View>
	);
});

function StateBadge({ isBuffering }: { isBuffering: boolean }): ReactElement {
	return (
		<View style={styles.badge}>
			{isBuffering ? (
				<BufferingRing diameter={40} color="coverBackground" />
			) : (
				<Icon icon={PlayGlyph} size={32} color="coverBackground" />
			)}
		</View>
	);
}

function ProgressFill(): ReactElement {
	const { t } = useTranslation("samples");
	const percent = usePlayedFraction() * 100;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("progress")}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(percent)}
		>
			<View style={[styles.progressFill, { width: `${percent}%` }]} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { backgroundColor: theme.colors.coverBackground },
	content: (isShortWindow: boolean) => ({
		flex: 1,
		gap: theme.space(isShortWindow ? 1.5 : 2.5),
		paddingHorizontal: theme.space(3),
		paddingBottom: theme.space(isShortWindow ? 2 : 4),
	}),
	cover: { flex: 1 },
	dimmedCover: { opacity: 0.55 },
	badge: {
		position: "absolute",
		width: BADGE_DIAMETER,
		height: BADGE_DIAMETER,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.onCover,
		boxShadow: theme.shadow.cover,
	},
	progressTrack: {
		height: 4,
		overflow: "hidden",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.onCoverTonal,
	},
	progressFill: {
		height: 4,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.onCover,
	},
}));
