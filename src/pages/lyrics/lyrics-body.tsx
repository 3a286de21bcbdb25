import type { UseQueryResult } from "@tanstack/react-query";
import { Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Lyrics } from "~/core/models/lyrics";
import type { Track } from "~/core/models/track";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { describeError } from "~/state/run-action";
import { LyricsMessage } from "./lyrics-message";
import { MissingLyrics } from "./missing-lyrics";
import { SyncedLyrics } from "./synced-lyrics";
import type { OnlineLyricsFetch } from "./use-online-lyrics-fetch";

const SKELETON_LINE_WIDTHS = ["82%", "64%", "90%", "48%", "74%"] as const;

interface LyricsBodyProps {
	track: Track;
	query: UseQueryResult<Lyrics | null>;
	onlineFetch: OnlineLyricsFetch;
}

export function LyricsBody({ track, query, onlineFetch }: LyricsBodyProps): ReactElement {
	const { t } = useTranslation(["lyrics", "common"]);
	if (query.isPending) {
		return (
			<View accessible role="progressbar" aria-label={t("common:loading")} style={styles.content}>
				{SKELETON_LINE_WIDTHS.map((width) => (
					<View key={width} style={[styles.skeletonLine, { width }]} />
				))}
			</View>
		);
	}
	if (query.isError) {
		return (
			<LyricsMessage icon={Warning2} title={t("loadFailed")} message={describeError(query.error)}>
				<Button
					label={t("common:actions.retry")}
					variant="onCover"
					isLoading={query.isFetching}
					onPress={() => query.refetch()}
				/>
			</LyricsMessage>
		);
	}
	if (query.data === null) {
		return <MissingLyrics track={track} onlineFetch={onlineFetch} />;
	}

	const { kind, origin, lines } = query.data;
	const footer = (
		<Text variant="secondary" color="onCoverSecondary" style={styles.origin}>
			{t(`origins.${origin}`)}
		</Text>
	);
	return kind === "synced" ? (
		<SyncedLyrics lines={lines} footer={footer} />
	) : (
		<ScrollView>
			<View style={styles.content}>
				{lines.map(({ text }, index) => (
					<Text key={index} variant="section" color="onCover" style={styles.plainLine}>
						{text}
					</Text>
				))}
				{footer}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: { paddingHorizontal: theme.space(3), paddingVertical: theme.space(2.5) },
	skeletonLine: {
		height: 24,
		marginBottom: theme.space(3),
		borderRadius: theme.radius.thumbnail,
		backgroundColor: theme.colors.onCoverTonal,
	},
	// The margin tells a new line from a wrapped one, and an empty line separates verses.
	plainLine: { minHeight: theme.space(1.5), marginBottom: theme.space(1.25) },
	origin: { marginTop: theme.space(3) },
}));
