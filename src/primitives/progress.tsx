import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

const RING_STROKE_WIDTH = 2.5;

interface ProgressProps {
	/** From 0 to 1. */
	fraction: number;
	/** The accessibility label. Without one the indicator is decorative. */
	label?: string;
}

function getPercent(fraction: number): number {
	return Math.min(Math.max(fraction || 0, 0), 1) * 100;
}

function getAccessibilityProps({ fraction, label }: ProgressProps): ViewProps {
	if (label === undefined) {
		return {};
	}
	return {
		accessible: true,
		role: "progressbar",
		"aria-label": label,
		"aria-valuemin": 0,
		"aria-valuemax": 100,
		"aria-valuenow": Math.round(getPercent(fraction)),
	};
}

export function ProgressBar({
	height = 6,
	...props
}: ProgressProps & { height?: number }): ReactElement {
	return (
		<View {...getAccessibilityProps(props)} style={styles.track}>
			<View style={[styles.fill, { height, width: `${getPercent(props.fraction)}%` }]} />
		</View>
	);
}

interface ProgressRingProps extends ProgressProps {
	size?: number;
	/** Centered inside the ring. */
	children?: ReactNode;
}

export function ProgressRing({ size = 24, children, ...props }: ProgressRingProps): ReactElement {
	const { theme } = useUnistyles();
	const radius = (size - RING_STROKE_WIDTH) / 2;
	const circumference = 2 * Math.PI * radius;
	const circle = {
		cx: size / 2,
		cy: size / 2,
		r: radius,
		fill: "none",
		strokeWidth: RING_STROKE_WIDTH,
	};
	return (
		<View {...getAccessibilityProps(props)}>
			<View style={styles.ring}>
				<Svg width={size} height={size}>
					<Circle {...circle} stroke={theme.colors.divider} />
					<Circle
						{...circle}
						stroke={theme.colors.accent}
						strokeLinecap="round"
						strokeDasharray={[circumference, circumference]}
						strokeDashoffset={circumference * (1 - getPercent(props.fraction) / 100)}
					/>
				</Svg>
			</View>
			<View style={styles.ringContent}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		overflow: "hidden",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.divider,
	},
	fill: { borderRadius: theme.radius.full, backgroundColor: theme.colors.accent },
	ring: { transform: [{ rotate: "-90deg" }] },
	ringContent: { ...StyleSheet.absoluteFillObject, alignItems: "center", justifyContent: "center" },
}));
