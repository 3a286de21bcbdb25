import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { findCurrentLineIndex } from "~/core/lyrics/find-current-line";
import type { LyricLine } from "~/core/models/lyrics";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";
import { useFollowSuspension } from "./use-follow-suspension";

/** The current line rests this far down the viewport, so that more is ahead than behind. */
const CURRENT_LINE_ANCHOR = 0.3;
const PAUSE_SYMBOL = "• • •";

interface SyncedLyricsProps {
	lines: LyricLine[];
	footer: ReactNode;
}

export function SyncedLyrics({ lines, footer }: SyncedLyricsProps): ReactElement {
	const { t } = useTranslation("lyrics");
	const { playback } = useServices();
	const currentIndex = useObservable(playback.positionMs, (positionMs) =>
		findCurrentLineIndex(lines, positionMs),
	);
	const { isFollowing, resumeFollowing, scrollHandlers } = useFollowSuspension();
	const isMotionReduced = useReducedMotion();
	const scrollView = useRef<ScrollView>(null);
	const lineOffsets = useRef<number[]>([]);
	const [viewportHeight, setViewportHeight] = useState(0);

	const followCurrentLine = useCallback(
		(isAnimated: boolean): void => {
			if (isFollowing) {
				const lineOffset = lineOffsets.current[currentIndex] ?? 0;
				const y = Math.max(0, lineOffset - viewportHeight * CURRENT_LINE_ANCHOR);
				scrollView.current?.scrollTo({ y, animated: isAnimated });
			}
		},
		[currentIndex, isFollowing, viewportHeight],
	);
	useEffect(() => followCurrentLine(!isMotionReduced), [followCurrentLine, isMotionReduced]);

	return (
		<ScrollView
			{...scrollHandlers}
			ref={scrollView}
			testID="synced-lyrics"
			showsVerticalScrollIndicator={false}
			onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
			onContentSizeChange={() => followCurrentLine(false)}
		>
			<View style={[styles.lines, { paddingBottom: viewportHeight * CURRENT_LINE_ANCHOR }]}>
				{lines.map(({ timeMs, text }, index) => (
					<Pressable
						key={index}
						aria-label={text || t("instrumental")}
						aria-current={index === currentIndex}
						accessibilityState={{ selected: index === currentIndex }}
						accessibilityHint={t("seekHint")}
						onLayout={({ nativeEvent }) => {
							lineOffsets.current[index] = nativeEvent.layout.y;
						}}
						onPress={() => {
							playback.seek(timeMs ?? 0);
							resumeFollowing();
						}}
						style={styles.line}
					>
						<Text
							variant="resourceTitle"
							color="onCover"
							maxFontSizeMultiplier={1.6}
							style={index !== currentIndex && styles.inactiveText}
						>
							{text || PAUSE_SYMBOL}
						</Text>
					</Pressable>
				))}
				{footer}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	lines: { paddingHorizontal: theme.space(3), paddingTop: theme.space(1.5) },
	line: {
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: "center",
		paddingVertical: theme.space(1.25),
	},
	inactiveText: { opacity: 0.56 },
}));
