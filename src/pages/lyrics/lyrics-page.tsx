import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BottomControls } from "~/components/player/bottom-controls";
import { TrackBackdrop } from "~/components/player/cover-backdrop";
import { CoverHeader } from "~/components/player/cover-header";
import { LightStatusBar } from "~/components/player/light-status-bar";
import { NothingPlayingPage } from "~/components/player/nothing-playing-page";
import { SeekBar } from "~/components/player/seek-bar";
import { TransportControls } from "~/components/player/transport-controls";
import type { Track } from "~/core/models/track";
import { MoreGlyph } from "~/primitives/glyphs";
import { IconButton } from "~/primitives/icon-button";
import { Spinner } from "~/primitives/spinner";
import { formatArtist } from "~/state/format";
import { useNowPlaying } from "~/state/playback";
import { useServices } from "~/state/services";
import { LyricsBody } from "./lyrics-body";
import { showLyricsMenu } from "./lyrics-menu";
import { useLyrics } from "./use-lyrics";
import { useOnlineLyricsFetch } from "./use-online-lyrics-fetch";

export function LyricsPage(): ReactElement {
	const { t } = useTranslation("lyrics");
	const insets = useSafeAreaInsets();
	const track = useNowPlaying()?.track;
	if (!track) {
		return <NothingPlayingPage title={t("title")} />;
	}
	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
			<LightStatusBar />
			<TrackBackdrop track={track} />
			<View style={styles.scrim} />
			<TrackLyrics key={track.id} track={track} />
			<BottomControls style={styles.controls}>
				<SeekBar />
				<TransportControls isCompact />
			</BottomControls>
		</View>
	);
}

function TrackLyrics({ track }: { track: Track }): ReactElement {
	const { t } = useTranslation("lyrics");
	const { lyrics: lyricsService } = useServices();
	const query = useLyrics(track);
	const origin = query.data?.origin;
	const onlineFetch = useOnlineLyricsFetch(track, origin !== undefined);
	const isRefetching = origin !== undefined && onlineFetch.isPending;
	const menuButton = origin && (
		<IconButton
			icon={MoreGlyph}
			color="onCover"
			label={t("menu")}
			onPress={() => showLyricsMenu({ lyricsService, track, origin, onFetch: onlineFetch.start })}
		/>
	);
	return (
		<>
			<CoverHeader
				title={track.title}
				caption={isRefetching ? t("fetch.pending") : formatArtist(track.artist)}
				closeLabel={t("close")}
				menuButton={isRefetching ? <Spinner color="onCover" /> : menuButton}
			/>
			<View style={styles.body}>
				<LyricsBody track={track} query={query} onlineFetch={onlineFetch} />
			</View>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.coverBackground },
	// Darkens the gradient until the dimmed lines have a contrast of 4.5.
	scrim: {
		...StyleSheet.absoluteFillObject,
		backgroundColor: theme.colors.coverBackground,
		opacity: 0.5,
	},
	body: {
		flex: 1,
		overflow: "hidden",
		marginTop: theme.space(0.5),
		borderTopWidth: StyleSheet.hairlineWidth,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderColor: theme.colors.onCoverTonal,
	},
	controls: { paddingHorizontal: theme.space(3), paddingBottom: theme.space(1.5) },
}));
