import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Slider } from "react-native-awesome-slider";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { formatDuration } from "~/state/format";
import { useNowPlaying } from "~/state/playback";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { TOUCH_TARGET_SIZE } from "~/theme/themes";

const ACCESSIBILITY_STEP_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const TRACK_HEIGHT = 5;
const THUMB_WIDTH = 13;
const SLIDER_STYLE = { height: TOUCH_TARGET_SIZE, flex: 0, flexBasis: "auto" } as const;
const TRACK_STYLE = { borderRadius: TRACK_HEIGHT };
const NO_HIT_SLOP = { top: 0, bottom: 0 };
/** Leaves vertical drags to the screen around the slider. */
const HORIZONTAL_ACTIVATION: [number, number] = [-4, 4];
const renderNoBubble = (): null => null;

/** `caption` shows between the elapsed and the remaining time. */
export function SeekBar({ caption }: { caption?: string }): ReactElement {
	const { t } = useTranslation("player");
	const { theme } = useUnistyles();
	const { playback } = useServices();
	const durationMs = useNowPlaying()?.durationMs ?? 0;
	const playbackPositionMs = useObservable(playback.positionMs);
	const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
	const positionMs = scrubPositionMs ?? playbackPositionMs;
	const progress = useSharedValue(positionMs);
	const minimum = useSharedValue(0);
	const maximum = useSharedValue(durationMs);
	const isScrubbing = scrubPositionMs !== null;
	useEffect(() => {
		maximum.set(durationMs);
		if (!isScrubbing) {
			progress.set(playbackPositionMs);
		}
	}, [maximum, progress, durationMs, playbackPositionMs, isScrubbing]);

	// Slider builds a new gesture for each new prop, so its props keep their identity.
	const finishScrub = useCallback(
		(targetMs: number): void => {
			playback.seek(targetMs);
			setScrubPositionMs(null);
		},
		[playback],
	);
	const sliderTheme = useMemo(
		() => ({
			minimumTrackTintColor: theme.colors.onCover,
			maximumTrackTintColor: theme.colors.onCoverTonal,
			disableMinTrackTintColor: theme.colors.onCoverTonal,
		}),
		[theme],
	);
	const elapsedSeconds = Math.floor(positionMs / 1000);
	const durationSeconds = Math.floor(durationMs / 1000);
	const timeProps = {
		variant: "secondary",
		color: "onCoverSecondary",
		isTabular: true,
		maxFontSizeMultiplier: 1.3,
	} as const;

	return (
		<View>
			<View
				accessible
				// iOS derives no adjustable trait from role="slider".
				accessibilityRole="adjustable"
				aria-label={t("position")}
				aria-valuemin={0}
				aria-valuemax={durationSeconds}
				aria-valuenow={elapsedSeconds}
				aria-valuetext={t("positionValue", {
					position: formatDuration(positionMs),
					duration: formatDuration(durationMs),
				})}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={({ nativeEvent }) =>
					playback.seek(
						positionMs + (nativeEvent.actionName === "increment" ? 1 : -1) * ACCESSIBILITY_STEP_MS,
					)
				}
			>
				<Slider
					progress={progress}
					minimumValue={minimum}
					maximumValue={maximum}
					disable={durationMs === 0}
					onValueChange={setScrubPositionMs}
					onSlidingComplete={finishScrub}
					activeOffsetX={HORIZONTAL_ACTIVATION}
					panHitSlop={NO_HIT_SLOP}
					renderBubble={renderNoBubble}
					sliderHeight={TRACK_HEIGHT}
					thumbWidth={THUMB_WIDTH}
					theme={sliderTheme}
					containerStyle={TRACK_STYLE}
					style={SLIDER_STYLE}
				/>
			</View>
			<View style={styles.times}>
				<Text {...timeProps} aria-hidden style={styles.time}>
					{formatDuration(positionMs)}
				</Text>
				<Text {...timeProps} variant="caption" isTabular={false} numberOfLines={1}>
					{caption}
				</Text>
				<Text {...timeProps} aria-hidden style={[styles.time, styles.remainingTime]}>
					{durationMs > 0 && `-${formatDuration((durationSeconds - elapsedSeconds) * 1000)}`}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The times overlap the lower part of the slider's touch target.
	times: {
		flexDirection: "row",
		alignItems: "center",
		marginTop: -theme.space(1.5),
		pointerEvents: "none",
	},
	time: { flex: 1 },
	remainingTime: { textAlign: "right" },
}));
