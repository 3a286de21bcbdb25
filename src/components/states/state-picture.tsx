import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";

const WAVE_OFFSETS = [18, 32, 46, 60, 74, 88];

/** Three fanned covers. The front one shows `icon`, or a sunset without one. */
export function StatePicture({ icon, size }: { icon?: IconComponent; size: number }): ReactElement {
	const sideSize = size * 0.8;
	const createSideStyle = (direction: number) => ({
		position: "absolute" as const,
		transform: [
			{ translateX: direction * size * 0.66 },
			{ translateY: size * 0.06 },
			{ rotate: `${direction * 12}deg` },
		],
	});
	return (
		<View aria-hidden style={styles.picture}>
			<View style={createSideStyle(-1)}>
				<Artwork size={sideSize} background="#0e3b43">
					{WAVE_OFFSETS.map((y, index) => (
						<Path
							key={y}
							d={`M-10 ${y}q15 -12 30 0t30 0t30 0t30 0`}
							fill="none"
							stroke="#7fe3d4"
							strokeWidth={2.5}
							opacity={1 - index * 0.13}
						/>
					))}
				</Artwork>
			</View>
			<View style={createSideStyle(1)}>
				<Artwork size={sideSize} background="#f1e4cc">
					<Circle cx={44} cy={38} r={24} fill="#d8412a" />
					<Rect x={48} y={42} width={38} height={40} fill="#1d3557" />
					<Path d="M14 88l24 -42l24 42z" fill="#f4b53f" />
				</Artwork>
			</View>
			<View style={styles.front}>
				<Artwork size={size} background="#2a1a3d">
					{icon ? (
						<Circle cx={50} cy={50} r={31} fill="#b93a5e" />
					) : (
						<>
							<Circle cx={50} cy={50} r={27} fill="#ff8a4c" />
							<Path d="M0 55h100M0 63h100M0 71h100" stroke="#2a1a3d" strokeWidth={3} />
							<Rect y={78} width={100} height={22} fill="#b93a5e" />
						</>
					)}
				</Artwork>
				{icon && (
					<View style={styles.icon}>
						<Icon icon={icon} size={size * 0.34} color="onCover" />
					</View>
				)}
			</View>
		</View>
	);
}

interface ArtworkProps {
	size: number;
	background: string;
	children: ReactNode;
}

function Artwork({ size, background, children }: ArtworkProps): ReactElement {
	return (
		<View style={styles.artwork}>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Rect width={100} height={100} fill={background} />
				{children}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	picture: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
	artwork: { overflow: "hidden", borderRadius: theme.radius.card },
	front: { borderRadius: theme.radius.card, boxShadow: theme.shadow.cover },
	icon: { ...StyleSheet.absoluteFillObject, alignItems: "center", justifyContent: "center" },
}));
