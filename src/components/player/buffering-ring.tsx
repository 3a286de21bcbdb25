import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "~/theme/themes";

const STROKE_WIDTH = 2.5;
const ROTATION_DURATION_MS = 900;

interface BufferingRingProps {
	diameter: number;
	color: ColorName;
}

/** Surrounds an icon, which the platform's fixed-size spinner cannot. */
export function BufferingRing({ diameter, color }: BufferingRingProps): ReactElement {
	const { t } = useTranslation("player");
	const { theme } = useUnistyles();
	const angle = useSharedValue(0);
	useEffect(() => {
		const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
		angle.set(withRepeat(rotation, -1));
	}, [angle]);
	const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.value}deg` }] }));
	const radius = (diameter - STROKE_WIDTH) / 2;
	return (
		<Animated.View accessible role="progressbar" aria-label={t("buffering")} style={rotationStyle}>
			<Svg width={diameter} height={diameter}>
				<Circle
					cx={diameter / 2}
					cy={diameter / 2}
					r={radius}
					fill="none"
					stroke={theme.colors[color]}
					strokeWidth={STROKE_WIDTH}
					strokeLinecap="round"
					strokeDasharray={[Math.PI * radius * 1.3, Math.PI * diameter]}
				/>
			</Svg>
		</Animated.View>
	);
}
