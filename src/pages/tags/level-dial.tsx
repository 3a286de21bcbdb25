import { Microphone2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { type LevelSample, RECORDING_DURATION_MS } from "~/core/enrichment/song-identifier";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import { SNAP_SPRING } from "~/theme/motion";

const DIAL_SIZE = 208;
const DISC_SIZE = 80;
const BAR_INNER_RADIUS = 72;
const MIN_BAR_LENGTH = 2;
const MAX_BAR_LENGTH = 28;
const BAR_COUNT = 60;
const BAR_DURATION_MS = RECORDING_DURATION_MS / BAR_COUNT;
const BAR_INDEXES = Array.from({ length: BAR_COUNT }, (_, index) => index);
/** Music spans a narrow range of levels, so the dial shows this much below the loudest one. */
const VISIBLE_LEVEL_RANGE = 0.3;
const STATIC_INTENSITY = 0.4;
const HALOS = [
	{ minScale: 1.25, maxScale: 1.65, opacity: 0.1 },
	{ minScale: 1.12, maxScale: 1.34, opacity: 0.18 },
];

interface LevelDialProps {
	samples: readonly LevelSample[];
	/** Fills the dial and replaces the microphone with a spinner. */
	isRecorded: boolean;
	label: string;
}

/** Draws the recording clockwise as a ring of bars, which is also its progress. */
export function LevelDial({ samples, isRecorded, label }: LevelDialProps): ReactElement {
	const { theme } = useUnistyles();
	const isMotionReduced = useReducedMotion();
	const minLevel =
		Math.max(...samples.map(({ level }) => level), VISIBLE_LEVEL_RANGE) - VISIBLE_LEVEL_RANGE;
	const getIntensity = (sample: LevelSample | undefined): number =>
		isMotionReduced
			? STATIC_INTENSITY
			: Math.max((sample?.level ?? 0) - minLevel, 0) / VISIBLE_LEVEL_RANGE;
	const lastSample = samples.at(-1);
	const elapsedMs = isRecorded ? RECORDING_DURATION_MS : (lastSample?.elapsedMs ?? 0);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={RECORDING_DURATION_MS / 1000}
			aria-valuenow={Math.floor(Math.min(elapsedMs, RECORDING_DURATION_MS) / 1000)}
			style={styles.dial}
		>
			<View style={styles.bars}>
				<Svg width={DIAL_SIZE} height={DIAL_SIZE}>
					{BAR_INDEXES.map((index) => {
						const startMs = index * BAR_DURATION_MS;
						const isElapsed = startMs < elapsedMs;
						const sample =
							samples.find((candidate) => candidate.elapsedMs >= startMs) ?? lastSample;
						return (
							<Bar
								key={index}
								index={index}
								intensity={isElapsed ? getIntensity(sample) : 0}
								color={isElapsed ? theme.colors.accent : theme.colors.divider}
							/>
						);
					})}
				</Svg>
			</View>
			{HALOS.map((halo) => (
				<Halo
					key={halo.opacity}
					{...halo}
					intensity={getIntensity(isRecorded ? undefined : lastSample)}
				/>
			))}
			<View style={styles.disc}>
				{isRecorded ? (
					<Spinner color="onFilled" />
				) : (
					<Icon icon={Microphone2} size={34} color="onFilled" isFilled />
				)}
			</View>
		</View>
	);
}

function Bar({
	index,
	intensity,
	color,
}: {
	index: number;
	intensity: number;
	color: string;
}): ReactElement {
	const angle = (index / BAR_COUNT) * 2 * Math.PI;
	const center = DIAL_SIZE / 2;
	const outerRadius =
		BAR_INNER_RADIUS + MIN_BAR_LENGTH + intensity * (MAX_BAR_LENGTH - MIN_BAR_LENGTH);
	return (
		<Line
			x1={center + Math.sin(angle) * BAR_INNER_RADIUS}
			y1={center - Math.cos(angle) * BAR_INNER_RADIUS}
			x2={center + Math.sin(angle) * outerRadius}
			y2={center - Math.cos(angle) * outerRadius}
			stroke={color}
			strokeWidth={4}
			strokeLinecap="round"
		/>
	);
}

function Halo({
	minScale,
	maxScale,
	opacity,
	intensity,
}: (typeof HALOS)[number] & { intensity: number }): ReactElement {
	const { theme } = useUnistyles();
	const scale = minScale + intensity * (maxScale - minScale);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withSpring(scale, SNAP_SPRING) }],
	}));
	return (
		<Animated.View
			style={[
				{
					position: "absolute",
					width: DISC_SIZE,
					height: DISC_SIZE,
					borderRadius: DISC_SIZE / 2,
					backgroundColor: theme.colors.accent,
					opacity,
				},
				animatedStyle,
			]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: "center", justifyContent: "center" },
	bars: { position: "absolute" },
	disc: {
		width: DISC_SIZE,
		height: DISC_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.accent,
	},
}));
